from sqlalchemy import func, select

from callora.chemists.models import Chemist
from callora.database import get_current_time
from callora.doctors.models import Doctor
from callora.extensions import db
from callora.passwords.links import list_links
from callora.samples.stock import count_held_units
from callora.sync.models import UserSyncTime
from callora.users.models import User
from callora.users.schemas import UserSummary


def count_owned_rows(model: type[Doctor] | type[Chemist], user: User) -> int:
    statement = select(func.count(model.id)).where(model.owner_id == user.id, model.deleted_at.is_(None))
    return db.session.scalars(statement).one()


def build_summary(user: User) -> UserSummary:
    sync_time = db.session.get(UserSyncTime, user.id)
    mails = [link.mail for link in list_links(user) if link.expires_at > get_current_time()]
    return UserSummary(
        doctor_count=count_owned_rows(Doctor, user),
        chemist_count=count_owned_rows(Chemist, user),
        sample_unit_count=count_held_units(user.id),
        last_sync_at=sync_time.last_sync_at if sync_time else None,
        has_undelivered_mail=any(mail.last_error and not mail.sent_at for mail in mails),
    )
