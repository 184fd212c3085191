import pytest

from callora.collateral.processing.oce_templates import wrap_template
from tests.collateral.files import build_image, build_zip


def list_finding_targets(admin, html):
    item = admin.create_draft(build_zip({"01_intro.html": html, "01_thumbnail.jpg": build_image()}))
    return [finding["target"] for group in item["findingGroups"] for finding in group["findings"]]


def test_page_without_tags_is_unchanged():
    html = "<script>const chart = { axis: { maximum: 5 }}</script>"

    assert wrap_template(html) == html


def test_script_of_a_template_does_not_end_its_wrapper():
    assert wrap_template("<script>const data = {{{.}}}</script>").count("</script>") == 1


@pytest.mark.parametrize(
    "html",
    ["{{#customers}}{{ lastName }}{{/customers}}", "{{customers.0.firstName}}", "<script>{{{.}}}</script>"],
)
def test_supported_tag_is_not_reported(admin, html):
    assert list_finding_targets(admin, html) == []


@pytest.mark.parametrize("tag", ["{{currentTerritoryName}}", "{{{customers.0.PersonEmail}}}", "{{#visits}}"])
def test_unsupported_tag_is_reported(admin, tag):
    assert list_finding_targets(admin, tag) == [tag]
