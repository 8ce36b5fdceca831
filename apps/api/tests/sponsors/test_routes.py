import pytest

from tests.factories import SponsorFactory


def test_lists_sponsor_whose_only_active_date_is_today(client):
    SponsorFactory(active_from="2027-07-10", active_to="2027-07-10")

    assert len(client.get("/sponsors").json) == 1


@pytest.mark.parametrize("fields", [{"active_to": "2027-07-09"}, {"active_from": "2027-07-11"}])
def test_omits_inactive_sponsor(client, fields):
    SponsorFactory(**fields)

    assert client.get("/sponsors").json == []


def test_filters_by_slot(client):
    SponsorFactory(name="Bakery", slot="guides")
    SponsorFactory(name="Cycles", slot="events")

    assert [sponsor["name"] for sponsor in client.get("/sponsors?slot=guides").json] == ["Bakery"]
