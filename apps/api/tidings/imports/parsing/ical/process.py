"""Parses iCalendar text in child processes.

A recurrence rule can take unbounded time to expand, and only a process can be stopped. icalendar
also caches a file's VTIMEZONE definitions globally, where they would affect later files.
"""

import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

from pydantic import BaseModel

import tidings
from tidings.imports.errors import SourceError
from tidings.imports.limits import check_event_count
from tidings.imports.parsing.entries import DateWindow, ParsedCalendar

BASE_TIMEOUT_SECONDS = 12.0
TIMEOUT_SECONDS_PER_EVENT = 0.004
# For fewer events, starting a second process costs more time than it saves.
MIN_PARALLEL_EVENT_COUNT = 1000
PARALLEL_PROCESS_COUNT = 2
PACKAGE_PARENT_DIRECTORY = Path(tidings.__file__).parent.parent


class ParseRequest(BaseModel):
    text: str
    window: DateWindow
    feed_url: str | None = None
    partition_index: int = 0
    partition_count: int = 1


class ParseResponse(BaseModel):
    calendar: ParsedCalendar | None = None
    error_message: str | None = None


def parse_in_child_processes(request: ParseRequest) -> ParsedCalendar:
    event_count = request.text.upper().count("BEGIN:VEVENT")
    check_event_count(event_count)
    timeout_seconds = BASE_TIMEOUT_SECONDS + TIMEOUT_SECONDS_PER_EVENT * event_count
    partition_count = PARALLEL_PROCESS_COUNT if event_count >= MIN_PARALLEL_EVENT_COUNT else 1

    def parse_partition(index: int) -> ParsedCalendar:
        partition = {"partition_index": index, "partition_count": partition_count}
        return run_child_process(request.model_copy(update=partition), timeout_seconds)

    with ThreadPoolExecutor(partition_count) as executor:
        return _merge_partitions(list(executor.map(parse_partition, range(partition_count))))


def _merge_partitions(partitions: list[ParsedCalendar]) -> ParsedCalendar:
    calendar = ParsedCalendar(is_icalendar=True)
    for partition in partitions:
        calendar.entries += partition.entries
        calendar.skipped += partition.skipped
        calendar.out_of_range += partition.out_of_range
    check_event_count(len(calendar.entries))
    calendar.make_keys_unique()
    return calendar


def run_child_process(request: ParseRequest, timeout_seconds: float) -> ParsedCalendar:
    try:
        # Not multiprocessing: a Celery worker is a daemonic process, which it refuses as a parent.
        output = subprocess.check_output(
            [sys.executable, "-m", "tidings.imports.parsing.ical"],
            input=request.model_dump_json().encode(),
            cwd=PACKAGE_PARENT_DIRECTORY,
            timeout=timeout_seconds,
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
