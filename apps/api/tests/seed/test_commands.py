from datetime import datetime

import pytest
from sqlalchemy import delete, select

from tests.factories import VenueFactory
from tidings.core.database import db
from tidings.guides.models import Guide
from tidings.venues.models import Venue
from tidings.weekends.models import Weekend


@pytest.fixture
def run_seed(app):
    return lambda: app.test_cli_runner().invoke(args=["seed"], catch_exceptions=False).output


def test_reports_the_added_records(run_seed, clock):
    clock.move_to(datetime.fromisoformat("2027-01-09T10:00:00-05:00"))

    assert run_seed() == "Added 22 pending weekends, 46 venues and 13 draft guides.\n"


def test_adds_nothing_on_a_second_run(run_seed):
    run_seed()

    assert run_seed() == "Added 0 pending weekends, 0 venues and 0 draft guides.\n"


@pytest.mark.parametrize("path", ["/weekends", "/guides", "/events?from=2027-07-10&to=2027-09-30"])
def test_publishes_no_unreviewed_content(run_seed, client, path):
    run_seed()

    assert client.get(path).json == []


def test_marks_every_weekend_as_pending_with_projected_dates(run_seed):
    run_seed()

    rows = db.session.execute(select(Weekend.status, Weekend.has_projected_dates).distinct())
    assert rows.all() == [("pending", True)]


def test_invalidates_the_cached_venue_list(run_seed, client):
    client.get("/venues")

    run_seed()

    assert len(client.get("/venues").json) == 46


def test_keeps_an_edited_record(run_seed):
    run_seed()
    weekend = db.session.scalar(select(Weekend).filter_by(title="Agricultural Fair"))
    weekend.title = "The Fair"
    db.session.commit()

    run_seed()

    titles = db.session.scalars(select(Weekend.title).where(Weekend.title.endswith("Fair")))
    assert titles.all() == ["The Fair"]


def test_does_not_restore_deleted_records(run_seed):
    run_seed()
    db.session.execute(delete(Guide))
    db.session.commit()

    run_seed()

    assert db.session.scalars(select(Guide)).all() == []


def test_skips_a_venue_that_an_editor_already_added(run_seed):
    VenueFactory(name="grange hall")

    run_seed()

    names = db.session.scalars(select(Venue.name).where(Venue.name.ilike("grange hall")))
    assert names.all() == ["grange hall"]


def test_skips_weekends_that_have_ended(run_seed, clock):
    clock.move_to(datetime.fromisoformat("2027-12-12T10:00:00-05:00"))

    run_seed()

    assert db.session.scalars(select(Weekend.title)).all() == ["Christmas in Edgartown"]
