from unittest.mock import Mock

from sqlalchemy.exc import OperationalError


def test_unknown_path_returns_json_message(client):
    assert client.get("/unknown").json == {"message": "Not Found"}


def test_malformed_json_returns_422_with_the_cause(client):
    response = client.post("/analytics", data='{"name": ')

    assert response.status_code == 422
    assert response.json == {"message": "The request body is not valid JSON."}


def test_oversized_body_returns_413_with_a_message_to_show(client):
    response = client.post("/analytics", json={"name": "x" * 2_000_000})

    assert response.status_code == 413
    assert response.json["message"].startswith("This is too much to send at once.")


def test_database_outage_returns_503(client, monkeypatch):
    error = OperationalError("SELECT 1", None, ConnectionError())
    monkeypatch.setattr("tidings.system.routes.read_content_revision", Mock(side_effect=error))

    assert client.get("/health").status_code == 503
