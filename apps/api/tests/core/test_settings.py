import pytest

from tidings.core.settings import Settings, load_settings

REQUIRED_ENVIRONMENT = {
    "DATABASE_URL": "postgresql:///tidings",
    "SECRET_KEY": "x" * 32,
    "PUBLIC_URL": "https://tidings.example/",
    "REDIS_URL": "redis://redis.example",
    "UPLOAD_DIRECTORY": "/var/lib/tidings/uploads",
    "MAIL_SERVER": "smtp.example.com",
    "MAIL_PORT": "587",
    "MAIL_DEFAULT_SENDER": "hello@tidings.example",
}


@pytest.fixture(autouse=True)
def environment(monkeypatch):
    for field_name in Settings.model_fields:
        monkeypatch.delenv(field_name.upper(), raising=False)
    for name, value in REQUIRED_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def test_strips_the_trailing_slash_of_the_public_url():
    assert load_settings().public_url == "https://tidings.example"


@pytest.mark.parametrize("name", REQUIRED_ENVIRONMENT)
def test_exits_and_names_a_missing_setting(monkeypatch, capsys, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit):
        load_settings()

    assert capsys.readouterr().err == (
        f"Tidings cannot start. Fix these environment variables:\n  {name}: not set\n"
    )


@pytest.mark.parametrize("name", ["DATABASE_URL", "SECRET_KEY", "REDIS_URL", "MAIL_PORT"])
def test_names_an_invalid_setting_without_printing_its_value(monkeypatch, capsys, name):
    monkeypatch.setenv(name, "confidential")

    with pytest.raises(SystemExit):
        load_settings()

    error_output = capsys.readouterr().err
    assert name in error_output
    assert "confidential" not in error_output
