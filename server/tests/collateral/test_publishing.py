from concurrent.futures import ThreadPoolExecutor
from datetime import date
from unittest.mock import Mock

import pytest

from callora.collateral.models import Collateral
from callora.collateral.records import CollateralRecord
from callora.extensions import db, socketio
from tests.collateral.api import build_hotspot, get_error, get_url
from tests.collateral.files import build_pdf


def load_record(item):
    db.session.expire_all()
    return CollateralRecord.model_validate(db.session.get(Collateral, item["id"]))


def republish_version(admin, item, version):
    return admin.client.post(get_url(item, f"/versions/{version}/republish"))


@pytest.fixture
def emit_mock(monkeypatch):
    monkeypatch.setattr(socketio, "emit", Mock())
    return socketio.emit


def test_publishing_freezes_the_draft_as_version_1(admin):
    item = admin.publish_draft(admin.create_draft()).json

    assert (item["status"], item["version"], item["hasDraft"]) == ("published", 1, False)


def test_published_record_has_the_details_of_the_draft(admin):
    item = admin.put_details(admin.create_draft(), title="Changed", products=["Tensora"]).json

    admin.publish_draft(item)

    record = load_record(item)
    assert (record.title, record.products, record.thumbnail) == ("Changed", ["Tensora"], item["thumbnail"])


def test_draft_does_not_change_the_published_record(admin):
    item = admin.create_published_item()
    expected_record = load_record(item)

    admin.put_details(item, title="Changed")
    admin.put_slide(item, 1, title="Changed")
    admin.put_file(item, build_pdf())

    assert load_record(item) == expected_record


def test_next_version_keeps_the_slides_of_the_previous_version(admin):
    item = admin.create_published_item(build_pdf())
    admin.put_slide(item, 1, title="Dosing")

    admin.publish_draft(item)

    assert [(slide.version, slide.title) for slide in load_record(item).slides] == [(1, ""), (2, "Dosing")]


def test_version_with_new_details_keeps_the_hash(admin):
    item = admin.create_published_item()
    admin.put_details(item, title="Changed")

    versions = admin.publish_draft(item).json["versions"]

    assert [version["sha256"] for version in versions] == [item["sha256"]] * 2


def test_history_has_the_publisher_and_details_of_each_version(admin):
    item = admin.create_published_item()
    admin.put_details(item, approvalCode="PP-2")

    versions = admin.publish_draft(item).json["versions"]

    assert [
        (entry["version"], entry["publisherName"], entry["details"]["approvalCode"]) for entry in versions
    ] == [
        (2, "Leela Thomas", "PP-2"),
        (1, "Leela Thomas", None),
    ]


def test_concurrent_requests_publish_one_version(app, admin):
    item = admin.create_draft()

    def request_publication(_):
        with app.app_context():
            return admin.publish_draft(item).status_code

    with ThreadPoolExecutor(4) as executor:
        assert sorted(executor.map(request_publication, range(4))) == [200, 409, 409, 409]


def test_item_without_a_draft_cannot_be_published(admin):
    assert get_error(admin.publish_draft(admin.create_published_item())) == (409, "no_draft")


def test_processing_draft_cannot_be_published(admin, queued_jobs):
    assert get_error(admin.publish_draft(admin.create_draft())) == (409, "draft_not_ready")


def test_draft_with_a_failed_replacement_cannot_be_published(admin):
    item = admin.create_published_item()
    admin.put_file(item, b"plain text")

    assert get_error(admin.publish_draft(item)) == (409, "draft_not_ready")


def test_expired_draft_cannot_be_published(admin):
    item = admin.put_details(admin.create_draft(), expiryDate="2020-01-01").json

    assert get_error(admin.publish_draft(item)) == (409, "expiry_date_passed")


def test_draft_that_opens_an_archived_form_cannot_be_published(admin):
    form = admin.create_published_form()
    item = admin.put_slide(admin.create_draft(), 1, hotspots=[build_hotspot(formId=form["id"])]).json
    admin.archive_item(form)

    assert get_error(admin.publish_draft(item)) == (409, "form_unavailable")


def test_draft_that_opens_an_expired_form_cannot_be_published(admin):
    form = admin.create_published_form()
    item = admin.put_slide(admin.create_draft(), 1, hotspots=[build_hotspot(formId=form["id"])]).json
    db.session.get(Collateral, form["id"]).expiry_date = date(2020, 1, 1)

    assert get_error(admin.publish_draft(item)) == (409, "form_unavailable")


def test_republishing_copies_an_earlier_version_to_the_next_number(admin):
    first_version = admin.create_published_item()
    admin.create_next_version(first_version)

    item = republish_version(admin, first_version, 1).json

    assert (item["version"], item["sha256"]) == (3, first_version["sha256"])


def test_republishing_keeps_the_draft(admin):
    item = admin.put_details(admin.create_published_item(), title="Unfinished").json

    assert republish_version(admin, item, 1).json["title"] == "Unfinished"


@pytest.mark.parametrize("version", [0, 2])
def test_unknown_version_cannot_be_republished(admin, version):
    response = republish_version(admin, admin.create_published_item(), version)

    assert get_error(response) == (404, "version_not_found")


def test_republishing_restores_an_archived_item(admin):
    item = admin.archive_item(admin.create_published_item()).json

    assert republish_version(admin, item, 1).json["status"] == "published"


def test_unpublished_item_cannot_be_archived(admin):
    assert get_error(admin.archive_item(admin.create_draft())) == (409, "not_published")


@pytest.mark.parametrize("action", ["/publish", "/archive", "/versions/1/republish"])
def test_change_of_the_published_state_emits_sync(admin, emit_mock, action):
    item = admin.put_details(admin.create_published_item(), title="Changed").json
    emit_mock.reset_mock()

    admin.client.post(get_url(item, action))

    assert [call.args for call in emit_mock.call_args_list] == [("sync", {"scope": "master"})]


def test_draft_emits_no_event(admin, emit_mock):
    admin.put_details(admin.create_draft(), title="Changed")

    emit_mock.assert_not_called()
