from datetime import datetime

import pytest
from sqlalchemy import select, text
from sqlalchemy.exc import ProgrammingError

from callora.audit.actor import set_audit_actor
from callora.audit.models import AuditEvent
from callora.catalog.models import CatalogEntry
from callora.collateral import drafts
from callora.collateral.content import SlideAnnotations
from callora.collateral.publishing import publish_draft
from callora.collateral.records import FormField
from callora.doctors.sync import DOCTORS
from callora.extensions import db
from tests.accounts.support import invite_user, set_password, update_user
from tests.factories import create_territory, create_user, save_row
from tests.sync.records import LATE, MIDDLE, build_doctor, build_edit, build_stock_movement
from tests.sync.statements import capture_statements


def list_events(record_type):
    return db.session.scalars(
        select(AuditEvent).filter_by(record_type=record_type).order_by(AuditEvent.id)
    ).all()


def get_last_values(record_type):
    event = list_events(record_type)[-1]
    return event.old_values, event.new_values


@pytest.fixture
def doctor(rep):
    return rep.store_record("doctors", build_doctor(lat=12.9, lng=77.6))


@pytest.fixture
def collateral_id():
    return drafts.create_form_draft("Survey", [FormField(kind="text", question="Any comments?")])


def test_edit_records_only_the_changed_values(manager, doctor):
    manager.store_record("doctors", build_edit(doctor, LATE, **{"class": "B"}))

    assert get_last_values("doctor") == ({"class": "A"}, {"class": "B"})


def test_each_event_records_its_own_actor(rep, manager, doctor):
    manager.store_record("doctors", build_edit(doctor, LATE, monthlyCallTarget=4))

    assert [event.actor_id for event in list_events("doctor")] == [rep.user.id, manager.user.id]


def test_actor_does_not_outlive_the_request(admin):
    admin.http.post("/territories", json={"name": "East", "parentId": None})

    create_territory()

    assert [event.actor_id for event in list_events("territory")] == [admin.user.id, None]


def test_offline_edit_records_its_own_time(rep, doctor):
    rep.store_record("doctors", build_edit(doctor, LATE, clinic="Lakeview"))

    rep.store_record("doctors", build_edit(doctor, MIDDLE, address="14, Lake Road"))

    assert list_events("doctor")[-1].edited_at == datetime.fromisoformat(MIDDLE)


def test_retag_records_both_complete_positions(rep, doctor):
    rep.store_record("doctors", build_edit(doctor, LATE, lat=13.0))

    positions = [values["position"] for values in get_last_values("doctor")]
    assert [(position["lat"], position["lng"]) for position in positions] == [(12.9, 77.6), (13.0, 77.6)]


def test_repeated_push_adds_no_event(rep, doctor):
    rep.store_record("doctors", doctor)

    assert len(list_events("doctor")) == 1


def test_statement_count_is_independent_of_the_event_count(rep):
    def count_statements(doctor_count):
        doctors = [build_doctor() for _ in range(doctor_count)]
        return len(capture_statements(lambda: rep.push_records(doctors=doctors)))

    assert count_statements(30) == count_statements(1)


def test_actor_applies_to_every_transaction_of_a_session(admin):
    set_audit_actor(admin.user.id)

    create_territory()
    create_territory()

    assert [event.actor_id for event in list_events("territory")] == [admin.user.id] * 2


def test_every_editable_doctor_field_is_audited(doctor):
    snapshot = db.session.scalar(text("SELECT build_audit_snapshot(doctors) FROM doctors"))

    assert {*snapshot, *snapshot["position"]} >= set(DOCTORS.editable_aliases.values())


def test_role_change_is_recorded(admin, rep):
    update_user(admin.http, rep.user, role="manager")

    assert get_last_values("user") == ({"role": "rep"}, {"role": "manager"})


def test_password_change_is_recorded_without_values(admin, client, transport):
    invite_user(admin.http)

    set_password(client, transport.receive_token())

    assert get_last_values("user") == ({"password": None}, {"password": None})


def test_password_link_is_attributed_to_its_user(admin, client, transport):
    user = invite_user(admin.http)

    set_password(client, transport.receive_token())

    assert list_events("user")[-1].actor_id == user.id


@pytest.mark.parametrize("column", ["password_hash", "auth_id"])
def test_new_user_event_holds_no_secret(column):
    user = create_user(password="a secret password")

    assert getattr(user, column) not in str(get_last_values("user"))


def test_catalog_change_is_recorded():
    entry = save_row(CatalogEntry, {"kind": "product", "name": "Tensora"}, {})

    entry.yearly_sample_limit = 20

    assert get_last_values("catalogEntry") == ({"yearlySampleLimit": None}, {"yearlySampleLimit": 20})


def test_new_draft_is_recorded(collateral_id):
    assert list_events("collateralDraft")[0].new_values["title"] == "Survey"


def rename_slide(collateral_id, title):
    drafts.update_slide(collateral_id, 1, SlideAnnotations(title=title, topics=[], hotspots=[]))


def test_slide_edit_records_only_the_changed_values(collateral_id):
    rename_slide(collateral_id, "Dosing")

    rename_slide(collateral_id, "Safety")

    assert get_last_values("collateralDraft") == ({"slides.1.title": "Dosing"}, {"slides.1.title": "Safety"})


def test_first_edit_of_a_published_item_records_the_published_value(collateral_id):
    rename_slide(collateral_id, "Dosing")
    publish_draft(collateral_id, "Leela Thomas")

    rename_slide(collateral_id, "Safety")

    assert list_events("collateralDraft")[-1].old_values == {"slides.1.title": "Dosing"}


def test_form_edit_records_both_questions(collateral_id):
    drafts.replace_form_fields(collateral_id, [FormField(kind="text", question="Any concerns?")])

    questions = [
        values["slides.1.formFields"][0]["question"] for values in get_last_values("collateralDraft")
    ]
    assert questions == ["Any comments?", "Any concerns?"]


def test_publication_is_recorded(collateral_id):
    publish_draft(collateral_id, "Leela Thomas")

    assert list_events("collateral")[-1].new_values == {"status": "published", "version": 1}


def test_event_outlives_a_deleted_record(collateral_id):
    drafts.discard_draft(collateral_id)

    [event] = list_events("collateral")
    assert (event.action, event.record_name) == ("delete", "Survey")


def test_stock_movement_is_recorded(manager, rep):
    manager.store_record("stockMovements", build_stock_movement(repId=rep.user_id, qty=40))

    [event] = list_events("stockMovement")
    assert (event.actor_id, event.new_values["qty"]) == (manager.user.id, 40)


def test_direct_sql_is_recorded():
    create_territory(name="East")

    db.session.execute(text("UPDATE territories SET name = 'West'"))

    assert get_last_values("territory") == ({"name": "East"}, {"name": "West"})


def test_rollback_removes_the_event():
    create_territory()
    db.session.execute(text("UPDATE territories SET name = 'West'"))

    db.session.rollback()

    assert [event.action for event in list_events("territory")] == ["insert"]


@pytest.mark.parametrize(
    "statement",
    ["UPDATE audit_events SET actor_name = 'Other'", "DELETE FROM audit_events", "TRUNCATE audit_events"],
)
def test_database_refuses_to_change_events(statement):
    with pytest.raises(ProgrammingError, match="append-only"):
        db.session.execute(text(statement))
