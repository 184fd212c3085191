from base64 import b64decode
from io import BytesIO

from PIL import Image

from tests.collateral.files import build_image_deck

RATING_FIELD = {"kind": "rating", "question": "How useful was this?", "options": []}


def build_hotspot(**fields):
    return {"x": 0.1, "y": 0.1, "w": 0.2, "h": 0.2, "targetIndex": None, "formId": None} | fields


def get_url(item, suffix=""):
    return f"/collateral/{item['id']}{suffix}"


def get_error(response):
    return response.status_code, response.json["code"]


def list_slide_values(item, field):
    return [slide[field] for slide in item["slides"]]


def open_cover(item):
    return Image.open(BytesIO(b64decode(item["thumbnail"].removeprefix("data:image/jpeg;base64,"))))


class AdminApi:
    """The admin's requests. A method whose name starts with `create` or `get` returns the item."""

    def __init__(self, client):
        self.client = client

    def get_item(self, item):
        return self.client.get(get_url(item)).json

    def post_file(self, data, name="upload", **body_fields):
        body = {"file": (BytesIO(data), name), "title": "Core story", "type": "presentation"}
        return self.client.post("/collateral", data=body | body_fields)

    def post_form(self, fields, **body_fields):
        return self.client.post("/collateral/forms", json={"title": "Survey", "fields": fields} | body_fields)

    def put_file(self, item, data, name="upload"):
        return self.client.put(get_url(item, "/draft/file"), data={"file": (BytesIO(data), name)})

    def put_details(self, item, **fields):
        return self.client.put(get_url(item, "/draft/details"), json=item | fields)

    def put_slide(self, item, index, **fields):
        body = {"title": "", "topics": [], "hotspots": []} | fields
        return self.client.put(get_url(item, f"/draft/slides/{index}"), json=body)

    def publish_draft(self, item):
        return self.client.post(get_url(item, "/publish"))

    def archive_item(self, item):
        return self.client.post(get_url(item, "/archive"))

    def create_draft(self, data=None, name="upload"):
        return self.get_item(self.post_file(build_image_deck() if data is None else data, name).json)

    def create_published_item(self, data=None):
        return self.publish_draft(self.create_draft(data)).json

    def create_published_form(self):
        return self.publish_draft(self.post_form([RATING_FIELD]).json).json

    def create_next_version(self, item):
        self.put_file(item, build_image_deck(color="blue"))
        return self.publish_draft(item).json
