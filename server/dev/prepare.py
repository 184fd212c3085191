"""Creates, migrates and seeds the development database. `npm run dev` runs it first."""

from datetime import datetime

from flask_migrate import upgrade
from sqlalchemy import select

from callora.extensions import db
from callora.users.models import User
from dev.app import create_dev_app
from dev.databases import DATABASE_NAME, create_database, delete_all_rows, require_services
from dev.demo.company import seed_demo_company
from dev.settings import INSTANCE_DIRECTORY


def prepare_database() -> None:
    require_services()
    create_database(DATABASE_NAME)
    INSTANCE_DIRECTORY.mkdir(exist_ok=True)
    with create_dev_app().app_context():
        upgrade()
        if db.session.scalar(select(User.id).limit(1)) is None:
            print(f"Adding the demo company to {DATABASE_NAME} ...", flush=True)
            try:
                seed_demo_company(datetime.now().astimezone())
            except BaseException:
                # The seed commits more than once. Rows of an interrupted run would prevent the next one.
                delete_all_rows()
                raise


if __name__ == "__main__":
    prepare_database()
