"""Reads one Veeva slide. `prefix` is the slide's directory with a trailing slash, or empty at the root."""

import re
from collections import defaultdict
from dataclasses import dataclass

from callora.collateral.content import PackageLayout
from callora.collateral.processing.package import IMAGE_SUFFIXES, Package, SlideSource

LEGACY_IMAGE_PATTERN = re.compile(r"(?P<prefix>[^/]+/|)(?P<stem>[^/]+)-(?:thumb|full)\.\w+", re.IGNORECASE)


@dataclass(frozen=True)
class VeevaSlide:
    layout: PackageLayout
    source: SlideSource


def list_image_names(*stems: str) -> list[str]:
    return [stem + suffix for stem in stems for suffix in IMAGE_SUFFIXES]


def find_legacy_stems(package: Package) -> dict[str, str]:
    """Map a prefix to the `<name>` of its only legacy page, which differs from a renamed zip's name."""
    stems_by_prefix = defaultdict(set)
    for name in package.list_names(IMAGE_SUFFIXES):
        match = LEGACY_IMAGE_PATTERN.fullmatch(name)
        if match and package.find_name(f"{match['prefix']}{match['stem']}.html"):
            stems_by_prefix[match["prefix"]].add(match["stem"])
    return {prefix: stems.pop() for prefix, stems in stems_by_prefix.items() if len(stems) == 1}


def read_slide(package: Package, prefix: str, legacy_stem: str) -> VeevaSlide | None:
    legacy_path = prefix + legacy_stem
    thumbnail_names = list_image_names(f"{prefix}thumb", f"{legacy_path}-thumb", f"{legacy_path}-full")
    # Pages come first, because the media files beside a page are its resources.
    candidates = [
        (PackageLayout.VEEVA_VAULT, [f"{prefix}index.html"]),
        (PackageLayout.VEEVA_LEGACY, [f"{legacy_path}.html"]),
        (PackageLayout.VEEVA_VAULT, [f"{prefix}video.mp4", f"{prefix}pdf.pdf"]),
        (PackageLayout.VEEVA_LEGACY, [f"{legacy_path}.mp4", f"{legacy_path}.pdf"]),
        (PackageLayout.VEEVA_VAULT, list_image_names(f"{prefix}image")),
        (PackageLayout.VEEVA_LEGACY, list_image_names(legacy_path, f"{legacy_path}-full")),
    ]
    for layout, names in candidates:
        if name := package.find_first_name(names):
            thumbnail = package.find_first_name(thumbnail_names)
            return VeevaSlide(layout, SlideSource(file=name, thumbnail=thumbnail))
    return None
