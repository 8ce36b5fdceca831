"""Splits CSV text into rows of named cells."""

import csv
import io
import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

from tidings.imports.errors import SourceError
from tidings.imports.limits import MAX_FILE_BYTES, check_event_count
from tidings.imports.parsing.spreadsheet.dates import split_date_and_time
from tidings.imports.parsing.spreadsheet.header import Column, Header, find_header
from tidings.imports.parsing.spreadsheet.times import is_time_text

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


def read_rows(text: str) -> list[Row]:
    text = INVISIBLE_CHARACTER_PATTERN.sub("", text)
    header = find_header(text)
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
    # newline=None translates CR and CRLF, also inside quoted cells.
    lines = io.StringIO(text, newline=None)
    # Without strict=True, an unclosed quote would merge all later rows into one cell.
    reader = csv.reader(lines, delimiter=separator, skipinitialspace=True, strict=True)
    number = 0
    try:
        for number, values in enumerate(reader, start=1):
            yield number, values
    except csv.Error as error:
        message = f"Row {number + 1} has a quotation mark that is out of place or never closed."
        raise SourceError(message) from error
