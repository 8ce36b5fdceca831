"""Finds the header row of CSV text, and the column that each of its labels names."""

import csv
import io
from dataclasses import dataclass
from enum import StrEnum
from itertools import islice

from tidings.imports.errors import SourceError
from tidings.imports.matching.names import normalize_name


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


@dataclass(frozen=True)
class Header:
    row_number: int
    separator: str
    labels: list[str]
    column_indexes: dict[Column, int]


def find_header(text: str) -> Header:
    """Find the separator under which a row holds the required headers.

    csv.Sniffer often fails on files with a title row or prose in their cells.
    """
    closest_columns: set[Column] = set()
    for separator in SEPARATORS:
        reader = csv.reader(
            io.StringIO(text, newline=None), delimiter=separator, skipinitialspace=True
        )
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
