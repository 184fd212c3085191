from collections.abc import Callable
from typing import TypeVar, cast

from gevent import get_hub
from gevent.util import wrap_errors

from callora.errors import ApiError
from callora.spreadsheets.errors import SpreadsheetError

EXPECTED_ERRORS = (ApiError, SpreadsheetError)

Result = TypeVar("Result")


def run_in_thread(function: Callable[[], Result]) -> Result:
    """Run CPU-bound `function` in a native thread. In a greenlet it would block every other request."""
    # gevent prints the traceback of any error that leaves a thread, so expected ones are returned.
    result = get_hub().threadpool.apply(wrap_errors(EXPECTED_ERRORS, function))
    if isinstance(result, EXPECTED_ERRORS):
        raise result
    return cast(Result, result)
