import secrets

import pytest

from tests.factories import EditorFactory
from tidings.auth.tokens import issue_access_token


@pytest.fixture
def password():
    return secrets.token_hex()


@pytest.fixture
def new_password():
    return secrets.token_hex()


@pytest.fixture
def editor(password):
    return EditorFactory(email="ada@example.com", password=password)


@pytest.fixture
def token(editor):
    return issue_access_token(editor)


@pytest.fixture
def sign_in(client):
    def post_login(password, email="ada@example.com", address="192.0.2.1"):
        body = {"email": email, "password": password}
        return client.post("/auth/login", json=body, environ_base={"REMOTE_ADDR": address})

    return post_login


@pytest.fixture
def is_token_accepted(client):
    def check_token(token):
        response = client.get("/editor/usage", headers={"Authorization": f"Bearer {token}"})
        return response.status_code == 200

    return check_token
