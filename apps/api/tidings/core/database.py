"""Database engines, the request-scoped session and migrations."""

from flask import Flask, current_app
from flask_alembic import Alembic
from flask_sqlalchemy_lite import SQLAlchemy
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError

from tidings.core.island_time import ISLAND_TIME_ZONE
from tidings.core.models import Model

CONNECT_TIMEOUT_SECONDS = 5

db = SQLAlchemy(
    engine_options={
        # Bound parameters can hold a submitter's contact, which must not reach a log.
        "hide_parameters": True,
        "connect_args": {
            "options": f"-c timezone={ISLAND_TIME_ZONE.key}",
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
        },
    }
)
alembic = Alembic(metadatas=Model.metadata, run_mkdir=False)


def init_database(app: Flask, database_url: str) -> None:
    url = make_url(database_url).set(drivername="postgresql+psycopg")
    app.config["SQLALCHEMY_ENGINES"] = {
        "default": {"url": url, "pool_pre_ping": True},
        # For single-statement reads, which then take one round trip: no BEGIN and no ROLLBACK.
        "autocommit": {"url": url, "isolation_level": "AUTOCOMMIT", "pool_reset_on_return": None},
    }
    # PostgreSQL rewrites the expression of a generated column, so it never compares equal.
    app.config["ALEMBIC_CONTEXT"] = {"compare_server_default": False}
    db.init_app(app)
    alembic.init_app(app)
    # Teardown functions run in reverse order, so this one precedes the extension's own.
    app.teardown_appcontext(_close_session)


def _close_session(_error: BaseException | None) -> None:
    """Keep a ROLLBACK on a dropped connection from replacing a finished response with a 500."""
    try:
        db.session.close()
    except OperationalError as error:
        current_app.logger.warning("Database connection dropped before rollback: %s", error)
