"""Identifies a file by its first bytes."""

import re
from dataclasses import dataclass
from pathlib import Path

from callora.collateral.failures import FailureCode, ProcessingError
from callora.collateral.models import FileFormat
from callora.collateral.processing.archive import create_office_error

HEADER_SIZE_BYTES = 1024
LEGACY_OFFICE_SIGNATURE = b"\xd0\xcf\x11\xe0"


@dataclass(frozen=True)
class FileType:
    signature: bytes
    format: FileFormat
    # Independent of the upload's name, so that versions with equal bytes can share a device's local file.
    stored_name: str


FILE_TYPES = [
    FileType(rb"PK(\x03\x04|\x05\x06)", FileFormat.PACKAGE, "package.zip"),
    FileType(rb"\xff\xd8\xff", FileFormat.IMAGE, "image.jpg"),
    FileType(rb"\x89PNG", FileFormat.IMAGE, "image.png"),
    FileType(rb"RIFF.{4}WEBP", FileFormat.IMAGE, "image.webp"),
    FileType(rb".{4}(ftypqt|moov|mdat|wide)", FileFormat.VIDEO, "video.mov"),
    # HEIF and AVIF images use the same container as MP4.
    FileType(rb".{4}ftyp(?!hei|mif1|msf1|avi)", FileFormat.VIDEO, "video.mp4"),
    # PDF readers accept bytes before the header.
    FileType(rb".*%PDF-", FileFormat.PDF, "document.pdf"),
]


def detect_file_type(path: Path) -> FileType:
    with path.open("rb") as file:
        header = file.read(HEADER_SIZE_BYTES)
    if not header:
        raise ProcessingError(FailureCode.EMPTY_FILE, "The file size is 0")
    if header.startswith(LEGACY_OFFICE_SIGNATURE):
        raise create_office_error()
    for file_type in FILE_TYPES:
        if re.match(file_type.signature, header, re.DOTALL):
            return file_type
    raise ProcessingError(FailureCode.UNSUPPORTED_FILE, "Expected PDF, JPEG, PNG, WebP, MP4, MOV or zip")
