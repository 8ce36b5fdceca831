"""Builds the application for development and tests, which need no service but PostgreSQL."""

from apiflask import APIFlask
from flask_cors import CORS
from flask_socketio import SocketIO

from dev.mail_outbox import MailOutbox
from dev.sample_data.feeds import fetch_dev_feed
from dev.sample_data.sponsors import banners_blueprint
from dev.settings import DevSettings
from tidings.app import create_app
from tidings.core.migrations import init_migrations
from tidings.services import Services


def create_dev_app(settings: DevSettings | None = None) -> APIFlask:
    celery_config = {"task_always_eager": True, "task_eager_propagates": True}
    socketio = SocketIO(async_mode="threading", cors_allowed_origins="*")
    services = Services(celery_config, MailOutbox().deliver, socketio.emit, fetch_dev_feed)
    app = create_app(settings or DevSettings(), services)
    init_migrations(app)
    socketio.init_app(app)
    app.register_blueprint(banners_blueprint)
    # The browser preview is served from another port; a phone sends no Origin header.
    CORS(app)
    return app
