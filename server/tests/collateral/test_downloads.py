from datetime import timedelta
from hashlib import sha256

import pytest

from callora.collateral.models import Collateral
from callora.database import get_current_time
from callora.extensions import db
from tests.collateral.api import RATING_FIELD, get_error, get_url
from tests.collateral.files import build_image, build_image_deck, build_pdf, build_video, read_zip

for_each_download = pytest.mark.parametrize("suffix", ["/file", "/thumbnails"])


def set_expiry_date(item, days_from_today):
    expiry_date = get_current_time().date() + timedelta(days=days_from_today)
    db.session.get(Collateral, item["id"]).expiry_date = expiry_date


@pytest.mark.parametrize("build_upload", [build_image_deck, build_pdf, build_image, build_video])
def test_file_has_the_size_and_hash_of_its_version(admin, rep_client, build_upload):
    item = admin.create_published_item(build_upload())
    [version] = item["versions"]

    data = rep_client.get(get_url(item, "/file?version=1"), headers={"Accept-Encoding": "gzip, br"}).data

    assert (len(data), sha256(data).hexdigest()) == (version["sizeBytes"], version["sha256"])


def test_file_of_a_form_is_its_json(admin, rep_client):
    response = rep_client.get(get_url(admin.create_published_form(), "/file"))

    assert response.get_json(force=True) == {"fields": [RATING_FIELD]}


def test_range_request_returns_part_of_the_file(admin, rep_client):
    data = build_pdf()
    item = admin.create_published_item(data)

    response = rep_client.get(get_url(item, "/file"), headers={"Range": "bytes=100-"})

    assert (response.status_code, response.data) == (206, data[100:])


def test_thumbnails_are_named_by_slide_index(admin, rep_client):
    response = rep_client.get(get_url(admin.create_published_item(build_pdf(2)), "/thumbnails?version=1"))

    assert list(read_zip(response.data)) == ["1.jpg", "2.jpg"]


def test_published_file_is_served_while_a_draft_has_another(admin, rep_client):
    data = build_pdf()
    item = admin.create_published_item(data)
    admin.put_file(item, build_image())

    assert rep_client.get(get_url(item, "/file")).data == data


def test_admin_can_download_the_file_of_the_draft(admin):
    item = admin.create_published_item()
    admin.put_file(item, build_image())

    assert admin.client.get(get_url(item, "/draft/file")).data == build_image()


def test_draft_thumbnails_default_to_the_latest_version(admin):
    response = admin.client.get(get_url(admin.create_published_item(build_pdf()), "/draft/thumbnails"))

    assert list(read_zip(response.data)) == ["1.jpg"]


@for_each_download
def test_outdated_version_is_a_conflict(admin, rep_client, suffix):
    item = admin.create_next_version(admin.create_published_item())

    assert get_error(rep_client.get(get_url(item, f"{suffix}?version=1"))) == (409, "version_outdated")


@for_each_download
def test_unpublished_item_is_not_found(admin, rep_client, suffix):
    assert rep_client.get(get_url(admin.create_draft(), suffix)).status_code == 404


@for_each_download
def test_archived_item_is_not_found(admin, rep_client, suffix):
    item = admin.archive_item(admin.create_published_item()).json

    assert rep_client.get(get_url(item, suffix)).status_code == 404


@for_each_download
def test_expired_item_is_not_found(admin, rep_client, suffix):
    item = admin.create_published_item()
    set_expiry_date(item, days_from_today=-1)

    assert rep_client.get(get_url(item, suffix)).status_code == 404


def test_item_is_served_on_its_expiry_date(admin, rep_client):
    item = admin.create_published_item()
    set_expiry_date(item, days_from_today=0)

    assert rep_client.get(get_url(item, "/file")).status_code == 200


@for_each_download
def test_download_needs_a_token(admin, client, suffix):
    assert client.get(get_url(admin.create_published_item(), suffix)).status_code == 401
