from concurrent.futures import ThreadPoolExecutor

import pytest

from production_tests.api_client import EVENT_LIST_PATH, build_submission, generate_email


def drop_connections(database):
    database.execute("""
        SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
        WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()
    """)


@pytest.fixture
def send_requests(visitor_client):
    """Return a function that sends one read and one write, and returns their status codes."""

    def send_read_and_write(index=0):
        # Distinct addresses keep the requests under the per-address limit.
        headers = {"X-Forwarded-For": f"198.51.100.{index}"}
        return (
            visitor_client.get(EVENT_LIST_PATH).status_code,
            visitor_client.post(
                "/submissions", json=build_submission(), headers=headers
            ).status_code,
        )

    return send_read_and_write


def test_connections_dropped_under_load_cause_no_error_status_but_503(database, send_requests):
    status_codes = set()

    with ThreadPoolExecutor(4) as executor:
        for index, result in enumerate(executor.map(send_requests, range(100))):
            status_codes.update(result)
            if index % 10 == 0:
                drop_connections(database)

    assert status_codes <= {200, 201, 503}


def test_next_requests_succeed_after_idle_connections_are_dropped(database, send_requests):
    send_requests()

    drop_connections(database)

    assert send_requests() == (200, 201)


def test_worker_recovers_after_connections_are_dropped(
    database, submit_and_approve, enqueue_decision_mails, wait_for_mail
):
    contact = generate_email()
    enqueue_decision_mails()
    submit_and_approve(contact)
    drop_connections(database)

    enqueue_decision_mails()

    assert wait_for_mail(contact)
