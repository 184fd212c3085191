from pathlib import Path

from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from callora.database import Base
from callora.extensions import db
from callora.openapi import render_openapi_document


def test_openapi_document_is_current(app):
    stored_document = (Path(__file__).parent.parent / "openapi.json").read_text()

    assert stored_document.splitlines() == render_openapi_document(app).splitlines()


def test_migrations_match_the_models():
    assert compare_metadata(MigrationContext.configure(db.session.connection()), Base.metadata) == []
