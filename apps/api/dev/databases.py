"""Creates and drops databases on the PostgreSQL server that a database URL points to."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url


class DatabaseSetupError(Exception):
    """The message is one line that names the fix."""


def ensure_database(database_url: str) -> None:
    """Create the database that `database_url` names, unless it exists."""
    name = str(make_url(database_url).database)
    with _connect_to_server(database_url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return
        statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        try:
            connection.execute(statement.format(sql.Identifier(name)))
        except psycopg.errors.InsufficientPrivilege as error:
            role = connection.info.user
            raise DatabaseSetupError(
                f'PostgreSQL role "{role}" cannot create database "{name}". '
                f'As a superuser, run: ALTER ROLE "{role}" CREATEDB'
            ) from error


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new, empty database on the server of `server_url`, then drop it."""
    name = f"tidings_temporary_{uuid4().hex}"
    database_url = _replace_database_name(server_url, name)
    ensure_database(database_url)
    try:
        yield database_url
    finally:
        with _connect_to_server(server_url) as connection:
            statement = sql.SQL("DROP DATABASE {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(name)))


def add_database_suffix(database_url: str, suffix: str) -> str:
    return _replace_database_name(database_url, f"{make_url(database_url).database}{suffix}")


def _replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def _connect_to_server(database_url: str) -> psycopg.Connection:
    maintenance_url = _replace_database_name(database_url, "postgres")
    try:
        return psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        # libpq sets no SQLSTATE on a connection failure, so only the text distinguishes them.
        is_login_refused = "FATAL" in str(error) or "password" in str(error)
        problem = (
            "refused the login. Create the role (createuser --createdb NAME)"
            if is_login_refused
            else "is not reachable. Start it"
        )
        raise DatabaseSetupError(
            f"PostgreSQL at {make_url(database_url)} {problem}, "
            "or set DATABASE_URL in apps/api/.env."
        ) from error
