from collections.abc import Callable
from typing import TypeVar

from gevent import get_hub

ResultT = TypeVar("ResultT")


def run_in_thread(function: Callable[[], ResultT]) -> ResultT:
    """Call `function` in a native thread, so that the event loop keeps serving its sockets."""

    def capture_result() -> ResultT | Exception:
        try:
            return function()
        except Exception as error:
            # gevent prints every exception that leaves a thread, even one that the caller handles.
            return error

    result = get_hub().threadpool.apply(capture_result)
    if isinstance(result, Exception):
        raise result
    return result
