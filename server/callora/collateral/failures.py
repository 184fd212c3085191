from enum import StrEnum

from pydantic import Field

from callora.schemas import ApiSchema


class FailureCode(StrEnum):
    EMPTY_FILE = "empty_file"
    UNSUPPORTED_FILE = "unsupported_file"
    OFFICE_DOCUMENT = "office_document"
    CORRUPT_FILE = "corrupt_file"
    ENCRYPTED_FILE = "encrypted_file"
    UNSUPPORTED_COMPRESSION = "unsupported_compression"
    UNSUPPORTED_VIDEO_CODEC = "unsupported_video_codec"
    IMAGE_TOO_LARGE = "image_too_large"
    TEXT_FILE_TOO_LARGE = "text_file_too_large"
    PACKAGE_TOO_LARGE = "package_too_large"
    TOO_MANY_ENTRIES = "too_many_entries"
    TOO_MANY_SLIDES = "too_many_slides"
    NESTING_TOO_DEEP = "nesting_too_deep"
    UNSAFE_PATH = "unsafe_path"
    NO_SLIDES = "no_slides"
    INVALID_MANIFEST = "invalid_manifest"
    MISSING_FILE = "missing_file"
    INTERNAL_ERROR = "internal_error"


class ProcessingFailure(ApiSchema):
    code: FailureCode
    message: str = Field(description="Technical description for the author of the file")
    path: str | None = Field(description="The file that caused the failure")
    limit: int | None = Field(description="The exceeded limit, in bytes, pixels or items")


class ProcessingError(Exception):
    """An upload that cannot be converted into slides."""

    def __init__(
        self, code: FailureCode, message: str, *, path: str | None = None, limit: int | None = None
    ) -> None:
        super().__init__(message)
        self.failure = ProcessingFailure(code=code, message=message, path=path, limit=limit)


def check_limit(code: FailureCode, name: str, value: int, limit: int, path: str | None = None) -> None:
    if value > limit:
        raise ProcessingError(code, f"{name} is {value}; the limit is {limit}", path=path, limit=limit)
