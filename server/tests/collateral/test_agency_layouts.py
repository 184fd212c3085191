import pytest

from tests.collateral.api import get_url, list_slide_values, open_cover
from tests.collateral.files import build_image, build_pdf, build_video, build_zip, read_zip

THUMBNAIL_SIZE = (30, 20)
THUMBNAIL = build_image(size=THUMBNAIL_SIZE)


def build_vault_slide(name, html=""):
    return {f"{name}/index.html": html, f"{name}/thumb.png": THUMBNAIL}


def build_legacy_slide(name):
    return {
        f"{name}/{name}.html": "",
        f"{name}/{name}-thumb.jpg": THUMBNAIL,
        f"{name}/{name}-full.jpg": build_image(),
    }


TWO_SLIDES = build_vault_slide("a") | build_vault_slide("b")

# The files, the expected layout and the expected slide files.
LAYOUT_CASES = {
    "Vault": (
        build_vault_slide("s10") | build_vault_slide("s2"),
        "veevaVault",
        ["s2/index.html", "s10/index.html"],
    ),
    "legacy": (build_legacy_slide("a") | build_legacy_slide("b"), "veevaLegacy", ["a/a.html", "b/b.html"]),
    "mixed": (build_legacy_slide("a") | build_vault_slide("b"), "veevaMixed", ["a/a.html", "b/index.html"]),
    "Vault slide at the root": (
        {"index.html": "", "thumb.png": THUMBNAIL, "terms.html": "", "popup/index.html": ""},
        "veevaVault",
        ["slide/index.html"],
    ),
    "legacy slide at the root": (build_legacy_slide("a"), "veevaLegacy", ["slide/a.html"]),
    "slide with a web app manifest": (
        {"index.html": "", "thumb.png": THUMBNAIL, "manifest.json": '{"start_url": "."}'},
        "veevaVault",
        ["slide/index.html"],
    ),
    "zip of zips": (
        {
            "a.zip": build_zip(build_legacy_slide("a")),
            "b.zip": build_zip({"index.html": "", "thumb.png": THUMBNAIL}),
        },
        "veevaMixed",
        ["a/a.html", "b/index.html"],
    ),
    "renamed legacy zips": (
        {"1.zip": build_zip(build_legacy_slide("b")), "2.zip": build_zip(build_legacy_slide("a"))},
        "veevaLegacy",
        ["1/b.html", "2/a.html"],
    ),
    "OCE": (
        {"10_end.html": "", "02_intro.html": "", "02_thumbnail.jpg": THUMBNAIL, "terms.html": ""},
        "oce",
        ["02_intro.html", "10_end.html"],
    ),
    "OCE with a zip per sequence": (
        {
            "main.zip": build_zip({"01_a.html": "", "02_b.html": "", "01_thumbnail.jpg": THUMBNAIL}),
            "safety.zip": build_zip({"01_a.html": "", "01_thumbnail.jpg": THUMBNAIL}),
        },
        "oce",
        ["main/01_a.html", "main/02_b.html", "safety/01_a.html"],
    ),
    "numbered resources of a root page": (
        {"index.html": "", "gallery/01_chart.png": THUMBNAIL, "gallery/01_thumbnail.jpg": THUMBNAIL},
        "htmlPages",
        ["index.html"],
    ),
    "OCE with media": (
        {"01_a.html": "", "01_chart.png": build_image(), "01_thumbnail.jpg": THUMBNAIL}
        | {"02_study.pdf": build_pdf(), "02_thumbnail.jpg": THUMBNAIL},
        "oce",
        ["01_a.html", "02_study.pdf"],
    ),
}


def download_files(admin, files):
    item = admin.create_draft(build_zip(files))
    return read_zip(admin.client.get(get_url(item, "/draft/file")).data)


@pytest.mark.parametrize("case_name", LAYOUT_CASES)
def test_layout_determines_the_slides(admin, case_name):
    files, expected_layout, expected_files = LAYOUT_CASES[case_name]

    item = admin.create_draft(build_zip(files))

    assert (item["layout"], list_slide_values(item, "file")) == (expected_layout, expected_files)


@pytest.mark.parametrize("case_name", ["Vault", "legacy", "legacy slide at the root", "OCE"])
def test_supplied_thumbnail_is_used(admin, case_name):
    item = admin.create_draft(build_zip(LAYOUT_CASES[case_name][0]))

    assert open_cover(item).size == THUMBNAIL_SIZE


@pytest.mark.parametrize(
    ("name", "build_file", "expected_kind"),
    [
        ("image.png", build_image, "image"),
        ("pdf.pdf", build_pdf, "pdf"),
        ("video.mp4", build_video, "video"),
        ("b-full.png", build_image, "image"),
    ],
)
def test_veeva_slide_can_be_a_media_file(admin, name, build_file, expected_kind):
    item = admin.create_draft(build_zip(build_vault_slide("a") | {f"b/{name}": build_file()}))

    assert list_slide_values(item, "kind") == ["html", expected_kind]


def test_every_page_of_a_pdf_slide_is_presented(admin):
    item = admin.create_draft(build_zip({"a/pdf.pdf": build_pdf(page_count=2)} | build_vault_slide("b")))

    assert list_slide_values(item, "page") == [1, 2, None]


