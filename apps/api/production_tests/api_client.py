from datetime import time, timedelta
from uuid import uuid4

import requests

from tidings.core.island_time import combine_island_time, get_current_date

# The app's timeout: a slower response fails the test, as it would fail for a user.
REQUEST_TIMEOUT_SECONDS = 15
EVENT_DATE = get_current_date() + timedelta(days=7)
EVENT_LIST_PATH = f"/events?from={EVENT_DATE}&to={EVENT_DATE}"


class ApiClient(requests.Session):
    """A session that takes paths on the API process at `port`."""

    def __init__(self, port):
        super().__init__()
        self.base_url = f"http://127.0.0.1:{port}"
        self.trust_env = False
        # Reusing a connection races with gunicorn's keep-alive timeout.
        self.headers["Connection"] = "close"

    def request(self, method, url, **options):
        return super().request(
            method, self.base_url + url, timeout=REQUEST_TIMEOUT_SECONDS, **options
        )

    def try_request(self, method, path, **options):
        """Return whether the request got a successful response."""
        try:
            return self.request(method, path, **options).ok
        except requests.RequestException:
            return False


def generate_email():
    return f"{uuid4().hex}@example.com"


def build_event(title):
    return {
        "title": title,
        "startsAt": combine_island_time(EVENT_DATE, time(19)).isoformat(),
        "town": "edgartown",
        "place": "Memorial Wharf",
        "category": "music",
    }


def build_submission(title="Dock Dance", contact=None):
    return {
        "id": str(uuid4()),
        "kind": "event",
        "payload": build_event(title),
        "contact": contact,
        "rateLimitKey": uuid4().hex,
    }
