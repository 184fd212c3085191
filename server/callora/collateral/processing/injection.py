"""Puts the Content-Security-Policy and the bridge script first in every HTML file."""

import json
import re
from html import escape
from pathlib import Path

from callora.collateral.content import VEEVA_LAYOUTS, PackageLayout
from callora.collateral.processing.oce_templates import wrap_template
from callora.collateral.processing.package import HTML_SUFFIXES, Deck, Package

# 'self' does not match file: URLs in every web view, so the scheme is listed too.
# bridge/fileAccess.js narrows it to the package.
CONTENT_SECURITY_POLICY = (
    "default-src 'self' file: data: blob: 'unsafe-inline' 'unsafe-eval'; connect-src 'none'; "
    "frame-src 'none'; worker-src 'none'; object-src 'none'; form-action 'none'"
)
BRIDGE_DIRECTORY = Path(__file__).parent.parent / "bridge"
BRIDGE_SCRIPT_NAMES = ["fileAccess.js", "api.js", "stage.js", "gestures.js", "media.js"]
VEEVA_SCRIPT_NAMES = ["veevaCommands.js", "veevaTransports.js"]
OCE_SCRIPT_NAMES = ["oce.js"]
DOCTYPE_PATTERN = re.compile(r"<!doctype[^<>]*>", re.IGNORECASE)


def list_vendor_script_names(layout: PackageLayout | None) -> list[str]:
    """An agency deck receives only its vendor's API, because decks detect their host by its globals."""
    if layout in VEEVA_LAYOUTS:
        return VEEVA_SCRIPT_NAMES
    if layout == PackageLayout.OCE:
        return [*OCE_SCRIPT_NAMES, "oceTemplates.js"]
    return VEEVA_SCRIPT_NAMES + OCE_SCRIPT_NAMES


def read_bridge_script(layout: PackageLayout | None) -> str:
    script_names = BRIDGE_SCRIPT_NAMES + list_vendor_script_names(layout)
    return "".join((BRIDGE_DIRECTORY / name).read_text(encoding="utf-8") for name in script_names)


def build_page_prefix(page_name: str, deck: Deck, script: str) -> str:
    script_data = {
        "stage-width": str(deck.stage_size[0]),
        "stage-height": str(deck.stage_size[1]),
        "package-root": "./" + "../" * page_name.count("/"),
        "page-name": page_name,
        "slide-files": json.dumps([slide.file for slide in deck.slides]),
    }
    attributes = " ".join(f'data-{name}="{escape(value)}"' for name, value in script_data.items())
    return (
        f'<meta http-equiv="Content-Security-Policy" content="{CONTENT_SECURITY_POLICY}">'
        '<meta charset="utf-8">'
        f"<script {attributes}>{script}</script>"
    )


def inject_bridge(package: Package, deck: Deck) -> None:
    """Rewrite the HTML files of `package` as UTF-8 with the prefix before all of their markup.

    The parser creates the head element for the prefix, and merges the page's own html and head
    tags into the document. Only the doctype has to be repeated in front, to keep the rendering mode.
    """
    script = read_bridge_script(deck.layout)
    for name in package.list_names(HTML_SUFFIXES):
        html = package.read_text(name)
        doctype_match = DOCTYPE_PATTERN.search(html)
        doctype = doctype_match.group() if doctype_match else ""
        prefix = build_page_prefix(name, deck, script)
        body = wrap_template(html) if deck.layout == PackageLayout.OCE else html
        package.files[name].write_bytes(f"{doctype}{prefix}{body}".encode())
