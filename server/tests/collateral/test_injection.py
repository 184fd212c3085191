import pytest

from tests.collateral.api import get_url
from tests.collateral.files import build_zip, read_zip

POLICY_TAG = '<meta http-equiv="Content-Security-Policy"'


@pytest.fixture
def process_files(admin):
    def download_processed_files(files):
        item = admin.create_draft(build_zip(files))
        entries = read_zip(admin.client.get(get_url(item, "/draft/file")).data)
        return {name: data.decode() for name, data in entries.items()}

    return download_processed_files


def test_policy_is_first_in_every_html_file(process_files):
    files = process_files({"a.html": "<script>run()</script>", "popups/b.HTM": "<html><head></head></html>"})

    assert [html.startswith(POLICY_TAG) for html in files.values()] == [True, True]


def test_bridge_precedes_the_markup_of_the_page(process_files):
    html = process_files({"a.html": "<!-- <head> --><script>runPage()</script>"})["a.html"]

    assert html.index("window.callora =") < html.index("<!-- <head> -->")


def test_doctype_precedes_the_policy(process_files):
    html = process_files({"a.html": "<!-- Agency -->\n<!DOCTYPE html><p>Slide</p>"})["a.html"]

    assert html.startswith(f"<!DOCTYPE html>{POLICY_TAG}")


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "windows-1252"])
def test_page_is_converted_to_utf8(process_files, encoding):
    page = f'<meta charset="{encoding}"><p>Efficacité démontrée dès la première semaine</p>'

    assert process_files({"a.html": page.encode(encoding)})["a.html"].endswith(f"</script>{page}")


def test_other_files_are_unchanged(process_files):
    assert process_files({"a.html": "", "a.js": "'<html>'"})["a.js"] == "'<html>'"
