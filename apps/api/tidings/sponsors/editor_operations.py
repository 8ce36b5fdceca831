"""Lists sponsors for editors."""

from sqlalchemy import select

from tidings.core.island_time import get_current_date
from tidings.core.paging import PageQuery, build_search_condition, load_page
from tidings.sponsors.editor_schemas import EditorSponsorPage
from tidings.sponsors.models import Sponsor


def search_sponsors(query: PageQuery) -> EditorSponsorPage:
    is_expired = Sponsor.active_to < get_current_date()
    statement = (
        select(Sponsor)
        .where(build_search_condition(query.search, Sponsor.name))
        .order_by(is_expired, Sponsor.name, Sponsor.id)
    )
    return load_page(EditorSponsorPage, statement, query)
