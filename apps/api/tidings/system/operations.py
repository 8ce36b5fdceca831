from email.utils import parseaddr

from tidings.core.settings import get_settings
from tidings.core.towns import TOWN_ALIASES
from tidings.system.schemas import AppConfig, TownAlias


def build_app_config() -> AppConfig:
    settings = get_settings()
    _display_name, sender_address = parseaddr(settings.mail_default_sender)
    return AppConfig(
        max_event_date=settings.max_event_date,
        contact_email=settings.contact_email or sender_address,
        public_url=settings.public_url,
        town_aliases=[
            TownAlias(alias=alias, town=town)
            for town, aliases in TOWN_ALIASES.items()
            for alias in aliases
        ],
    )
