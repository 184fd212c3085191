"""Lists the missing files, remote resources and unsupported calls of a package."""

from collections import defaultdict, deque
from urllib.parse import unquote

from callora.collateral.content import Finding, FindingGroup, FindingKind
from callora.collateral.processing import vendor_calls
from callora.collateral.processing.package import HTML_SUFFIXES, Deck, Package
from callora.collateral.processing.references import (
    REMOTE_URL_PATTERN,
    Page,
    list_css_urls,
    resolve_local_url,
)

MAX_FINDINGS_PER_KIND = 50
MAX_TARGET_LENGTH = 200
# The Content-Security-Policy blocks their content.
BLOCKED_TAGS = {"iframe", "object", "embed"}
SCRIPT_SCHEMES = ("javascript:", "veeva:")


class PackageScanner:
    """Scans every script, and the pages and style sheets that the slides refer to."""

    def __init__(self, package: Package, deck: Deck) -> None:
        self.package = package
        slide_files = [slide.file for slide in deck.slides]
        self.slide_names = {
            vendor_calls.normalize_slide_name(segment) for file in slide_files for segment in file.split("/")
        }
        self.queued_names = {*slide_files, *package.list_names((".js",))}
        self.queue = deque(self.queued_names)
        self.source_files: dict[FindingKind, defaultdict[str, set[str]]] = {
            kind: defaultdict(set) for kind in FindingKind
        }

    def add_occurrence(self, kind: FindingKind, target: str, source_file: str) -> None:
        self.source_files[kind][target[:MAX_TARGET_LENGTH]].add(source_file)

    def scan_script(self, name: str, script: str) -> None:
        code = vendor_calls.extract_deck_code(script)
        for call in vendor_calls.iterate_unsupported_calls(code):
            self.add_occurrence(FindingKind.UNSUPPORTED_CALL, call, name)
        for target in vendor_calls.list_slide_targets(code):
            if vendor_calls.normalize_slide_name(target) not in self.slide_names:
                self.add_occurrence(FindingKind.MISSING_FILE, target, name)

    def scan_url(self, name: str, url: str) -> None:
        if REMOTE_URL_PATTERN.match(url):
            self.add_occurrence(FindingKind.REMOTE_RESOURCE, url, name)
        elif url.lower().startswith(SCRIPT_SCHEMES):
            self.scan_script(name, unquote(url))
        elif path := resolve_local_url(name, url):
            if path not in self.package.files:
                self.add_occurrence(FindingKind.MISSING_FILE, path, name)
            elif path not in self.queued_names:
                self.queued_names.add(path)
                self.queue.append(path)

    def scan_style(self, name: str, css: str) -> None:
        for url in list_css_urls(css):
            self.scan_url(name, url)

    def scan_page(self, name: str) -> None:
        page = Page(self.package.read_text(name))
        for tag in page.tags & BLOCKED_TAGS:
            self.add_occurrence(FindingKind.UNSUPPORTED_CALL, f"<{tag}>", name)
        for url in page.urls:
            self.scan_url(name, url)
        for css in page.styles:
            self.scan_style(name, css)
        for script in page.scripts:
            self.scan_script(name, script)

    def scan_files(self) -> None:
        while self.queue:
            name = self.queue.popleft()
            if name.lower().endswith(HTML_SUFFIXES):
                self.scan_page(name)
            elif name.lower().endswith(".css"):
                self.scan_style(name, self.package.read_source(name))
            elif name.lower().endswith(".js"):
                self.scan_script(name, self.package.read_source(name))


def build_group(kind: FindingKind, source_files_by_target: dict[str, set[str]]) -> FindingGroup:
    findings = [
        Finding(target=target, source_file=min(source_files), source_file_count=len(source_files))
        for target, source_files in sorted(source_files_by_target.items())[:MAX_FINDINGS_PER_KIND]
    ]
    return FindingGroup(kind=kind, total_count=len(source_files_by_target), findings=findings)


def list_finding_groups(package: Package, deck: Deck) -> list[FindingGroup]:
    scanner = PackageScanner(package, deck)
    for occurrence in deck.occurrences:
        scanner.add_occurrence(*occurrence)
    scanner.scan_files()
    return [build_group(kind, targets) for kind, targets in scanner.source_files.items() if targets]
