import os
import socket
from datetime import timedelta
from functools import partial

import pytest
from celery import Task

from callora.collateral import uploads
from callora.collateral.models import CollateralDraft
from callora.collateral.processing.pipeline import process_file
from callora.collateral.tasks import process_upload, remove_abandoned_uploads, requeue_lost_uploads
from callora.database import get_current_time
from callora.extensions import db
from tests.collateral.api import get_url
from tests.collateral.files import build_pdf


def update_draft(item, **fields):
    draft = db.session.get(CollateralDraft, item["id"])
    for name, value in fields.items():
        setattr(draft, name, value)
    db.session.commit()


def list_stored_directories(media_directory):
    return set(media_directory.glob("collateral/*"))


def backdate_stored_directories(media_directory):
    for directory in list_stored_directories(media_directory):
        os.utime(directory, (0, 0))


@pytest.fixture
def unreachable_broker(app, monkeypatch):
    """Sends processing jobs to a port that is bound but does not listen."""
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        broker_url = f"redis://127.0.0.1:{closed_socket.getsockname()[1]}"
        with app.extensions["celery"].connection_for_write(broker_url) as connection:
            send_job = partial(Task.apply_async, process_upload, connection=connection)
            monkeypatch.setattr(process_upload, "apply_async", send_job)
            yield


def test_upload_succeeds_while_the_broker_is_unreachable(admin, unreachable_broker):
    response = admin.post_file(build_pdf())

    assert (response.status_code, response.json["processingState"]) == (201, "processing")


def test_upload_whose_job_was_lost_is_enqueued_again(admin, queued_jobs):
    item = admin.create_draft()
    queued_jobs.clear()

    requeue_lost_uploads()

    assert queued_jobs == [item["id"]]


@pytest.mark.parametrize(("elapsed_minutes", "expected_state"), [(1, "processing"), (11, "ready")])
def test_started_upload_is_processed_again_only_after_the_timeout(
    admin, queued_jobs, elapsed_minutes, expected_state
):
    item = admin.create_draft()
    update_draft(item, attempt_started_at=get_current_time() - timedelta(minutes=elapsed_minutes))

    process_upload(item["id"])

    assert admin.get_item(item)["processingState"] == expected_state


def test_repeated_job_changes_nothing(admin):
    item = admin.create_draft()

    process_upload(item["id"])

    assert admin.get_item(item) == item


def test_upload_fails_after_three_unfinished_attempts(admin, queued_jobs):
    item = admin.create_draft()
    update_draft(item, attempt_count=3)

    process_upload(item["id"])

    assert admin.get_item(item)["failure"]["code"] == "internal_error"


def test_unexpected_exception_fails_the_upload(admin, queued_jobs, media_directory):
    item = admin.create_draft()
    next(media_directory.glob("collateral/*/*")).unlink()

    process_upload(item["id"])

    assert admin.get_item(item)["failure"]["code"] == "internal_error"


def test_result_is_dropped_if_the_file_was_replaced_during_processing(admin, queued_jobs, monkeypatch):
    item = admin.create_draft()

    def replace_and_process_file(path):
        admin.put_file(item, build_pdf())
        return process_file(path)

    monkeypatch.setattr(uploads, "process_file", replace_and_process_file)
    process_upload(item["id"])

    assert admin.get_item(item)["processingState"] == "processing"


def test_cleanup_removes_the_old_files_of_a_discarded_draft(admin, media_directory):
    admin.client.delete(get_url(admin.create_draft(), "/draft"))
    backdate_stored_directories(media_directory)

    remove_abandoned_uploads()

    assert list_stored_directories(media_directory) == set()


def test_cleanup_keeps_recent_files(admin, media_directory):
    admin.client.delete(get_url(admin.create_draft(), "/draft"))

    remove_abandoned_uploads()

    assert len(list_stored_directories(media_directory)) == 1


def test_cleanup_keeps_the_files_of_every_version_and_draft(admin, media_directory):
    admin.put_file(admin.create_next_version(admin.create_published_item()), build_pdf())
    backdate_stored_directories(media_directory)

    remove_abandoned_uploads()

    assert len(list_stored_directories(media_directory)) == 3


def test_cleanup_keeps_an_upload_that_waits_for_its_job(admin, queued_jobs, media_directory):
    admin.create_draft()
    backdate_stored_directories(media_directory)

    remove_abandoned_uploads()

    assert len(list_stored_directories(media_directory)) == 1


@pytest.mark.parametrize(("age_days", "expected_status"), [(29, 200), (31, 404)])
def test_cleanup_deletes_a_failed_new_item_after_30_days(admin, age_days, expected_status):
    item = admin.create_draft(b"plain text")
    update_draft(item, updated_at=get_current_time() - timedelta(days=age_days))

    remove_abandoned_uploads()

    assert admin.client.get(get_url(item)).status_code == expected_status


def test_cleanup_keeps_an_item_whose_replacement_failed(admin):
    item = admin.put_file(admin.create_draft(), b"plain text").json
    update_draft(item, updated_at=get_current_time() - timedelta(days=31))

    remove_abandoned_uploads()

    assert admin.client.get(get_url(item)).status_code == 200
