from datetime import timedelta

import pytest
from sqlalchemy import select

from tests.review.actions import decide_oldest_item
from tests.submissions.bodies import WEEKLY_DATES, build_event_submission, build_weekend_submission
from tidings.core.database import db
from tidings.submissions.models import Submission
from tidings.submissions.tasks import erase_expired_contacts, erase_expired_rate_limit_keys


def load_values(column):
    return db.session.scalars(select(column)).all()


@pytest.mark.parametrize(("elapsed_days", "expected"), [(29, "ada@example.com"), (30, None)])
def test_erases_a_contact_30_days_after_the_decision(
    client, editor_client, clock, elapsed_days, expected
):
    client.post("/submissions", json=build_event_submission())
    clock.shift(timedelta(days=2))
    decide_oldest_item(editor_client, "approve")
    clock.shift(timedelta(days=elapsed_days))

    erase_expired_contacts()

    assert load_values(Submission.contact) == [expected]


def test_keeps_the_contacts_of_pending_records(client, clock):
    client.post("/submissions", json=build_event_submission())
    client.post("/submissions", json=build_event_submission(occurrenceDates=WEEKLY_DATES))
    client.post("/submissions", json=build_weekend_submission())
    clock.shift(timedelta(days=60))

    erase_expired_contacts()

    assert load_values(Submission.contact) == ["ada@example.com"] * 3


def test_erases_the_contact_of_an_event_deleted_while_pending(client, editor_client):
    receipt = client.post("/submissions", json=build_event_submission()).json
    editor_client.delete(f"/events/{receipt['recordId']}")

    erase_expired_contacts()

    assert load_values(Submission.contact) == [None]


@pytest.mark.parametrize(("elapsed_hours", "expected"), [(47, "first-phone"), (48, None)])
def test_erases_a_rate_limit_key_after_two_days(client, clock, elapsed_hours, expected):
    client.post("/submissions", json=build_event_submission())
    clock.shift(timedelta(hours=elapsed_hours))

    erase_expired_rate_limit_keys()

    assert load_values(Submission.rate_limit_key) == [expected]
