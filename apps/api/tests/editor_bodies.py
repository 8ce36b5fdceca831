"""Builds valid request bodies for the editor's PUT routes."""


def build_event_body(**overrides):
    return {
        "title": "Harbor Band Concert",
        "startsAt": "2027-07-10T19:00:00-04:00",
        "town": "edgartown",
        "place": "Old Whaling Church",
        "category": "music",
        **overrides,
    }


def build_weekend_body(**overrides):
    return {
        "title": "Agricultural Fair",
        "startDate": "2027-08-12",
        "endDate": "2027-08-15",
        "illustrationKey": "fair",
        **overrides,
    }


def build_guide_body(**overrides):
    return {
        "title": "A slow day up-island",
        "category": "itinerary",
        "bodyMarkdown": "Take South Road.",
        "published": True,
        **overrides,
    }


def build_sponsor_body(**overrides):
    return {
        "name": "Harbor Cycles",
        "bannerUrl": "https://example.com/banner.webp",
        "linkUrl": "https://example.com",
        "activeFrom": "2027-01-01",
        "activeTo": "2027-12-31",
        "slot": "events",
        **overrides,
    }


def build_venue_body(**overrides):
    return {"name": "Grange Hall", "town": "westTisbury", **overrides}
