"""The production processes, started with the commands of docs/deployment.md."""

import os
import secrets
import subprocess
import sys
from pathlib import Path

from dev.settings import API_DIRECTORY
from production_tests.processes import Process
from tests.ports import find_free_port

CELERY_COMMAND = [sys.executable, "-m", "celery", "--quiet", "--app", "tidings.worker"]


class Deployment:
    def __init__(self, directory: Path, database_url: str, smtp_port: int) -> None:
        self.directory = directory
        self.database_url = database_url
        redis_port = find_free_port()
        self.redis_url = f"redis://127.0.0.1:{redis_port}/0"
        self.environment = {
            **os.environ,
            "PYTHONPATH": str(API_DIRECTORY),
            "DATABASE_URL": database_url,
            "SECRET_KEY": secrets.token_hex(),
            "PUBLIC_URL": "https://tidings.example",
            "REDIS_URL": self.redis_url,
            "UPLOAD_DIRECTORY": str(directory / "uploads"),
            "MAIL_SERVER": "127.0.0.1",
            "MAIL_PORT": str(smtp_port),
            "MAIL_USE_TLS": "false",
            "MAIL_DEFAULT_SENDER": "Tidings <hello@tidings.example>",
            "MAX_EVENT_DATE": "2099-12-31",
            "TRUSTED_PROXY_COUNT": "1",
            "MALLOC_ARENA_MAX": "1",
        }

        redis_command = ["redis-server", "--bind", "127.0.0.1", "--port", str(redis_port)]
        self.redis = self._build_process("redis", [*redis_command, "--save", ""], redis_port)
        self.api = self.build_gunicorn("api", "api")
        self.second_api = self.build_gunicorn("second-api", "api")
        self.realtime = self.build_gunicorn("realtime", "realtime")
        self.worker = self._build_process("worker", [*CELERY_COMMAND, "worker", "--concurrency=2"])
        self.beat = self._build_process("beat", [*CELERY_COMMAND, "beat"])
        self.tidings_processes = [self.beat, self.worker, self.api, self.second_api, self.realtime]

    def run_flask_command(self, *arguments: str) -> None:
        command = [sys.executable, "-m", "flask", "--app", "tidings.wsgi", *arguments]
        subprocess.run(command, env=self.environment, cwd=self.directory, check=True)

    def build_gunicorn(self, name: str, config_name: str, *arguments: str) -> Process:
        port = find_free_port()
        config_option = f"--config=python:tidings.gunicorn_config.{config_name}"
        options = [config_option, f"--bind=127.0.0.1:{port}", "--workers=1", *arguments]
        return self._build_process(name, [sys.executable, "-m", "gunicorn", *options], port)

    def _build_process(self, name: str, command: list[str], port: int | None = None) -> Process:
        return Process(command, self.environment, self.directory / f"{name}.log", port)
