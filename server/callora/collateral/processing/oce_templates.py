"""Prepares the pages of an OCE deck for bridge/oceTemplates.js, which renders their Mustache tags."""

import json
import re

from callora.collateral.content import FindingKind
from callora.collateral.processing.package import HTML_SUFFIXES, Occurrence, Package

# These mirror the template data in bridge/oceTemplates.js.
SUPPORTED_VARIABLES = {
    *("customers", "isPrimary", "name", "salutation", "firstName", "lastName", "specialty"),
    *("presentations", "presentationIndex", "sequences", "slides", "id"),
    *("employeeName", "state"),
}
TAG_PATTERN = re.compile(r"\{\{[{#^]? *(?P<path>[\w.]+) *\}\}\}?")


def is_supported_path(path: str) -> bool:
    return all(name in SUPPORTED_VARIABLES for name in re.findall(r"[^\W\d]\w*", path))


def list_unsupported_tags(package: Package) -> list[Occurrence]:
    return [
        Occurrence(FindingKind.UNSUPPORTED_CALL, tag.group(), name)
        for name in package.list_names(HTML_SUFFIXES)
        for tag in TAG_PATTERN.finditer(package.read_source(name))
        if not is_supported_path(tag["path"])
    ]


def wrap_template(html: str) -> str:
    """Return a script that renders `html`, or `html` itself if it has no tags."""
    if not TAG_PATTERN.search(html):
        return html
    string_literal = json.dumps(html).replace("<", "\\u003c")
    return f"<script>calloraHost.writeOcePage({string_literal})</script>"
