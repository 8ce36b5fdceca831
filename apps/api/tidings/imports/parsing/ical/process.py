"""Parses iCalendar text in a child process.

A recurrence rule can take unbounded time to expand, and only a process can be stopped. icalendar
also caches a file's VTIMEZONE definitions globally, where they would affect later files.
"""

import subprocess
import sys
from pathlib import Path

from pydantic import BaseModel

import tidings
from tidings.imports.errors import SourceError
from tidings.imports.limits import check_event_count
from tidings.imports.parsing.entries import DateWindow, ParsedCalendar

BASE_TIMEOUT_SECONDS = 12.0
TIMEOUT_SECONDS_PER_EVENT = 0.004
PACKAGE_PARENT_DIRECTORY = Path(tidings.__file__).parent.parent


class ParseRequest(BaseModel):
    text: str
    window: DateWindow
    feed_url: str | None = None


class ParseResponse(BaseModel):
    calendar: ParsedCalendar | None = None
    error_message: str | None = None


def parse_in_child_process(request: ParseRequest) -> ParsedCalendar:
    event_count = request.text.upper().count("BEGIN:VEVENT")
    check_event_count(event_count)
    try:
        # Not multiprocessing: a Celery worker is a daemonic process, which it refuses as a parent.
        output = subprocess.check_output(
            [sys.executable, "-m", "tidings.imports.parsing.ical"],
            input=request.model_dump_json().encode(),
            cwd=PACKAGE_PARENT_DIRECTORY,
            timeout=BASE_TIMEOUT_SECONDS + TIMEOUT_SECONDS_PER_EVENT * event_count,
        )
    except subprocess.TimeoutExpired as error:
        raise SourceError(
            "This calendar took too long to read. Check it for an unusual repeat rule."
        ) from error
    except subprocess.CalledProcessError as error:
        # The child has written its traceback to this process's stderr.
        raise SourceError("This calendar couldn’t be read. Try exporting it again.") from error

    response = ParseResponse.model_validate_json(output)
    if response.calendar is None:
        raise SourceError(response.error_message)
    return response.calendar
