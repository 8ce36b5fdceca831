import pytest


@pytest.fixture
def change_password(client, token):
    def post_change(current_password, new_password):
        return client.post(
            "/auth/change-password",
            json={"currentPassword": current_password, "newPassword": new_password},
            headers={"Authorization": f"Bearer {token}"},
        )

    return post_change


def test_replaces_the_password(change_password, sign_in, password, new_password):
    change_password(password, new_password)

    assert sign_in(new_password).status_code == 200
    assert sign_in(password).status_code == 401


def test_replaces_the_token(change_password, password, new_password, token, is_token_accepted):
    response = change_password(password, new_password)

    assert is_token_accepted(response.json["accessToken"])
    assert not is_token_accepted(token)


def test_returns_422_for_a_wrong_current_password(change_password, new_password):
    response = change_password("incorrect", new_password)

    assert response.status_code == 422
    assert response.json["fieldErrors"] == {"currentPassword": "That isn’t your current password."}


def test_returns_422_for_a_short_new_password(change_password, password):
    response = change_password(password, "123456789")

    assert response.status_code == 422
    assert response.json["fieldErrors"] == {"newPassword": "Use at least 10 characters."}


def test_blocks_a_client_after_30_wrong_passwords(change_password, password, new_password):
    for _ in range(30):
        change_password("incorrect", new_password)

    assert change_password(password, new_password).status_code == 429
