"""Reads an IQVIA OCE deck. A sequence has `01_name.html` and `01_thumbnail.jpg` in one directory."""

import re

from callora.collateral.content import PackageLayout
from callora.collateral.processing.oce_templates import list_unsupported_tags
from callora.collateral.processing.package import HTML_SUFFIXES, IMAGE_SUFFIXES, Deck, Package, SlideSource
from callora.collateral.processing.readers.pdf_pages import expand_pdf_slides
from callora.collateral.processing.stage_size import detect_stage_size

ROOT_SLIDE_PATTERN = re.compile(r"(?P<prefix>\d+)_(?!thumbnail\.)[^/]+", re.IGNORECASE)
DIRECTORY_SLIDE_PATTERN = re.compile(r"(?P<prefix>[^/]+/\d+)_(?!thumbnail\.)[^/]+", re.IGNORECASE)
MEDIA_SUFFIXES = (*IMAGE_SUFFIXES, ".pdf", ".mp4")


def list_numbered_files(
    package: Package, pattern: re.Pattern[str], suffixes: tuple[str, ...]
) -> list[SlideSource]:
    slides = []
    for name in package.list_names(suffixes):
        if match := pattern.fullmatch(name):
            thumbnail_names = [f"{match['prefix']}_thumbnail{suffix}" for suffix in IMAGE_SUFFIXES]
            slides.append(SlideSource(file=name, thumbnail=package.find_first_name(thumbnail_names)))
    return slides


def list_slides(package: Package, pattern: re.Pattern[str]) -> list[SlideSource]:
    """Return an empty list unless a slide has a thumbnail."""
    page_thumbnails = {page.thumbnail for page in list_numbered_files(package, pattern, HTML_SUFFIXES)}
    # A media file without a thumbnail of its own is a resource of a page.
    slides = [
        slide
        for slide in list_numbered_files(package, pattern, HTML_SUFFIXES + MEDIA_SUFFIXES)
        if slide.file.lower().endswith(HTML_SUFFIXES)
        or (slide.thumbnail and slide.thumbnail not in page_thumbnails)
    ]
    return slides if any(slide.thumbnail for slide in slides) else []


def read_oce(package: Package) -> Deck | None:
    slides = list_slides(package, ROOT_SLIDE_PATTERN)
    # The directories beside a root page hold its resources.
    if not slides and all("/" in name for name in package.list_names(HTML_SUFFIXES)):
        slides = list_slides(package, DIRECTORY_SLIDE_PATTERN)
    if not slides:
        return None
    return Deck(
        PackageLayout.OCE,
        expand_pdf_slides(package, slides),
        detect_stage_size(package, slides),
        list_unsupported_tags(package),
    )
