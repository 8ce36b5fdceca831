import os
import socket
import subprocess
import sys

import psycopg
import pytest

from dev.databases import create_temporary_database
from dev.settings import API_DIRECTORY, DevSettings


@pytest.fixture
def database_url():
    with create_temporary_database(DevSettings().database_url) as url:
        yield url


@pytest.fixture
def free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def run_setup(database_url, port):
    return subprocess.run(
        [sys.executable, "-m", "dev", "--setup-only"],
        cwd=API_DIRECTORY,
        env={**os.environ, "DATABASE_URL": database_url, "API_PORT": str(port)},
        capture_output=True,
        text=True,
    )


def fetch_rows(database_url, statement):
    with psycopg.connect(database_url) as connection:
        return connection.execute(statement).fetchall()


def test_creates_the_test_editor(database_url, free_port):
    run_setup(database_url, free_port)

    assert fetch_rows(database_url, "SELECT count(*) FROM editors") == [(1,)]


def test_keeps_edited_sample_data_on_the_next_start(database_url, free_port):
    run_setup(database_url, free_port)
    fetch_rows(database_url, "UPDATE guides SET title = 'Edited' RETURNING id")

    result = run_setup(database_url, free_port)

    assert result.returncode == 0
    assert fetch_rows(database_url, "SELECT DISTINCT title FROM guides") == [("Edited",)]


def test_reports_a_port_in_use_in_one_line(database_url, free_port):
    with socket.create_server(("127.0.0.1", free_port)):
        result = run_setup(database_url, free_port)

    assert result.stderr == (
        f"Error: Port {free_port} on 127.0.0.1 is not available. "
        "Stop its process, or set API_PORT.\n"
    )


def test_reports_an_unreachable_database_in_one_line(free_port):
    database_url = f"postgresql://127.0.0.1:{free_port}/tidings"

    result = run_setup(database_url, free_port)

    assert result.stderr == (
        f"Error: PostgreSQL at {database_url} is not reachable. "
        "Start it, or set DATABASE_URL in apps/api/.env.\n"
    )
