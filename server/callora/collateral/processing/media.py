"""Reads the size and a thumbnail of an image, a PDF page or a video."""

import math
from collections.abc import Iterator
from contextlib import closing, contextmanager
from dataclasses import dataclass
from pathlib import Path

import av
import pypdfium2
from PIL import Image, ImageOps

from callora.collateral import limits
from callora.collateral.failures import FailureCode, ProcessingError, check_limit
from callora.collateral.models import SlideKind
from callora.collateral.processing.thumbnails import THUMBNAIL_EDGE, encode_thumbnail

PLAYABLE_VIDEO_CODECS = ("h264", "hevc")
MAX_TITLE_LENGTH = 200
# Many videos fade in from black.
POSTER_TIME_SECONDS = 1


@dataclass(frozen=True)
class SlideMedia:
    kind: SlideKind
    size: tuple[int, int]
    thumbnail: bytes
    page: int | None = None
    duration_seconds: int | None = None


def inspect_image(path: Path) -> SlideMedia:
    try:
        with Image.open(path, formats=["JPEG", "PNG", "WEBP"]) as image:
            pixel_count = image.width * image.height
            check_limit(FailureCode.IMAGE_TOO_LARGE, "pixel count", pixel_count, limits.MAX_PIXEL_COUNT)
            ImageOps.exif_transpose(image, in_place=True)
            return SlideMedia(SlideKind.IMAGE, image.size, encode_thumbnail(image))
    except Image.DecompressionBombError as error:
        raise ProcessingError(
            FailureCode.IMAGE_TOO_LARGE, str(error), limit=limits.MAX_PIXEL_COUNT
        ) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ProcessingError(FailureCode.CORRUPT_FILE, "The image cannot be decoded") from error


@contextmanager
def open_pdf(path: Path) -> Iterator[pypdfium2.PdfDocument]:
    try:
        with closing(pypdfium2.PdfDocument(path)) as document:
            yield document
    except pypdfium2.PdfiumError as error:
        is_encrypted = error.err_code == pypdfium2.raw.FPDF_ERR_PASSWORD
        code = FailureCode.ENCRYPTED_FILE if is_encrypted else FailureCode.CORRUPT_FILE
        raise ProcessingError(code, str(error)) from error


def list_pdf_page_titles(path: Path) -> list[str]:
    """Return the first bookmark of each page, or an empty string for a page without one."""
    with open_pdf(path) as document:
        titles: dict[int, str] = {}
        for bookmark in document.get_toc():
            if destination := bookmark.get_dest():
                titles.setdefault(destination.get_index(), bookmark.get_title()[:MAX_TITLE_LENGTH])
        return [titles.get(page_index, "") for page_index in range(len(document))]


def inspect_pdf_page(path: Path, page_number: int) -> SlideMedia:
    with open_pdf(path) as document:
        check_limit(FailureCode.INVALID_MANIFEST, "page", page_number, len(document))
        page = document[page_number - 1]
        width, height = page.get_size()
        # Rendering at twice the size and downsampling keeps small text legible.
        image = page.render(scale=2 * THUMBNAIL_EDGE / max(width, height)).to_pil()
        size = (math.ceil(width), math.ceil(height))
        return SlideMedia(SlideKind.PDF, size, encode_thumbnail(image), page=page_number)


def decode_poster(container: av.container.InputContainer) -> Image.Image:
    poster_frame = None
    for poster_frame in container.decode(video=0):
        if poster_frame.time is None or poster_frame.time >= POSTER_TIME_SECONDS:
            break
    if poster_frame is None:
        raise ProcessingError(FailureCode.CORRUPT_FILE, "The video has no frames")
    image: Image.Image = poster_frame.to_image()
    return image.rotate(poster_frame.rotation, expand=True)


def inspect_video(path: Path) -> SlideMedia:
    try:
        with av.open(path, format="mov") as container:
            if not container.streams.video:
                raise ProcessingError(FailureCode.UNSUPPORTED_FILE, "The file has no video stream")
            codec = container.streams.video[0].codec_context.name
            if codec not in PLAYABLE_VIDEO_CODECS:
                message = f"codec is {codec}; expected {' or '.join(PLAYABLE_VIDEO_CODECS)}"
                raise ProcessingError(FailureCode.UNSUPPORTED_VIDEO_CODEC, message)
            poster = decode_poster(container)
            duration = math.ceil((container.duration or 0) / av.time_base)
            return SlideMedia(
                SlideKind.VIDEO, poster.size, encode_thumbnail(poster), duration_seconds=duration
            )
    except av.FFmpegError as error:
        message = f"The video cannot be decoded: {error.strerror}"
        raise ProcessingError(FailureCode.CORRUPT_FILE, message) from error
