import pytest

from tests.factories import VenueFactory


@pytest.mark.parametrize(
    ("page", "expected_names", "expected_next_page"),
    [(1, ["Ag Hall", "Beach Club"], 2), (2, ["Capawock"], None), (3, [], None)],
)
def test_returns_requested_page(editor_client, page, expected_names, expected_next_page):
    for name in ["Capawock", "Ag Hall", "Beach Club"]:
        VenueFactory(name=name)

    body = editor_client.get(f"/editor/venues?pageSize=2&page={page}").json

    assert [venue["name"] for venue in body["items"]] == expected_names
    assert (body["totalCount"], body["nextPage"]) == (3, expected_next_page)


@pytest.mark.parametrize(
    ("search", "expected_count"),
    [("alleys", 1), ("store alley’s", 1), ("porch", 1), ("alleys ferry", 0), ("%", 0), ("_", 0)],
)
def test_search_matches_every_word_literally(editor_client, search, expected_count):
    VenueFactory(name="Alley's General Store", aliases=["The Porch"])

    response = editor_client.get("/editor/venues", query_string={"search": search})

    assert response.json["totalCount"] == expected_count


@pytest.mark.parametrize("query", ["page=0", f"page={10**20}", "pageSize=201", "search=%00"])
def test_returns_422_for_invalid_query(editor_client, query):
    assert editor_client.get(f"/editor/venues?{query}").status_code == 422
