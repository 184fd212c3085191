"""Reads the CSV file with which Veeva's loader creates a presentation."""

from dataclasses import dataclass, field
from pathlib import PureWindowsPath

from callora.collateral.failures import FailureCode, ProcessingError
from callora.collateral.processing.package import Package
from callora.spreadsheets.csv_reader import read_csv_rows
from callora.spreadsheets.errors import SpreadsheetError

TYPE_COLUMN = "type"
FILE_NAME_COLUMN = "slide.filename"


@dataclass(frozen=True)
class Loader:
    """The lists hold zip file names, in row order."""

    name: str = ""
    slide_file_names: list[str] = field(default_factory=list)
    shared_file_names: list[str] = field(default_factory=list)


def read_rows(package: Package, name: str) -> list[dict[str, str]]:
    """Return the rows below the header, by lower-case column name."""
    header: list[str] = []
    rows = []
    try:
        for cells in read_csv_rows(package.files[name].read_bytes()):
            if FILE_NAME_COLUMN in header:
                rows.append(dict(zip(header, map(str.strip, cells), strict=False)))
            else:
                header = [cell.strip().lower() for cell in cells]
    except SpreadsheetError as error:
        raise ProcessingError(FailureCode.CORRUPT_FILE, str(error), path=name) from error
    return rows


def list_file_names(rows: list[dict[str, str]], row_type: str) -> list[str]:
    return [
        # PureWindowsPath accepts both separators.
        PureWindowsPath(row[FILE_NAME_COLUMN]).name
        for row in rows
        if row.get(FILE_NAME_COLUMN) and row.get(TYPE_COLUMN, "").lower() == row_type
    ]


def read_loader(package: Package) -> Loader:
    """Return an empty loader if no CSV file has the file name column."""
    for name in package.list_names((".csv",)):
        # Removing the NUL bytes makes the column name match in UTF-16 too.
        if FILE_NAME_COLUMN in package.read_source(name).replace("\0", "").lower():
            rows = read_rows(package, name)
            return Loader(name, list_file_names(rows, "slide"), list_file_names(rows, "shared"))
    return Loader()
