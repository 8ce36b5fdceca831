from tests.factories import GuideFactory, GuidePlaceFactory


def test_lists_most_recently_updated_guide_first(client):
    GuideFactory(title="Older", updated_at="2027-05-01T12:00Z")
    GuideFactory(title="Newer", updated_at="2027-06-01T12:00Z")

    assert [guide["title"] for guide in client.get("/guides").json] == ["Newer", "Older"]


def test_omits_draft(client):
    GuideFactory(published=False)

    assert client.get("/guides").json == []


def test_orders_places_by_sort_index(client):
    guide = GuideFactory()
    GuidePlaceFactory(guide_id=guide.id, name="Arboretum", sort_index=1)
    GuidePlaceFactory(guide_id=guide.id, name="Lighthouse", sort_index=0)

    places = client.get("/guides").json[0]["places"]

    assert [place["name"] for place in places] == ["Lighthouse", "Arboretum"]


def test_loads_all_places_in_one_query(client, capture_queries):
    for guide in GuideFactory.create_batch(3):
        GuidePlaceFactory(guide_id=guide.id)

    with capture_queries() as statements:
        client.get("/guides")

    assert len(statements) == 2
