"""Database engines, the request-scoped session and migrations."""

from flask import Flask
from flask_alembic import Alembic
from flask_sqlalchemy_lite import SQLAlchemy
from sqlalchemy import make_url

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
