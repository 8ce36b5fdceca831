"""Factories commit each record. By default a record is public on 2027-07-10."""

import secrets
from datetime import date, datetime

import factory
from werkzeug.security import generate_password_hash

from tidings.auth.models import Editor
from tidings.core.content_revision import commit_public_changes
from tidings.core.database import db
from tidings.events.models import Event
from tidings.guides.models import Guide, GuidePlace
from tidings.imports.models import ImportSource
from tidings.sponsors.models import Sponsor
from tidings.venues.models import Venue
from tidings.weekends.models import ScheduleItem, Weekend


class ModelFactory(factory.Factory):
    @classmethod
    def _create(cls, model_class, **fields):
        record = model_class(**fields)
        db.session.add(record)
        commit_public_changes()
        return record


class EventFactory(ModelFactory):
    class Meta:
        model = Event

    title = "Harbor Band Concert"
    starts_at = datetime.fromisoformat("2027-07-10T19:00:00-04:00")
    town = "edgartown"
    place = "Old Whaling Church"
    category = "music"
    status = "approved"
    source = "editor"


class WeekendFactory(ModelFactory):
    class Meta:
        model = Weekend

    title = "Agricultural Fair"
    start_date = date(2027, 8, 12)
    end_date = date(2027, 8, 15)
    illustration_key = "fair"
    status = "approved"


class ScheduleItemFactory(ModelFactory):
    class Meta:
        model = ScheduleItem

    day = date(2027, 8, 12)
    title = "Opening parade"


class GuideFactory(ModelFactory):
    class Meta:
        model = Guide

    title = "A slow day up-island"
    category = "itinerary"
    seasons = factory.List(["summer"])
    body_markdown = "Take South Road."
    illustration_key = "cliffs"
    published = True


class GuidePlaceFactory(ModelFactory):
    class Meta:
        model = GuidePlace

    name = "Gay Head Light"
    sort_index = factory.Sequence(int)


class ImportSourceFactory(ModelFactory):
    class Meta:
        model = ImportSource

    name = "Island Library"
    url = "https://library.example/events.ics"
    town = "edgartown"
    category = "other"


class SponsorFactory(ModelFactory):
    class Meta:
        model = Sponsor

    name = "Harbor Cycles"
    banner_url = "https://example.com/banner.webp"
    link_url = "https://example.com"
    active_from = date(2027, 1, 1)
    active_to = date(2027, 12, 31)
    slot = "events"


class VenueFactory(ModelFactory):
    class Meta:
        model = Venue

    name = "Grange Hall"
    town = "westTisbury"


class EditorFactory(ModelFactory):
    class Meta:
        model = Editor

    class Params:
        password = factory.LazyFunction(secrets.token_urlsafe)

    email = factory.Sequence(lambda index: f"editor{index}@example.com")
    # One iteration: the default hash takes about 100 ms per editor.
    password_hash = factory.LazyAttribute(
        lambda editor: generate_password_hash(editor.password, "pbkdf2:sha256:1")
    )
