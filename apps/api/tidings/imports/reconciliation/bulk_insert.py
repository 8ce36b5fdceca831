"""Inserts thousands of rows in one statement, several times faster than `executemany`."""

from pydantic_core import to_json
from sqlalchemy import JSON, Text, cast, func, insert, literal, literal_column, select

from tidings.core.database import db
from tidings.core.models import Record


def insert_rows(model: type[Record], rows: list[dict[str, object]]) -> None:
    """Insert `rows`, which must have the same keys. One of them must be `id`."""
    column_names = list(rows[0])
    row_type = literal_column(f"CAST(NULL AS {model.__tablename__})", Text)
    json_rows = cast(literal(to_json(rows).decode()), JSON)
    records = func.json_populate_recordset(row_type, json_rows).table_valued(*column_names)
    db.session.execute(insert(model).from_select(column_names, select(records)))
