from callora.collateral.failures import ProcessingError
from callora.collateral.processing.media import list_pdf_page_titles
from callora.collateral.processing.package import Package, SlideSource


def list_pdf_slides(package: Package, name: str) -> list[SlideSource]:
    try:
        titles = list_pdf_page_titles(package.files[name])
    except ProcessingError as error:
        error.failure.path = name
        raise
    return [SlideSource(file=name, page=page, title=title) for page, title in enumerate(titles, start=1)]


def expand_pdf_slides(package: Package, slides: list[SlideSource]) -> list[SlideSource]:
    """Add the further pages of each PDF slide, which a vendor's player displays by scrolling."""
    expanded_slides = []
    for slide in slides:
        expanded_slides.append(slide)
        if slide.file.lower().endswith(".pdf"):
            expanded_slides += list_pdf_slides(package, slide.file)[1:]
    return expanded_slides
