import stat
import struct
import tracemalloc
from zipfile import ZIP_BZIP2, ZIP_DEFLATED, ZIP_STORED, ZipFile, ZipInfo

import pytest

from callora.collateral.limits import MEGABYTE
from callora.collateral.processing.pipeline import process_file
from tests.collateral.api import build_hotspot, get_error
from tests.collateral.files import (
    build_image,
    build_image_deck,
    build_manifest_package,
    build_pdf,
    build_video,
    build_zip,
)

FLAGS_OFFSET = 8
UNPACKED_SIZE_OFFSET = 24


def patch_directory_entry(data, offset, value):
    """Overwrite a field of the last entry in the zip's central directory."""
    start = data.rindex(b"PK\x01\x02") + offset
    return data[:start] + value + data[start + len(value) :]


def build_zip_with_declared_size(size_bytes):
    return patch_directory_entry(
        build_zip({"a.html": ""}), UNPACKED_SIZE_OFFSET, struct.pack("<I", size_bytes)
    )


def build_symlink_zip():
    entry = ZipInfo("a.html")
    entry.external_attr = stat.S_IFLNK << 16
    return build_zip({entry: "b.html"})


def build_encrypted_pdf():
    password_hash = b"<" + b"00" * 32 + b">"
    dictionary = b"/Encrypt<</Filter/Standard/V 1/R 2/P -4/O" + password_hash + b"/U" + password_hash + b">>"
    return build_pdf().replace(b"/Root", dictionary + b"/Root")


def measure_peak_memory(function):
    """Return the result of `function` and the peak size of its Python allocations."""
    tracemalloc.start()
    try:
        return function(), tracemalloc.get_traced_memory()[1]
    finally:
        tracemalloc.stop()


def get_code_and_limit(item):
    return item["failure"]["code"], item["failure"]["limit"]


REFUSED_UPLOADS = {
    "empty file": (b"", "empty_file"),
    "text": (b"plain text", "unsupported_file"),
    "GIF": (build_image("GIF"), "unsupported_file"),
    "HEIC": (b"\0\0\0\x18ftypheic", "unsupported_file"),
    "PowerPoint": (
        build_zip({"[Content_Types].xml": "", "ppt/media/1.png": build_image()}),
        "office_document",
    ),
    "Word": (build_zip({"[Content_Types].xml": "", "word/document.xml": ""}), "office_document"),
    "legacy Office": (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "office_document"),
    "truncated zip": (build_image_deck()[:-30], "corrupt_file"),
    "wrong checksum": (
        build_zip({"a.html": "first"}, ZIP_STORED).replace(b"first", b"other"),
        "corrupt_file",
    ),
    "file and directory of one name": (build_zip({"a": "", "a/b.html": ""}), "corrupt_file"),
    "truncated image": (build_image()[:60], "corrupt_file"),
    "truncated PDF": (build_pdf()[:40], "corrupt_file"),
    "truncated video": (build_video()[:200], "corrupt_file"),
    "zip password": (patch_directory_entry(build_image_deck(), FLAGS_OFFSET, b"\x01"), "encrypted_file"),
    "PDF password": (build_encrypted_pdf(), "encrypted_file"),
    "bzip2": (build_zip({"a.html": ""}, ZIP_BZIP2), "unsupported_compression"),
    "MPEG-2 video": (build_video("mov", codec="mpeg2video"), "unsupported_video_codec"),
    "empty zip": (build_zip({}), "no_slides"),
    "zip without slides": (build_zip({"notes.txt": ""}), "no_slides"),
    "parent path": (build_zip({"../a.html": ""}), "unsafe_path"),
    "parent path with backslashes": (build_zip({"a\\..\\..\\a.html": ""}), "unsafe_path"),
    "absolute path": (build_zip({"/a.html": ""}), "unsafe_path"),
    "drive path": (build_zip({"C:\\a.html": ""}), "unsafe_path"),
    "nested zip with the stem ..": (build_zip({"...zip": build_zip({"a.html": ""})}), "unsafe_path"),
    "symbolic link": (build_symlink_zip(), "unsafe_path"),
    "parent path in the manifest": (build_manifest_package([{"file": "../a.html"}], {}), "unsafe_path"),
    "malformed manifest": (build_zip({"manifest.json": "{"}), "invalid_manifest"),
    "manifest without slides": (build_manifest_package([]), "invalid_manifest"),
    "hotspot target past the last slide": (
        build_manifest_package([{"file": "a.html", "hotspots": [build_hotspot(targetIndex=2)]}]),
        "invalid_manifest",
    ),
    "page past the end of the PDF": (
        build_manifest_package([{"file": "a.pdf", "page": 2}], {"a.pdf": build_pdf()}),
        "invalid_manifest",
    ),
    "missing thumbnail": (build_manifest_package([{"file": "a.html", "thumbnail": "a.png"}]), "missing_file"),
}


@pytest.mark.parametrize(("data", "expected_code"), REFUSED_UPLOADS.values(), ids=REFUSED_UPLOADS.keys())
def test_refused_upload_has_a_failure_code(admin, data, expected_code):
    item = admin.create_draft(data)

    assert (item["processingState"], item["failure"]["code"]) == ("failed", expected_code)


