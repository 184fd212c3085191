"""Unpacks an uploaded zip within the limits, and writes reproducible zips."""

import errno
import shutil
import stat
import unicodedata
import zlib
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path, PurePosixPath, PureWindowsPath
from tempfile import TemporaryFile
from typing import IO
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile, ZipInfo

from callora.collateral import limits
from callora.collateral.failures import FailureCode, ProcessingError, check_limit

DIRECTORY_RECORD_SIGNATURE = b"PK\x01\x02"
ENCRYPTED_FLAG = 0x1
UTF8_NAME_FLAG = 0x800
IGNORED_NAMES = {"__macosx", ".ds_store", "thumbs.db", "desktop.ini"}
# Veeva's control files hold FTP credentials.
CONTROL_FILE_SUFFIX = ".ctl"
# Entries that identify Office Open XML, OpenDocument and iWork files.
OFFICE_ENTRY_NAMES = {"[Content_Types].xml", "META-INF/manifest.xml", "Index/Document.iwa"}
PATH_ERROR_NUMBERS = {errno.EEXIST, errno.EISDIR, errno.ENOTDIR, errno.ENAMETOOLONG}


@dataclass
class UnpackedTotals:
    """Totals across an archive and its nested archives."""

    entry_count: int = 0
    size_bytes: int = 0
    directory_record_count: int = 0

    def add_directory_records(self, file: IO[bytes]) -> None:
        """Count by signature, because ZipFile loads every record, whatever count `file` declares."""
        file.seek(0)
        while chunk := file.read(limits.MEGABYTE):
            self.directory_record_count += chunk.count(DIRECTORY_RECORD_SIGNATURE)
        if self.directory_record_count > limits.MAX_DIRECTORY_RECORD_COUNT:
            message = f"The central directory has {self.directory_record_count} records"
            raise ProcessingError(FailureCode.TOO_MANY_ENTRIES, message, limit=limits.MAX_ENTRY_COUNT)

    def add_entry(self, entry: ZipInfo) -> None:
        self.entry_count += 1
        # ZipFile never returns more bytes than an entry declares.
        self.size_bytes += entry.file_size
        check_limit(FailureCode.TOO_MANY_ENTRIES, "entry count", self.entry_count, limits.MAX_ENTRY_COUNT)
        check_limit(
            FailureCode.PACKAGE_TOO_LARGE, "unpacked size", self.size_bytes, limits.MAX_UNPACKED_BYTES
        )


def normalize_path(name: str) -> PurePosixPath:
    path = PurePosixPath(unicodedata.normalize("NFC", name).replace("\\", "/"))
    if path.is_absolute() or PureWindowsPath(name).drive or ".." in path.parts:
        raise ProcessingError(FailureCode.UNSAFE_PATH, f"path {name!r} is outside the package", path=name)
    return path


def decode_entry_name(entry: ZipInfo) -> str:
    if not entry.flag_bits & UTF8_NAME_FLAG:
        # macOS writes UTF-8 names without the flag, which ZipFile then decodes as CP437.
        with suppress(UnicodeError):
            return entry.filename.encode("cp437").decode()
    return entry.filename


def is_ignored_path(path: PurePosixPath) -> bool:
    if path.suffix.lower() == CONTROL_FILE_SUFFIX:
        return True
    return any(part.lower() in IGNORED_NAMES or part.startswith("._") for part in path.parts)


def check_entry(entry: ZipInfo, path: str) -> None:
    if stat.S_ISLNK(entry.external_attr >> 16):
        raise ProcessingError(FailureCode.UNSAFE_PATH, f"entry {path!r} is a symbolic link", path=path)
    if entry.flag_bits & ENCRYPTED_FLAG:
        raise ProcessingError(FailureCode.ENCRYPTED_FILE, f"entry {path!r} needs a password", path=path)
    # ZipFile decompresses the other methods without a bound on memory.
    if entry.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
        message = f"compression method is {entry.compress_type}; expected stored or deflate"
        raise ProcessingError(FailureCode.UNSUPPORTED_COMPRESSION, message, path=path)


def list_file_entries(archive: ZipFile, totals: UnpackedTotals) -> dict[PurePosixPath, ZipInfo]:
    if OFFICE_ENTRY_NAMES.intersection(archive.namelist()):
        raise create_office_error()
    entries = {}
    for entry in archive.infolist():
        name = decode_entry_name(entry)
        path = normalize_path(name)
        if not name.endswith(("/", "\\")) and not is_ignored_path(path):
            check_entry(entry, str(path))
            totals.add_entry(entry)
            entries[path] = entry
    return entries


def create_office_error() -> ProcessingError:
    return ProcessingError(FailureCode.OFFICE_DOCUMENT, "The file is an office document; export it as PDF")


def strip_parent_directories(entries: dict[PurePosixPath, ZipInfo]) -> dict[PurePosixPath, ZipInfo]:
    while all(len(path.parts) > 1 for path in entries) and len({path.parts[0] for path in entries}) == 1:
        entries = {PurePosixPath(*path.parts[1:]): entry for path, entry in entries.items()}
    return entries


def extract_entries(file: IO[bytes], output_directory: Path, totals: UnpackedTotals, depth: int) -> None:
    check_limit(FailureCode.NESTING_TOO_DEEP, "zip nesting depth", depth, limits.MAX_NESTING_DEPTH)
    totals.add_directory_records(file)
    with ZipFile(file) as archive:
        entries = strip_parent_directories(list_file_entries(archive, totals))
        for path, entry in entries.items():
            with archive.open(entry) as source:
                if path.suffix.lower() == ".zip":
                    # Normalized again, because the stem of "...zip" is "..".
                    nested_directory = output_directory / normalize_path(str(path.parent / path.stem))
                    with TemporaryFile() as nested_file:
                        shutil.copyfileobj(source, nested_file)
                        extract_entries(nested_file, nested_directory, totals, depth + 1)
                else:
                    (output_directory / path).parent.mkdir(parents=True, exist_ok=True)
                    with (output_directory / path).open("wb") as target:
                        shutil.copyfileobj(source, target)


def unpack_archive(archive_path: Path, output_directory: Path) -> None:
    try:
        with archive_path.open("rb") as file:
            extract_entries(file, output_directory, UnpackedTotals(), depth=0)
    except (BadZipFile, zlib.error, EOFError, UnicodeDecodeError, NotImplementedError) as error:
        raise ProcessingError(FailureCode.CORRUPT_FILE, f"The zip cannot be read: {error}") from error
    except OSError as error:
        if error.errno not in PATH_ERROR_NUMBERS:
            raise
        message = f"An entry's path cannot be created: {error.strerror}"
        raise ProcessingError(FailureCode.CORRUPT_FILE, message) from error


def write_archive(files: dict[str, Path], archive_path: Path) -> None:
    """Write a zip whose bytes depend only on the names and contents of `files`."""
    with ZipFile(archive_path, "w") as archive:
        for name, path in sorted(files.items()):
            # ZipInfo defaults to a constant timestamp.
            entry = ZipInfo(name)
            entry.compress_type = ZIP_DEFLATED
            entry.external_attr = (stat.S_IFREG | 0o644) << 16
            with path.open("rb") as source, archive.open(entry, "w") as target:
                shutil.copyfileobj(source, target)
