"""Builds unsaved records from the files in data/."""

import tomllib
from importlib.resources import files
from typing import Any
from uuid import UUID, uuid5

from tidings.core.statuses import ReviewStatus
from tidings.guides.models import Guide, GuidePlace
from tidings.venues.models import Venue
from tidings.weekends.models import Weekend

DATA_DIRECTORY = files("tidings.seed") / "data"
SEED_ID_NAMESPACE = UUID("5f0c7a52-8d0e-4b6f-9a53-3c1de2b7f418")


def build_seed_id(key: str) -> UUID:
    """Return the same id for `key` in every database."""
    return uuid5(SEED_ID_NAMESPACE, key)


def read_weekends() -> list[Weekend]:
    return [_build_weekend(**fields) for fields in _read_entries("weekends")]


def read_venues() -> list[Venue]:
    return [Venue(id=build_seed_id(fields["name"]), **fields) for fields in _read_entries("venues")]


def read_guides() -> list[Guide]:
    return [_build_guide(**fields) for fields in _read_entries("guides")]


def _read_entries(name: str) -> list[dict[str, Any]]:
    return list(tomllib.loads((DATA_DIRECTORY / f"{name}.toml").read_text("utf-8"))[name])


def _build_weekend(key: str, **fields: object) -> Weekend:
    return Weekend(
        id=build_seed_id(key), status=ReviewStatus.PENDING, has_projected_dates=True, **fields
    )


def _build_guide(key: str, places: list[dict[str, str]], **fields: object) -> Guide:
    return Guide(
        id=build_seed_id(key),
        body_markdown=(DATA_DIRECTORY / "guides" / f"{key}.md").read_text("utf-8").strip(),
        published=False,
        places=[
            GuidePlace(id=build_seed_id(f"{key}/{index}"), sort_index=index, **place)
            for index, place in enumerate(places)
        ],
        **fields,
    )
