"""Carries the titles, topics and hotspots of slides over to the file that replaces them."""

from callora.collateral.content import VEEVA_LAYOUTS, Content, ContentSlide, PackageLayout
from callora.collateral.records import Hotspot


def match_slides(previous: Content, content: Content) -> dict[int, ContentSlide]:
    """Map the index of each slide of `previous` to the same slide in `content`."""
    if content.layout == PackageLayout.MANIFEST and content.sha256 != previous.sha256:
        return {}
    if [slide.file for slide in previous.slides] == [slide.file for slide in content.slides]:
        return {slide.index: slide for slide in content.slides}
    # Other layouts number their files or pages, so an inserted slide changes what a name refers to.
    if content.layout not in VEEVA_LAYOUTS:
        return {}
    slides_by_source = {(slide.file, slide.page): slide for slide in content.slides}
    return {
        slide.index: match
        for slide in previous.slides
        if (match := slides_by_source.get((slide.file, slide.page)))
    }


def retarget_hotspot(hotspot: Hotspot, matches: dict[int, ContentSlide]) -> Hotspot | None:
    """Return None if the slide that `hotspot` opens was removed."""
    if hotspot.target_index is None:
        return hotspot
    target = matches.get(hotspot.target_index)
    return hotspot.model_copy(update={"target_index": target.index}) if target else None


def copy_annotations(previous: Content, content: Content) -> None:
    matches = match_slides(previous, content)
    for previous_slide in previous.slides:
        if slide := matches.get(previous_slide.index):
            hotspots = (retarget_hotspot(hotspot, matches) for hotspot in previous_slide.hotspots)
            slide.title = previous_slide.title or slide.title
            slide.topics = previous_slide.topics
            slide.hotspots = list(filter(None, hotspots))
