from uuid import uuid4

import pytest

from tests.collateral.api import RATING_FIELD, build_hotspot, get_error, get_url, list_slide_values
from tests.collateral.files import build_image, build_image_deck, build_manifest_package, build_pdf, build_zip
from tests.factories import create_user


def build_veeva_deck(*slide_names):
    slide_files = {"index.html": "", "thumb.png": build_image()}
    return build_zip({f"{name}/{file}": data for name in slide_names for file, data in slide_files.items()})


def test_upload_creates_a_processing_draft(admin, queued_jobs):
    item = admin.post_file(build_pdf()).json

    assert (item["status"], item["version"], item["processingState"]) == ("draft", 0, "processing")


def test_retried_upload_creates_one_item(admin):
    item_id = str(uuid4())
    admin.post_file(build_pdf(), id=item_id)

    response = admin.post_file(build_pdf(), id=item_id)

    assert response.status_code == 201
    assert [item["id"] for item in admin.client.get("/collateral").json["items"]] == [item_id]


def test_retried_form_updates_the_first_item(admin):
    item_id = str(uuid4())
    edited_fields = [RATING_FIELD | {"question": "Edited question"}]
    admin.post_form([RATING_FIELD], id=item_id)

    item = admin.post_form(edited_fields, id=item_id, title="Edited").json

    assert (item["id"], item["title"], item["slides"][0]["formFields"]) == (item_id, "Edited", edited_fields)


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [("../../My deck.pdf", "My_deck.pdf"), ("資料", "upload"), ("a" * 300, "a" * 100)],
)
def test_upload_is_stored_under_a_safe_name(admin, queued_jobs, media_directory, name, expected_name):
    admin.post_file(build_pdf(), name)

    assert [path.name for path in media_directory.glob("collateral/*/*")] == [expected_name]


def test_upload_names_its_missing_fields(admin):
    response = admin.client.post("/collateral", data={"title": " "}, content_type="multipart/form-data")

    assert set(response.json["fieldErrors"]) == {"file", "title", "type"}


def test_details_are_saved(admin):
    details = {"tags": ["Asthma"], "priority": 4, "approvalCode": "PP-1", "expiryDate": "2099-01-31"}

    item = admin.put_details(admin.create_draft(), **details).json

    assert {field: item[field] for field in details} == details


def test_slide_annotations_are_saved(admin):
    annotations = {"title": "Dosing", "topics": ["Asthma"], "hotspots": [build_hotspot(targetIndex=3)]}

    slide = admin.put_slide(admin.create_draft(), 2, **annotations).json["slides"][1]

    assert {field: slide[field] for field in annotations} == annotations


@pytest.mark.parametrize("index", [0, 4])
def test_unknown_slide_cannot_be_edited(admin, index):
    assert get_error(admin.put_slide(admin.create_draft(), index)) == (404, "slide_not_found")


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({}, id="no target"),
        pytest.param({"targetIndex": 1, "formId": str(uuid4())}, id="two targets"),
        pytest.param({"targetIndex": 4}, id="target past the last slide"),
        pytest.param({"targetIndex": 1, "w": 0}, id="empty area"),
        pytest.param({"targetIndex": 1, "x": 0.9}, id="outside the slide"),
    ],
)
def test_invalid_hotspot_is_refused(admin, fields):
    response = admin.put_slide(admin.create_draft(), 1, hotspots=[build_hotspot(**fields)])

    assert get_error(response) == (422, "invalid_request")


def test_hotspot_can_open_a_published_form(admin):
    hotspot = build_hotspot(formId=admin.create_published_form()["id"])

    assert admin.put_slide(admin.create_draft(), 1, hotspots=[hotspot]).status_code == 200


def test_hotspot_cannot_open_an_item_that_is_not_a_form(admin):
    hotspot = build_hotspot(formId=admin.create_published_item()["id"])

    assert get_error(admin.put_slide(admin.create_draft(), 1, hotspots=[hotspot])) == (
        409,
        "form_unavailable",
    )


def test_refused_edit_creates_no_draft(admin):
    item = admin.create_published_item()

    admin.put_slide(item, 9)

    assert admin.get_item(item)["hasDraft"] is False


def test_revised_file_with_the_same_slides_keeps_their_annotations(admin):
    item = admin.put_slide(admin.create_draft(build_pdf(2)), 2, title="Dosing").json

    admin.put_file(item, build_pdf(2, color="blue"))

    assert admin.get_item(item)["slides"][1]["title"] == "Dosing"


def test_file_with_other_slides_resets_the_annotations(admin):
    item = admin.put_slide(admin.create_draft(build_pdf(3)), 1, hotspots=[build_hotspot(targetIndex=3)]).json

    admin.put_file(item, build_pdf(2))

    assert admin.get_item(item)["slides"][0]["hotspots"] == []


def test_veeva_slide_keeps_its_topics_when_another_is_inserted(admin):
    item = admin.put_slide(admin.create_draft(build_veeva_deck("a", "c")), 2, topics=["Dosing"]).json

    admin.put_file(item, build_veeva_deck("a", "b", "c"))

    assert list_slide_values(admin.get_item(item), "topics") == [[], [], ["Dosing"]]


