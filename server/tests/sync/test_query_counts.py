"""The query count of an endpoint must not grow with the rows that it returns."""

import pytest

from tests.collateral.api import AdminApi, get_url
from tests.factories import create_doctor, create_user
from tests.imports.files import build_doctor_csv, post_file
from tests.sync.records import build_adverse_event, build_doctor
from tests.sync.statements import capture_statements


def assert_constant_query_count(add_row, request_rows):
    """`add_row(index)` stores one more row of the list that `request_rows()` returns."""
    row_counts = []

    def count_queries():
        return len(capture_statements(lambda: row_counts.append(len(request_rows()))))

    add_row(0)
    expected_count = count_queries()
    for index in range(1, 5):
        add_row(index)

    assert count_queries() == expected_count
    assert row_counts[1] > row_counts[0]


def test_team_sync_times(create_sync_client, manager):
    assert_constant_query_count(
        lambda _: create_sync_client(manager_id=manager.user.id).pull_page("tx"),
        lambda: manager.pull_page("tx")["userSyncTimes"],
    )


def test_pulled_collateral(admin, rep):
    assert_constant_query_count(
        lambda _: AdminApi(admin.http).create_published_form(), lambda: rep.pull_records("collateral")
    )


def test_collateral_list(admin):
    assert_constant_query_count(
        lambda _: AdminApi(admin.http).create_published_form(),
        lambda: admin.http.get("/collateral").json["items"],
    )


def test_collateral_versions(admin):
    item = AdminApi(admin.http).create_published_form()

    assert_constant_query_count(
        lambda _: admin.http.post(get_url(item, "/versions/1/republish")),
        lambda: admin.http.get(get_url(item)).json["versions"],
    )


def test_unforwarded_adverse_events(create_sync_client, admin):
    assert_constant_query_count(
        lambda _: create_sync_client().store_record("adverseEvents", build_adverse_event()),
        lambda: admin.http.get("/adverse-events/unforwarded").json["items"],
    )


def test_audit_events(admin):
    assert_constant_query_count(
        lambda _: create_user(), lambda: admin.http.get("/audit/events").json["events"]
    )


def test_doctor_audit_events(manager):
    doctor = manager.store_record("doctors", build_doctor())

    assert_constant_query_count(
        lambda index: manager.push_record("doctors", doctor | {"clinic": str(index), "updatedAt": None}),
        lambda: manager.http.get(f"/audit/doctors/{doctor['id']}").json["events"],
    )


@pytest.mark.parametrize("is_duplicate", [False, True])
def test_import_preview(rep, is_duplicate):
    rows = []

    def add_row(index):
        rows.append({"Clinic": f"Clinic {index}"})
        if is_duplicate:
            create_doctor(rep.user, clinic=f"Clinic {index}")

    assert_constant_query_count(
        add_row, lambda: post_file(rep.http, "doctors/preview", build_doctor_csv(*rows)).json["rows"]
    )
