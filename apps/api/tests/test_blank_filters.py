import pytest

from tests.factories import EventFactory, SponsorFactory


@pytest.mark.parametrize(
    "path",
    ["/events?from=2027-07-01&to=2027-08-31&town=&category=", "/calendar.ics?town=&category="],
)
def test_blank_event_filters_match_every_event(client, path):
    EventFactory(title="Dock Dance")

    assert "Dock Dance" in client.get(path).text


def test_blank_slot_matches_every_sponsor(client):
    SponsorFactory(name="Harbor Cycles")

    assert "Harbor Cycles" in client.get("/sponsors?slot=").text
