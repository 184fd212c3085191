"""Reads a Veeva CLM deck. Inner zips have already been unpacked into directories."""

import re

from callora.collateral.content import FindingKind, PackageLayout
from callora.collateral.processing.package import Deck, Occurrence, Package
from callora.collateral.processing.readers.pdf_pages import expand_pdf_slides
from callora.collateral.processing.readers.veeva_loader import Loader, read_loader
from callora.collateral.processing.readers.veeva_shared import link_shared_resources
from callora.collateral.processing.readers.veeva_slides import VeevaSlide, find_legacy_stems, read_slide
from callora.collateral.processing.stage_size import detect_stage_size
from callora.collateral.processing.vendor_calls import normalize_slide_name

SHARED_DIRECTORY_PATTERN = re.compile(r"(?:^|[-_ ])shared(?:[-_ ]?(?:resources?|assets))?$", re.IGNORECASE)
ROOT_SLIDE_DIRECTORY = "slide"


def list_directories(package: Package, loader: Loader) -> list[str]:
    """Return the top-level directories in the order of `loader`, then the others in natural order."""
    directories = dict.fromkeys(name.split("/")[0] for name in package.list_names(("",)) if "/" in name)
    slide_names = dict.fromkeys(map(normalize_slide_name, loader.slide_file_names))
    row_indexes = {name: row_index for row_index, name in enumerate(slide_names)}
    return sorted(directories, key=lambda name: row_indexes.get(normalize_slide_name(name), len(row_indexes)))


def list_shared_directories(directories: list[str], loader: Loader) -> list[str]:
    listed_names = set(map(normalize_slide_name, loader.shared_file_names))
    return [
        directory
        for directory in directories
        if SHARED_DIRECTORY_PATTERN.search(directory) or normalize_slide_name(directory) in listed_names
    ]


def read_slides(package: Package, directories: list[str]) -> dict[str, VeevaSlide]:
    legacy_stems = find_legacy_stems(package)
    return {
        directory: slide
        for directory in directories
        if (slide := read_slide(package, f"{directory}/", legacy_stems.get(f"{directory}/", directory)))
    }


def list_missing_rows(loader: Loader, directories: list[str]) -> list[Occurrence]:
    existing_names = set(map(normalize_slide_name, directories))
    return [
        Occurrence(FindingKind.MISSING_FILE, file_name, loader.name)
        for file_name in loader.slide_file_names + loader.shared_file_names
        if normalize_slide_name(file_name) not in existing_names
    ]


def read_veeva_directories(package: Package) -> Deck | None:
    loader = read_loader(package)
    directories = list_directories(package, loader)
    shared_directories = list_shared_directories(directories, loader)
    slides = read_slides(package, [name for name in directories if name not in shared_directories])
    sources = [slide.source for slide in slides.values()]
    # A directory with index.html alone also occurs in packages of other layouts.
    if not sources or not (loader.slide_file_names or any(source.thumbnail for source in sources)):
        return None
    link_shared_resources(package, shared_directories)
    layouts = {slide.layout for slide in slides.values()}
    layout = layouts.pop() if len(layouts) == 1 else PackageLayout.VEEVA_MIXED
    missing_rows = list_missing_rows(loader, [*slides, *shared_directories])
    return Deck(
        layout, expand_pdf_slides(package, sources), detect_stage_size(package, sources), missing_rows
    )


def read_veeva_root_slide(package: Package) -> Deck | None:
    """Move a single slide from the root into a directory, and read it like any other deck."""
    legacy_stem = find_legacy_stems(package).get("", ROOT_SLIDE_DIRECTORY)
    slide = read_slide(package, "", legacy_stem)
    if slide is None or slide.source.thumbnail is None:
        return None
    package.replace_files(
        {
            name if name.lower().startswith("shared/") else f"{ROOT_SLIDE_DIRECTORY}/{name}": path
            for name, path in package.files.items()
        }
    )
    return read_veeva_directories(package)
