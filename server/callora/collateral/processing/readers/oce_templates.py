"""Translates the Mustache variables in the text of OCE pages into `data-callora-field` elements."""

import re

from callora.collateral.content import FindingKind
from callora.collateral.processing.package import HTML_SUFFIXES, Occurrence, Package

CUSTOMER_SECTION = "customers"
# The keys are in lower case, without underscores.
FIELDS_BY_VARIABLE = {
    "customers.name": "doctor.name",
    "customers.salutation": "doctor.salutation",
    "customers.firstname": "doctor.firstName",
    "customers.lastname": "doctor.lastName",
    "customers.specialty": "doctor.specialty",
    "customers.speciality": "doctor.specialty",
    "employeename": "rep.name",
}
TEMPLATE_TAG = r"\{\{\{? *(?P<operator>[#^/]?)(?P<name>[\w.]+) *\}\}\}?"
# Attributes, comments and these elements cannot contain an element.
SKIPPED_MARKUP = (
    r"<(?P<element>script|style|textarea|title|select|svg)\b.*?(?:</(?P=element)|\Z)"
    r"|<!--.*?(?:-->|\Z)|<[a-z][^<>]*>"
)
TEMPLATE_TAG_PATTERN = re.compile(TEMPLATE_TAG)
TOKEN_PATTERN = re.compile(f"{SKIPPED_MARKUP}|{TEMPLATE_TAG}", re.IGNORECASE | re.DOTALL)


def translate_page(html: str) -> str:
    """Unsupported tags remain in the result."""
    open_sections: list[str] = []

    def translate_token(token: re.Match[str]) -> str:
        if not token["name"]:
            return token.group()
        name = token["name"].lower().replace("_", "").replace(".0.", ".")
        if not token["operator"]:
            scoped_name = ".".join([*open_sections[-1:], name])
            field = FIELDS_BY_VARIABLE.get(scoped_name) or FIELDS_BY_VARIABLE.get(name)
            return f'<span data-callora-field="{field}"></span>' if field else token.group()
        if token["operator"] == "/":
            section = open_sections.pop() if open_sections else ""
        else:
            section = name if token["operator"] == "#" else f"^{name}"
            open_sections.append(section)
        return "" if section == CUSTOMER_SECTION else token.group()

    return TOKEN_PATTERN.sub(translate_token, html)


def translate_templates(package: Package) -> list[Occurrence]:
    """Rewrite the pages of `package`, and return their unsupported tags."""
    unsupported_tags = []
    for name in package.list_names(HTML_SUFFIXES):
        source = package.read_source(name)
        html = translate_page(source)
        if html != source:
            package.write_source(name, html)
        tags = {match.group() for match in TEMPLATE_TAG_PATTERN.finditer(html)}
        unsupported_tags += [Occurrence(FindingKind.UNSUPPORTED_CALL, tag, name) for tag in tags]
    return unsupported_tags
