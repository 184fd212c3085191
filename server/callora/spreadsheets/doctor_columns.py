"""Recognizes the columns of a list of doctors by their header names."""

import re

# Maps a field to its normalized header names, most specific first.
HEADER_NAMES = {
    "registry_id": [
        "registryid",
        "registrationid",
        "registrationnumber",
        "registrationno",
        "regno",
        "licensenumber",
        "licencenumber",
        "npi",
        "id",
    ],
    "name": ["doctorname", "fullname", "name", "doctor"],
    "first_name": ["firstname", "givenname"],
    "last_name": ["lastname", "surname", "familyname"],
    "specialty": ["specialty", "speciality", "specialization", "specialisation"],
    "clinic": ["clinic", "clinicname", "hospital", "hospitalname", "practice", "institution"],
    "address": ["address", "clinicaddress", "practiceaddress"],
    "phone": ["phone", "phonenumber", "phoneno", "telephone", "mobile", "mobilenumber", "mobileno"],
}


def match_columns(header_cells: list[str]) -> dict[str, int]:
    """Map each recognized field to its column index, ignoring case, spaces and punctuation."""
    headers = [re.sub(r"[\W_]", "", cell.casefold()) for cell in header_cells]
    column_indexes = {}
    for field, names in HEADER_NAMES.items():
        indexes = [headers.index(name) for name in names if name in headers]
        if indexes:
            column_indexes[field] = indexes[0]
    return column_indexes


def read_fields(cells: list[str], column_indexes: dict[str, int]) -> dict[str, str]:
    """Return the row's values by field, with first_name and last_name merged into name."""
    fields = {field: cells[index] if index < len(cells) else "" for field, index in column_indexes.items()}
    joined_name = f"{fields.pop('first_name', '')} {fields.pop('last_name', '')}".strip()
    return fields | {"name": fields.get("name") or joined_name}