def test_failure_names_the_missing_file(admin):
    item = admin.create_draft(build_manifest_package([{"file": "absent.html"}], {}))

    assert (item["failure"]["code"], item["failure"]["path"]) == ("missing_file", "absent.html")


def test_failure_names_the_corrupt_slide(admin):
    item = admin.create_draft(build_zip({"1.png": build_image(), "2.png": build_image()[:60]}))

    assert item["failure"]["path"] == "2.png"


def test_failure_names_the_invalid_manifest_key(admin):
    slide = {"file": "a.html", "hotspots": [build_hotspot(x=120, targetIndex=1)]}

    item = admin.create_draft(build_manifest_package([slide]))

    assert item["failure"]["message"].startswith("slides.0.hotspots.0.x: ")


def test_failed_upload_leaves_no_files(admin, media_directory):
    admin.create_draft(build_zip({"notes.txt": ""}))

    assert list(media_directory.glob("collateral/*")) == []


def test_upload_over_200_megabytes_is_refused_from_its_header(admin):
    response = admin.client.post(
        "/collateral",
        content_type="multipart/form-data; boundary=x",
        environ_overrides={"CONTENT_LENGTH": str(201 * MEGABYTE)},
    )

    assert get_error(response) == (413, "upload_too_large")


def test_upload_of_200_megabytes_is_stored_with_constant_memory(admin, queued_jobs, tmp_path):
    with (tmp_path / "large.mp4").open("w+b") as file:
        file.truncate(200 * MEGABYTE)
        body = {"file": file, "title": "Large", "type": "video"}

        response, peak_bytes = measure_peak_memory(lambda: admin.client.post("/collateral", data=body))

    assert response.status_code == 201
    assert peak_bytes < 20 * MEGABYTE


def test_package_is_processed_with_constant_memory(tmp_path):
    with ZipFile(tmp_path / "deck.zip", "w", ZIP_DEFLATED) as archive:
        archive.writestr("a.html", "")
        archive.writestr("data.bin", bytes(100 * MEGABYTE))

    _, peak_bytes = measure_peak_memory(lambda: process_file(tmp_path / "deck.zip"))

    assert peak_bytes < 20 * MEGABYTE


def test_package_over_1_gigabyte_is_refused_from_its_directory(admin):
    item = admin.create_draft(build_zip_with_declared_size(1024 * MEGABYTE + 1))

    assert get_code_and_limit(item) == ("package_too_large", 1024 * MEGABYTE)


def test_nested_zips_share_the_size_limit(admin):
    nested_zip = build_zip_with_declared_size(600 * MEGABYTE)

    item = admin.create_draft(build_zip({"a.zip": nested_zip, "b.zip": nested_zip}))

    assert item["failure"]["code"] == "package_too_large"


def test_package_over_10000_entries_is_refused(admin):
    item = admin.create_draft(build_zip({f"{index}.txt": "" for index in range(10_001)}))

    assert get_code_and_limit(item) == ("too_many_entries", 10_000)


def test_package_of_10000_entries_is_accepted(admin):
    item = admin.create_draft(build_zip({"a.html": ""} | {f"{index}.txt": "" for index in range(9_999)}))

    assert item["processingState"] == "ready"


@pytest.mark.parametrize("build_upload", [build_image_deck, build_pdf])
def test_upload_over_500_slides_is_refused(admin, build_upload):
    assert get_code_and_limit(admin.create_draft(build_upload(501))) == ("too_many_slides", 500)


def test_upload_of_500_slides_is_accepted(admin):
    assert admin.create_draft(build_image_deck(500))["slideCount"] == 500


def test_second_level_of_nested_zips_is_refused(admin):
    item = admin.create_draft(build_zip({"a.zip": build_zip({"b.zip": build_image_deck()})}))

    assert get_code_and_limit(item) == ("nesting_too_deep", 1)


def test_html_page_over_20_megabytes_is_refused(admin):
    item = admin.create_draft(build_zip({"a.html": bytes(20 * MEGABYTE + 1)}))

    assert get_code_and_limit(item) == ("text_file_too_large", 20 * MEGABYTE)


def test_image_over_64_megapixels_is_refused(admin):
    item = admin.create_draft(build_image(size=(8001, 8000), mode="1", color=0))

    assert get_code_and_limit(item) == ("image_too_large", 64_000_000)


def test_oversized_central_directory_is_refused_before_it_is_loaded(admin):
    data = build_zip({"__MACOSX/a": ""})
    start, end = data.index(b"PK\x01\x02"), data.index(b"PK\x05\x06")
    directory = data[start:end] * 110_000
    # The end record declares one entry, and the actual size of the directory.
    end_record = struct.pack("<4s4H2IH", b"PK\x05\x06", 0, 0, 1, 1, len(directory), start, 0)

    item, peak_bytes = measure_peak_memory(lambda: admin.create_draft(data[:start] + directory + end_record))

    assert get_code_and_limit(item) == ("too_many_entries", 10_000)
    assert peak_bytes < 20 * MEGABYTE
