"""Normalizes the text of a cell."""

import re
import unicodedata

# Further columns are not read.
MAX_COLUMN_COUNT = 500
# NUL, the DOS end-of-file mark, zero-width spaces and text direction marks.
INVISIBLE_CHARACTERS = re.compile("[\x00\x1a\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")
# Exports write ="007" or '007 so that Excel keeps the value as text.
ESCAPED_TEXT = re.compile(r"""="(.*)"|'([-+\d].*)""")
# Excel saves a long number in this form and drops its last digits.
SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+)?[Ee]\+\d+")


def normalize_cell(text: str) -> str:
    if not text:
        return text
    text = " ".join(INVISIBLE_CHARACTERS.sub("", text).split())
    if match := ESCAPED_TEXT.fullmatch(text):
        text = match[2] or match[1].strip()
    return unicodedata.normalize("NFC", text)
