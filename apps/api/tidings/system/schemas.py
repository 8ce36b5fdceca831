from datetime import date

from tidings.core.schemas import ResponseSchema
from tidings.core.towns import Town


class TownAlias(ResponseSchema):
    alias: str
    town: Town


class AppConfig(ResponseSchema):
    max_event_date: date
    contact_email: str
    public_url: str
    town_aliases: list[TownAlias]
