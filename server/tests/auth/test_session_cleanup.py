from datetime import timedelta

import pytest
from sqlalchemy import func, select

from callora.auth.models import AuthSession
from callora.auth.service import create_session
from callora.auth.tasks import delete_expired_sessions
from callora.extensions import db
from tests.factories import create_user


@pytest.mark.parametrize(("idle_days", "expected_count"), [(59, 1), (61, 0)])
def test_session_is_deleted_after_60_idle_days(idle_days, expected_count):
    create_session(create_user()).last_used_at -= timedelta(days=idle_days)
    db.session.commit()

    delete_expired_sessions()

    assert db.session.scalar(select(func.count(AuthSession.id))) == expected_count
