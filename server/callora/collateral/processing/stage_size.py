"""Detects the size at which the pages of an agency deck are laid out."""

import re
from collections.abc import Iterator
from itertools import chain

from callora.collateral.processing.package import (
    DEFAULT_STAGE_HEIGHT,
    DEFAULT_STAGE_WIDTH,
    HTML_SUFFIXES,
    Package,
    SlideSource,
)
from callora.collateral.processing.references import Page, remove_css_comments, resolve_local_url

STAGE_RULE_PATTERN = re.compile(
    r"(?:(?<![\w.#-])(?:html|body)|[#.](?:container|wrapper|stage|slide))\s*\{([^{}]*)", re.IGNORECASE
)
ANY_RULE_PATTERN = re.compile(r"\{([^{}]*)")
CSS_DIMENSION_PATTERN = re.compile(r"(?<![\w-])(width|height)\s*:\s*(\d{3,4})px")
VIEWPORT_DIMENSION_PATTERN = re.compile(r"\b(width|height)\s*=\s*(\d{3,4})\b")
# A more elongated element is a carousel or a scrolling column.
MAX_ASPECT_RATIO = 1.8
# In points, in landscape. An element of such a size is the stage, whatever its selector.
IPAD_SCREEN_SIZES = {(1024, 768), (1080, 810), (1112, 834), (1180, 820), (1194, 834), (1366, 1024)}


def iterate_rule_sizes(css: str, rule_pattern: re.Pattern[str]) -> Iterator[tuple[int, int]]:
    for declarations in rule_pattern.findall(css):
        dimensions = dict(CSS_DIMENSION_PATTERN.findall(declarations))
        if len(dimensions) == 2:
            yield int(dimensions["width"]), int(dimensions["height"])


def iterate_declared_sizes(package: Package, page_name: str) -> Iterator[tuple[int, int]]:
    """Yield the most reliable declaration first."""
    page = Page(package.read_text(page_name))
    paths = dict.fromkeys(filter(None, (resolve_local_url(page_name, url) for url in page.urls)))
    sheet_names = [path for path in paths if path in package.files and path.lower().endswith(".css")]
    css = "\n".join(map(remove_css_comments, chain(page.styles, map(package.read_source, sheet_names))))
    yield from iterate_rule_sizes(css, STAGE_RULE_PATTERN)
    dimensions = dict(VIEWPORT_DIMENSION_PATTERN.findall(page.viewport))
    if "width" in dimensions:
        width = int(dimensions["width"])
        yield width, int(dimensions.get("height", width * DEFAULT_STAGE_HEIGHT // DEFAULT_STAGE_WIDTH))
    yield from (size for size in iterate_rule_sizes(css, ANY_RULE_PATTERN) if size in IPAD_SCREEN_SIZES)


def is_stage_size(size: tuple[int, int]) -> bool:
    """An element that is smaller than the default stage in both dimensions is a part of that stage."""
    width, height = size
    is_default = size == (DEFAULT_STAGE_WIDTH, DEFAULT_STAGE_HEIGHT)
    exceeds_default = width > DEFAULT_STAGE_WIDTH or height >= DEFAULT_STAGE_WIDTH
    return is_default or (exceeds_default and max(size) <= MAX_ASPECT_RATIO * min(size))


def detect_stage_size(package: Package, slides: list[SlideSource]) -> tuple[int, int]:
    """Return the size that the first HTML slide declares in its styles or its viewport tag."""
    page_name = next((slide.file for slide in slides if slide.file.lower().endswith(HTML_SUFFIXES)), None)
    sizes = iterate_declared_sizes(package, page_name) if page_name else []
    return next(filter(is_stage_size, sizes), (DEFAULT_STAGE_WIDTH, DEFAULT_STAGE_HEIGHT))
