"""Builds calendar files and uploads them."""

from datetime import date
from io import BytesIO

from sqlalchemy import select, update

from tidings.core.content_revision import commit_public_changes
from tidings.core.database import db
from tidings.core.towns import Town
from tidings.events.models import Event
from tidings.imports.models import SourceUpdate
from tidings.imports.parsing.entries import DateWindow
from tidings.imports.parsing.files import parse_file

WINDOW = DateWindow(first_date=date(2027, 1, 9), last_date=date(2027, 12, 31))


def build_vevent(*lines, uid="1@venue.example", title="Shellfish Talk", start=":20270713T180000"):
    """`start` is the text after "DTSTART": any parameters, a colon and the value."""
    properties = [f"UID:{uid}", f"SUMMARY:{title}", f"DTSTART{start}", *lines]
    return "\r\n".join(["BEGIN:VEVENT", *properties, "END:VEVENT"])


def build_time_zone(name, offset, offset_from="+0000"):
    return (
        f"BEGIN:VTIMEZONE\nTZID:{name}\nBEGIN:STANDARD\nDTSTART:19700101T000000\n"
        f"TZOFFSETFROM:{offset_from}\nTZOFFSETTO:{offset}\nEND:STANDARD\nEND:VTIMEZONE"
    )


def build_calendar(*components, product_id="-//Venue//EN", encoding="utf-8"):
    lines = ["BEGIN:VCALENDAR", "VERSION:2.0", f"PRODID:{product_id}", *components, "END:VCALENDAR"]
    return "\r\n".join(lines).encode(encoding)


def parse_content(content):
    return parse_file(content, WINDOW, lambda values: values.town or Town.EDGARTOWN)


def parse_vevents(*components):
    return parse_content(build_calendar(*components))


def parse_rows(*lines):
    return parse_content("\r\n".join(lines).encode())


def list_starts(calendar):
    return [f"{entry.values.starts_at:%Y-%m-%dT%H:%MZ}" for entry in calendar.entries]


def list_skip_reasons(calendar):
    return [entry.reason for entry in [*calendar.skipped, *calendar.out_of_range]]


def upload_file(client, content, **fields):
    data = {"file": (BytesIO(content), "events.ics"), "town": "edgartown", **fields}
    return client.post("/imports", data=data)


def list_stored_events():
    return db.session.scalars(select(Event).order_by(Event.starts_at, Event.title)).all()


def list_update_details():
    return [update.details for update in db.session.scalars(select(SourceUpdate))]


def import_event(client, content, status="pending", **edits):
    """Import a file of one event, and apply an editor's `edits` to it."""
    upload_file(client, content)
    db.session.execute(update(Event).values(status=status, **edits))
    commit_public_changes()
    [event] = list_stored_events()
    return event
