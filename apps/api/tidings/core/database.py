"""Database engines and the session of the current application context.

Flask-SQLAlchemy-Lite is not used: its async teardown starts a thread on every request.
"""

from flask import Flask, current_app, g
from sqlalchemy import Engine, create_engine, make_url
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from tidings.core.island_time import ISLAND_TIME_ZONE

CONNECT_TIMEOUT_SECONDS = 5
ENGINE_OPTIONS = {
    # Bound parameters can hold a submitter's contact, which must not reach a log.
    "hide_parameters": True,
    "connect_args": {
        "options": f"-c timezone={ISLAND_TIME_ZONE.key}",
        "connect_timeout": CONNECT_TIMEOUT_SECONDS,
    },
}


class Database:
    @property
    def engines(self) -> dict[str, Engine]:
        engines: dict[str, Engine] = current_app.extensions["database_engines"]
        return engines

    @property
    def engine(self) -> Engine:
        return self.engines["default"]

    @property
    def session(self) -> Session:
        if "database_session" not in g:
            g.database_session = Session(self.engine)
        session: Session = g.database_session
        return session


db = Database()


def init_database(app: Flask, database_url: str) -> None:
    url = make_url(database_url).set(drivername="postgresql+psycopg")
    app.extensions["database_engines"] = {
        "default": create_engine(url, pool_pre_ping=True, **ENGINE_OPTIONS),
        # For single-statement reads, which then take one round trip: no BEGIN and no ROLLBACK.
        "autocommit": create_engine(
            url, isolation_level="AUTOCOMMIT", pool_reset_on_return=None, **ENGINE_OPTIONS
        ),
    }
    # Flask-Alembic reads `engines` from this entry.
    app.extensions["sqlalchemy"] = db
    app.teardown_appcontext(_close_session)


def _close_session(_error: BaseException | None) -> None:
    if "database_session" not in g:
        return
    try:
        db.session.close()
    except OperationalError as error:
        # A ROLLBACK on a dropped connection must not replace a finished response with a 500.
        current_app.logger.warning("Database connection dropped before rollback: %s", error)
