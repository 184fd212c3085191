import pytest

from callora.collateral.tasks import process_upload
from tests.collateral.api import AdminApi
from tests.factories import create_user


@pytest.fixture(autouse=True)
def eager_worker(monkeypatch):
    """Runs each processing job when it is enqueued."""
    monkeypatch.setattr(process_upload, "apply_async", lambda arguments, **_: process_upload(*arguments))


@pytest.fixture
def queued_jobs(eager_worker, monkeypatch):
    """Collects the collateral ID of each processing job without running it."""
    collateral_ids = []
    monkeypatch.setattr(
        process_upload, "apply_async", lambda arguments, **_: collateral_ids.extend(arguments)
    )
    return collateral_ids


@pytest.fixture(autouse=True)
def media_directory(settings, tmp_path, monkeypatch):
    monkeypatch.setattr(settings, "media_directory", tmp_path / "media")
    return settings.media_directory


@pytest.fixture
def admin(create_client):
    return AdminApi(create_client(create_user(role="admin", name="Leela Thomas")))


@pytest.fixture
def rep_client(create_client):
    return create_client(create_user())
