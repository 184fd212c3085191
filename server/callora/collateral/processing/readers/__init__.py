"""One reader per package layout. A reader returns None for a package of another layout."""

from callora.collateral.failures import FailureCode, ProcessingError
from callora.collateral.processing.package import Deck, Package
from callora.collateral.processing.readers.manifest import read_manifest
from callora.collateral.processing.readers.oce import read_oce
from callora.collateral.processing.readers.unlisted import read_html_pages, read_images
from callora.collateral.processing.readers.veeva import read_veeva_directories, read_veeva_root_slide

# The most specific layout comes first.
READERS = [
    read_manifest,
    read_veeva_directories,
    read_oce,
    read_veeva_root_slide,
    read_html_pages,
    read_images,
]


def read_deck(package: Package) -> Deck:
    for read_layout in READERS:
        if deck := read_layout(package):
            return deck
    raise ProcessingError(FailureCode.NO_SLIDES, "The zip has no manifest.json, HTML page or image")
