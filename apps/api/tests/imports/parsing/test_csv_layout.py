import pytest

from tests.imports.builders import list_skip_reasons, list_starts, parse_content, parse_rows
from tidings.imports.errors import SourceError


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "windows-1252", "utf-16"])
def test_decodes_each_usual_encoding(encoding):
    content = "title,date\r\nSão João Feast – Kids’ Hour,7/14/2027\r\n".encode(encoding)

    assert parse_content(content).entries[0].values.title == "São João Feast – Kids’ Hour"


def test_keeps_a_line_break_in_a_quoted_cell():
    calendar = parse_rows("title,date,description", 'Fair,7/14/2027,"Soup\r\nMusic"')

    assert calendar.entries[0].values.description == "Soup\nMusic"


@pytest.mark.parametrize(
    "text",
    [
        "title;date;start time\nClams, Corn;7/14/2027;7 PM",
        "title\tdate\tstart time\rClams, Corn\t7/14/2027\t7 PM",
        "title;date;doors\nClams, Corn;7/14/2027 7 PM;6 PM",
        "sep=|\ntitle|date|start time\nClams, Corn|7/14/2027|7 PM",
        'START_TIME,Notes,Date,Title\n7 PM,ask Jo,7/14/2027,"Clams, Corn"',
        'Subject, Start Date, Time (ET)\n "Clams, Corn", 7/14/2027, 7 PM',
        'EVENT NAME,EVENT START DATE,EVENT START TIME\n"Clams, Corn",2027-07-14,19:00:00',
        'July events,,\n\ntitle,date,start time\n,,\n\n"Clams, Corn",7/14/2027,7 PM,,\n,,\n',
    ],
)
def test_reads_each_usual_layout(text):
    calendar = parse_rows(text)

    assert calendar.entries[0].values.title == "Clams, Corn"
    assert (list_starts(calendar), list_skip_reasons(calendar)) == (["2027-07-14T23:00Z"], [])


def test_numbers_rows_as_a_spreadsheet_does():
    calendar = parse_rows("July", "title,date,description", 'Fair,7/14/2027,"a\nb"', "", "Talk,,")

    assert [entry.row_number for entry in calendar.skipped] == [5]


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        (",7/14/2027,,,", "Its title is missing."),
        ("5K,7/14/2027,,,", "Its title, “5K”, is too short. Use at least 3 characters."),
        ("A\0B,7/14/2027,,,", "Its title, “A\0B”, has a character that can’t be saved."),
        ("#REF!,7/14/2027,,,", "Its title, “#REF!”, is a formula error. Type the value instead."),
        ("Fair,7/14/2027,Gosnold,,", "Its town, “Gosnold”, isn’t one of the island’s six towns."),
        (
            "Fair,7/14/2027,,soon,",
            "Its url, “soon”, isn’t valid. Enter a web address, like https://example.com.",
        ),
        (
            "Fair,7/14/2027,,,555",
            "Its phone, “555”, isn’t valid. Enter a phone number, like 508-555-0142.",
        ),
        (
            "Fair,7/14/2027,,,,extra",
            "It has more cells than the header. Put quotation marks around text with commas.",
        ),
    ],
)
def test_skips_an_invalid_row_with_the_cause(row, expected_reason):
    calendar = parse_rows("title,date,town,url,phone", row)

    assert list_skip_reasons(calendar) == [expected_reason]


def test_reads_a_placeholder_as_a_blank_cell():
    assert parse_rows("title,date,url", "Fair,7/14/2027,N/A").entries[0].values.url is None


def test_appends_an_address_column_to_the_place():
    calendar = parse_rows("title,date,where,address", 'Fair,7/14/2027,Barn,"5 North Rd, Chilmark"')

    assert calendar.entries[0].values.location == "Barn, 5 North Rd, Chilmark"


def test_skips_a_private_row():
    calendar = parse_rows("Subject,Start Date,Private", "Dentist,7/14/2027,True")

    assert list_skip_reasons(calendar) == ["It’s a private entry."]


def test_skips_a_repeated_row():
    calendar = parse_rows("title,date", "Fair,7/14/2027", "Fair,2027-07-14")

    assert list_skip_reasons(calendar) == ["This event is listed twice."]


def test_keeps_rows_that_differ_only_in_place():
    calendar = parse_rows("title,date,place", "Yoga,7/14/2027,Beach", "Yoga,7/14/2027,Barn")

    assert [entry.values.location for entry in calendar.entries] == ["Beach", "Barn"]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b" \n", "This file is empty."),
        (b"title,date\n", "This file has no events."),
        (b"what,when\nFair,7/14/2027", "with the columns “title” and “date”"),
        (b"title,when\nFair,7/14/2027", "This file has no “date” column."),
        (b"July\nwhat;date\nFair;7/14/2027", "This file has no “title” column."),
        (b"title,date,Date\nFair,7/14/2027,7/15/2027", "more than one “date” column"),
        (b'title,date\n"Fair,7/14/2027\nTalk,7/15/2027', "Row 2 has a quotation mark"),
        (b"title,date,Doors\nFair,7/14/2027,7 PM", "Column 3, “Doors”, has times."),
        (b"PK\x03\x04\x14\x00", "Save the sheet as CSV"),
        (b"\x89PNG\r\n\x1a\n\x00\x81", "This isn’t an iCalendar file"),
    ],
)
def test_refuses_an_unreadable_file_with_the_cause(content, expected_message):
    with pytest.raises(SourceError, match=expected_message):
        parse_content(content)


def test_refuses_too_many_rows():
    with pytest.raises(SourceError, match="more than 20,000 events"):
        parse_rows("title,date", *["Fair,7/14/2027"] * 20_001)
