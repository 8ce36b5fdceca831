import pytest
from pydantic import ValidationError

from dev.settings import DevSettings
from tidings.core.settings import get_settings

UPLOAD_FINGERPRINT = ":".join(["AB"] * 32)
STORE_FINGERPRINT = ":".join(["CD"] * 32)


@pytest.mark.parametrize("filename", ["apple-app-site-association", "assetlinks.json"])
def test_returns_404_without_settings(client, monkeypatch, filename):
    monkeypatch.setattr(get_settings(), "apple_app_id", None)
    monkeypatch.setattr(get_settings(), "android_package_name", None)

    assert client.get(f"/.well-known/{filename}").status_code == 404


def test_associates_share_pages_with_ios_app(client, monkeypatch):
    monkeypatch.setattr(get_settings(), "apple_app_id", "ABCDE12345.com.example.tidings")

    body = client.get("/.well-known/apple-app-site-association").json

    assert body["applinks"]["details"] == [
        {"appIDs": ["ABCDE12345.com.example.tidings"], "components": [{"/": "/share/*"}]}
    ]


def test_lists_each_android_certificate(client, monkeypatch):
    fingerprints = f"{UPLOAD_FINGERPRINT}, {STORE_FINGERPRINT}"
    monkeypatch.setattr(get_settings(), "android_package_name", "com.example.tidings")
    monkeypatch.setattr(get_settings(), "android_certificate_fingerprints", fingerprints)

    [statement] = client.get("/.well-known/assetlinks.json").json

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "com.example.tidings",
        "sha256_cert_fingerprints": [UPLOAD_FINGERPRINT, STORE_FINGERPRINT],
    }


def test_rejects_apple_app_id_without_team_id():
    with pytest.raises(ValidationError, match="apple_app_id"):
        DevSettings(apple_app_id="com.example.tidings")


def test_rejects_sha1_fingerprint():
    with pytest.raises(ValidationError, match="android_certificate_fingerprints"):
        DevSettings(android_certificate_fingerprints=":".join(["AB"] * 20))
