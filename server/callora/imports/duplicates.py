"""Finds the duplicate of a record in constant time.

The app's forms apply the same rules in `isLikelyDuplicate` and `createDuplicateSearch`; change them together.
"""

import re
import unicodedata
from dataclasses import dataclass

from callora.imports.schemas import DuplicateMatch
from callora.registry.service import normalize_registry_id
from callora.sync.merge import Row

ACCENTS_AND_APOSTROPHES = re.compile("[\u0300-\u036f'\u2019]")
DOCTOR_TITLE = re.compile(r"^dr(\.|\s|$)\s*")
WORD = re.compile(r"[^\s.,-]+")
PHONE_NUMBER = re.compile(r"\+?\d[\d\s().-]*")
# The last digits are equal with and without a country or area code.
COMPARED_DIGIT_COUNT = 8

Key = tuple[str, ...]


def normalize_text(text: str) -> str:
    """Remove case, accents, apostrophes, repeated spaces and a leading "Dr."."""
    plain_text = ACCENTS_AND_APOSTROPHES.sub("", unicodedata.normalize("NFD", text))
    return DOCTOR_TITLE.sub("", " ".join(plain_text.lower().split()))


def split_words(text: str) -> list[str]:
    return WORD.findall(normalize_text(text))


def build_text_key(text: str) -> str:
    return " ".join(split_words(text))


def extract_phone_number(text: str) -> str:
    """Return the digits and leading plus sign of the first number in `text`."""
    match = PHONE_NUMBER.search(text)
    return re.sub(r"[^+\d]", "", match[0]) if match else ""


@dataclass(frozen=True)
class Identity:
    # Decides alone when both records have one.
    unique_key: Key | None
    exact_key: Key
    # An equal one makes a likely duplicate, which the user may import anyway.
    similarity_keys: list[Key]


def build_doctor_identity(row: Row) -> Identity:
    words = split_words(row["name"]) or [""]
    name = " ".join(sorted(words))
    abbreviated_name = f"{words[0][:1]} {words[-1]}"
    similarity_keys: list[Key] = [("name", name)]
    if clinic := normalize_text(row["clinic"]):
        similarity_keys.append(("clinic", abbreviated_name, clinic))
    if phone := extract_phone_number(row["phone"] or ""):
        similarity_keys.append(("phone", abbreviated_name, phone[-COMPARED_DIGIT_COUNT:]))
    registry_id = normalize_registry_id(row["registry_id"] or "")
    return Identity(
        unique_key=("unique", registry_id) if registry_id else None,
        exact_key=("exact", name, clinic, build_text_key(row["specialty"]), build_text_key(row["address"])),
        similarity_keys=similarity_keys,
    )


def build_chemist_identity(row: Row) -> Identity:
    """The address distinguishes the branches of a chain."""
    name, address = build_text_key(row["name"]), build_text_key(row["address"])
    return Identity(
        unique_key=("unique", name, address) if address else None,
        exact_key=("exact", name, address),
        similarity_keys=[("name", name)],
    )


class DuplicateIndex:
    def __init__(self) -> None:
        # Maps a key, and whether the record has a unique key, to the first such record and its row number.
        self.entries: dict[tuple[Key, bool], tuple[Row, int | None]] = {}

    def add_record(self, identity: Identity, row: Row, row_number: int | None = None) -> None:
        for key in filter(None, [identity.unique_key, identity.exact_key, *identity.similarity_keys]):
            self.entries.setdefault((key, identity.unique_key is not None), (row, row_number))

    def find_match(self, identity: Identity) -> DuplicateMatch | None:
        for key in filter(None, [identity.unique_key, identity.exact_key, *identity.similarity_keys]):
            entry = self.entries.get((key, False))
            if identity.unique_key in (None, key):
                entry = entry or self.entries.get((key, True))
            if entry:
                row, row_number = entry
                return DuplicateMatch(
                    row_number=row_number,
                    name=row["name"],
                    clinic=row.get("clinic", ""),
                    address=row["address"],
                    active=row.get("active", True),
                    is_exact=key not in identity.similarity_keys,
                )
        return None
