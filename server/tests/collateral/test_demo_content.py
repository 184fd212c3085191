from sqlalchemy import select

from callora.collateral.limits import MEGABYTE
from callora.collateral.models import Collateral, CollateralStatus, CollateralType
from callora.collateral.queries import build_availability_condition
from callora.extensions import db
from dev.demo_content import CONTENT_DIRECTORY, publish_demo_content


def test_demo_content_has_a_published_item_of_every_type():
    publish_demo_content()

    published_types = db.session.scalars(select(Collateral.type).where(build_availability_condition()))
    assert set(published_types) == set(CollateralType)


def test_demo_content_has_an_item_of_every_status():
    publish_demo_content()

    assert set(db.session.scalars(select(Collateral.status))) == set(CollateralStatus)


def test_demo_content_has_no_findings(admin):
    publish_demo_content()

    items = admin.client.get("/collateral").json["items"]
    assert [group for item in items for group in admin.get_item(item)["findingGroups"]] == []


def test_demo_content_is_under_5_megabytes():
    assert sum(path.stat().st_size for path in CONTENT_DIRECTORY.rglob("*")) < 5 * MEGABYTE


def test_pdf_slides_are_titled_from_the_bookmarks(admin):
    item = admin.create_draft((CONTENT_DIRECTORY / "renal-outcomes-study.pdf").read_bytes())

    assert [slide["title"] for slide in item["slides"][1:]] == ["Design and patients", "Results"]
