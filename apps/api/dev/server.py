"""The command behind `python -m dev`."""

import logging
import socket

import click
from flask import Flask
from sqlalchemy import make_url
from werkzeug.serving import is_running_from_reloader

from dev.app import create_dev_app
from dev.databases import DatabaseSetupError, add_database_suffix, ensure_database
from dev.editor_login import TEST_EDITOR_EMAIL, TEST_EDITOR_PASSWORD, ensure_test_editor
from dev.sample_data.loader import has_content, load_sample_data
from dev.sample_data.sponsors import update_banner_urls
from dev.scheduler import start_periodic_tasks
from dev.settings import DevSettings
from tidings.core.migrations import alembic


@click.command()
@click.option("--host", default="127.0.0.1", help="The IPv4 address to listen on.")
@click.option("--port", default=8000, envvar="API_PORT", type=click.IntRange(1, 65535))
@click.option("--empty", is_flag=True, help="Use a second database that has no sample data.")
@click.option("--setup-only", is_flag=True, help="Check the port, set up the database and exit.")
def run_dev_server(host: str, port: int, empty: bool, setup_only: bool) -> None:
    """Set up the development database and serve the API."""
    settings = DevSettings(public_url=f"http://{host}:{port}")
    if empty:
        settings.database_url = add_database_suffix(settings.database_url, "_empty")
    app = create_dev_app(settings)

    # The reloader runs this command again in a child process, which inherits the open port.
    if not is_running_from_reloader():
        _check_port(host, port)
        _set_up_database(app, settings.database_url, with_sample_data=not empty)
        if setup_only:
            return
        click.echo(f"API:        {settings.public_url}")
        click.echo(f"Database:   {make_url(settings.database_url)}")
        click.echo(f"Test login: {TEST_EDITOR_EMAIL} / {TEST_EDITOR_PASSWORD}")
    else:
        start_periodic_tasks(app)

    # Werkzeug's access log, at level INFO, includes client IP addresses.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    app.run(host, port, use_reloader=True, load_dotenv=False)


def _check_port(host: str, port: int) -> None:
    try:
        socket.create_server((host, port)).close()
    except OSError as error:
        raise click.ClickException(
            f"Port {port} on {host} is not available. Stop its process, or set API_PORT."
        ) from error


def _set_up_database(app: Flask, database_url: str, *, with_sample_data: bool) -> None:
    try:
        ensure_database(database_url)
    except DatabaseSetupError as error:
        raise click.ClickException(str(error)) from error
    with app.app_context():
        alembic.upgrade()
        ensure_test_editor()
        if with_sample_data and not has_content():
            load_sample_data()
        update_banner_urls()
