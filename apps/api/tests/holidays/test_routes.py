def test_lists_16_dates_in_2027(client):
    assert len(client.get("/holidays?year=2027").json) == 16


def test_includes_patriots_day(client):
    expected = {"date": "2027-04-19", "name": "Patriots' Day", "countryCode": "US"}

    assert expected in client.get("/holidays?year=2027").json


def test_includes_observed_date_of_a_sunday_holiday(client):
    assert "2027-07-05" in [holiday["date"] for holiday in client.get("/holidays?year=2027").json]


def test_returns_422_without_year(client):
    response = client.get("/holidays")

    assert response.status_code == 422
    assert response.json == {
        "message": "Year: This is required.",
        "fieldErrors": {"year": "This is required."},
    }
