import re
import socket

import pytest

from production_tests.api_client import generate_email
from production_tests.polling import wait_until


def read_logs(deployment):
    return "".join(process.read_log() for process in deployment.tidings_processes)


def test_logs_omit_a_contact_that_the_mail_server_refuses(
    deployment, smtp_sink, submit_and_approve, enqueue_decision_mails, monkeypatch
):
    contact = generate_email()
    monkeypatch.setattr(smtp_sink, "recipient_reply", f"550 <{contact}>: no such user")

    submit_and_approve(contact)
    enqueue_decision_mails()
    wait_until(lambda: "reply_code=550" in read_logs(deployment), "the refusal to be logged")

    assert contact not in read_logs(deployment)


def test_access_log_has_no_address_token_or_query(deployment, editor_client):
    editor_client.get("/editor/venues?search=Grange", headers={"X-Forwarded-For": "203.0.113.9"})

    match = wait_until(lambda: re.search(".*/editor/venues.*", read_logs(deployment)), "the log")

    assert re.fullmatch(r"\S+ \S+ INFO gunicorn.access: GET /editor/venues 200 \d+ \d+ms", match[0])


@pytest.mark.parametrize("process_name", ["api", "realtime"])
def test_logs_omit_the_address_and_token_of_a_malformed_request(
    deployment, editor_client, process_name
):
    process = getattr(deployment, process_name)
    token = editor_client.headers["Authorization"].removeprefix("Bearer ")

    with socket.create_connection(("127.0.0.1", process.port)) as connection:
        connection.sendall(f"GET / HTTP/1.1\r\nAuthorization Bearer {token}\r\n\r\n".encode())
        match = wait_until(lambda: re.search("Invalid request.*", process.read_log()), "the log")

    assert "127.0.0.1" not in match[0]
    assert token not in read_logs(deployment)
