"""Reads CSV files in the encodings and dialects that spreadsheet programs save."""

import csv
import io
from collections import Counter

from charset_normalizer import from_bytes

from callora.spreadsheets.errors import SpreadsheetError

# Unrestricted detection selects a wrong code page for small files.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
DELIMITERS = ",;\t|"
SAMPLE_LENGTH = 20_000


def decode_text(content: bytes) -> str:
    match = from_bytes(content, cp_isolation=ENCODINGS).best()
    if match is None:
        raise SpreadsheetError("The file is not CSV text in UTF-8, UTF-16 or Windows-1252")
    return str(match)


def score_delimiter(sample: str, delimiter: str) -> tuple[int, int]:
    """Return the row count and column count of the largest group of equally wide multi-column rows."""
    rows = csv.reader(io.StringIO(sample, newline=""), delimiter=delimiter)
    row_counts = Counter(len(row) for row in rows if len(row) > 1)
    return max(((row_count, column_count) for column_count, row_count in row_counts.items()), default=(0, 0))


def read_csv_rows(content: bytes) -> list[list[str]]:
    """Return the rows with normalized whitespace. Empty rows are kept, so index + 1 is the row number."""
    text = decode_text(content)
    # csv.Sniffer fails on files that start with a title row.
    delimiter = max(DELIMITERS, key=lambda candidate: score_delimiter(text[:SAMPLE_LENGTH], candidate))
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    rows: list[list[str]] = []
    try:
        for cells in reader:
            rows.append([" ".join(cell.split()) for cell in cells])
    except csv.Error as error:
        raise SpreadsheetError(f"Row {len(rows) + 1} has invalid quoting: {error}") from error
    return rows
