"""Decodes a file and passes it to the parser of its format."""

import re

from bs4.dammit import UnicodeDammit

from tidings.imports.errors import SourceError
from tidings.imports.parsing.entries import DateWindow, ParsedCalendar, TownResolver
from tidings.imports.parsing.ical.process import ParseRequest, parse_in_child_processes
from tidings.imports.parsing.spreadsheet.rows import parse_csv

ICALENDAR_START_PATTERN = re.compile(r"(?<!\S)BEGIN:VCALENDAR\s", re.IGNORECASE)
FOLDED_LINE_PATTERN = re.compile(rb"(?:\r\n|\r|\n)[ \t]")
LINE_BREAK_PATTERN = re.compile(r"[\r\n]+")
# ZIP (.xlsx, .numbers, .ods) and OLE (.xls).
WORKBOOK_SIGNATURES = (b"PK\x03\x04", b"\xd0\xcf\x11\xe0")


def parse_file(content: bytes, window: DateWindow, resolve_town: TownResolver) -> ParsedCalendar:
    """Parse an uploaded iCalendar or CSV file. The content decides the format, not the name."""
    if content.startswith(WORKBOOK_SIGNATURES):
        raise SourceError(
            "This is a workbook or a ZIP archive. Save the sheet as CSV, or unzip the calendar."
        )
    text = _decode_text(content)
    if not text.strip():
        raise SourceError("This file is empty.")
    if ICALENDAR_START_PATTERN.search(text):
        calendar = parse_icalendar(content, window, feed_url=None)
    else:
        calendar = parse_csv(text, window, resolve_town)
    if not (calendar.entries or calendar.skipped or calendar.out_of_range):
        raise SourceError("This file has no events.")
    return calendar


def parse_icalendar(content: bytes, window: DateWindow, feed_url: str | None) -> ParsedCalendar:
    # Lines are unfolded before decoding, because a fold can split a multi-byte character.
    text = _decode_text(FOLDED_LINE_PATTERN.sub(b"", content))
    start = ICALENDAR_START_PATTERN.search(text)
    if not start:
        raise SourceError(
            "This address didn’t return a calendar. Look for the venue’s iCal or .ics link."
        )
    # icalendar accepts neither a lone CR as a line break nor a space after a value.
    text = "\n".join(line.rstrip() for line in LINE_BREAK_PATTERN.split(text[start.start() :]))
    return parse_in_child_processes(ParseRequest(text=text, window=window, feed_url=feed_url))


def _decode_text(content: bytes) -> str:
    return UnicodeDammit(content, user_encodings=["utf-8", "windows-1252"]).unicode_markup or ""
