"""The header names by which columns are recognized, most specific first."""

from callora.spreadsheets.columns import ColumnField, HeaderNames, normalize_header


def split_header_names(names: dict[ColumnField, str]) -> HeaderNames:
    return {field: [normalize_header(name) for name in text.split(",")] for field, text in names.items()}


CONTACT_NAMES = {
    ColumnField.ADDRESS: (
        "Address, Full address, Clinic address, Practice address, Shop address, Street address, "
        "Address line 1, Address 1, Street"
    ),
    ColumnField.ADDRESS_LINE_2: "Address line 2, Address 2, Locality",
    ColumnField.CITY: "City, Town",
    ColumnField.STATE: "State, Province",
    ColumnField.POSTAL_CODE: "Postal code, Postcode, PIN code, ZIP code, ZIP",
    ColumnField.PHONE: (
        "Phone, Phone number, Phone no, Telephone, Telephone number, Mobile, Mobile number, Mobile no, "
        "Mobile phone, Cell phone, Cell, Contact number, Contact no, Tel, Tel no"
    ),
    ColumnField.LAT: "Latitude, Lat",
    ColumnField.LNG: "Longitude, Lng, Lon, Long",
}

DOCTOR_HEADER_NAMES = split_header_names(
    {
        ColumnField.NAME: (
            "Doctor name, Dr name, Name of doctor, Name of the doctor, Physician name, HCP name, Full name, "
            "Name, Doctor, Physician, HCP, Customer name, Account name"
        ),
        ColumnField.FIRST_NAME: "First name, Given name, Forename",
        ColumnField.MIDDLE_NAME: "Middle name",
        ColumnField.LAST_NAME: "Last name, Surname, Family name",
        ColumnField.SPECIALTY: "Specialty, Speciality, Specialization, Specialisation, Primary specialty",
        ColumnField.CLASS: "Class, Doctor class, Classification, Category, Tier, Segment, Grade",
        ColumnField.CLINIC: (
            "Clinic, Clinic name, Hospital, Hospital name, Clinic/Hospital, Hospital/Clinic, Practice, "
            "Practice name, Institution, Workplace"
        ),
        **CONTACT_NAMES,
        ColumnField.REGISTRY_ID: (
            "Registry ID, Registration ID, Registration number, Registration no, Reg no, License number, "
            "Licence number, NPI"
        ),
        ColumnField.INTERESTS: "Interests, Interest",
    }
)

CHEMIST_HEADER_NAMES = split_header_names(
    {
        ColumnField.NAME: (
            "Chemist name, Name of chemist, Pharmacy name, Shop name, Store name, Outlet name, "
            "Retailer name, Pharmacy, Chemist, Name, Shop, Store, Outlet, Retailer, Account name"
        ),
        **CONTACT_NAMES,
    }
)

# "ID" is a registry ID only in a registry extract. In a user's list it is usually a serial number.
REGISTRY_HEADER_NAMES = DOCTOR_HEADER_NAMES | {
    ColumnField.REGISTRY_ID: [*DOCTOR_HEADER_NAMES[ColumnField.REGISTRY_ID], "id"]
}
