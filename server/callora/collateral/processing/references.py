"""Extracts the URLs, styles and scripts of HTML pages and style sheets."""

import posixpath
import re
import unicodedata
from html.parser import HTMLParser
from urllib.parse import unquote

CSS_COMMENT_PATTERN = re.compile(r"/\*.*?(?:\*/|\Z)", re.DOTALL)
CSS_URL_PATTERN = re.compile(
    r"""(?:url\(|@import)\s*(?:"([^"\n]*)"|'([^'\n]*)')|url\(\s*([^\s"'()]+)""", re.IGNORECASE
)
SCHEME_PATTERN = re.compile(r"[a-z][a-z\d+.-]*:", re.IGNORECASE)
REMOTE_URL_PATTERN = re.compile(r"(?:https?:)?//", re.IGNORECASE)
TEMPLATE_PATTERN = re.compile(r"\{\{|\$\{|<%")
URL_ATTRIBUTES = {"src", "href", "xlink:href", "poster"}


class Page(HTMLParser):
    def __init__(self, html: str) -> None:
        super().__init__()
        self.tags: set[str] = set()
        self.urls: list[str] = []
        self.styles: list[str] = []
        self.scripts: list[str] = []
        self.viewport = ""
        self._open_tag: str | None = None
        # HTMLParser raises on an unknown marked section, which browsers parse as a comment.
        self.feed(html.replace("<![", "<!"))

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        attributes = {name: value.strip() for name, value in attrs if value}
        self._open_tag = tag
        self.tags.add(tag)
        if tag == "link" and "stylesheet" not in attributes.get("rel", "").lower():
            return
        if tag == "meta" and attributes.get("name", "").lower() == "viewport":
            self.viewport = attributes.get("content", "")
        for name, value in attributes.items():
            if name in URL_ATTRIBUTES:
                self.urls.append(value)
            elif name == "style":
                self.styles.append(f"{tag} {{{value}}}")
            elif name.startswith("on"):
                self.scripts.append(value)

    def handle_endtag(self, tag: str) -> None:
        self._open_tag = None

    def handle_data(self, data: str) -> None:
        if self._open_tag == "style":
            self.styles.append(data)
        elif self._open_tag == "script":
            self.scripts.append(data)


def remove_css_comments(css: str) -> str:
    return CSS_COMMENT_PATTERN.sub("", css)


def list_css_urls(css: str) -> list[str]:
    return ["".join(groups).strip() for groups in CSS_URL_PATTERN.findall(remove_css_comments(css))]


def resolve_path(source_file: str, relative_path: str) -> str:
    return posixpath.normpath(posixpath.join(posixpath.dirname(source_file), relative_path))


def resolve_local_url(source_file: str, url: str) -> str | None:
    """Return the path that `url` names from the package's root, or None unless it is a literal file path."""
    path = unquote(re.split(r"[?#]", url)[0]).replace("\\", "/")
    if not path or SCHEME_PATTERN.match(url) or REMOTE_URL_PATTERN.match(url) or TEMPLATE_PATTERN.search(url):
        return None
    return resolve_path(source_file, unicodedata.normalize("NFC", path))
