"""Serves the API and the exported preview to one Playwright worker, on a temporary database.

Usage: python -m tests.e2e_server PORT PREVIEW_DIRECTORY START_TIME
Prints one line once it is listening, and exits when standard input closes.
"""

import logging
import secrets
import sys
from datetime import datetime
from tempfile import TemporaryDirectory
from threading import Thread

import time_machine
from flask import Blueprint, request, send_from_directory
from werkzeug.middleware.shared_data import SharedDataMiddleware
from werkzeug.serving import make_server

from dev.app import create_dev_app
from dev.databases import create_temporary_database
from dev.mail_outbox import MailOutbox
from dev.sample_data.loader import load_sample_data
from dev.settings import DevSettings
from tests.factories import EditorFactory
from tests.state import reset_state
from tidings.auth.tokens import issue_access_token
from tidings.core.migrations import alembic

control_blueprint = Blueprint("control", __name__, url_prefix="/test")
mail_outbox = MailOutbox()


@control_blueprint.post("/reset")
def reset_server():
    reset_state()
    mail_outbox.messages.clear()
    return {}


@control_blueprint.post("/sample-data")
def create_sample_data():
    load_sample_data()
    return {}


@control_blueprint.post("/editors")
def create_editor():
    password = secrets.token_urlsafe()
    editor = EditorFactory(password=password)
    return {"email": editor.email, "password": password, "accessToken": issue_access_token(editor)}


@control_blueprint.get("/mail")
def list_mail():
    return [{"body": message.body} for message in mail_outbox.messages]


def serve_preview(app, preview_directory):
    app.wsgi_app = SharedDataMiddleware(app.wsgi_app, {"/": preview_directory})

    # Screens and API routes share paths such as /events; only a page load asks for a document.
    @app.before_request
    def serve_index_page():
        is_page_load = request.headers.get("Sec-Fetch-Dest") == "document"
        if is_page_load and not request.path.startswith("/share/"):
            return send_from_directory(preview_directory, "index.html")
        return None


def run_server(port, preview_directory, start_time):
    for logger_name in ("alembic", "werkzeug"):
        logging.getLogger(logger_name).setLevel(logging.ERROR)
    with (
        create_temporary_database(DevSettings().database_url) as database_url,
        TemporaryDirectory() as upload_directory,
        time_machine.travel(datetime.fromisoformat(start_time)),
    ):
        settings = DevSettings(
            database_url=database_url,
            public_url=f"http://127.0.0.1:{port}",
            upload_directory=upload_directory,
            redis_url="memory://",
            max_event_date="2027-12-31",
        )
        app = create_dev_app(settings)
        app.extensions["mail_transport"] = mail_outbox.deliver
        app.register_blueprint(control_blueprint)
        serve_preview(app, preview_directory)
        with app.app_context():
            alembic.upgrade()

        server = make_server("127.0.0.1", int(port), app, threaded=True)
        Thread(target=server.serve_forever, daemon=True).start()
        print("listening", flush=True)
        sys.stdin.read()


if __name__ == "__main__":
    run_server(*sys.argv[1:])
