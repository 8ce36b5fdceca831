"""Converts CSV text to source entries."""

from functools import partial

from pydantic import TypeAdapter, ValidationError

from tidings.core.fields import (
    MAX_SHORT_TEXT_LENGTH,
    MAX_TITLE_LENGTH,
    MIN_TITLE_LENGTH,
    OptionalPhone,
    OptionalWebUrl,
)
from tidings.core.text import UNSTORABLE_CHARACTER_PATTERN
from tidings.core.towns import Town
from tidings.core.validation_messages import format_field_error
from tidings.imports.matching.names import normalize_name
from tidings.imports.matching.towns import find_named_town
from tidings.imports.parsing.entries import (
    PRIVATE_MESSAGE,
    DateWindow,
    ParsedCalendar,
    SkippedEntry,
    SourceEntry,
    SourceValues,
    Timing,
    TownResolver,
    describe_entry_error,
)
from tidings.imports.parsing.plain_text import (
    convert_to_description,
    convert_to_label,
    convert_to_line,
    convert_to_location,
)
from tidings.imports.parsing.spreadsheet.cells import get_cell
from tidings.imports.parsing.spreadsheet.header import Column
from tidings.imports.parsing.spreadsheet.table import Row, read_rows
from tidings.imports.parsing.spreadsheet.timing import TimingReader

URL_ADAPTER: TypeAdapter[str | None] = TypeAdapter(OptionalWebUrl)
PHONE_ADAPTER: TypeAdapter[str | None] = TypeAdapter(OptionalPhone)
TRUE_SPELLINGS = {"true", "yes", "y", "1", "x"}
FORMULA_ERRORS = {"#DIV/0!", "#ERROR!", "#NAME?", "#NULL!", "#NUM!", "#REF!", "#SPILL!", "#VALUE!"}


def parse_csv(text: str, window: DateWindow, resolve_town: TownResolver) -> ParsedCalendar:
    rows = read_rows(text)
    timing_reader = TimingReader(rows)
    result = ParsedCalendar()
    for row in rows:
        try:
            _check_cells(row)
            timing = timing_reader.read_timing(row)
            if window.overlaps(timing):
                values = _read_source_values(row, timing)
                key = _build_row_key(values, resolve_town(values))
                result.entries.append(SourceEntry(key=key, row_number=row.number, values=values))
            else:
                reason = window.describe_exclusion(timing.starts_at)
                result.out_of_range.append(_build_skipped_row(row, reason))
        except ValueError as error:
            result.skipped.append(_build_skipped_row(row, describe_entry_error(error)))
    result.make_keys_unique()
    return result


def _build_row_key(values: SourceValues, town: Town) -> str:
    return f"csv|{normalize_name(values.title)}|{values.starts_at}|{town}"


def _check_cells(row: Row) -> None:
    if get_cell(row, Column.PRIVATE).text.lower() in TRUE_SPELLINGS:
        raise ValueError(PRIVATE_MESSAGE)
    if row.has_extra_cells:
        raise ValueError(
            "It has more cells than the header. Put quotation marks around text with commas."
        )
    for column, text in row.cells.items():
        if UNSTORABLE_CHARACTER_PATTERN.search(text):
            raise get_cell(row, column).build_error("has a character that can’t be saved.")
        if text in FORMULA_ERRORS:
            raise get_cell(row, column).build_error("is a formula error. Type the value instead.")


def _read_source_values(row: Row, timing: Timing) -> SourceValues:
    category_name = get_cell(row, Column.CATEGORY).text
    place, address = get_cell(row, Column.PLACE).text, get_cell(row, Column.ADDRESS).text
    return SourceValues(
        title=_read_title(row),
        starts_at=timing.starts_at,
        ends_at=timing.ends_at,
        all_day=timing.all_day,
        location=convert_to_location(f"{place}\n{address}"),
        town=get_cell(row, Column.TOWN).parse(_parse_town),
        category_names=[category_name] if category_name else [],
        price_text=convert_to_line(get_cell(row, Column.PRICE).text, MAX_SHORT_TEXT_LENGTH) or None,
        url=get_cell(row, Column.URL).parse(partial(_validate_field, URL_ADAPTER)),
        phone=get_cell(row, Column.PHONE).parse(partial(_validate_field, PHONE_ADAPTER)),
        description=convert_to_description(get_cell(row, Column.DESCRIPTION).text),
    )


def _build_skipped_row(row: Row, reason: str) -> SkippedEntry:
    title = convert_to_label(get_cell(row, Column.TITLE).text)
    return SkippedEntry(title=title, row_number=row.number, reason=reason)


def _read_title(row: Row) -> str:
    cell = get_cell(row, Column.TITLE)
    title = convert_to_line(cell.text, MAX_TITLE_LENGTH)
    if not title:
        raise cell.build_error("is missing.")
    if len(title) < MIN_TITLE_LENGTH:
        raise cell.build_error(f"is too short. Use at least {MIN_TITLE_LENGTH} characters.")
    return title


def _parse_town(text: str) -> Town:
    town = find_named_town(text)
    if town is None:
        raise ValueError("isn’t one of the island’s six towns.")
    return town


def _validate_field(adapter: TypeAdapter[str | None], text: str) -> str | None:
    try:
        return adapter.validate_python(text)
    except ValidationError as error:
        raise ValueError(f"isn’t valid. {format_field_error(error.errors()[0])}") from error
