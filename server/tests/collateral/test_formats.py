import unicodedata
from zipfile import ZIP_STORED, ZipInfo

import pytest
from PIL import ExifTags, Image

from tests.collateral.api import build_hotspot, list_slide_values, open_cover
from tests.collateral.files import build_image, build_manifest_package, build_pdf, build_video, build_zip


def test_pdf_has_one_slide_per_page(admin):
    item = admin.create_draft(build_pdf(page_count=2))

    assert [(slide["kind"], slide["page"]) for slide in item["slides"]] == [("pdf", 1), ("pdf", 2)]


@pytest.mark.parametrize(
    ("image_format", "expected_file"), [("JPEG", "image.jpg"), ("PNG", "image.png"), ("WEBP", "image.webp")]
)
def test_image_has_one_slide(admin, image_format, expected_file):
    [slide] = admin.create_draft(build_image(image_format))["slides"]

    assert (slide["kind"], slide["file"], slide["width"], slide["height"]) == ("image", expected_file, 64, 48)


def test_image_size_follows_the_exif_orientation(admin):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    [slide] = admin.create_draft(build_image("JPEG", size=(64, 48), exif=exif))["slides"]

    assert (slide["width"], slide["height"]) == (48, 64)


@pytest.mark.parametrize("container_format", ["mp4", "mov"])
def test_video_has_one_slide_with_its_duration(admin, container_format):
    [slide] = admin.create_draft(build_video(container_format, duration_seconds=3))["slides"]

    assert (slide["kind"], slide["file"], slide["durationSeconds"]) == (
        "video",
        f"video.{container_format}",
        3,
    )


def test_list_has_the_duration_of_a_video(admin):
    admin.create_draft(build_video(duration_seconds=3))

    assert admin.client.get("/collateral").json["items"][0]["durationSeconds"] == 3


def test_rotated_video_has_its_displayed_size(admin):
    [slide] = admin.create_draft(build_video(rotation_degrees=-90))["slides"]

    assert (slide["width"], slide["height"]) == (48, 64)


@pytest.mark.parametrize(("rotation_degrees", "expected_brightness"), [(-90, 255), (90, 0), (180, 0)])
def test_cover_of_a_rotated_video_is_upright(admin, rotation_degrees, expected_brightness):
    cover = open_cover(admin.create_draft(build_video(rotation_degrees=rotation_degrees)))

    assert cover.convert("L").getpixel((4, 4)) == pytest.approx(expected_brightness, abs=8)


def test_format_is_detected_from_the_content(admin):
    assert admin.create_draft(build_pdf(), name="photo.png")["format"] == "pdf"


def test_images_are_in_natural_order(admin):
    names = ["Slide10.PNG", "slide3.png", "Slide2.PNG"]

    item = admin.create_draft(build_zip(dict.fromkeys(names, build_image())))

    assert list_slide_values(item, "file") == ["Slide2.PNG", "slide3.png", "Slide10.PNG"]


def test_html_pages_are_in_natural_order(admin):
    item = admin.create_draft(build_zip({"page10.html": "", "page2.HTM": ""}))

    assert list_slide_values(item, "file") == ["page2.HTM", "page10.html"]


def test_resources_of_html_pages_are_not_slides(admin):
    item = admin.create_draft(build_zip({"a.html": "", "logo.png": build_image(), "popups/terms.html": ""}))

    assert list_slide_values(item, "file") == ["a.html"]


def test_image_with_the_name_of_a_page_is_its_thumbnail(admin):
    item = admin.create_draft(build_zip({"a.html": "", "a.PNG": build_image(size=(30, 20))}))

    assert open_cover(item).size == (30, 20)


def test_manifest_sets_the_order(admin):
    item = admin.create_draft(build_manifest_package([{"file": "b.html"}, {"file": "a.html"}]))

    assert list_slide_values(item, "file") == ["b.html", "a.html"]


def test_manifest_sets_the_annotations(admin):
    annotations = {"title": "Intro", "topics": ["Asthma"], "hotspots": [build_hotspot(targetIndex=1)]}

    [slide] = admin.create_draft(build_manifest_package([{"file": "a.html", **annotations}]))["slides"]

    assert {field: slide[field] for field in annotations} == annotations


def test_manifest_sets_the_size_of_html_slides(admin):
    [slide] = admin.create_draft(build_manifest_package([{"file": "a.html"}], width=1280, height=720))[
        "slides"
    ]

    assert (slide["width"], slide["height"]) == (1280, 720)


def test_manifest_can_mix_slide_kinds(admin):
    files = {"a.html": "", "b.png": build_image(), "c.pdf": build_pdf(), "d.mp4": build_video()}

    item = admin.create_draft(build_manifest_package([{"file": name} for name in files], files))

    assert list_slide_values(item, "kind") == ["html", "image", "pdf", "video"]


def test_manifest_reference_ignores_case_and_unicode_normalization(admin):
    files = {unicodedata.normalize("NFD", "Étude.HTML"): ""}

    item = admin.create_draft(build_manifest_package([{"file": "./étude.html"}], files))

    assert list_slide_values(item, "file") == ["Étude.HTML"]


def test_utf8_name_without_the_utf8_flag_is_decoded(admin):
    data = build_zip({"XXtude.html": ""}).replace(b"XXtude", "étude".encode())

    assert list_slide_values(admin.create_draft(data), "file") == ["étude.html"]


def test_nested_zip_unpacks_into_a_directory_of_its_name(admin):
    nested_zip = build_zip({"index.html": ""})

    item = admin.create_draft(build_zip({"intro.zip": nested_zip, "study.ZIP": nested_zip}))

    assert list_slide_values(item, "file") == ["intro/index.html", "study/index.html"]


@pytest.mark.parametrize(
    "files",
    [
        pytest.param({"a.html": "A", "css/b.css": "B"}, id="same entries"),
        pytest.param({"css/b.css": "B", "a.html": "A"}, id="entry order"),
        pytest.param({"Déck/": "", "Déck/a.html": "A", "Déck/css/b.css": "B"}, id="parent directory"),
        pytest.param({"a.html": "A", "css\\b.css": "B"}, id="backslashes"),
        pytest.param({ZipInfo("a.html", (2001, 2, 3, 4, 5, 6)): "A", "css/b.css": "B"}, id="timestamps"),
        pytest.param(
            {"d/a.html": "A", "d/css/b.css": "B", "__MACOSX/d/._a.html": "", ".DS_Store": ""},
            id="macOS files",
        ),
    ],
)
def test_equivalent_zips_have_the_same_hash(admin, files):
    expected = admin.create_draft(build_zip({"a.html": "A", "css/b.css": "B"}, ZIP_STORED))

    item = admin.create_draft(build_zip(files))

    assert (item["processingState"], item["sha256"]) == ("ready", expected["sha256"])


def test_cover_is_a_small_jpeg(admin):
    cover = open_cover(admin.create_draft(build_image(size=(2000, 1000))))

    assert (cover.format, cover.size) == ("JPEG", (480, 240))


def test_transparent_area_of_a_cover_is_white(admin):
    cover = open_cover(admin.create_draft(build_image(mode="RGBA", color=(0, 0, 0, 0))))

    assert cover.getpixel((0, 0)) == (255, 255, 255)
