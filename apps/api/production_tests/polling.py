import time
from collections.abc import Callable
from typing import TypeVar

# Must exceed Celery beat's one-minute interval. Only a failing test reaches it.
TIMEOUT_SECONDS = 150
POLL_INTERVAL_SECONDS = 0.1

ResultT = TypeVar("ResultT")


def wait_until(get_result: Callable[[], ResultT], description: str) -> ResultT:
    """Call `get_result` until it returns a truthy value, and return that value."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {TIMEOUT_SECONDS} s for {description}")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result
