"""Sends generated valid and invalid requests to every operation in openapi.json, in process."""

from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from tests.factories import (
    EditorFactory,
    EventFactory,
    GuideFactory,
    GuidePlaceFactory,
    ScheduleItemFactory,
    SponsorFactory,
    VenueFactory,
    WeekendFactory,
)
from tidings.auth.tokens import issue_access_token

schema = schemathesis.openapi.from_path(
    Path(__file__).parent.parent / "openapi.json",
    config=schemathesis.Config.from_dict({"seed": 1, "phases": {"coverage": {"enabled": False}}}),
)


@pytest.fixture(autouse=True)
def records():
    """Make every list response non-empty."""
    for status in ("approved", "pending"):
        weekend = WeekendFactory(status=status)
        ScheduleItemFactory(weekend_id=weekend.id, event_id=EventFactory(status=status).id)
    GuidePlaceFactory(guide_id=GuideFactory().id)
    SponsorFactory()
    VenueFactory()


@pytest.fixture
def editor_headers():
    return {
        "Authorization": f"Bearer {issue_access_token(EditorFactory())}",
        # The WSGI test client does not decompress.
        "Accept-Encoding": "identity",
    }


# feed_transport is a mock, so no generated feed URL is ever fetched.
@pytest.mark.usefixtures("feed_transport")
@schema.parametrize()
@settings(max_examples=20, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
def test_response_conforms_to_the_schema(case, app, editor_headers):
    # A new context gives the request its own database session.
    with app.app_context():
        response = case.call(app=app, headers=editor_headers)

    case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])
