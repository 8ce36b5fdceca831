from datetime import timedelta

import pytest

from tests.review.actions import decide_oldest_item, post_decision
from tests.submissions.bodies import WEEKLY_DATES, build_event_submission, build_weekend_submission
from tidings.core.mail import TemporaryMailError
from tidings.submissions.tasks import send_decision_mails


def run_task_after(clock, minutes):
    clock.shift(timedelta(minutes=minutes))
    send_decision_mails()


@pytest.mark.parametrize(
    ("build_body", "share_path"),
    [(build_event_submission, "share/events"), (build_weekend_submission, "share/weekends")],
)
def test_approval_mail_links_to_the_listing(
    client, editor_client, clock, mail_outbox, build_body, share_path
):
    client.post("/submissions", json=build_body(title="Tivoli Day"))
    decision = decide_oldest_item(editor_client, "approve")

    run_task_after(clock, minutes=5)

    [message] = mail_outbox.messages
    assert message.recipients == ["ada@example.com"]
    assert message.subject == "“Tivoli Day” is now on Tidings"
    assert message.body.endswith(f"\nhttps://tidings.example/{share_path}/{decision['id']}")


def test_rejection_mail_has_the_note(client, editor_client, clock, mail_outbox):
    client.post("/submissions", json=build_event_submission(title="Book Sale"))
    decide_oldest_item(editor_client, "reject", note="Could you check the date?")

    run_task_after(clock, minutes=5)

    [message] = mail_outbox.messages
    assert message.subject == "We couldn’t list “Book Sale”"
    assert "Could you check the date?" in message.body


def test_series_gets_one_mail(client, editor_client, clock, mail_outbox):
    client.post("/submissions", json=build_event_submission(occurrenceDates=WEEKLY_DATES))
    decide_oldest_item(editor_client, "approve")

    run_task_after(clock, minutes=5)

    assert len(mail_outbox.messages) == 1


@pytest.mark.parametrize("contact", ["508-555-0142", None])
def test_skips_a_contact_that_is_not_an_email_address(
    client, editor_client, clock, mail_outbox, contact
):
    client.post("/submissions", json=build_event_submission() | {"contact": contact})
    client.post("/submissions", json=build_event_submission())
    editor_client.post("/review/approve", json={"items": editor_client.get("/review").json})

    run_task_after(clock, minutes=5)

    assert [message.recipients for message in mail_outbox.messages] == [["ada@example.com"]]


class TestAfterAnApproval:
    @pytest.fixture(autouse=True)
    def decision(self, client, editor_client):
        client.post("/submissions", json=build_event_submission(title="Book Sale"))
        return decide_oldest_item(editor_client, "approve")

    def test_sends_nothing_within_five_minutes(self, clock, mail_outbox):
        run_task_after(clock, minutes=4)

        assert mail_outbox.messages == []

    def test_second_run_does_not_resend(self, clock, mail_outbox):
        run_task_after(clock, minutes=5)

        run_task_after(clock, minutes=1)

        assert len(mail_outbox.messages) == 1

    def test_undo_cancels_the_mail(self, editor_client, clock, mail_outbox, decision):
        post_decision(editor_client, decision, "reopen")

        run_task_after(clock, minutes=5)

        assert mail_outbox.messages == []

    def test_mails_a_later_decision_too(self, editor_client, clock, mail_outbox, decision):
        run_task_after(clock, minutes=5)
        post_decision(editor_client, decision, "reopen")
        decide_oldest_item(editor_client, "reject")

        run_task_after(clock, minutes=5)

        assert mail_outbox.messages[1].subject == "We couldn’t list “Book Sale”"

    def test_sends_after_a_mail_outage(self, clock, mail_outbox, mail_transport):
        mail_transport.side_effect = TemporaryMailError
        run_task_after(clock, minutes=5)
        mail_transport.side_effect = None

        run_task_after(clock, minutes=1)

        assert len(mail_outbox.messages) == 1
