"""Matches the columns of a table to fields, and reads a row by field."""

import re
from enum import StrEnum


class ColumnField(StrEnum):
    NAME = "name"
    FIRST_NAME = "firstName"
    MIDDLE_NAME = "middleName"
    LAST_NAME = "lastName"
    SPECIALTY = "specialty"
    CLASS = "class"
    CLINIC = "clinic"
    ADDRESS = "address"
    ADDRESS_LINE_2 = "addressLine2"
    CITY = "city"
    STATE = "state"
    POSTAL_CODE = "postalCode"
    PHONE = "phone"
    REGISTRY_ID = "registryId"
    INTERESTS = "interests"
    LAT = "lat"
    LNG = "lng"


# Maps a field to its column index.
ColumnMapping = dict[ColumnField, int]
# Maps a field to its normalized header names, most specific first.
HeaderNames = dict[ColumnField, list[str]]
FieldTexts = dict[ColumnField, str]

NAME_PARTS = (ColumnField.FIRST_NAME, ColumnField.MIDDLE_NAME, ColumnField.LAST_NAME)
ADDRESS_PARTS = (
    ColumnField.ADDRESS,
    ColumnField.ADDRESS_LINE_2,
    ColumnField.CITY,
    ColumnField.STATE,
    ColumnField.POSTAL_CODE,
)
# Case-sensitive, because "Na", "Nan" and "Null" are personal names.
NULL_MARKERS = {
    "-",
    "--",
    "\u2013",
    "\u2014",
    "?",
    "N/A",
    "n/a",
    "N.A.",
    "n.a.",
    "NA",
    "#N/A",
    "NaN",
    "nan",
    "NIL",
    "nil",
    "None",
    "none",
    "NULL",
    "null",
    "\\N",
}
# A remark in parentheses, a possessive ending, punctuation or a space.
IGNORED_HEADER_TEXT = re.compile(r"\([^()]*\)|['\u2019]s\b|[\W_]")


def normalize_header(text: str) -> str:
    return IGNORED_HEADER_TEXT.sub("", text.casefold())


def match_columns(header_cells: list[str], header_names: HeaderNames) -> ColumnMapping:
    headers = [normalize_header(cell) for cell in header_cells]
    mapping = {}
    for field, names in header_names.items():
        if indexes := [headers.index(name) for name in names if name in headers]:
            mapping[field] = indexes[0]
    return mapping


def has_column(mapping: ColumnMapping, field: ColumnField) -> bool:
    return field in mapping or (field == ColumnField.NAME and any(part in mapping for part in NAME_PARTS))


def read_fields(cells: list[str], mapping: ColumnMapping) -> FieldTexts:
    return {
        field: "" if index >= len(cells) or cells[index] in NULL_MARKERS else cells[index]
        for field, index in mapping.items()
    }


def join_name(texts: FieldTexts) -> str:
    name = texts.get(ColumnField.NAME, "")
    first_name, middle_name, last_name = (texts.get(part, "") for part in NAME_PARTS)
    if name:
        # Beside only a first name or only a last name, a "Name" column may hold the other part.
        contains_parts = set(f"{first_name} {last_name}".casefold().split()) <= set(
            name.casefold().replace(",", " ").split()
        )
        if contains_parts or (first_name and last_name):
            return name
    return " ".join(filter(None, [first_name or name, middle_name, last_name or name]))


def merge_parts(texts: FieldTexts) -> FieldTexts:
    """Replace the parts of the name and of the address with the joined values."""
    merged_texts = {field: text for field, text in texts.items() if field not in NAME_PARTS + ADDRESS_PARTS}
    address = ", ".join(filter(None, map(texts.get, ADDRESS_PARTS)))
    return merged_texts | {ColumnField.NAME: join_name(texts), ColumnField.ADDRESS: address}
