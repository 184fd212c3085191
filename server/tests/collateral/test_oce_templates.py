import pytest

from callora.collateral.processing.readers.oce_templates import translate_page
from tests.collateral.api import get_url
from tests.collateral.files import build_image, build_zip, read_zip


def create_oce_draft(admin, html):
    return admin.create_draft(build_zip({"01_intro.html": html, "01_thumbnail.jpg": build_image()}))


@pytest.mark.parametrize(
    ("template", "expected_field"),
    [
        ("{{#customers}}{{name}}{{/customers}}", "doctor.name"),
        ("{{#customers}}{{ specialty }}{{/customers}}", "doctor.specialty"),
        ("{{#customers}}{{{lastName}}}{{/customers}}", "doctor.lastName"),
        ("{{customers.0.firstname}}", "doctor.firstName"),
        ("{{employee_name}}", "rep.name"),
    ],
)
def test_variable_becomes_a_field_element(template, expected_field):
    assert (
        translate_page(f"<p>{template}</p>") == f'<p><span data-callora-field="{expected_field}"></span></p>'
    )


@pytest.mark.parametrize(
    "html",
    [
        "{{#presentations}}{{name}}{{/presentations}}",
        "{{^customers}}Doctor{{/customers}}",
        '<script>const name = "{{employeeName}}"</script>',
        '<img alt="{{employeeName}}">',
    ],
)
def test_unsupported_tag_is_unchanged(html):
    assert translate_page(html) == html


def test_draft_contains_the_translated_page(admin):
    item = create_oce_draft(admin, "<h1>{{#customers}}Dear {{name}}{{/customers}}</h1>")

    files = read_zip(admin.client.get(get_url(item, "/draft/file")).data)

    assert files["01_intro.html"].endswith(b'<h1>Dear <span data-callora-field="doctor.name"></span></h1>')


def test_only_unsupported_tags_are_reported(admin):
    html = "{{#customers}}{{name}} {{email}}{{/customers}}<script>const data = {{{.}}}</script>"

    [group] = create_oce_draft(admin, html)["findingGroups"]

    assert [finding["target"] for finding in group["findings"]] == ["{{email}}", "{{{.}}}"]
