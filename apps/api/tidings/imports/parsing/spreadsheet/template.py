"""The CSV file that editors and venues fill in."""

import csv
import io

from tidings.imports.parsing.spreadsheet.header import Column

# The date is in the past, so an example row that is left in the file is never imported.
EXAMPLE_ROW = {
    Column.TITLE: "Example: Sunset Concert",
    Column.DATE: "7/14/2026",
    Column.START_TIME: "7:00 PM",
    Column.END_TIME: "9:00 PM",
    Column.END_DATE: "",
    Column.TOWN: "Oak Bluffs",
    Column.PLACE: "Ocean Park",
    Column.CATEGORY: "music",
    Column.PRICE: "Free",
    Column.URL: "https://example.com/concert",
    Column.PHONE: "508-555-0142",
    Column.DESCRIPTION: "Only title and date are required. Leave the times blank for all day.",
}


def render_template() -> bytes:
    output = io.StringIO()
    writer = csv.DictWriter(output, fieldnames=list(EXAMPLE_ROW))
    writer.writeheader()
    writer.writerow(EXAMPLE_ROW)
    # The byte order mark makes Excel open and save the file as UTF-8.
    return output.getvalue().encode("utf-8-sig")
