"""Builds the bytes of small uploads."""

import json
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import av
from PIL import Image


def build_image(image_format="PNG", size=(64, 48), color="red", mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


def build_pdf(page_count=1, color="red"):
    other_pages = [Image.new("RGB", (64, 48))] * (page_count - 1)
    return build_image("PDF", color=color, save_all=True, append_images=other_pages)


def build_video(container_format="mp4", codec="libx264", duration_seconds=2, rotation_degrees=0):
    """The left half of each frame is white. `rotation_degrees` is counterclockwise."""
    frame_image = Image.new("RGB", (64, 48))
    frame_image.paste("white", (0, 0, 32, 48))
    output = BytesIO()
    with av.open(output, "w", format=container_format) as container:
        stream = container.add_stream(codec, rate=5, width=64, height=48, pix_fmt="yuv420p")
        stream.set_display_rotation(rotation_degrees)
        for _ in range(duration_seconds * 5):
            container.mux(stream.encode(av.VideoFrame.from_image(frame_image)))
        container.mux(stream.encode())
    return output.getvalue()


def build_zip(files, compression=ZIP_DEFLATED):
    output = BytesIO()
    with ZipFile(output, "w", compression) as archive:
        for name, content in files.items():
            archive.writestr(name, content)
    return output.getvalue()


def build_image_deck(slide_count=3, color="red"):
    return build_zip({f"{index}.png": build_image(color=color) for index in range(1, slide_count + 1)})


def build_manifest_package(slides, files=None, **manifest_fields):
    """`files` defaults to an HTML page for each slide."""
    files = {slide["file"]: "<p>Slide</p>" for slide in slides} if files is None else files
    return build_zip({"manifest.json": json.dumps({"slides": slides, **manifest_fields}), **files})


def read_zip(data):
    with ZipFile(BytesIO(data)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}
