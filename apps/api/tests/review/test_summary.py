from datetime import datetime
from uuid import uuid4

import pytest

from tests.factories import EventFactory, GuideFactory, SponsorFactory, VenueFactory, WeekendFactory
from tidings.review.summary import load_editor_summary


def test_counts_a_series_as_one_review_item(editor_client):
    EventFactory.create_batch(3, status="pending", series_id=uuid4())
    EventFactory(status="pending")
    WeekendFactory(status="pending")

    assert editor_client.get("/editor/summary").json["reviewItemCount"] == 3


def test_counts_approved_events_that_have_not_ended(editor_client):
    EventFactory()
    EventFactory(status="pending")
    EventFactory(starts_at="2027-07-09T19:00-04:00")

    assert editor_client.get("/editor/summary").json["upcomingEventCount"] == 1


def test_counts_approved_weekends_that_have_not_ended(editor_client):
    WeekendFactory()
    WeekendFactory(featured=True)
    WeekendFactory(featured=True, status="pending")
    WeekendFactory(featured=True, start_date="2027-07-03", end_date="2027-07-05")

    summary = editor_client.get("/editor/summary").json

    assert (summary["upcomingWeekendCount"], summary["featuredWeekendCount"]) == (2, 1)


def test_counts_published_and_draft_guides(editor_client):
    GuideFactory()
    GuideFactory.create_batch(2, published=False)

    summary = editor_client.get("/editor/summary").json

    assert (summary["publishedGuideCount"], summary["draftGuideCount"]) == (1, 2)


def test_counts_active_sponsors(editor_client):
    SponsorFactory()
    SponsorFactory(active_to="2027-07-09")
    SponsorFactory(active_from="2027-07-11")

    assert editor_client.get("/editor/summary").json["activeSponsorCount"] == 1


def test_counts_venues(editor_client):
    VenueFactory()

    assert editor_client.get("/editor/summary").json["venueCount"] == 1


@pytest.mark.parametrize(("today", "expected"), [("2027-10-02", False), ("2027-10-03", True)])
def test_warns_when_max_event_date_is_under_90_days_away(clock, today, expected):
    clock.move_to(datetime.fromisoformat(f"{today}T23:00-04:00"))

    assert load_editor_summary().is_max_event_date_near is expected
