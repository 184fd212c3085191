"""Converts an upload or a form into a stored file, its thumbnails and its slides."""

import hashlib
import shutil
from pathlib import Path
from tempfile import TemporaryDirectory
from zipfile import ZipFile

import orjson

from callora.collateral import limits, storage
from callora.collateral.content import Content, ContentSlide, PackageLayout, serialize_schema
from callora.collateral.failures import FailureCode, ProcessingError, check_limit
from callora.collateral.models import FileFormat, SlideKind
from callora.collateral.processing import media, thumbnails
from callora.collateral.processing.archive import unpack_archive, write_archive
from callora.collateral.processing.findings import list_finding_groups
from callora.collateral.processing.injection import inject_bridge
from callora.collateral.processing.package import (
    DEFAULT_STAGE_HEIGHT,
    DEFAULT_STAGE_WIDTH,
    HTML_SUFFIXES,
    Deck,
    Package,
    SlideSource,
    load_package,
)
from callora.collateral.processing.readers import read_deck
from callora.collateral.processing.signatures import FileType, detect_file_type
from callora.collateral.records import FormField

FORM_FILE_NAME = "form.json"


def inspect_file(package: Package, name: str, page_number: int = 1) -> media.SlideMedia:
    path = package.files[name]
    try:
        match detect_file_type(path).format:
            case FileFormat.IMAGE:
                return media.inspect_image(path)
            case FileFormat.PDF:
                return media.inspect_pdf_page(path, page_number)
            case FileFormat.VIDEO:
                return media.inspect_video(path)
            case _:
                raise ProcessingError(FailureCode.UNSUPPORTED_FILE, "Expected HTML, an image, PDF or video")
    except ProcessingError as error:
        error.failure.path = name
        raise


def inspect_slide(package: Package, deck: Deck, index: int) -> tuple[ContentSlide, bytes]:
    """Return the slide at `index`, which starts at 1, and its JPEG thumbnail."""
    source = deck.slides[index - 1]
    supplied_thumbnail = inspect_file(package, source.thumbnail).thumbnail if source.thumbnail else None
    if source.file.lower().endswith(HTML_SUFFIXES):
        page_thumbnail = supplied_thumbnail or thumbnails.draw_page_placeholder(index)
        slide_media = media.SlideMedia(SlideKind.HTML, deck.stage_size, page_thumbnail)
    else:
        slide_media = inspect_file(package, source.file, source.page)
    slide = ContentSlide(
        index=index,
        kind=slide_media.kind,
        file=source.file,
        page=slide_media.page,
        title=source.title,
        topics=source.topics,
        hotspots=source.hotspots,
        width=slide_media.size[0],
        height=slide_media.size[1],
        duration_seconds=slide_media.duration_seconds,
        form_fields=[],
    )
    return slide, supplied_thumbnail or slide_media.thumbnail


def process_slides(package: Package, deck: Deck, file_key: str) -> list[ContentSlide]:
    """Inspect every slide and write the thumbnails of `file_key`."""
    check_limit(FailureCode.TOO_MANY_SLIDES, "slide count", len(deck.slides), limits.MAX_SLIDE_COUNT)
    slides = []
    with ZipFile(storage.get_thumbnails_path(file_key), "w") as archive:
        for index in range(1, len(deck.slides) + 1):
            slide, thumbnail = inspect_slide(package, deck, index)
            archive.writestr(thumbnails.get_thumbnail_name(index), thumbnail)
            slides.append(slide)
    return slides


def describe_content(
    file_key: str, file_format: FileFormat, slides: list[ContentSlide], layout: PackageLayout | None = None
) -> Content:
    path = storage.get_file_path(file_key)
    with path.open("rb") as file:
        sha256 = hashlib.file_digest(file, "sha256").hexdigest()
    return Content(
        format=file_format,
        layout=layout,
        file_key=file_key,
        sha256=sha256,
        size_bytes=path.stat().st_size,
        thumbnail=thumbnails.read_cover_data_uri(storage.get_thumbnails_path(file_key)),
        slides=slides,
    )


def process_package(upload_path: Path, file_key: str) -> Content:
    output_path = storage.get_file_path(file_key)
    # Inside the storage root, the cleanup job removes what a killed worker leaves behind.
    with TemporaryDirectory(dir=output_path.parent) as directory_name:
        unpack_archive(upload_path, Path(directory_name))
        package = load_package(Path(directory_name))
        deck = read_deck(package)
        slides = process_slides(package, deck, file_key)
        finding_groups = list_finding_groups(package, deck)
        inject_bridge(package, deck)
        write_archive(package.files, output_path)
    content = describe_content(file_key, FileFormat.PACKAGE, slides, deck.layout)
    content.finding_groups = finding_groups
    return content


def process_single_file(upload_path: Path, file_key: str, file_type: FileType) -> Content:
    name = file_type.stored_name
    titles = media.list_pdf_page_titles(upload_path) if file_type.format == FileFormat.PDF else [""]
    sources = [SlideSource(file=name, page=page, title=title) for page, title in enumerate(titles, start=1)]
    slides = process_slides(Package({name: upload_path}), Deck(None, sources), file_key)
    shutil.copyfile(upload_path, storage.get_file_path(file_key))
    return describe_content(file_key, file_type.format, slides)


def process_file(upload_path: Path) -> Content:
    file_type = detect_file_type(upload_path)
    file_key = storage.allocate_file_key(file_type.stored_name)
    try:
        if file_type.format == FileFormat.PACKAGE:
            return process_package(upload_path, file_key)
        return process_single_file(upload_path, file_key, file_type)
    except Exception:
        storage.delete_stored_file(file_key)
        raise


def process_form(fields: list[FormField]) -> Content:
    file_key = storage.allocate_file_key(FORM_FILE_NAME)
    document = {"fields": [serialize_schema(field) for field in fields]}
    storage.get_file_path(file_key).write_bytes(orjson.dumps(document))
    with ZipFile(storage.get_thumbnails_path(file_key), "w") as archive:
        archive.writestr(thumbnails.get_thumbnail_name(1), thumbnails.draw_form_placeholder())
    slide = ContentSlide(
        index=1,
        kind=SlideKind.FORM,
        file=FORM_FILE_NAME,
        page=None,
        title="",
        topics=[],
        hotspots=[],
        width=DEFAULT_STAGE_WIDTH,
        height=DEFAULT_STAGE_HEIGHT,
        duration_seconds=None,
        form_fields=fields,
    )
    return describe_content(file_key, FileFormat.FORM, [slide])
