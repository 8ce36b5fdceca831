from tidings.events.schemas import EventFilter


class FeedQuery(EventFilter):
    pass
