"""Paging and text search for the editor's lists."""

from typing import Annotated, Generic, TypeVar

from pydantic import Field
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, func, select, text, true

from tidings.core.database import db
from tidings.core.fields import MAX_SHORT_TEXT_LENGTH, NORMALIZE_TEXT
from tidings.core.models import RecordT
from tidings.core.schemas import RequestSchema, ResponseSchema
from tidings.core.text import IGNORED_CHARACTER_PATTERN

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200
MAX_PAGE_NUMBER = 100_000

ItemT = TypeVar("ItemT", bound=ResponseSchema)
PageT = TypeVar("PageT", bound=ResponseSchema)


class PageQuery(RequestSchema):
    search: Annotated[str, Field(max_length=MAX_SHORT_TEXT_LENGTH), NORMALIZE_TEXT] = ""
    page: Annotated[int, Field(ge=1, le=MAX_PAGE_NUMBER)] = 1
    page_size: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE


class Page(ResponseSchema, Generic[ItemT]):
    items: list[ItemT]
    total_count: int
    next_page: int | None


def load_page(page_schema: type[PageT], statement: Select[RecordT], query: PageQuery) -> PageT:
    """Run `statement`, which must have a total order, for the page that `query` selects."""
    count_statement = select(func.count()).select_from(statement.order_by(None).subquery())
    total_count = db.session.scalars(count_statement).one()
    end_index = query.page * query.page_size
    records = db.session.scalars(statement.slice(end_index - query.page_size, end_index)).all()
    next_page = query.page + 1 if end_index < total_count else None
    return page_schema(items=records, total_count=total_count, next_page=next_page)


def build_search_condition(
    search: str, *columns: SQLColumnExpression[str | None]
) -> ColumnElement[bool]:
    """Match each word of `search` in any of `columns`, ignoring case, accents and apostrophes."""
    row_text = _fold_text(func.concat_ws(" ", *columns))
    return and_(true(), *(func.strpos(row_text, _fold_text(word)) > 0 for word in search.split()))


def _fold_text(value: ColumnElement[str] | str) -> ColumnElement[str]:
    decomposed_text = func.normalize(value, text("NFKD"))
    return func.lower(func.regexp_replace(decomposed_text, IGNORED_CHARACTER_PATTERN, "", "g"))
