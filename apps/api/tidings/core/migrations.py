"""Schema migrations and the `flask db` commands."""

from flask import Flask
from flask_alembic import Alembic

from tidings.core.models import Model

alembic = Alembic(metadatas=Model.metadata, run_mkdir=False)


def init_migrations(app: Flask) -> None:
    # PostgreSQL rewrites the expression of a generated column, so it never compares equal.
    app.config["ALEMBIC_CONTEXT"] = {"compare_server_default": False}
    alembic.init_app(app)
