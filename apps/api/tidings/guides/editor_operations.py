"""Lists and saves guides for editors."""

from operator import attrgetter
from uuid import UUID

from sqlalchemy import select

from tidings.core.concurrency import (
    apply_versioned_changes,
    check_not_deleted,
    find_changes,
    find_for_update,
)
from tidings.core.database import db
from tidings.core.paging import PageQuery, build_search_condition, load_page
from tidings.guides.editor_schemas import EditorGuidePage, GuideInput, GuidePlaceInput
from tidings.guides.models import Guide, GuidePlace


def search_guides(query: PageQuery) -> EditorGuidePage:
    statement = (
        select(Guide)
        .where(build_search_condition(query.search, Guide.title, Guide.author_name))
        .order_by(Guide.updated_at.desc(), Guide.id)
    )
    return load_page(EditorGuidePage, statement, query)


def upsert_guide(guide_id: UUID, body: GuideInput) -> Guide:
    values = body.model_dump(exclude={"places"})
    guide = find_for_update(Guide, guide_id)
    if guide is None:
        check_not_deleted(body.updated_at)
        guide = Guide(**values, id=guide_id, places=_build_places(body.places))
        db.session.add(guide)
    else:
        changes = find_changes(guide, values)
        if not _are_same_places(guide.places, body.places):
            changes["places"] = _build_places(body.places)
        apply_versioned_changes(guide, changes, body.updated_at)
    db.session.flush()
    return guide


def _build_places(places: list[GuidePlaceInput]) -> list[GuidePlace]:
    return [
        GuidePlace(**place.model_dump(), sort_index=index) for index, place in enumerate(places)
    ]


def _are_same_places(stored_places: list[GuidePlace], places: list[GuidePlaceInput]) -> bool:
    get_values = attrgetter(*GuidePlaceInput.model_fields)
    return list(map(get_values, stored_places)) == list(map(get_values, places))
