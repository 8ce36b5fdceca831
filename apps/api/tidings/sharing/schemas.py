from tidings.core.schemas import RequestSchema
from tidings.core.towns import Town
from tidings.events.models import EventCategory


class FeedQuery(RequestSchema):
    town: Town | None = None
    category: EventCategory | None = None
