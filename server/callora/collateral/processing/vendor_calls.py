"""Finds the calls in a script that the bridge cannot serve. Only literal arguments are checked."""

import re
import unicodedata
from collections.abc import Iterator

# These mirror bridge/veevaCommands.js and bridge/oce.js.
SUPPORTED_FIELDS = {
    "account": {"name", "formatted_name", "salutation", "firstname", "lastname", "specialty_1"},
    "user": {"name"},
}
WRITABLE_OBJECT = "call_clickstream"
VEEVA_NAVIGATION_CALLS = {"gotoSlide", "nextSlide", "prevSlide"}
VEEVA_READ_CALLS = {"getDataForCurrentObject", "getDataForObject", "getDataForObjectV2"}
VEEVA_WRITE_CALLS = {"createRecord", "updateRecord", "saveObject", "saveObjectV2"}
OCE_CALLS = {
    "gotoSlide",
    "goNextSequence",
    "goPreviousSequence",
    "defineNoSwipeRegion",
    "destroyNoSwipeRegion",
    "registerEventListener",
}

# A library mentions every call, whether or not the deck makes it.
LIBRARY_PATTERN = re.compile(r"\b(?:com\.veeva\.clm|CLMPlayer)\s*=[^=]|jQuery JavaScript Library v\d")
COMMENT_PATTERN = re.compile(r"^[ \t]*(?://[^\n]*|/\*.*?(?:\*/|\Z))", re.MULTILINE | re.DOTALL)
# Both capture the call's name and its first two literal arguments.
VEEVA_METHOD_PATTERN = re.compile(
    r"""\bcom\.veeva\.clm\.(\w+)\(\s*(?:["']([\w .-]+)["']\s*(?=[,)])(?:,\s*["'](\w+)["'])?)?"""
)
VEEVA_REQUEST_PATTERN = re.compile(r"\bveeva:(\w+)\((?:([\w .-]+)(?=[,)])(?:\),fieldName\((\w+)\))?)?")
OCE_METHOD_PATTERN = re.compile(r"\bCLMPlayer\.(\w+)\(")
OCE_TARGET_PATTERN = re.compile(r"""\bCLMPlayer\.gotoSlide\([^,()]*,\s*["']([\w .-]+)["']\s*[,)]""")
# The Content-Security-Policy blocks these, also for a file of the package.
BLOCKED_REQUEST_PATTERN = re.compile(
    r"""(?<![\w.$])(fetch(?=\(\s*["'`])|(?:\$|jQuery)\.(?:ajax|get|getJSON|post)(?=\())"""
)


def normalize_slide_name(name: str) -> str:
    return unicodedata.normalize("NFC", name).lower().removesuffix(".zip")


def normalize_api_name(name: str) -> str:
    return name.lower().removesuffix("_vod__c")


def list_veeva_calls(script: str) -> list[tuple[str, str, str]]:
    return VEEVA_METHOD_PATTERN.findall(script) + VEEVA_REQUEST_PATTERN.findall(script)


def extract_deck_code(script: str) -> str:
    """Return `script` without its comment lines, or an empty string for a library."""
    return "" if LIBRARY_PATTERN.search(script) else COMMENT_PATTERN.sub("", script)


def describe_unsupported_veeva_call(name: str, object_name: str, field_name: str) -> str | None:
    if name in VEEVA_READ_CALLS:
        fields = SUPPORTED_FIELDS.get(normalize_api_name(object_name), set())
        is_supported = not field_name or normalize_api_name(field_name) in fields
        return None if is_supported else f"{name}({object_name}.{field_name})"
    if name in VEEVA_WRITE_CALLS:
        is_supported = not object_name or normalize_api_name(object_name) == WRITABLE_OBJECT
        return None if is_supported else f"{name}({object_name})"
    return None if name in VEEVA_NAVIGATION_CALLS else name


def iterate_unsupported_calls(script: str) -> Iterator[str]:
    for call in list_veeva_calls(script):
        if description := describe_unsupported_veeva_call(*call):
            yield description
    yield from (f"CLMPlayer.{name}" for name in OCE_METHOD_PATTERN.findall(script) if name not in OCE_CALLS)
    yield from BLOCKED_REQUEST_PATTERN.findall(script)


def list_slide_targets(script: str) -> list[str]:
    """Return the slide names that `script` navigates to."""
    veeva_targets = [target for name, target, _ in list_veeva_calls(script) if name == "gotoSlide" and target]
    return veeva_targets + OCE_TARGET_PATTERN.findall(script)
