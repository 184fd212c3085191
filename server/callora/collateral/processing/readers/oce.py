"""Reads an IQVIA OCE package: `01_name.html` and `01_thumbnail.jpg` at the root."""

import re

from callora.collateral.content import PackageLayout
from callora.collateral.processing.package import HTML_SUFFIXES, IMAGE_SUFFIXES, Deck, Package, SlideSource
from callora.collateral.processing.readers.oce_templates import translate_templates
from callora.collateral.processing.readers.pdf_pages import expand_pdf_slides
from callora.collateral.processing.stage_size import detect_stage_size

NUMBERED_NAME_PATTERN = re.compile(r"(?P<prefix>\d+)_(?!thumbnail\.)[^/]+", re.IGNORECASE)
MEDIA_SUFFIXES = (*IMAGE_SUFFIXES, ".pdf", ".mp4")


def list_numbered_slides(package: Package, suffixes: tuple[str, ...]) -> list[SlideSource]:
    slides = []
    for name in package.list_names(suffixes):
        if match := NUMBERED_NAME_PATTERN.fullmatch(name):
            thumbnail_names = [f"{match['prefix']}_thumbnail{suffix}" for suffix in IMAGE_SUFFIXES]
            slides.append(SlideSource(file=name, thumbnail=package.find_first_name(thumbnail_names)))
    return slides


def read_oce(package: Package) -> Deck | None:
    page_thumbnails = {page.thumbnail for page in list_numbered_slides(package, HTML_SUFFIXES)}
    # A media file without a thumbnail of its own is a resource of a page.
    slides = [
        slide
        for slide in list_numbered_slides(package, HTML_SUFFIXES + MEDIA_SUFFIXES)
        if slide.file.lower().endswith(HTML_SUFFIXES)
        or (slide.thumbnail and slide.thumbnail not in page_thumbnails)
    ]
    if not any(slide.thumbnail for slide in slides):
        return None
    unsupported_tags = translate_templates(package)
    return Deck(
        PackageLayout.OCE,
        expand_pdf_slides(package, slides),
        detect_stage_size(package, slides),
        unsupported_tags,
    )
