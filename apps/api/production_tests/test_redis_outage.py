import pytest

from production_tests.api_client import EVENT_LIST_PATH, generate_email
from production_tests.processes import Process

for_each_outage = pytest.mark.parametrize(
    "simulate_outage", [Process.simulate_hang, Process.simulate_crash]
)


@for_each_outage
def test_submission_review_and_read_succeed(
    deployment, visitor_client, submit_and_approve, simulate_outage
):
    with simulate_outage(deployment.redis):
        event_id = submit_and_approve()
        events = visitor_client.get(EVENT_LIST_PATH).json()

    assert event_id in [event["id"] for event in events]


@for_each_outage
def test_rate_limits_still_apply(deployment, visitor_client, simulate_outage):
    body = {"email": generate_email()}

    with simulate_outage(deployment.redis):
        responses = [visitor_client.post("/auth/reset-code", json=body) for _ in range(4)]

    assert [response.status_code for response in responses] == [204, 204, 204, 429]


def test_beat_and_the_worker_mail_a_decision_afterwards(
    deployment, submit_and_approve, wait_for_mail
):
    contact = generate_email()

    with deployment.redis.simulate_crash():
        submit_and_approve(contact)

    assert len(wait_for_mail(contact)) == 1
