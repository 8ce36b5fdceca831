import logging

import pytest
from sqlalchemy import exc

from tests.factories import EditorFactory, EventFactory
from tidings.auth.tokens import issue_access_token
from tidings.core.logs import RedactingFormatter


def format_record(**fields):
    return RedactingFormatter().format(logging.makeLogRecord(fields))


@pytest.mark.parametrize(
    "value",
    [
        "203.0.113.9",
        "2001:db8:0:1:2:3:4:5",
        "2001:db8::8a2e:7334",
        "::1",
        "::ffff:203.0.113.9",
        "ada.o'neil+tidings@mail.example.com",
    ],
)
def test_redacts_an_address(value):
    assert format_record(msg=f"Invalid request from {value}: EOF") == (
        "Invalid request from [redacted]: EOF"
    )


def test_redacts_an_access_token():
    token = issue_access_token(EditorFactory())

    assert format_record(msg=f"Bad header 'Bearer {token}'") == "Bad header 'Bearer [redacted]'"


def test_redacts_row_values_in_a_database_error():
    with pytest.raises(exc.IntegrityError) as raised:
        EventFactory(town=None, description="Call Ada:\n508-555-0142")

    text = format_record(exc_info=(raised.type, raised.value, None))

    assert "violates not-null constraint" in text
    assert "508-555-0142" not in text


@pytest.mark.parametrize(
    "message",
    ["2027-07-10 10:00:00,123 GET /events 200", "gunicorn 27.0.1", "WHERE day = %(day)s::DATE"],
)
def test_keeps_other_text(message):
    assert format_record(msg=message) == message
