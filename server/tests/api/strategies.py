"""Hypothesis strategies that generate requests from the OpenAPI document."""

import json
from io import BytesIO
from uuid import UUID

from hypothesis import strategies as st
from hypothesis_jsonschema import from_schema

from callora.openapi import format_openapi_path
from tests.collateral.files import build_image_deck
from tests.processes import SERVER_DIRECTORY
from tests.sync.records import EARLY, LATE, MIDDLE

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())

# The tests give rows of each table these IDs, so that generated references resolve.
STORED_IDS = [UUID(int=1), UUID(int=2)]

EDGE_TEXTS = ["", " ", "\x00", "a\x00b", "%", "../..", "\U0010ffff" * 200, "x" * 5000]
EDGE_INTEGERS = [0, 1, 2, 2**31, 2**63, 10**30]
EDGE_DATES = ["0001-01-01", "9999-12-31", "0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"]
EDGE_VALUES = [
    *EDGE_TEXTS,
    *EDGE_INTEGERS,
    *EDGE_DATES,
    "\ud800",
    -1,
    float("nan"),
    float("inf"),
    None,
    True,
    [],
    {},
]
FILE_CONTENTS = [
    b"Name,Specialty,Class\nDr. Mira Test,Cardiology,A\n",
    b"Name\n\x00\n",
    b"PK\x03\x04",
    build_image_deck(),
]

ids = st.one_of(*map(st.just, STORED_IDS), st.uuids()).map(str)
texts = st.sampled_from(EDGE_TEXTS) | st.text()

# Arbitrary values of these fields rarely pass the validators, so they would not reach the database.
PAST_INSTANT_SCHEMA = {"enum": [EARLY, MIDDLE, LATE]}
SCHEMAS_BY_FIELD_NAME = {
    "email": {"enum": [f"user{index}@example.com" for index in range(10)]},
    "checkInAt": {"const": EARLY},
    "checkOutAt": {"const": MIDDLE},
}


def prepare_schema(node):
    """Inline references, apply the narrower schemas above, and forbid undeclared properties."""
    if isinstance(node, list):
        return [prepare_schema(item) for item in node]
    if not isinstance(node, dict):
        return node
    if "$ref" in node:
        return prepare_schema(DOCUMENT["components"]["schemas"][node["$ref"].rpartition("/")[2]])
    if node.get("format") == "date-time":
        return PAST_INSTANT_SCHEMA
    defaults = {"additionalProperties": False} if node.get("type") == "object" else {}
    return defaults | {
        key: SCHEMAS_BY_FIELD_NAME.get(key) or prepare_schema(value) for key, value in node.items()
    }


@st.composite
def replace_one_value(draw, value):
    if not value or not isinstance(value, dict | list):
        return draw(st.sampled_from(EDGE_VALUES))
    key = draw(st.sampled_from(list(value) if isinstance(value, dict) else range(len(value))))
    result = value.copy()
    result[key] = draw(replace_one_value(value[key]))
    return result


def generate_values(schema):
    """Generate values that match `schema`, and copies of them with one edge value."""
    valid_values = from_schema(prepare_schema(schema), custom_formats={"uuid": ids})
    return valid_values | valid_values.flatmap(replace_one_value)


def encode_fields(fields):
    if not isinstance(fields, dict):
        return {}
    return {
        name: value.encode(errors="replace").decode() if isinstance(value, str) else json.dumps(value)
        for name, value in fields.items()
        if value is not None
    }


def encode_form(fields, file_content):
    form = encode_fields(fields)
    return form | {"file": (BytesIO(file_content), "upload.csv")} if "file" in form else form


def generate_path_argument(route, name):
    if f"<uuid:{name}>" in str(route):
        return ids
    return st.sampled_from(EDGE_INTEGERS) if f"<int:{name}>" in str(route) else texts


def generate_requests(route):
    """Generate keyword arguments for `FlaskClient.open`."""
    arguments = {name: generate_path_argument(route, name) for name in sorted(route.rule.arguments)}
    parts = {"method": st.just(route.method), "path": st.fixed_dictionaries(arguments).map(route.build_path)}
    # The document omits the HTML pages.
    operation = DOCUMENT["paths"].get(format_openapi_path(route.rule), {}).get(route.method.lower(), {})
    if parameters := [item for item in operation.get("parameters", []) if item["in"] == "query"]:
        schema = {
            "type": "object",
            "properties": {item["name"]: item["schema"] for item in parameters},
            "required": [item["name"] for item in parameters if item["required"]],
        }
        parts["query_string"] = generate_values(schema).map(encode_fields)
    for content_type, content in operation.get("requestBody", {}).get("content", {}).items():
        values = generate_values(content["schema"])
        if content_type == "application/json":
            parts["json"] = values
        else:
            parts["data"] = st.builds(encode_form, values, st.sampled_from(FILE_CONTENTS) | st.binary())
    return st.fixed_dictionaries(parts)
