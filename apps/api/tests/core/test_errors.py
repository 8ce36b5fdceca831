from unittest.mock import Mock

from sqlalchemy.exc import OperationalError


def test_unknown_path_returns_json_message(client):
    assert client.get("/unknown").json == {"message": "Not Found"}


def test_database_outage_returns_503(client, monkeypatch):
    error = OperationalError("SELECT 1", None, ConnectionError())
    monkeypatch.setattr("tidings.system.routes.read_content_revision", Mock(side_effect=error))

    assert client.get("/health").status_code == 503
