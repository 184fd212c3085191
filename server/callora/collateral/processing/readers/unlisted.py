"""Reads packages that have no slide list."""

from pathlib import PurePosixPath

from callora.collateral.content import PackageLayout
from callora.collateral.processing.package import HTML_SUFFIXES, IMAGE_SUFFIXES, Deck, Package, SlideSource


def list_slide_names(package: Package, suffixes: tuple[str, ...]) -> list[str]:
    """Return the matching files of the lowest depth. Deeper files are resources of the slides."""
    names = package.list_names(suffixes)
    lowest_depth = min((name.count("/") for name in names), default=0)
    return [name for name in names if name.count("/") == lowest_depth]


def find_thumbnail(package: Package, page_name: str) -> str | None:
    for suffix in IMAGE_SUFFIXES:
        if name := package.find_name(str(PurePosixPath(page_name).with_suffix(suffix))):
            return name
    return None


def read_html_pages(package: Package) -> Deck | None:
    slides = [
        SlideSource(file=name, thumbnail=find_thumbnail(package, name))
        for name in list_slide_names(package, HTML_SUFFIXES)
    ]
    return Deck(PackageLayout.HTML_PAGES, slides) if slides else None


def read_images(package: Package) -> Deck | None:
    slides = [SlideSource(file=name) for name in list_slide_names(package, IMAGE_SUFFIXES)]
    return Deck(PackageLayout.IMAGES, slides) if slides else None
