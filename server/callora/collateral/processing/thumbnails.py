from base64 import b64encode
from io import BytesIO
from pathlib import Path
from zipfile import ZipFile

from PIL import Image, ImageDraw

THUMBNAIL_EDGE = 480
JPEG_QUALITY = 80
# Placeholders are drawn at twice the thumbnail size, because ImageDraw does not antialias shapes.
PLACEHOLDER_SIZE = (960, 720)
PRIMARY_COLOR = "#2B7A3D"
TINT_COLOR = "#E7F4EA"
LINE_COLOR = "#C9D6CC"


def encode_thumbnail(image: Image.Image) -> bytes:
    """Return `image` as a downscaled JPEG, with transparent areas white."""
    foreground = image.convert("RGBA")
    foreground.thumbnail((THUMBNAIL_EDGE, THUMBNAIL_EDGE), Image.Resampling.LANCZOS)
    thumbnail = Image.new("RGB", foreground.size, "white")
    thumbnail.paste(foreground, mask=foreground)
    output = BytesIO()
    thumbnail.save(output, "JPEG", quality=JPEG_QUALITY, subsampling="4:4:4", optimize=True)
    return output.getvalue()


def draw_page_placeholder(slide_index: int) -> bytes:
    image = Image.new("RGB", PLACEHOLDER_SIZE, TINT_COLOR)
    canvas = ImageDraw.Draw(image)
    canvas.rounded_rectangle((240, 180, 720, 540), radius=40, fill="white")
    canvas.text((480, 360), str(slide_index), fill=PRIMARY_COLOR, anchor="mm", font_size=200)
    return encode_thumbnail(image)


def draw_form_placeholder() -> bytes:
    image = Image.new("RGB", PLACEHOLDER_SIZE, PRIMARY_COLOR)
    canvas = ImageDraw.Draw(image)
    canvas.circle((900, 720), radius=540, fill="#3A944E")
    canvas.rounded_rectangle((220, 110, 740, 610), radius=40, fill="white")
    canvas.rounded_rectangle((280, 175, 560, 207), radius=16, fill=PRIMARY_COLOR)
    for center_y, line_end_x in ((300, 680), (405, 600), (510, 640)):
        canvas.circle((310, center_y), radius=30, fill=TINT_COLOR, outline=PRIMARY_COLOR, width=6)
        canvas.rounded_rectangle((375, center_y - 12, line_end_x, center_y + 12), radius=12, fill=LINE_COLOR)
    canvas.circle((310, 300), radius=15, fill=PRIMARY_COLOR)
    return encode_thumbnail(image)


def get_thumbnail_name(slide_index: int) -> str:
    return f"{slide_index}.jpg"


def read_cover_data_uri(thumbnails_path: Path) -> str:
    with ZipFile(thumbnails_path) as archive:
        return f"data:image/jpeg;base64,{b64encode(archive.read(get_thumbnail_name(1))).decode()}"
