"""Splits CSV text into rows of named cells."""

import csv
import io
import re
from collections.abc import Iterator
from dataclasses import dataclass
from enum import StrEnum
from itertools import islice

from tidings.imports.errors import SourceError
from tidings.imports.limits import MAX_FILE_BYTES, check_event_count
from tidings.imports.matching.names import normalize_name
from tidings.imports.parsing.spreadsheet.dates import split_date_and_time
from tidings.imports.parsing.spreadsheet.times import is_time_text


class Column(StrEnum):
    TITLE = "title"
    DATE = "date"
    START_TIME = "start time"
    END_TIME = "end time"
    END_DATE = "end date"
    TOWN = "town"
    PLACE = "place"
    CATEGORY = "category"
    PRICE = "price"
    URL = "url"
    PHONE = "phone"
    DESCRIPTION = "description"
    ADDRESS = "address"
    # In the CSV formats of Outlook and Google Calendar.
    PRIVATE = "private"


# An alias applies only when no header has the column's own name.
COLUMN_ALIASES = {
    Column.TITLE: ["event title", "event name", "name of event", "event", "subject", "name"],
    Column.DATE: ["start date", "event start date", "event date", "date of event", "dates"],
    Column.START_TIME: [
        *("event start time", "time", "times", "event time"),
        *("hours", "start", "starts", "begins"),
    ],
    Column.END_TIME: ["event end time", "end", "ends", "until", "finish", "finish time"],
    Column.END_DATE: ["event end date", "last day", "last date"],
    Column.TOWN: ["city", "village"],
    Column.PLACE: ["venue", "venue name", "location", "location name", "where"],
    Column.CATEGORY: ["categories", "type"],
    Column.PRICE: ["cost", "admission", "fee"],
    Column.URL: ["website", "link"],
    Column.PHONE: ["phone number", "telephone"],
    Column.DESCRIPTION: ["details", "event description"],
    Column.ADDRESS: ["street address", "venue address"],
}
REQUIRED_COLUMNS = {Column.TITLE, Column.DATE}
SEPARATORS = ",;\t|"
MAX_HEADER_ROW_NUMBER = 30
MAX_COLUMN_COUNT = 500
# Zero-width spaces and direction marks, which text pasted from a web page can contain.
INVISIBLE_CHARACTER_PATTERN = re.compile("[\u200b\u200e\u200f]")

# The default of 128 KB would refuse a file for one long description.
csv.field_size_limit(MAX_FILE_BYTES)


@dataclass(frozen=True)
class Row:
    # Counted from 1, as a spreadsheet shows it.
    number: int
    # Only the cells that are not blank.
    cells: dict[Column, str]
    has_extra_cells: bool


@dataclass(frozen=True)
class Header:
    row_number: int
    separator: str
    labels: list[str]
    column_indexes: dict[Column, int]


def read_rows(text: str) -> list[Row]:
    text = INVISIBLE_CHARACTER_PATTERN.sub("", text)
    header = _find_header(text)
    rows: list[Row] = []
    for number, values in islice(_split_records(text, header.separator), header.row_number, None):
        if not any(values):
            continue
        cells = {
            column: cell
            for column, index in header.column_indexes.items()
            if index < len(values) and (cell := values[index].strip())
        }
        if cells:
            if Column.START_TIME not in header.column_indexes:
                _check_ignored_times(header, values, cells.get(Column.DATE, ""))
            has_extra_cells = any(value.strip() for value in values[len(header.labels) :])
            rows.append(Row(number, cells, has_extra_cells))
            check_event_count(len(rows))
    return rows


def _find_header(text: str) -> Header:
    """Find the separator under which a row holds the required headers.

    csv.Sniffer often fails on files with a title row or prose in their cells.
    """
    closest_columns: set[Column] = set()
    for separator in SEPARATORS:
        reader = csv.reader(_open_text(text), delimiter=separator, skipinitialspace=True)
        for number, values in enumerate(islice(reader, MAX_HEADER_ROW_NUMBER), start=1):
            names = [_normalize_header(value) for value in values[:MAX_COLUMN_COUNT]]
            column_indexes = _find_column_indexes(names)
            if column_indexes.keys() >= REQUIRED_COLUMNS:
                _check_unique_columns(names, column_indexes)
                return Header(number, separator, values, column_indexes)
            closest_columns = max(closest_columns, set(column_indexes), key=len)
    raise SourceError(f"{_describe_missing_columns(closest_columns)} See the template.")


def _describe_missing_columns(found_columns: set[Column]) -> str:
    missing_columns = REQUIRED_COLUMNS - found_columns
    if len(missing_columns) == 1:
        return f"This file has no “{missing_columns.pop()}” column."
    return "This isn’t an iCalendar file, or a CSV file with the columns “title” and “date”."


def _normalize_header(header: str) -> str:
    """Convert "Start_Time (ET)" to "starttime"."""
    return normalize_name(header.partition("(")[0]).replace(" ", "")


def _find_column_indexes(names: list[str]) -> dict[Column, int]:
    column_indexes: dict[Column, int] = {}
    for column in Column:
        for candidate in map(_normalize_header, [column, *COLUMN_ALIASES.get(column, [])]):
            if candidate in names:
                column_indexes.setdefault(column, names.index(candidate))
    return column_indexes


def _check_unique_columns(names: list[str], column_indexes: dict[Column, int]) -> None:
    for column, index in column_indexes.items():
        if names.count(names[index]) > 1:
            raise SourceError(f"This file has more than one “{column}” column. Keep only one.")


def _check_ignored_times(header: Header, values: list[str], date_text: str) -> None:
    """Refuse the file if a row's only time is in an unknown column: it would become all-day."""
    _, time_text = split_date_and_time(date_text)
    if time_text:
        return
    for index, (label, value) in enumerate(zip(header.labels, values, strict=False)):
        if index not in header.column_indexes.values() and is_time_text(value):
            raise SourceError(
                f"Column {index + 1}, “{label:.60}”, has times. Name it “start time”, or remove it."
            )


def _split_records(text: str, separator: str) -> Iterator[tuple[int, list[str]]]:
    # Without strict=True, an unclosed quote would merge all later rows into one cell.
    reader = csv.reader(_open_text(text), delimiter=separator, skipinitialspace=True, strict=True)
    number = 0
    try:
        for number, values in enumerate(reader, start=1):
            yield number, values
    except csv.Error as error:
        message = f"Row {number + 1} has a quotation mark that is out of place or never closed."
        raise SourceError(message) from error


def _open_text(text: str) -> io.StringIO:
    # newline=None translates CR and CRLF, also inside quoted cells.
    return io.StringIO(text, newline=None)
