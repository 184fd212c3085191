import gzip
import json
from concurrent.futures import ThreadPoolExecutor

import pytest

from callora.collateral.models import Collateral, CollateralVersion, Slide
from callora.sync.schemas import PullResponse
from tests.factories import save_row
from tests.sync.records import (
    LATE,
    build_call,
    build_chemist,
    build_doctor,
    build_edit,
    build_rcpa_entry,
    build_rcpa_line,
    build_view_event,
)
from tests.sync.statements import capture_statements


def pull_pages(client, scope, **query):
    pages = [client.pull_page(scope, **query)]
    while pages[-1]["hasMore"]:
        pages.append(client.pull_page(scope, **(query | {"since": pages[-1]["cursor"]})))
    return pages


def list_ids(pages):
    return [record["id"] for page in pages for records in page["records"].values() for record in records]


def push_transactions(client, record_count):
    client.push_records(
        doctors=[build_doctor() for _ in range(record_count)],
        calls=[build_call(viewEvents=[build_view_event()]) for _ in range(record_count)],
        rcpaEntries=[build_rcpa_entry(lines=[build_rcpa_line()]) for _ in range(record_count)],
    )


def test_pull_returns_only_changes_after_the_cursor(rep):
    doctor = rep.store_record("doctors", build_doctor())
    rep.store_record("doctors", build_doctor())
    cursor = rep.pull_page("master")["cursor"]

    rep.store_record("doctors", build_edit(doctor, LATE, clinic="Apex"))

    assert list_ids(pull_pages(rep, "master", since=cursor)) == [doctor["id"]]


def test_pages_follow_version_order_across_tables(rep):
    cursor = rep.pull_page("master")["cursor"]
    builders = [("chemists", build_chemist), ("doctors", build_doctor)] * 2
    expected_ids = [rep.store_record(type_name, build_record())["id"] for type_name, build_record in builders]

    assert list_ids(pull_pages(rep, "master", since=cursor, limit=1)) == expected_ids


def test_interrupted_first_sync_resumes_from_its_cursor(rep):
    calls = [build_call() for _ in range(5)]
    rep.push_records(calls=calls)
    first_page = rep.pull_page("tx", limit=2)

    remaining_pages = pull_pages(rep, "tx", since=first_page["cursor"])

    assert list_ids([first_page, *remaining_pages]) == [call["id"] for call in calls]


def test_remaining_count_falls_to_zero(rep):
    rep.push_records(calls=[build_call() for _ in range(5)])

    assert [page["remainingCount"] for page in pull_pages(rep, "tx", limit=2)] == [3, 1, 0]


def test_prefetch_cursor_is_the_cursor_of_the_next_page(rep):
    rep.push_records(calls=[build_call() for _ in range(7)])

    pages = pull_pages(rep, "tx", limit=2)

    assert [page["prefetchCursor"] for page in pages] == [pages[1]["cursor"], pages[2]["cursor"], None, None]


def test_records_added_during_paging_are_pulled(rep):
    rep.push_records(calls=[build_call() for _ in range(3)])
    first_page = rep.pull_page("tx", limit=2)

    rep.push_records(calls=[build_call() for _ in range(4)])

    assert len(list_ids(pull_pages(rep, "tx", since=first_page["cursor"], limit=2))) == 5


def test_cursor_advances_past_invisible_records(rep, other_team_rep):
    cursor = rep.pull_page("tx")["cursor"]
    other_team_rep.store_record("calls", build_call())

    assert rep.pull_page("tx", since=cursor)["cursor"] != cursor


def test_paging_reader_misses_no_row_of_eight_concurrent_writers(app, manager, create_sync_client):
    writers = [create_sync_client(manager_id=manager.user.id) for _ in range(8)]

    def push_calls(writer):
        with app.app_context():
            return [writer.store_record("calls", build_call())["id"] for _ in range(20)]

    pages = pull_pages(manager, "tx")
    with ThreadPoolExecutor(len(writers)) as executor:
        futures = [executor.submit(push_calls, writer) for writer in writers]
        while not all(future.done() for future in futures):
            pages += pull_pages(manager, "tx", since=pages[-1]["cursor"], limit=7)
    pages += pull_pages(manager, "tx", since=pages[-1]["cursor"], limit=7)

    assert sorted(list_ids(pages)) == sorted(call_id for future in futures for call_id in future.result())


