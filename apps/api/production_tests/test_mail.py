import re
import secrets

from production_tests.api_client import EVENT_LIST_PATH, generate_email
from production_tests.polling import wait_until


def test_mailed_code_resets_the_password(visitor_client, create_editor, wait_for_mail):
    email = create_editor()["email"]
    visitor_client.post("/auth/reset-code", json={"email": email})
    [message] = wait_for_mail(email)
    code = re.search(r"\d{8}", message.get_content())[0]

    body = {"email": email, "code": code, "newPassword": secrets.token_hex()}
    response = visitor_client.post("/auth/reset-password", json=body)

    assert response.status_code == 200


def test_decision_reaches_the_submitter(submit_and_approve, enqueue_decision_mails, wait_for_mail):
    contact = generate_email()
    submit_and_approve(contact)

    enqueue_decision_mails()

    [message] = wait_for_mail(contact)
    assert message["Subject"] == "“Dock Dance” is now on Tidings"


def test_submission_review_and_read_succeed_without_smtp(
    smtp_sink, visitor_client, submit_and_approve
):
    with smtp_sink.simulate_outage():
        event_id = submit_and_approve(generate_email())
        events = visitor_client.get(EVENT_LIST_PATH).json()

    assert event_id in [event["id"] for event in events]


def test_decision_mail_arrives_after_an_smtp_outage(
    deployment, smtp_sink, submit_and_approve, enqueue_decision_mails, wait_for_mail
):
    contact = generate_email()
    with smtp_sink.simulate_outage():
        submit_and_approve(contact)
        log_offset = len(deployment.worker.read_log())
        enqueue_decision_mails()
        wait_until(lambda: "deferred" in deployment.worker.read_log()[log_offset:], "a failed send")

    enqueue_decision_mails()

    assert len(wait_for_mail(contact)) == 1
