"""The input and the output of a package reader."""

from dataclasses import dataclass, field
from pathlib import Path
from typing import NamedTuple

from charset_normalizer import from_bytes
from natsort import natsorted, ns
from pydantic import Field

from callora.collateral import limits
from callora.collateral.content import FindingKind, HotspotList, PackageLayout
from callora.collateral.failures import FailureCode, ProcessingError, check_limit
from callora.collateral.processing.archive import normalize_path
from callora.schemas import ApiSchema, NameList, Note, Ordinal, ShortText

HTML_SUFFIXES = (".html", ".htm")
IMAGE_SUFFIXES = (".jpg", ".jpeg", ".png", ".webp")
DEFAULT_STAGE_WIDTH = 1024
DEFAULT_STAGE_HEIGHT = 768


class SlideSource(ApiSchema):
    """A slide before its file is inspected. `file` and `thumbnail` are paths in the package."""

    file: Note
    page: Ordinal = 1
    thumbnail: Note | None = None
    title: ShortText = ""
    topics: NameList = Field(default_factory=list)
    hotspots: HotspotList = Field(default_factory=list)


class Occurrence(NamedTuple):
    """One file's reference to the target of a finding."""

    kind: FindingKind
    target: str
    source_file: str


@dataclass(frozen=True)
class Deck:
    # None for an upload that is a single file.
    layout: PackageLayout | None
    slides: list[SlideSource]
    # The size of the HTML slides in CSS pixels.
    stage_size: tuple[int, int] = (DEFAULT_STAGE_WIDTH, DEFAULT_STAGE_HEIGHT)
    occurrences: list[Occurrence] = field(default_factory=list)


class Package:
    """The files of an upload, by their POSIX path in the package."""

    def __init__(self, files: dict[str, Path]) -> None:
        self.replace_files(files)

    def replace_files(self, files: dict[str, Path]) -> None:
        self.files = files
        self._names_by_folded_name = {name.casefold(): name for name in sorted(files)}

    def list_names(self, suffixes: tuple[str, ...]) -> list[str]:
        """Return the paths that end in one of `suffixes`, in natural order."""
        names = sorted(name for name in self.files if name.lower().endswith(suffixes))
        return natsorted(names, alg=ns.PATH | ns.IGNORECASE)

    def find_name(self, reference: str) -> str | None:
        """Return the path that `reference` names, ignoring letter case and Unicode normalization."""
        name = str(normalize_path(reference))
        return name if name in self.files else self._names_by_folded_name.get(name.casefold())

    def find_first_name(self, references: list[str]) -> str | None:
        return next(filter(None, map(self.find_name, references)), None)

    def require_name(self, reference: str) -> str:
        name = self.find_name(reference)
        if name is None:
            message = f"file {reference!r} is not in the package"
            raise ProcessingError(FailureCode.MISSING_FILE, message, path=reference)
        return name

    def read_text(self, name: str) -> str:
        path = self.files[name]
        check_limit(
            FailureCode.TEXT_FILE_TOO_LARGE,
            "file size",
            path.stat().st_size,
            limits.MAX_TEXT_FILE_BYTES,
            name,
        )
        data = path.read_bytes()
        try:
            return data.decode("utf-8-sig")
        except UnicodeDecodeError as error:
            match = from_bytes(data).best()
            if match is None:
                raise ProcessingError(FailureCode.CORRUPT_FILE, "The file is not text", path=name) from error
            return str(match)

    def read_source(self, name: str) -> str:
        """Return source code for pattern matching, or an empty string for a file over the size limit.

        Bytes that are not UTF-8 become surrogates, which `write_source` restores.
        """
        path = self.files[name]
        if path.stat().st_size > limits.MAX_TEXT_FILE_BYTES:
            return ""
        return path.read_bytes().decode(errors="surrogateescape")

    def write_source(self, name: str, source: str) -> None:
        self.files[name].write_bytes(source.encode(errors="surrogateescape"))


def load_package(directory: Path) -> Package:
    paths = (path for path in directory.rglob("*") if path.is_file())
    return Package({path.relative_to(directory).as_posix(): path for path in paths})
