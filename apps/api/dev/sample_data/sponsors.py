"""Invented sponsors, and the route that serves their banners from dev/banners/."""

from datetime import date, timedelta

from flask import Blueprint
from sqlalchemy import select

from dev.settings import API_DIRECTORY
from tidings.core.content_revision import commit_public_changes
from tidings.core.database import db
from tidings.core.settings import get_settings
from tidings.seed.data_files import build_seed_id
from tidings.sponsors.models import Sponsor, SponsorSlot

BANNER_URL_PATH = "/dev/banners"
# The key is also the name of the banner file.
SPONSORS = [
    ("ferry-view-inn", "Ferry View Inn", SponsorSlot.WEEKENDS),
    ("up-island-bakery", "Up-Island Bakery", SponsorSlot.WEEKENDS),
    ("harbor-cycles", "Harbor Cycles", SponsorSlot.EVENTS),
    ("salt-marsh-books", "Salt Marsh Books", SponsorSlot.GUIDES),
]

# A plain Flask blueprint is left out of the OpenAPI document.
banners_blueprint = Blueprint(
    "banners",
    __name__,
    static_folder=API_DIRECTORY / "dev" / "banners",
    static_url_path=BANNER_URL_PATH,
)


def add_sponsors(today: date) -> None:
    db.session.add_all(
        Sponsor(
            id=build_seed_id(key),
            name=name,
            banner_url=_build_banner_url(f"{key}.webp"),
            link_url=f"https://example.com/{key}",
            active_from=today - timedelta(days=30),
            active_to=today + timedelta(days=365),
            slot=slot,
        )
        for key, name, slot in SPONSORS
    )
    db.session.flush()


def update_banner_urls() -> None:
    """Point the sample banners at PUBLIC_URL, whose host and port can change between runs."""
    query = select(Sponsor).where(Sponsor.banner_url.contains(f"{BANNER_URL_PATH}/"))
    for sponsor in db.session.scalars(query):
        sponsor.banner_url = _build_banner_url(sponsor.banner_url.rpartition("/")[2])
    commit_public_changes()


def _build_banner_url(file_name: str) -> str:
    return f"{get_settings().public_url}{BANNER_URL_PATH}/{file_name}"
