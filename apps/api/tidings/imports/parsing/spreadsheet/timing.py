"""Combines a row's date and time cells into its start and end."""

from dataclasses import replace
from datetime import UTC, date, datetime, time, timedelta
from functools import partial

from tidings.core.fields import MAX_YEAR
from tidings.core.island_time import combine_island_time
from tidings.imports.parsing.entries import Timing
from tidings.imports.parsing.spreadsheet.cells import Cell, get_cell
from tidings.imports.parsing.spreadsheet.dates import is_day_first, parse_date, split_date_and_time
from tidings.imports.parsing.spreadsheet.header import Column
from tidings.imports.parsing.spreadsheet.table import Row
from tidings.imports.parsing.spreadsheet.times import (
    parse_time,
    split_time_range,
    uses_24_hour_clock,
)

START_COLUMNS = (Column.DATE, Column.START_TIME)
END_COLUMNS = (Column.END_DATE, Column.END_TIME)
ALL_DAY_SPELLINGS = {"all day", "all-day"}
ONE_DAY = timedelta(days=1)


class TimingReader:
    """Reads each row by the date order and the clock that the whole file uses."""

    def __init__(self, rows: list[Row]) -> None:
        cell_pairs = [
            _get_cells(row, *columns)
            for row in map(_expand_time_range, rows)
            for columns in (START_COLUMNS, END_COLUMNS)
        ]
        has_day_first_dates = any(is_day_first(date_cell.text) for date_cell, _ in cell_pairs)
        is_24_hour_clock = uses_24_hour_clock(time_cell.text for _, time_cell in cell_pairs)
        self._parse_date = partial(parse_date, file_has_day_first_dates=has_day_first_dates)
        self._parse_time = partial(parse_time, file_uses_24_hour_clock=is_24_hour_clock)

    def read_timing(self, row: Row) -> Timing:
        row = _expand_time_range(row)
        date_cell, start_time_cell = _get_cells(row, *START_COLUMNS)
        end_date_cell, end_time_cell = _get_cells(row, *END_COLUMNS)
        start_date = self._read_date(date_cell)
        if start_date is None:
            raise date_cell.build_error("is missing.")
        end_date = self._read_date(end_date_cell) or start_date
        if end_date < start_date:
            raise end_date_cell.build_error("is before the event’s date.")
        start_time = start_time_cell.parse(self._parse_time)
        end_time = end_time_cell.parse(self._parse_time)

        if start_time is None:
            if end_time is not None:
                raise start_time_cell.build_error("is missing, but it has an end time.")
            return Timing(
                _build_timestamp(start_date), _build_timestamp(end_date + ONE_DAY), all_day=True
            )
        starts_at = _build_timestamp(start_date, start_time)
        is_single_date = end_date == start_date
        if end_time is None:
            return Timing(
                starts_at, None if is_single_date else _build_timestamp(end_date + ONE_DAY)
            )
        if end_time == time.min and is_single_date:
            end_date += ONE_DAY
        ends_at = _build_timestamp(end_date, end_time)
        if ends_at <= starts_at:
            raise end_time_cell.build_error(
                "isn’t after the start time. If the event ends the next day, add an end date."
            )
        # Outlook writes an all-day event as midnight to midnight.
        return Timing(starts_at, ends_at, all_day=start_time == end_time == time.min)

    def _read_date(self, cell: Cell) -> date | None:
        day = cell.parse(self._parse_date)
        if day and day.year > MAX_YEAR:
            raise cell.build_error("is too far in the future.")
        return day


def _expand_time_range(row: Row) -> Row:
    """Move the end of a start time such as "7-9 PM" to a blank end time."""
    start_text, end_text = split_time_range(get_cell(row, Column.START_TIME).text)
    if not end_text or get_cell(row, Column.END_TIME).text:
        return row
    return replace(
        row, cells=row.cells | {Column.START_TIME: start_text, Column.END_TIME: end_text}
    )


def _get_cells(row: Row, date_column: Column, time_column: Column) -> tuple[Cell, Cell]:
    """Return the date and the time. A time in the date column stands in for a blank time cell."""
    date_cell, time_cell = get_cell(row, date_column), get_cell(row, time_column)
    date_text, time_text = split_date_and_time(date_cell.text)
    if time_cell.text.lower() in ALL_DAY_SPELLINGS:
        time_cell = replace(time_cell, text="")
    elif time_text and not time_cell.text:
        time_cell = replace(date_cell, text=time_text)
    return replace(date_cell, text=date_text), time_cell


def _build_timestamp(day: date, time_of_day: time = time.min) -> datetime:
    return combine_island_time(day, time_of_day).astimezone(UTC)