@pytest.mark.parametrize(
    "other_files",
    [
        pytest.param({"index.html": "", "thumb.png": THUMBNAIL, "preview.html": ""}, id="stray root pages"),
        pytest.param(build_vault_slide("shared"), id="shared directory"),
        pytest.param({"Brand_Shared.zip": build_zip(build_vault_slide("x"))}, id="shared zip"),
        pytest.param(
            build_vault_slide("common") | {"loader.csv": "Type,slide.filename\nShared,common.zip"},
            id="shared row of the loader",
        ),
        pytest.param({"a/video.mp4": "", "a/image.png": ""}, id="media beside a page"),
        pytest.param({"doses.csv": 'dose,"unclosed'}, id="other CSV file"),
    ],
)
def test_other_files_are_not_slides(admin, other_files):
    item = admin.create_draft(build_zip(TWO_SLIDES | other_files))

    assert list_slide_values(item, "file") == ["a/index.html", "b/index.html"]


@pytest.mark.parametrize(
    "loader",
    [
        pytest.param(
            "name__v,Type,slide.filename\nDeck,Presentation,\nB,Slide,b.zip\nA,Slide,a.zip", id="plain"
        ),
        pytest.param("TYPE;Slide.FileName\r\nslide;B.ZIP\r\nSLIDE;A.zip", id="letter case and semicolons"),
        pytest.param("Type\tslide.filename\nSlide\tb.zip\nSlide\ta.zip".encode("utf-16"), id="UTF-16"),
        pytest.param("Type,slide.filename\nSlide,b.zip\nSlide,a.zip\nSlide,b.zip", id="repeated row"),
        pytest.param("Type,slide.filename\nSlide,b.zip", id="unlisted slide"),
    ],
)
def test_loader_rows_determine_the_order(admin, loader):
    item = admin.create_draft(build_zip(TWO_SLIDES | {"Loader.CSV": loader}))

    assert list_slide_values(item, "file") == ["b/index.html", "a/index.html"]


def test_unreadable_loader_is_refused(admin):
    item = admin.create_draft(build_zip(TWO_SLIDES | {"loader.csv": 'Type,slide.filename\nSlide,"b.zip'}))

    assert (item["failure"]["code"], item["failure"]["path"]) == ("corrupt_file", "loader.csv")


def test_control_files_are_dropped(admin):
    control_files = {"a.ctl": "USER=x", "ctlfile/b.CTL": "USER=x", "c.zip": build_zip({"c.ctl": "USER=x"})}

    assert download_files(admin, TWO_SLIDES | control_files).keys() == TWO_SLIDES.keys()


@pytest.mark.parametrize("reference", ["../shared/css/a.css", "./shared/brand/css/a.css"])
@pytest.mark.parametrize(
    ("shared_files", "expected_path"),
    [
        ({"shared/css/a.css": ""}, "shared/css/a.css"),
        ({"shared.zip": build_zip({"css/a.css": "", "a.js": ""})}, "shared/css/a.css"),
        ({"shared.zip": build_zip({"css/a.css": ""})}, "shared/a.css"),
        ({"x_shared.zip": build_zip({"css/a.css": "", "a.js": ""})}, "x_shared/css/a.css"),
    ],
)
def test_shared_reference_points_at_the_shared_file(admin, reference, shared_files, expected_path):
    files = download_files(admin, build_vault_slide("a", f'<link href="{reference}">') | shared_files)

    assert expected_path in files
    assert files["a/index.html"].decode().endswith(f'<link href="../{expected_path}">')


@pytest.mark.parametrize(
    ("name", "source", "expected_source"),
    [
        ("a/css/a.css", b"url(../shared/brand/img/a.png)", b"url(../../shared/img/a.png)"),
        ("a/js/a.js", b"'./shared/brand/img/' + name // \xe9", b"'../shared/img/' + name // \xe9"),
        ("a/js/a.js", b"root + 'shared/img/a.png'", b"root + 'shared/img/a.png'"),
        ("a/a.css", b"url(./shared/own/a.png)", b"url(./shared/own/a.png)"),
    ],
)
def test_shared_references_in_styles_and_scripts_resolve(admin, name, source, expected_source):
    resources = {"shared/img/a.png": "", "shared/a.png": "", "a/shared/own/a.png": ""}

    assert download_files(admin, TWO_SLIDES | resources | {name: source})[name] == expected_source


@pytest.mark.parametrize(
    ("html", "expected_size"),
    [
        ('<meta name="viewport" content="width=device-width">', (1024, 768)),
        ('<meta name="viewport" content="width=2048, user-scalable=no">', (2048, 1536)),
        ('<body style="width: 768px; height: 1024px">', (768, 1024)),
        ('<link rel="stylesheet" href="./shared/brand/a.css">', (1366, 1024)),
        ("<style>#background, .popup { width: 1112px; height: 834px }</style>", (1112, 834)),
        ("<style>.sprite { width: 1200px; height: 900px }</style>", (1024, 768)),
        ("<style>.container { width: 900px; height: 600px }</style>", (1024, 768)),
        ("<style>#wrapper { width: 3072px; height: 768px }</style>", (1024, 768)),
    ],
)
def test_stage_size_follows_the_first_page(admin, html, expected_size):
    files = build_vault_slide("a", html) | {"shared/a.css": "html,body{height:1024px;width:1366px}"}

    [slide] = admin.create_draft(build_zip(files))["slides"]

    assert (slide["width"], slide["height"]) == expected_size


@pytest.mark.parametrize(
    ("case_name", "other_global"), [("Vault", b"CLMPlayer"), ("OCE", b"messageHandlers")]
)
def test_page_has_no_api_of_the_other_vendor(admin, case_name, other_global):
    files, _, slide_files = LAYOUT_CASES[case_name]

    assert other_global not in download_files(admin, files)[slide_files[0]]
