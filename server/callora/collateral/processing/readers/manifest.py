from typing import Self

from pydantic import Field, ValidationError, model_validator

from callora.collateral.content import PackageLayout, check_target_indexes
from callora.collateral.failures import FailureCode, ProcessingError
from callora.collateral.processing.package import (
    DEFAULT_STAGE_HEIGHT,
    DEFAULT_STAGE_WIDTH,
    Deck,
    Package,
    SlideSource,
)
from callora.schemas import ApiSchema


class Manifest(ApiSchema):
    width: int = Field(default=DEFAULT_STAGE_WIDTH, ge=200, le=4096)
    height: int = Field(default=DEFAULT_STAGE_HEIGHT, ge=200, le=4096)
    slides: list[SlideSource] = Field(min_length=1)

    @model_validator(mode="after")
    def validate_hotspot_targets(self) -> Self:
        for slide in self.slides:
            check_target_indexes(slide.hotspots, len(self.slides))
        return self


def read_manifest(package: Package) -> Deck | None:
    name = package.find_name("manifest.json")
    if name is None:
        return None
    text = package.read_text(name)
    # Build tools give a web app manifest the same file name.
    if '"start_url"' in text and '"slides"' not in text:
        return None
    try:
        manifest = Manifest.model_validate_json(text)
    except ValidationError as error:
        first_error = error.errors()[0]
        location = ".".join(map(str, first_error["loc"])) or name
        message = f"{location}: {first_error['msg']}"
        raise ProcessingError(FailureCode.INVALID_MANIFEST, message, path=name) from error
    for slide in manifest.slides:
        slide.file = package.require_name(slide.file)
        slide.thumbnail = package.require_name(slide.thumbnail) if slide.thumbnail else None
    return Deck(PackageLayout.MANIFEST, manifest.slides, (manifest.width, manifest.height))
