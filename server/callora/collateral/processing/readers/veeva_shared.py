"""Points the references to Veeva's shared resources at their single copy in the package.

Veeva mounts them at `../shared/` and at `./shared/<name>/` of every slide. A zip cannot hold
links, and a copy per slide would multiply the download size.
"""

import re
from bisect import bisect_left
from functools import partial
from urllib.parse import quote

from callora.collateral.processing.package import HTML_SUFFIXES, Package
from callora.collateral.processing.references import resolve_path

# `subpath` can be incomplete, as in "./shared/brand/images/" + name.
REFERENCE_PATTERN = re.compile(r"(?<![\w./-])(?P<dots>(?:\.\.?/)*)shared/(?P<subpath>[\w./-]{0,300})")
# The `<name>`, and the parent directory that is stripped from a zip with a single one.
MAX_OMITTED_SEGMENT_COUNT = 2


def find_by_prefix(sorted_names: list[str], prefix: str) -> str | None:
    index = bisect_left(sorted_names, prefix)
    return next((name for name in sorted_names[index : index + 1] if name.startswith(prefix)), None)


class SharedResources:
    def __init__(self, package: Package, shared_directories: set[str]) -> None:
        self.package_names = sorted(package.files)
        self.directories_by_subpath: dict[str, str] = {}
        for name in self.package_names:
            directory, _, subpath = name.partition("/")
            if directory in shared_directories:
                self.directories_by_subpath.setdefault(subpath, directory)
        self.subpaths = sorted(self.directories_by_subpath)
        self.directories = shared_directories

    def find_path(self, subpath: str) -> str | None:
        """Return the path in the package of `shared/<subpath>`, which may be a prefix of a file's path."""
        segments = subpath.split("/")
        if segments[0] in self.directories:
            return subpath
        for omitted_count in range(min(len(segments), MAX_OMITTED_SEGMENT_COUNT + 1)):
            remainder = "/".join(segments[omitted_count:])
            if existing_subpath := find_by_prefix(self.subpaths, remainder):
                return f"{quote(self.directories_by_subpath[existing_subpath])}/{remainder}"
        return None

    def rewrite_reference(self, source_file: str, match: re.Match[str]) -> str:
        reference = match.group()
        is_script = source_file.lower().endswith(".js")
        # Without leading dots, it can be the end of a concatenated path, or text such as "shared/private".
        if not match["dots"] and (is_script or "/" not in match["subpath"]):
            return reference
        # The paths in a script are relative to the page, which is in a top-level directory.
        base_name = f"{source_file.split('/')[0]}/index.html" if is_script else source_file
        path = self.find_path(match["subpath"])
        if path is None or find_by_prefix(self.package_names, resolve_path(base_name, reference)):
            return reference
        return "../" * base_name.count("/") + path


def link_shared_resources(package: Package, shared_directories: list[str]) -> None:
    resources = SharedResources(package, set(shared_directories))
    for name in package.list_names((*HTML_SUFFIXES, ".css", ".js")):
        source = package.read_source(name)
        linked_source = REFERENCE_PATTERN.sub(partial(resources.rewrite_reference, name), source)
        if linked_source != source:
            package.write_source(name, linked_source)
