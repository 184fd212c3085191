"""Publishes the items of dev/content/items.json."""

import shutil
from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any
from uuid import UUID

from pydantic import Field, TypeAdapter
from werkzeug.datastructures import FileStorage

from callora.collateral import drafts
from callora.collateral.content import CollateralDetails, SlideAnnotations
from callora.collateral.models import CollateralStatus
from callora.collateral.publishing import archive_collateral, publish_draft
from callora.collateral.queries import get_working_copy, load_collateral, require_ready_content
from callora.collateral.records import FormField, Hotspot
from callora.collateral.uploads import process_pending_upload
from callora.database import get_current_time
from callora.schemas import ApiSchema

CONTENT_DIRECTORY = Path(__file__).parents[2] / "dev" / "content"
PUBLISHER_NAME = "Brand team"


class DemoItem(ApiSchema):
    details: dict[str, Any]
    # A file or a package directory. None for the form, which precedes the items that open it.
    source: str | None = None
    form_fields: list[FormField] = Field(default_factory=list)
    # The titles and topics of a file that has no manifest.
    slides: list[dict[str, Any]] = Field(default_factory=list)
    # The area of the last slide that opens the form.
    form_hotspot: Hotspot | None = None
    status: CollateralStatus = CollateralStatus.PUBLISHED
    days_until_expiry: int = 365
    # The values that differ from `details` in each earlier version, oldest first.
    earlier_versions: list[dict[str, Any]] = Field(default_factory=list)
    # The values that differ from `details` in a pending draft.
    draft_changes: dict[str, Any] | None = None


def upload_source(source_path: Path, details: CollateralDetails) -> UUID:
    with TemporaryDirectory() as directory_name:
        if source_path.is_dir():
            source_path = Path(
                shutil.make_archive(f"{directory_name}/{source_path.name}", "zip", source_path)
            )
        with source_path.open("rb") as file:
            upload = FileStorage(file, source_path.name)
            collateral_id = drafts.create_upload_draft(details.title, details.type, upload)
    process_pending_upload(collateral_id)
    return collateral_id


def add_hotspot_to_last_slide(collateral_id: UUID, hotspot: Hotspot) -> None:
    slide = require_ready_content(get_working_copy(load_collateral(collateral_id))).slides[-1]
    annotations = SlideAnnotations(
        title=slide.title, topics=slide.topics, hotspots=[*slide.hotspots, hotspot]
    )
    drafts.update_slide(collateral_id, slide.index, annotations)


def build_details(item: DemoItem, changes: dict[str, Any]) -> CollateralDetails:
    expiry_date = get_current_time().date() + timedelta(days=item.days_until_expiry)
    return CollateralDetails(**item.details | changes, expiry_date=expiry_date)


def create_history(collateral_id: UUID, item: DemoItem) -> None:
    for changes in item.earlier_versions:
        drafts.update_details(collateral_id, build_details(item, changes))
        publish_draft(collateral_id, PUBLISHER_NAME)
    drafts.update_details(collateral_id, build_details(item, {}))
    if item.status != CollateralStatus.DRAFT:
        publish_draft(collateral_id, PUBLISHER_NAME)
    if item.status == CollateralStatus.ARCHIVED:
        archive_collateral(collateral_id)
    if item.draft_changes:
        drafts.update_details(collateral_id, build_details(item, item.draft_changes))


def publish_demo_content() -> None:
    form_id = None
    for item in TypeAdapter(list[DemoItem]).validate_json((CONTENT_DIRECTORY / "items.json").read_bytes()):
        details = build_details(item, {})
        if item.source:
            collateral_id = upload_source(CONTENT_DIRECTORY / item.source, details)
        else:
            collateral_id = form_id = drafts.create_form_draft(details.title, item.form_fields)
        for slide_index, annotations in enumerate(item.slides, start=1):
            drafts.update_slide(collateral_id, slide_index, SlideAnnotations(**annotations, hotspots=[]))
        if item.form_hotspot:
            add_hotspot_to_last_slide(
                collateral_id, item.form_hotspot.model_copy(update={"form_id": form_id})
            )
        create_history(collateral_id, item)
