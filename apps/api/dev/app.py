"""Builds the application for development and tests, which need no service but PostgreSQL."""

from apiflask import APIFlask
from flask_cors import CORS

from dev.settings import DevSettings
from tidings.app import create_app


def create_dev_app(settings: DevSettings | None = None) -> APIFlask:
    app = create_app(settings or DevSettings())
    # The browser preview is served from another port; a phone sends no Origin header.
    CORS(app)
    return app
