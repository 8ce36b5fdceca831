"""Settings for development and tests: every required value has a local default."""

from pathlib import Path

from pydantic import SecretStr
from pydantic_settings import SettingsConfigDict

from tidings.core.settings import Settings

API_DIRECTORY = Path(__file__).parent.parent


class DevSettings(Settings):
    model_config = SettingsConfigDict(env_file=API_DIRECTORY / ".env", extra="ignore")

    database_url: str = "postgresql:///tidings"
    secret_key: SecretStr = SecretStr("development-only-secret-key-0123456789")
    public_url: str = "http://127.0.0.1:8000"
    redis_url: str = "memory://"
    upload_directory: Path = API_DIRECTORY / "instance" / "uploads"
    mail_server: str = "127.0.0.1"
    mail_port: int = 1025
    mail_default_sender: str = "Tidings <hello@tidings.example>"
