"""Reads CSV files in the encodings and dialects that spreadsheet programs save."""

import csv
import io
import re
from collections import Counter
from collections.abc import Iterator

from charset_normalizer import from_bytes

from callora.spreadsheets.cells import MAX_COLUMN_COUNT, normalize_cell
from callora.spreadsheets.errors import ErrorCode, SpreadsheetError

# Unrestricted detection selects a wrong code page for small files.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
DELIMITERS = ",;\t|"
SAMPLE_LENGTH = 20_000
DELIMITER_DECLARATION = re.compile(r'"?sep=([^"\r\n ])"?[,;\t ]*(\r\n|\r|\n)', re.IGNORECASE)


def decode_text(content: bytes) -> str:
    match = from_bytes(content, cp_isolation=ENCODINGS).best()
    if match is None:
        raise SpreadsheetError(
            ErrorCode.UNREADABLE, "The file is not CSV text in UTF-8, UTF-16 or Windows-1252"
        )
    return str(match)


def score_delimiter(sample: str, delimiter: str) -> tuple[int, int]:
    """Return the row count and column count of the largest group of equally wide multi-column rows."""
    rows = csv.reader(io.StringIO(sample, newline=""), delimiter=delimiter)
    row_counts = Counter(len(row) for row in rows if len(row) > 1)
    return max(((row_count, column_count) for column_count, row_count in row_counts.items()), default=(0, 0))


def read_csv_rows(content: bytes) -> Iterator[list[str]]:
    """Yield every row that Excel displays, including empty ones, so that row numbers match."""
    text = decode_text(content)
    if declaration := DELIMITER_DECLARATION.match(text):
        delimiter, text = declaration[1], text[declaration.end() :]
    else:
        # csv.Sniffer fails on files that start with a title row.
        delimiter = max(DELIMITERS, key=lambda candidate: score_delimiter(text[:SAMPLE_LENGTH], candidate))
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_number = 1
    try:
        for cells in reader:
            yield [normalize_cell(cell) for cell in cells[:MAX_COLUMN_COUNT]]
            row_number += 1
    except csv.Error as error:
        message = f"Row {row_number} has invalid quoting: {error}"
        raise SpreadsheetError(ErrorCode.INVALID_QUOTING, message, row_number) from error
