import hashlib
from datetime import timedelta
from unittest.mock import patch

import pytest

from tests.factories import EditorFactory
from tidings.auth.operations import create_editor
from tidings.core.database import db

pytestmark = pytest.mark.usefixtures("editor")


def test_returns_a_token_for_editor_routes(sign_in, password, is_token_accepted):
    response = sign_in(password)

    assert is_token_accepted(response.json["accessToken"])


def test_ignores_case_and_surrounding_spaces_in_the_email(sign_in, password):
    assert sign_in(password, email=" Ada@Example.com ").status_code == 200


@pytest.mark.parametrize("email", ["ada@example.com", "unknown@example.com"])
def test_refuses_a_wrong_password_and_an_unknown_email_identically(sign_in, email):
    response = sign_in("incorrect", email=email)

    assert response.status_code == 401
    assert response.json == {"message": "That email and password don’t match."}


@pytest.mark.parametrize("email", ["grace@example.com", "unknown@example.com"])
def test_computes_one_hash_whether_or_not_the_email_exists(sign_in, password, email):
    create_editor("grace@example.com", password)
    db.session.commit()

    with patch("hashlib.scrypt", wraps=hashlib.scrypt) as scrypt:
        sign_in("incorrect", email=email)

    assert scrypt.call_count == 1


@pytest.mark.parametrize("email", ["ada", "ada\x00@example.com"])
def test_returns_422_for_a_malformed_email(sign_in, password, email):
    response = sign_in(password, email=email)

    assert response.status_code == 422
    assert response.json["fieldErrors"] == {
        "email": "Enter an email address, like name@example.com."
    }


@pytest.mark.parametrize(
    "invalid_password", ["", "x" * 201, "\ud800"], ids=["empty", "long", "surrogate"]
)
def test_returns_422_for_a_malformed_password(sign_in, invalid_password):
    assert sign_in(invalid_password).status_code == 422


@pytest.mark.parametrize("email", ["ada@example.com", "unknown@example.com"])
def test_blocks_an_email_after_10_failures_from_any_addresses(sign_in, password, email):
    for index in range(10):
        sign_in("incorrect", email=email.upper(), address=f"192.0.2.{index}")

    response = sign_in(password, email=email, address="192.0.2.200")

    assert response.status_code == 429
    assert response.json == {"message": "Too many tries. Wait 15 minutes, then try again."}


def test_blocks_a_client_after_30_failures_with_any_emails(sign_in, password):
    for other_editor in EditorFactory.create_batch(30):
        sign_in("incorrect", email=other_editor.email)

    assert sign_in(password).status_code == 429


def test_unblocks_an_email_after_15_minutes(sign_in, password, clock):
    for _ in range(10):
        sign_in("incorrect")

    clock.shift(timedelta(minutes=15, seconds=1))

    assert sign_in(password).status_code == 200


def test_does_not_count_successful_attempts(sign_in, password):
    status_codes = {sign_in(password).status_code for _ in range(11)}

    assert status_codes == {200}


def test_sign_out_revokes_the_token(client, token, is_token_accepted):
    response = client.post("/auth/logout", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 204
    assert not is_token_accepted(token)


def test_sign_out_keeps_other_editors_signed_in(editor_client, token, is_token_accepted):
    editor_client.post("/auth/logout")

    assert is_token_accepted(token)
