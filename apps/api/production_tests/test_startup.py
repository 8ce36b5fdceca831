import subprocess
import sys

import pytest

from dev.settings import API_DIRECTORY
from production_tests.polling import TIMEOUT_SECONDS


@pytest.mark.parametrize(
    "command",
    [
        "gunicorn --bind 127.0.0.1:0 --no-control-socket tidings.wsgi:app",
        "gunicorn --bind 127.0.0.1:0 --config python:tidings.gunicorn_config.realtime",
        "celery --app tidings.worker worker",
        "flask --app tidings.wsgi db upgrade",
    ],
)
def test_exits_with_a_short_message_without_settings(command):
    result = subprocess.run(
        [sys.executable, "-m", *command.split()],
        env={},
        cwd=API_DIRECTORY,
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )

    assert result.returncode == 3
    assert "  SECRET_KEY: not set\n" in result.stderr
    assert "Traceback" not in result.stderr
