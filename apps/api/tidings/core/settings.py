"""Server settings, read from the environment."""

import sys
from datetime import date
from pathlib import Path
from typing import Annotated

from flask import current_app
from pydantic import AfterValidator, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

# gunicorn stops on this exit code of a worker; on most others it restarts the worker forever.
BOOT_FAILURE_EXIT_CODE = 3
FINGERPRINT_PATTERN = r"[0-9A-F]{2}(:[0-9A-F]{2}){31}"


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: Annotated[str, Field(pattern=r"^postgresql://")]
    secret_key: Annotated[SecretStr, Field(min_length=32)]
    public_url: Annotated[
        str, Field(pattern=r"^https?://"), AfterValidator(lambda url: url.rstrip("/"))
    ]
    redis_url: Annotated[str, Field(pattern=r"^rediss?://")]
    upload_directory: Path
    mail_server: str
    mail_port: int
    mail_default_sender: str
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_use_tls: bool = True
    contact_email: str | None = None
    max_event_date: date = date(2027, 12, 31)
    trusted_proxy_count: Annotated[int, Field(ge=0)] = 0
    # "<team id>.<bundle identifier>"
    apple_app_id: Annotated[str, Field(pattern=r"^[A-Z0-9]{10}\.[\w.-]+$")] | None = None
    android_package_name: str | None = None
    # SHA-256 fingerprints ("AB:CD:..."), separated by commas.
    android_certificate_fingerprints: (
        Annotated[str, Field(pattern=rf"^{FINGERPRINT_PATTERN}(, *{FINGERPRINT_PATTERN})*$")] | None
    ) = None


def load_settings() -> Settings:
    """Read the settings from the environment, or exit with one line per missing or invalid one."""
    try:
        return Settings()
    except ValidationError as error:
        lines = ["Tidings cannot start. Fix these environment variables:"]
        for detail in error.errors():
            problem = "not set" if detail["type"] == "missing" else detail["msg"]
            lines.append(f"  {str(detail['loc'][0]).upper()}: {problem}")
        print("\n".join(lines), file=sys.stderr)
        sys.exit(BOOT_FAILURE_EXIT_CODE)


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
