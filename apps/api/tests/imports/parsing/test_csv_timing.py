import pytest

from tests.imports.builders import list_skip_reasons, list_starts, parse_rows

HEADER = "title;date;start time;end time;end date"


@pytest.mark.parametrize(
    "date_text",
    [
        *("9/4/2027", "09/04/27", "2027-09-04", "9-4-2027", "4-Sep-27", "4 September 2027"),
        *("Sept. 4th, 2027", "Saturday, September 4, 2027", "Sat 9/4/27", "2027-09-04 00:00:00"),
        "\u200e9/\u200e4/\u200e2027",
    ],
)
def test_reads_each_us_spelling_of_a_date(date_text):
    assert list_starts(parse_rows(HEADER, f"Fair;{date_text};7 PM")) == ["2027-09-04T23:00Z"]


@pytest.mark.parametrize("date_text", ["14/7/2027", "14-07-2027", "14.07.2027"])
def test_reads_the_day_first_when_it_cannot_be_a_month(date_text):
    assert list_starts(parse_rows(HEADER, f"Fair;{date_text};7 PM")) == ["2027-07-14T23:00Z"]


@pytest.mark.parametrize(
    ("cells", "expected_start"),
    [
        ("46582", "2027-07-14T04:00Z"),
        ("46582.00;7 PM", "2027-07-14T23:00Z"),
        ("46582.7916666667", "2027-07-14T23:00Z"),
        ("46582,75", "2027-07-14T22:00Z"),
        ("46582;0.4375", "2027-07-14T14:30Z"),
        ("46582;0.25", "2027-07-14T10:00Z"),
    ],
)
def test_reads_spreadsheet_serial_numbers(cells, expected_start):
    assert list_starts(parse_rows(HEADER, f"Fair;{cells}")) == [expected_start]


@pytest.mark.parametrize(
    ("time_text", "expected_utc_time"),
    [
        *((text, "23:30") for text in ("7:30 PM", "7:30pm", "7:30\u202fp.m.", "7:30:00 PM")),
        ("19:30", "23:30"),
        ("07:30", "11:30"),
        ("7p", "23:00"),
        ("Noon", "16:00"),
        ("12:00 noon", "16:00"),
        ("12:15 AM", "04:15"),
    ],
)
def test_reads_each_us_spelling_of_a_time(time_text, expected_utc_time):
    calendar = parse_rows(HEADER, f"Fair;7/14/2027;{time_text}")

    assert list_starts(calendar) == [f"2027-07-14T{expected_utc_time}Z"]


@pytest.mark.parametrize("text", ["7/14/2027 7:00 PM", "2027-07-14T19:00", "July 14, 2027 at 7pm"])
def test_reads_a_time_in_the_date_column(text):
    assert list_starts(parse_rows(HEADER, f"Fair;{text}")) == ["2027-07-14T23:00Z"]


@pytest.mark.parametrize(
    ("time_text", "expected_utc_times"),
    [
        ("5-7pm", "21:00-23:00"),
        ("5:30 p.m. to 7 p.m.", "21:30-23:00"),
        ("10:30 AM – 11:30 AM", "14:30-15:30"),
        ("11-1 PM", "15:00-17:00"),
        ("12-2 PM", "16:00-18:00"),
        ("9-noon", "13:00-16:00"),
        ("9-midnight", "01:00-04:00"),
        ("10:00-14:00", "14:00-18:00"),
    ],
)
def test_reads_a_range_in_the_start_time_column(time_text, expected_utc_times):
    values = parse_rows(HEADER, f"Fair;7/14/2027;{time_text}").entries[0].values

    assert f"{values.starts_at:%H:%M}-{values.ends_at:%H:%M}" == expected_utc_times


def test_reads_a_morning_time_in_a_file_of_24_hour_times():
    calendar = parse_rows(HEADER, "Fair;7/14/2027;10:30", "Talk;7/14/2027;19:00")

    assert list_starts(calendar) == ["2027-07-14T14:30Z", "2027-07-14T23:00Z"]


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        (";;", (True, "2027-07-15 04:00")),
        ("All day;;7/16/2027", (True, "2027-07-17 04:00")),
        ("12:00:00 AM;12:00:00 AM;7/15/2027", (True, "2027-07-15 04:00")),
        ("9 PM;midnight;", (False, "2027-07-15 04:00")),
        ("9 PM;1 AM;7/15/2027", (False, "2027-07-15 05:00")),
        ("9 AM;;7/16/2027", (False, "2027-07-17 04:00")),
    ],
)
def test_computes_the_exclusive_end(cells, expected):
    values = parse_rows(HEADER, f"Fair;7/14/2027;{cells}").entries[0].values

    assert (values.all_day, f"{values.ends_at:%Y-%m-%d %H:%M}") == expected


@pytest.mark.parametrize(
    ("cells", "expected_prefix"),
    [
        ("7/14/2027;7:30", "Its start time, “7:30”, needs AM or PM."),
        ("7/14/2027;10:30", "Its start time, “10:30”, needs AM or PM."),
        ("7/14/2027;7", "Its start time, “7”, needs AM or PM."),
        ("7/14/2027;7-9", "Its start time, “7”, needs AM or PM."),
        ("7/14/2027;2 & 7 PM", "Its start time, “2 & 7 PM”, isn’t one time of day."),
        ("7/14/2027;7-9 PM;10 PM", "Its start time, “7-9 PM”, isn’t one time of day."),
        ("7/14/2027;;9 PM", "Its start time is missing, but it has an end time."),
        ("7/14/2027;9 PM;1 AM", "Its end time, “1 AM”, isn’t after the start time."),
        ("7/14/2027;;;7/13/2027", "Its end date, “7/13/2027”, is before the event’s date."),
        ("7/14/2027;;;12/31/9999", "Its end date, “12/31/9999”, is too far in the future."),
        ("July 14-16", "Its date, “July 14-16”, isn’t one date with a month, day and year."),
        ("July 14", "Its date, “July 14”, isn’t one date with a month, day and year."),
        ("2/30/2027", "Its date, “2/30/2027”, isn’t one date with a month, day and year."),
        ("27/07/28", "Its date, “27/07/28”, doesn’t start with a month."),
        ("71427", "Its date, “71427”, isn’t one date with a month, day and year."),
        ("46582;0.42", "Its start time, “0.42”, is a rounded number, not a time."),
        ("46582;0.99999", "Its start time, “0.99999”, is a rounded number, not a time."),
        ("03.08.2027", "Its date, “03.08.2027”, could be in March or August."),
        ("Fri 7/14/2027", "Its date, “Fri 7/14/2027”, names the wrong weekday"),
        ("1/8/2027", "Its date has passed."),
        ("1/1/2028", "It’s after December 31, 2027"),
    ],
)
def test_skips_a_row_instead_of_guessing(cells, expected_prefix):
    [reason] = list_skip_reasons(parse_rows(HEADER, f"Fair;{cells}"))

    assert reason.startswith(expected_prefix)


def test_skips_a_reversible_date_when_another_row_has_the_day_first():
    calendar = parse_rows(HEADER, "Fair;5/7/2027", "Talk;14/7/2027")

    assert calendar.skipped[0].reason.startswith("Its date, “5/7/2027”, could be in May or July")
