"""Builds the admin's view of collateral."""

from sqlalchemy import select
from sqlalchemy.orm import joinedload, undefer

from callora.collateral.models import Collateral, CollateralDraft, CollateralVersion
from callora.collateral.queries import IS_LATEST_VERSION, copy_version, get_ready_content, get_working_copy
from callora.collateral.schemas import CollateralListResponse, CollateralResponse, CollateralSummary
from callora.extensions import db


def build_summary(collateral: Collateral, working_copy: CollateralDraft) -> CollateralSummary:
    content = get_ready_content(working_copy)
    return CollateralSummary(
        **working_copy.details,
        id=collateral.id,
        status=collateral.status,
        version=collateral.version,
        published_expiry_date=collateral.expiry_date,
        has_draft=collateral.draft is not None,
        processing_state=working_copy.processing_state,
        failure=working_copy.failure,
        file_name=working_copy.file_name,
        format=content.format if content else None,
        layout=content.layout if content else None,
        sha256=content.sha256 if content else None,
        size_bytes=content.size_bytes if content else 0,
        slide_count=len(content.slides) if content else 0,
        duration_seconds=content.duration_seconds if content else None,
        thumbnail=content.thumbnail if content else None,
        updated_at=(collateral.draft or collateral).updated_at,
    )


def build_list_response() -> CollateralListResponse:
    rows = db.session.execute(
        select(Collateral, CollateralVersion)
        .outerjoin(CollateralVersion, IS_LATEST_VERSION)
        .options(joinedload(Collateral.draft), undefer(CollateralVersion.content))
    )
    items = [
        build_summary(collateral, collateral.draft or copy_version(latest)) for collateral, latest in rows
    ]
    return CollateralListResponse(items=sorted(items, key=lambda item: item.updated_at, reverse=True))


def build_response(collateral: Collateral) -> CollateralResponse:
    working_copy = get_working_copy(collateral)
    content = get_ready_content(working_copy)
    return CollateralResponse(
        **dict(build_summary(collateral, working_copy)),
        slides=content.slides if content else [],
        finding_groups=content.finding_groups if content else [],
        versions=collateral.versions[::-1],
    )
