"""Converts the text of one field to its stored value."""

import re
import unicodedata
from collections.abc import Mapping

from callora.doctors.models import DoctorClass
from callora.imports.duplicates import build_text_key, extract_phone_number, normalize_text
from callora.imports.schemas import ProblemCode
from callora.spreadsheets.cells import SCIENTIFIC_NOTATION
from callora.spreadsheets.columns import ColumnField

MAX_TEXT_LENGTH = 200
MAX_LONG_TEXT_LENGTH = 4000
MAX_INTEREST_COUNT = 200
MIN_PHONE_LENGTH = 6
FORMULA_ERROR = re.compile(r"#(REF!|VALUE!|NAME\?|DIV/0!|NUM!|NULL!|ERROR!)")
DOCTOR_CLASS = re.compile(r"(?:(?:CLASS|CATEGORY|CAT|TIER|SEGMENT|GRADE)[ .:-]*)?([ABC])(?:[ -]CLASS)?")
DECIMAL_NUMBER = re.compile(r"[-+]?(\d+\.?\d*|\.\d+)([Ee][-+]?\d+)?")
# A whole number that a spreadsheet formatted with thousands separators or a zero fraction.
FORMATTED_INTEGER = re.compile(r"(\d{5,}|\d{1,3}(?:,\d{2,3})*,\d{3})(?:[.,]00?)?")
TOTAL_LABEL = re.compile(r"(grand |sub[ -]?)?totals?[: \d]*", re.IGNORECASE)
ACRONYM = re.compile(r"(?!AND$|OF$)[A-Z]{2,3}(/[A-Z]{2,3})?")

# Maps the result of `build_text_key` to the name in the catalog.
CatalogNames = Mapping[str, str]


class InvalidValueError(Exception):
    def __init__(self, code: ProblemCode) -> None:
        super().__init__(code)
        self.code = code


def parse_name(text: str) -> str:
    if TOTAL_LABEL.fullmatch(text) or not any(map(str.isalpha, normalize_text(text))):
        raise InvalidValueError(ProblemCode.INVALID_NAME)
    return text


def parse_class(text: str) -> DoctorClass:
    match = DOCTOR_CLASS.fullmatch(text.upper())
    if not match:
        raise InvalidValueError(ProblemCode.INVALID_CLASS)
    return DoctorClass(match[1])


def parse_identifier(text: str) -> str | None:
    """Undo the number format that a spreadsheet applies to a string of digits."""
    if SCIENTIFIC_NOTATION.fullmatch(text):
        raise InvalidValueError(ProblemCode.SCIENTIFIC_NOTATION)
    match = FORMATTED_INTEGER.fullmatch(text)
    return match[1].replace(",", "") if match else text or None


def parse_phone(text: str) -> str | None:
    phone = parse_identifier(text)
    if phone and len(extract_phone_number(phone)) < MIN_PHONE_LENGTH:
        raise InvalidValueError(ProblemCode.INVALID_PHONE)
    return phone


def parse_coordinate(text: str, max_degrees: int) -> float | None:
    if not text:
        return None
    # No coordinate reaches 1,000, so a comma is never a thousands separator.
    number_text = (
        unicodedata.normalize("NFKC", text).replace(",", ".").replace("\u2212", "-").removesuffix("°")
    )
    if not DECIMAL_NUMBER.fullmatch(number_text) or abs(float(number_text)) > max_degrees:
        raise InvalidValueError(ProblemCode.INVALID_COORDINATE)
    return float(number_text)


def parse_catalog_name(text: str, catalog_names: CatalogNames) -> str:
    """Return the catalog's spelling, or else sentence case, so that letter case creates no second name."""
    if catalog_name := catalog_names.get(build_text_key(text)):
        return catalog_name
    name = " ".join(word if ACRONYM.fullmatch(word) else word.lower() for word in text.split())
    return require_max_length(name[0].upper() + name[1:], MAX_TEXT_LENGTH)


def parse_interests(text: str, catalog_names: CatalogNames) -> list[str]:
    names = [name for name in re.split("[,;|]", text) if name.strip()]
    if len(names) > MAX_INTEREST_COUNT:
        raise InvalidValueError(ProblemCode.TOO_LONG)
    return list(dict.fromkeys(parse_catalog_name(name, catalog_names) for name in names))


def require_max_length(text: str, max_length: int) -> str:
    if len(text) > max_length:
        raise InvalidValueError(ProblemCode.TOO_LONG)
    return text


def parse_value(field: ColumnField, text: str, catalog_names: CatalogNames) -> object:
    """`text` may be empty only for an optional field."""
    is_long_field = field in (ColumnField.ADDRESS, ColumnField.INTERESTS)
    require_max_length(text, MAX_LONG_TEXT_LENGTH if is_long_field else MAX_TEXT_LENGTH)
    if FORMULA_ERROR.search(text):
        raise InvalidValueError(ProblemCode.FORMULA_ERROR)
    match field:
        case ColumnField.NAME:
            return parse_name(text)
        case ColumnField.SPECIALTY:
            return parse_catalog_name(text, catalog_names)
        case ColumnField.CLASS:
            return parse_class(text)
        case ColumnField.PHONE:
            return parse_phone(text)
        case ColumnField.REGISTRY_ID:
            return parse_identifier(text)
        case ColumnField.INTERESTS:
            return parse_interests(text, catalog_names)
        case ColumnField.LAT:
            return parse_coordinate(text, max_degrees=90)
        case ColumnField.LNG:
            return parse_coordinate(text, max_degrees=180)
        case _:
            return text
