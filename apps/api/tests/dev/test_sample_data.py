from datetime import datetime
from urllib.parse import urlsplit

import pytest
from sqlalchemy import select

from dev.sample_data.loader import has_content, load_sample_data
from dev.sample_data.sponsors import update_banner_urls
from tests.factories import EditorFactory, GuideFactory, SponsorFactory
from tests.state import reset_state
from tidings.core.database import db
from tidings.seed.operations import SeedResult, seed_content
from tidings.submissions.models import Submission

PUBLIC_PATHS = ["/events?from=2027-07-10&to=2027-07-31", "/weekends", "/guides", "/sponsors"]


@pytest.fixture(params=["2027-01-09", "2027-08-17", "2027-12-31"])
def today(request, clock):
    clock.move_to(datetime.fromisoformat(f"{request.param}T15:00:00Z"))
    return request.param


def test_lists_events_today_in_several_towns_but_not_chilmark(client, today):
    load_sample_data()

    towns = {event["town"] for event in client.get(f"/events?from={today}&to={today}").json}
    assert towns - {"aquinnah"} == {"oakBluffs", "edgartown", "vineyardHaven", "westTisbury"}


def test_features_the_next_weekend(client, today):
    load_sample_data()

    weekends = client.get("/weekends").json
    assert next(weekend for weekend in weekends if weekend["startDate"] >= today)["featured"]


def test_lists_events_on_every_day_of_the_last_month(client):
    load_sample_data()

    events = client.get("/events?from=2027-12-01&to=2027-12-31").json
    assert len({event["firstDate"] for event in events}) == 31


def test_loads_identical_data_on_the_same_date(client):
    load_sample_data()
    expected = [client.get(path).json for path in PUBLIC_PATHS]
    reset_state()
    db.session.expunge_all()

    load_sample_data()

    assert [client.get(path).json for path in PUBLIC_PATHS] == expected


def test_keeps_schedule_items_within_their_weekend(client):
    load_sample_data()

    outside_titles = [
        item["title"]
        for weekend in client.get("/weekends").json
        for item in weekend["schedule"]
        if not weekend["startDate"] <= item["day"] <= weekend["endDate"]
    ]
    assert outside_titles == []


def test_adds_pending_submissions():
    load_sample_data()

    submissions = db.session.scalars(select(Submission).order_by(Submission.created_at))
    assert [(submission.kind, submission.status) for submission in submissions] == [
        *[("event", "sent")] * 4,
        ("weekend", "sent"),
    ]


def test_leaves_nothing_for_the_seed_to_add():
    load_sample_data()

    assert seed_content() == SeedResult(weekend_count=0, venue_count=0, guide_count=0)


@pytest.mark.parametrize("slot", ["weekends", "events", "guides"])
def test_serves_a_banner_in_each_sponsor_slot(client, slot):
    load_sample_data()
    sponsor = client.get(f"/sponsors?slot={slot}").json[0]

    with client.get(urlsplit(sponsor["bannerUrl"]).path) as response:
        assert response.data[8:12] == b"WEBP"


@pytest.mark.parametrize(
    ("banner_url", "expected"),
    [
        ("http://127.0.0.1:9000/dev/banners/a.webp", "https://tidings.example/dev/banners/a.webp"),
        ("https://example.com/a.webp", "https://example.com/a.webp"),
    ],
)
def test_points_only_sample_banners_at_the_current_public_url(banner_url, expected):
    sponsor = SponsorFactory(banner_url=banner_url)

    update_banner_urls()

    assert sponsor.banner_url == expected


def test_counts_a_draft_guide_as_content():
    GuideFactory(published=False)

    assert has_content()


def test_does_not_count_an_editor_as_content():
    EditorFactory()

    assert not has_content()
