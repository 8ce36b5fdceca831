import hashlib
import re
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from unittest.mock import patch

import pytest
from kombu.exceptions import OperationalError
from werkzeug.security import check_password_hash

from tests.factories import EditorFactory
from tidings.auth.models import PasswordReset
from tidings.auth.tasks import send_reset_codes
from tidings.core.database import db
from tidings.core.mail import PermanentMailError, TemporaryMailError

pytestmark = pytest.mark.usefixtures("editor")

# Generated codes are all digits.
WRONG_CODE = "abcdefgh"


@pytest.fixture
def request_code(client):
    return lambda email="ada@example.com": client.post("/auth/reset-code", json={"email": email})


@pytest.fixture
def code(editor, request_code, mail_outbox):
    request_code()
    return extract_code(mail_outbox.messages[0])


@pytest.fixture
def reset_password(client, new_password):
    def post_reset(code, email="ada@example.com"):
        body = {"email": email, "code": code, "newPassword": new_password}
        return client.post("/auth/reset-password", json=body)

    return post_reset


def extract_code(message):
    return re.search(r"^\d{8}$", message.body, re.MULTILINE)[0]


def test_mails_the_code_to_the_editor(request_code, mail_outbox):
    response = request_code()

    assert response.status_code == 204
    assert [message.recipients for message in mail_outbox.messages] == [["ada@example.com"]]


def test_returns_204_and_mails_nothing_for_an_unknown_email(request_code, mail_outbox):
    response = request_code("unknown@example.com")

    assert response.status_code == 204
    assert mail_outbox.messages == []


@pytest.mark.parametrize("email", ["ada@example.com", "unknown@example.com"])
def test_allows_three_code_requests_an_hour(request_code, email):
    assert [request_code(email).status_code for _ in range(4)] == [204, 204, 204, 429]


def test_stores_a_hash_of_the_code(code, editor):
    assert check_password_hash(db.session.get(PasswordReset, editor.id).code_hash, code)


def test_replaces_the_password(reset_password, code, sign_in, password, new_password):
    reset_password(code)

    assert sign_in(new_password).status_code == 200
    assert sign_in(password).status_code == 401


def test_replaces_earlier_tokens(reset_password, code, token, is_token_accepted):
    response = reset_password(code)

    assert is_token_accepted(response.json["accessToken"])
    assert not is_token_accepted(token)


def test_accepts_a_code_pasted_with_whitespace(reset_password, code):
    assert reset_password(f" {code[:4]} {code[4:]}\n").status_code == 200


@pytest.mark.usefixtures("code")
@pytest.mark.parametrize("email", ["ada@example.com", "unknown@example.com"])
def test_refuses_a_wrong_code_and_an_unknown_email_identically(reset_password, email):
    response = reset_password(WRONG_CODE, email)

    assert response.json["fieldErrors"] == {
        "code": "That code is wrong or has expired. Check it, or get a new one."
    }


@pytest.mark.usefixtures("code")
@pytest.mark.parametrize("email", ["ada@example.com", "unknown@example.com"])
def test_computes_one_hash_whether_or_not_the_email_exists(reset_password, email):
    with patch("hashlib.scrypt", wraps=hashlib.scrypt) as scrypt:
        reset_password(WRONG_CODE, email)

    assert scrypt.call_count == 1


def test_refuses_the_code_of_another_editor(reset_password, code):
    assert reset_password(code, EditorFactory().email).status_code == 422


def test_accepts_a_code_once_under_concurrent_requests(app, reset_password, code):
    def redeem_code(_index):
        with app.app_context():
            return reset_password(code).status_code

    with ThreadPoolExecutor() as executor:
        status_codes = sorted(executor.map(redeem_code, range(3)))

    assert status_codes == [200, 422, 422]


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(29, 200), (30, 422)])
def test_code_expires_after_30_minutes(
    reset_password, code, clock, elapsed_minutes, expected_status
):
    clock.shift(timedelta(minutes=elapsed_minutes))

    assert reset_password(code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(reset_password, code, failure_count, expected_status):
    for _ in range(failure_count):
        reset_password(WRONG_CODE)

    assert reset_password(code).status_code == expected_status


def test_new_code_replaces_the_previous_one(request_code, reset_password, code, mail_outbox):
    request_code()

    assert reset_password(code).status_code == 422
    assert reset_password(extract_code(mail_outbox.messages[1])).status_code == 200


def test_periodic_task_mails_the_code_after_a_broker_outage(request_code, mail_outbox):
    with patch.object(send_reset_codes, "delay", side_effect=OperationalError):
        request_code()

    send_reset_codes()

    assert len(mail_outbox.messages) == 1


@pytest.mark.parametrize(
    ("error", "expected_message_count"), [(TemporaryMailError, 1), (PermanentMailError, 0)]
)
def test_periodic_task_retries_only_a_temporary_mail_failure(
    request_code, mail_transport, mail_outbox, error, expected_message_count
):
    mail_transport.side_effect = error
    request_code()
    mail_transport.side_effect = None

    send_reset_codes()

    assert len(mail_outbox.messages) == expected_message_count
