from tests.factories import VenueFactory


def test_lists_venues_by_name(client):
    VenueFactory(name="Tabernacle")
    VenueFactory(name="Grange Hall")

    assert [venue["name"] for venue in client.get("/venues").json] == ["Grange Hall", "Tabernacle"]