@pytest.mark.parametrize(
    ("slide_names", "expected_indexes"),
    [pytest.param(["a", "b", "c"], [3], id="moved"), pytest.param(["a", "b"], [], id="removed")],
)
def test_hotspot_follows_the_veeva_slide_that_it_opens(admin, slide_names, expected_indexes):
    item = admin.create_draft(build_veeva_deck("a", "c"))
    admin.put_slide(item, 1, hotspots=[build_hotspot(targetIndex=2)])

    admin.put_file(item, build_veeva_deck(*slide_names))

    hotspots = admin.get_item(item)["slides"][0]["hotspots"]
    assert [hotspot["targetIndex"] for hotspot in hotspots] == expected_indexes


def test_revised_manifest_replaces_the_annotations(admin):
    item = admin.create_draft(build_manifest_package([{"file": "a.html", "title": "Old"}]))

    admin.put_file(item, build_manifest_package([{"file": "a.html", "title": "New"}]))

    assert admin.get_item(item)["slides"][0]["title"] == "New"


def test_annotations_survive_a_failed_replacement(admin):
    item = admin.put_slide(admin.create_draft(), 1, title="Dosing").json
    admin.put_file(item, b"plain text")

    admin.put_file(item, build_image_deck())

    assert admin.get_item(item)["slides"][0]["title"] == "Dosing"


def test_replacement_clears_the_failure(admin):
    assert admin.put_file(admin.create_draft(b"plain text"), build_pdf()).json["failure"] is None


def test_form_has_one_slide_with_its_fields(admin):
    fields = [
        {"kind": "text", "question": "Comments", "options": []},
        {"kind": "singleChoice", "question": "Dose", "options": ["20 mg", "40 mg"]},
        {"kind": "multipleChoice", "question": "Topics", "options": ["Safety", "Cost"]},
        RATING_FIELD,
    ]

    [slide] = admin.post_form(fields).json["slides"]

    assert (slide["kind"], slide["formFields"]) == ("form", fields)


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param([], id="no fields"),
        pytest.param([RATING_FIELD, RATING_FIELD], id="repeated question"),
        pytest.param([{"kind": "singleChoice", "question": "Dose", "options": ["A"]}], id="one option"),
        pytest.param(
            [{"kind": "singleChoice", "question": "Dose", "options": ["A", "A"]}], id="equal options"
        ),
        pytest.param(
            [{"kind": "text", "question": "Comments", "options": ["A"]}], id="options of a text field"
        ),
    ],
)
def test_invalid_form_is_refused(admin, fields):
    assert get_error(admin.post_form(fields)) == (422, "invalid_request")


def test_form_fields_can_be_replaced(admin):
    fields = [{"kind": "text", "question": "Comments", "options": []}]

    response = admin.client.put(
        get_url(admin.create_published_form(), "/draft/form"), json={"fields": fields}
    )

    assert response.json["slides"][0]["formFields"] == fields


def test_file_cannot_replace_a_form(admin):
    assert get_error(admin.put_file(admin.create_published_form(), build_pdf())) == (409, "format_mismatch")


def test_form_cannot_replace_a_file(admin):
    response = admin.client.put(get_url(admin.create_draft(), "/draft/form"), json={"fields": [RATING_FIELD]})

    assert get_error(response) == (409, "format_mismatch")


def test_discarding_a_draft_restores_the_published_values(admin):
    item = admin.create_published_item()
    admin.put_details(item, title="Changed")

    admin.client.delete(get_url(item, "/draft"))

    assert admin.get_item(item) == item


def test_discarding_an_unpublished_item_deletes_it(admin):
    item = admin.create_draft()

    admin.client.delete(get_url(item, "/draft"))

    assert get_error(admin.client.get(get_url(item))) == (404, "collateral_not_found")


def test_list_starts_with_the_most_recently_updated_item(admin):
    edited_item = admin.create_published_item()
    admin.archive_item(admin.create_published_item())
    admin.create_draft()
    admin.put_details(edited_item, title="Changed")

    items = admin.client.get("/collateral").json["items"]

    assert [(item["status"], item["hasDraft"]) for item in items] == [
        ("published", True),
        ("draft", True),
        ("archived", False),
    ]


@pytest.mark.parametrize("role", ["rep", "manager"])
def test_other_roles_can_only_download(app, create_client, role):
    client = create_client(create_user(role=role))
    path_values = {"collateral_id": uuid4(), "slide_index": 1, "version": 1}
    rules = [rule for rule in app.url_map.iter_rules() if rule.endpoint.startswith("collateral.")]

    allowed_endpoints = {
        rule.endpoint
        for rule in rules
        for method in rule.methods - {"OPTIONS"}
        if client.open(rule.build(path_values)[1], method=method).status_code != 403
    }

    assert allowed_endpoints == {"collateral.download_file", "collateral.download_thumbnails"}
