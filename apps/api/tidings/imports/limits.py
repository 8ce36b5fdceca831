"""Size limits that apply to uploaded files and fetched feeds alike."""

from tidings.imports.errors import SourceError

MAX_FILE_MEGABYTES = 10
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MAX_EVENT_COUNT = 20_000
FILE_TOO_LARGE_MESSAGE = (
    f"This calendar is larger than {MAX_FILE_MEGABYTES} MB. Export a shorter range of dates."
)


def check_file_size(byte_count: int) -> None:
    if byte_count > MAX_FILE_BYTES:
        raise SourceError(FILE_TOO_LARGE_MESSAGE)


def check_event_count(event_count: int) -> None:
    if event_count > MAX_EVENT_COUNT:
        raise SourceError(
            f"This calendar has more than {MAX_EVENT_COUNT:,} events. "
            "Export a shorter range of dates."
        )
