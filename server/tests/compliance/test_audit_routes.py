from datetime import timedelta

import pytest

from callora.collateral import drafts
from callora.collateral.content import SlideAnnotations
from callora.collateral.publishing import publish_draft
from callora.collateral.records import FormField
from callora.database import get_current_time
from tests.factories import create_doctor, create_territory
from tests.sync.records import LATE, build_doctor, build_edit


def get_page(admin, **query):
    return admin.http.get("/audit/events", query_string=query).json


def list_record_names(admin, **query):
    return [event["recordName"] for event in get_page(admin, **query)["events"]]


@pytest.mark.parametrize(
    ("client_name", "expected_status"),
    [("manager", 200), ("director", 200), ("other_manager", 404), ("rep", 403), ("admin", 403)],
)
def test_doctor_history_access(request, rep, client_name, expected_status):
    doctor = create_doctor(rep.user)

    response = request.getfixturevalue(client_name).http.get(f"/audit/doctors/{doctor.id}")

    assert response.status_code == expected_status


@pytest.mark.parametrize(("client_name", "expected_status"), [("admin", 200), ("manager", 403), ("rep", 403)])
def test_audit_log_access(request, client_name, expected_status):
    assert request.getfixturevalue(client_name).http.get("/audit/events").status_code == expected_status


def test_admin_reads_no_doctor_events(admin, rep):
    create_doctor(rep.user)

    assert list_record_names(admin, recordType="doctor") == []


def test_doctor_with_the_id_of_a_user_reveals_no_user_events(manager, admin):
    manager.store_record("doctors", build_doctor(id=admin.user_id))

    events = manager.http.get(f"/audit/doctors/{admin.user_id}").json["events"]

    assert [event["recordType"] for event in events] == ["doctor"]


def test_page_names_both_owners_of_a_reassigned_doctor(manager, rep, same_team_rep):
    doctor = rep.store_record("doctors", build_doctor())
    manager.store_record("doctors", build_edit(doctor, LATE, ownerId=same_team_rep.user_id))

    page = manager.http.get(f"/audit/doctors/{doctor['id']}?limit=1").json

    assert page["names"] == {rep.user_id: rep.user.name, same_team_rep.user_id: same_team_rep.user.name}


def test_page_names_the_form_of_a_hotspot(admin):
    questions = [FormField(kind="text", question="Any comments?")]
    form_id, deck_id = (drafts.create_form_draft(title, questions) for title in ("Survey", "Deck"))
    publish_draft(form_id, "Leela Thomas")
    hotspot = {"x": 0, "y": 0, "w": 1, "h": 1, "formId": form_id}
    drafts.update_slide(deck_id, 1, SlideAnnotations(title="", topics=[], hotspots=[hotspot]))

    assert get_page(admin, limit=1)["names"] == {str(form_id): "Survey"}


def test_next_page_is_not_shifted_by_a_new_event(admin):
    for name in ["First", "Second", "Third"]:
        create_territory(name=name)
    cursor = get_page(admin, recordType="territory", limit=1)["nextCursor"]

    create_territory(name="Fourth")

    assert list_record_names(admin, recordType="territory", cursor=cursor) == ["Second", "First"]


def test_total_count_covers_all_pages(admin):
    create_territory()
    create_territory()

    assert get_page(admin, recordType="territory", limit=1)["totalCount"] == 2


def test_search_treats_wildcards_as_text(admin):
    create_territory(name="Top 10%")

    assert list_record_names(admin, search="%") == ["Top 10%"]


def test_search_matches_the_actor(admin):
    admin.http.post("/territories", json={"name": "East", "parentId": None})
    create_territory(name="West")

    assert list_record_names(admin, recordType="territory", search=admin.user.name.upper()) == ["East"]


def test_since_excludes_earlier_events(admin):
    since = get_current_time() + timedelta(days=1)

    assert list_record_names(admin, since=since.isoformat()) == []
