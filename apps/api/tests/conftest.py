from contextlib import contextmanager
from datetime import datetime
from unittest.mock import Mock

import pytest
import time_machine
from flask.testing import FlaskClient
from sqlalchemy import Engine, event

from dev.app import create_dev_app
from dev.databases import create_temporary_database
from dev.mail_outbox import MailOutbox
from dev.settings import DevSettings
from tests.factories import EditorFactory
from tests.state import reset_state
from tidings.auth.tokens import issue_access_token
from tidings.core.database import db
from tidings.core.migrations import alembic
from tidings.imports.parsing.ical.calendars import parse_calendars

# A Saturday.
DEFAULT_TIME = datetime.fromisoformat("2027-07-10T10:00:00-04:00")


class IsolatedClient(FlaskClient):
    """Gives each request its own application context and session, as in production."""

    def open(self, *args, **kwargs):
        with self.application.app_context():
            response = super().open(*args, **kwargs)
        db.session.expire_all()
        return response


@pytest.fixture(scope="session")
def app(tmp_path_factory):
    with create_temporary_database(DevSettings().database_url) as database_url:
        settings = DevSettings(
            database_url=database_url,
            public_url="https://tidings.example",
            redis_url="memory://",
            upload_directory=tmp_path_factory.mktemp("uploads"),
            max_event_date="2027-12-31",
            mail_default_sender="Tidings <hello@tidings.example>",
            contact_email=None,
        )
        app = create_dev_app(settings)
        app.testing = True
        app.test_client_class = IsolatedClient
        with app.app_context():
            alembic.upgrade()
        yield app


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(DEFAULT_TIME, tick=False) as traveller:
        yield traveller


@pytest.fixture(autouse=True)
def app_context(app):
    with app.app_context():
        reset_state()
        yield


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def editor_client(app):
    client = app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {issue_access_token(EditorFactory())}"
    return client


@pytest.fixture
def mail_outbox():
    return MailOutbox()


@pytest.fixture(autouse=True)
def mail_transport(app, mail_outbox, monkeypatch):
    """Deliver mail to `mail_outbox`. Set `side_effect` to an exception to fail deliveries."""
    transport = Mock(wraps=mail_outbox.deliver)
    monkeypatch.setitem(app.extensions, "mail_transport", transport)
    return transport


@pytest.fixture(autouse=True)
def feed_transport(app, monkeypatch):
    """Replace the feed fetcher, so that no test fetches a URL. `return_value` is the body."""
    transport = Mock(return_value=b"")
    monkeypatch.setitem(app.extensions, "feed_transport", transport)
    return transport


@pytest.fixture(autouse=True)
def in_process_icalendar_parser(monkeypatch):
    """Save each import the start of a child process, which test_ical_process.py covers."""
    monkeypatch.setattr(
        "tidings.imports.parsing.ical.process.run_child_process",
        lambda request, _timeout_seconds: parse_calendars(request),
    )


@pytest.fixture
def refresh_source(editor_client, feed_transport):
    """Return a function that refreshes an import source from `content`."""

    def refresh(source, content):
        feed_transport.return_value = content
        return editor_client.post(f"/import-sources/{source.id}/refresh").json

    return refresh


@pytest.fixture
def socket_client(app):
    """Return a connected Socket.IO client; `get_received()` lists its messages."""
    client = app.extensions["socketio"].test_client(app)
    yield client
    client.disconnect()


@pytest.fixture
def capture_queries():
    """Return a context manager that collects every SQL statement but the revision check."""

    @contextmanager
    def capture():
        statements = []

        def record_statement(statement, **_kwargs):
            if statement != "SELECT revision FROM content_revision":
                statements.append(statement)

        event.listen(Engine, "before_cursor_execute", record_statement, named=True)
        try:
            yield statements
        finally:
            event.remove(Engine, "before_cursor_execute", record_statement)

    return capture
