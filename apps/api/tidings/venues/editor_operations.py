"""Lists venues for editors."""

from sqlalchemy import func, select

from tidings.core.paging import PageQuery, build_search_condition, load_page
from tidings.venues.editor_schemas import EditorVenuePage
from tidings.venues.models import Venue


def search_venues(query: PageQuery) -> EditorVenuePage:
    alias_text = func.array_to_string(Venue.aliases, " ")
    statement = (
        select(Venue)
        .where(build_search_condition(query.search, Venue.name, Venue.address, alias_text))
        .order_by(Venue.name, Venue.id)
    )
    return load_page(EditorVenuePage, statement, query)
