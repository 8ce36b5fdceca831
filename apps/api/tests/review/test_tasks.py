from datetime import datetime
from unittest.mock import DEFAULT

import pytest

from tests.factories import EditorFactory, EventFactory
from tidings.core.mail import PermanentMailError, TemporaryMailError
from tidings.review.tasks import send_review_reminders


def list_recipients(mail_outbox):
    return sorted(message.recipients[0] for message in mail_outbox.messages)


@pytest.fixture(autouse=True)
def editors():
    return [EditorFactory(email="ada@example.com"), EditorFactory(email="ben@example.com")]


def test_mails_each_editor(mail_outbox):
    EventFactory(status="pending")

    send_review_reminders()

    assert list_recipients(mail_outbox) == ["ada@example.com", "ben@example.com"]


@pytest.mark.parametrize(
    ("item_count", "expected_subject"),
    [(1, "1 listing is waiting for review"), (2, "2 listings are waiting for review")],
)
def test_subject_has_the_item_count(mail_outbox, item_count, expected_subject):
    EventFactory.create_batch(item_count, status="pending")

    send_review_reminders()

    assert mail_outbox.messages[0].subject == expected_subject


def test_sends_nothing_for_an_empty_queue(mail_outbox):
    EventFactory(status="approved")

    send_review_reminders()

    assert mail_outbox.messages == []


@pytest.mark.parametrize(
    ("next_run_time", "expected_mail_count"),
    [("2027-07-10T23:00-04:00", 2), ("2027-07-11T07:59-04:00", 2), ("2027-07-11T08:00-04:00", 4)],
)
def test_next_reminder_is_due_at_8_am_the_next_day(
    clock, mail_outbox, next_run_time, expected_mail_count
):
    EventFactory(status="pending")
    send_review_reminders()
    clock.move_to(datetime.fromisoformat(next_run_time))

    send_review_reminders()

    assert len(mail_outbox.messages) == expected_mail_count


def test_run_after_an_outage_mails_only_the_remaining_editor(mail_outbox, mail_transport):
    EventFactory(status="pending")
    mail_transport.side_effect = [DEFAULT, TemporaryMailError, DEFAULT]
    send_review_reminders()

    send_review_reminders()

    assert list_recipients(mail_outbox) == ["ada@example.com", "ben@example.com"]


def test_refused_address_does_not_block_the_next_editor(mail_outbox, mail_transport):
    EventFactory(status="pending")
    mail_transport.side_effect = [PermanentMailError, DEFAULT]

    send_review_reminders()

    assert len(mail_outbox.messages) == 1
