"""Request bodies for POST /submissions that are valid on 2027-07-10."""

from uuid import uuid4

WEEKLY_DATES = ["2027-07-13", "2027-07-20", "2027-07-27"]


def build_event_submission(**payload):
    default_payload = {
        "title": "Toddler Story Time",
        "startsAt": "2027-07-13T10:30:00-04:00",
        "town": "chilmark",
        "place": "Chilmark Free Public Library",
        "category": "kids",
    }
    return build_submission("event", default_payload | payload)


def build_weekend_submission(**payload):
    default_payload = {"title": "Tivoli Day", "startDate": "2027-09-18", "endDate": "2027-09-19"}
    return build_submission("weekend", default_payload | payload)


def build_submission(kind, payload):
    return {
        "id": str(uuid4()),
        "kind": kind,
        "payload": payload,
        "contact": "ada@example.com",
        "rateLimitKey": "first-phone",
    }
