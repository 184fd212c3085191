from concurrent.futures import ThreadPoolExecutor
from threading import Barrier, get_ident
from unittest.mock import DEFAULT, Mock

from sqlalchemy import select

from callora.chemists.models import Chemist
from callora.doctors.models import Doctor
from callora.extensions import db, socketio
from callora.imports import service
from tests.factories import create_doctor, create_user
from tests.imports.files import build_doctor_csv, build_numbered_csv, post_file

MULTI_CHUNK_ROW_COUNT = 2 * service.CHUNK_ROW_COUNT + 1
MULTI_CHUNK_FILE = build_numbered_csv(MULTI_CHUNK_ROW_COUNT)


def list_doctors():
    return db.session.scalars(select(Doctor)).all()


def test_a_preview_stores_nothing(preview_doctors):
    preview_doctors(build_doctor_csv({}))

    assert list_doctors() == []


def test_counts_the_rows_by_outcome(import_doctors):
    result = import_doctors(build_doctor_csv({}, {}, {"Name": ""}, {"Class": "Gold"}))

    assert result == {"importedCount": 1, "duplicateCount": 1, "invalidCount": 2}


def test_the_owner_pulls_an_imported_doctor(import_doctors, create_client, rep):
    import_doctors(build_doctor_csv({"Name": "Dr. Anita Rao", "Class": "b"}))

    [doctor] = create_client(rep).get("/sync/pull?scope=master").json["records"]["doctors"]
    assert (doctor["name"], doctor["class"], doctor["ownerId"]) == ("Dr. Anita Rao", "B", str(rep.id))


def test_coordinates_tag_the_doctor(import_doctors):
    import_doctors(build_doctor_csv({"Lat": "12.9", "Lng": "77.6"}))

    [doctor] = list_doctors()
    assert (doctor.lat, doctor.lng, doctor.tagged_at) == (12.9, 77.6, doctor.updated_at)


def test_stores_chemists(upload_file, rep):
    upload_file("chemists", b"Shop name;Street;Town\nMedico;3 Quay Road;Kochi")

    chemist = db.session.scalars(select(Chemist)).one()
    assert (chemist.name, chemist.address, chemist.owner_id) == ("Medico", "3 Quay Road, Kochi", rep.id)


def test_emits_one_sync_event_to_the_owner(import_doctors, rep, monkeypatch):
    monkeypatch.setattr(socketio, "emit", Mock())

    import_doctors(MULTI_CHUNK_FILE)

    socketio.emit.assert_called_once_with("sync", {"scope": "master"}, to=[f"user:{rep.id}"])


def test_the_same_file_again_adds_nothing(import_doctors):
    import_doctors(MULTI_CHUNK_FILE)

    assert import_doctors(MULTI_CHUNK_FILE)["importedCount"] == 0


def test_concurrent_imports_store_each_row_once(app, create_client, rep, monkeypatch):
    barrier = Barrier(2, timeout=30)
    build_preview = service.build_preview

    def build_preview_after_barrier(source):
        barrier.wait()
        return build_preview(source)

    def import_file(client):
        with app.app_context():
            return post_file(client, "doctors", MULTI_CHUNK_FILE).json["importedCount"]

    monkeypatch.setattr(service, "build_preview", build_preview_after_barrier)
    clients = [create_client(rep), create_client(rep)]
    db.session.commit()

    with ThreadPoolExecutor() as executor:
        imported_counts = list(executor.map(import_file, clients))

    assert sum(imported_counts) == len(list_doctors()) == MULTI_CHUNK_ROW_COUNT


def test_parsing_runs_outside_the_thread_that_serves_requests(import_doctors, monkeypatch):
    thread_ids = []

    def record_thread_id(_source):
        thread_ids.append(get_ident())
        return DEFAULT

    monkeypatch.setattr(
        service, "build_preview", Mock(wraps=service.build_preview, side_effect=record_thread_id)
    )

    import_doctors(build_doctor_csv({}))

    assert thread_ids[0] != get_ident()


def test_a_retry_completes_an_interrupted_import(import_doctors, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(
            service, "store_changes", Mock(wraps=service.store_changes, side_effect=[DEFAULT, OSError])
        )
        import_doctors(MULTI_CHUNK_FILE)

    result = import_doctors(MULTI_CHUNK_FILE)

    assert result["importedCount"] == MULTI_CHUNK_ROW_COUNT - service.CHUNK_ROW_COUNT


def test_an_included_likely_duplicate_is_stored_once(import_doctors, rep):
    create_doctor(rep, name="Anil Sharma", clinic="Sharma Clinic")
    content = build_doctor_csv(*[{"Name": "Anita Sharma", "Clinic": "Sharma Clinic"}] * 2)

    results = [import_doctors(content, includedRowNumbers="[2, 3]") for _ in range(2)]

    assert [result["importedCount"] for result in results] == [1, 0]


def test_a_manager_imports_for_a_team_member(create_client):
    manager = create_user(role="manager")
    owner = create_user(manager_id=manager.id)

    post_file(create_client(manager), "doctors", build_doctor_csv({}), ownerId=str(owner.id))

    [doctor] = list_doctors()
    assert (doctor.owner_id, doctor.territory_id) == (owner.id, owner.territory_id)


def test_a_manager_cannot_import_for_a_disabled_user(create_client):
    manager = create_user(role="manager")
    owner = create_user(manager_id=manager.id, active=False)

    response = post_file(create_client(manager), "doctors", build_doctor_csv({}), ownerId=str(owner.id))

    assert response.status_code == 403


def test_a_representative_cannot_import_for_a_colleague(import_doctors, rep):
    colleague = create_user(territory_id=rep.territory_id)

    assert import_doctors(build_doctor_csv({}), ownerId=str(colleague.id))["code"] == "forbidden"


def test_an_admin_cannot_import(create_client):
    client = create_client(create_user(role="admin"))

    assert post_file(client, "doctors", build_doctor_csv({})).status_code == 403