@pytest.mark.parametrize(
    ("pushed_time", "expected_time"),
    [
        ("2026-12-01T14:30:00+05:30", "2026-12-01T09:00:00.000Z"),
        ("2026-12-01T09:00:00.123999Z", "2026-12-01T09:00:00.123Z"),
    ],
)
def test_instants_are_utc_with_milliseconds(rep, pushed_time, expected_time):
    rep.store_record("calls", build_call(checkInAt=pushed_time))

    assert rep.pull_record("calls")["checkInAt"] == expected_time


def test_collateral_has_its_versions_and_ordered_slides(rep):
    slides = [Slide(version=1, index=index, kind="pdf", file="a.pdf", width=4, height=3) for index in (2, 1)]
    versions = [CollateralVersion(version=1, format="pdf", sha256="0" * 64, size_bytes=1)]
    save_row(
        Collateral,
        {"title": "Deck", "type": "brochure", "version": 1},
        {"slides": slides, "versions": versions},
    )

    item = rep.pull_record("collateral")

    assert (len(item["versions"]), [slide["index"] for slide in item["slides"]]) == (1, [1, 2])


@pytest.mark.parametrize("scope", ["master", "tx"])
def test_page_matches_the_documented_schema(rep, manager, scope):
    push_transactions(rep, 1)
    page = manager.pull_page(scope)

    assert PullResponse.model_validate(page).model_dump(by_alias=True).keys() == page.keys()


def test_page_is_compressed_when_the_request_accepts_gzip(rep):
    call = rep.store_record("calls", build_call())

    response = rep.http.get("/sync/pull?scope=tx", headers={"Accept-Encoding": "gzip"})

    assert list_ids([json.loads(gzip.decompress(response.data))]) == [call["id"]]


@pytest.mark.parametrize("headers", [{}, {"Accept-Encoding": "br"}, {"Accept-Encoding": "gzip;q=0"}])
def test_page_is_plain_unless_the_request_accepts_gzip(rep, headers):
    call = rep.store_record("calls", build_call())

    response = rep.http.get("/sync/pull?scope=tx", headers=headers)

    assert list_ids([json.loads(response.data)]) == [call["id"]]


def test_unknown_scope_is_refused(rep):
    assert list(rep.http.get("/sync/pull?scope=all").json["fieldErrors"]) == ["scope"]


def test_manager_receives_the_last_sync_times_of_the_team(rep, manager, other_team_rep):
    rep.pull_page("tx")
    other_team_rep.pull_page("tx")

    sync_times = manager.pull_page("tx")["userSyncTimes"]

    assert {entry["userId"] for entry in sync_times} == {rep.user_id, manager.user_id}


def test_rep_receives_no_sync_times(rep):
    assert rep.pull_page("tx")["userSyncTimes"] == []


def test_sync_of_a_rep_changes_no_record(rep, manager):
    cursor = manager.pull_page("master")["cursor"]

    rep.pull_all_records()

    assert manager.pull_page("master", since=cursor)["records"] == {}


def test_pull_query_count_does_not_grow_with_the_records(rep):
    push_transactions(rep, 1)
    expected_count = len(capture_statements(rep.pull_all_records))
    push_transactions(rep, 30)

    assert len(capture_statements(rep.pull_all_records)) == expected_count


def test_push_query_count_does_not_grow_with_the_records(rep):
    expected_count = len(capture_statements(lambda: push_transactions(rep, 1)))

    assert len(capture_statements(lambda: push_transactions(rep, 30))) == expected_count


def test_repeated_call_does_not_take_the_sync_lock(rep):
    call = rep.store_record("calls", build_call())

    statements = capture_statements(lambda: rep.store_record("calls", call))

    assert not any("acquire_sync_lock" in statement for statement in statements)
