def test_config_serves_max_event_date(client):
    assert client.get("/config").json["maxEventDate"] == "2027-12-31"


def test_contact_email_defaults_to_the_sender_address(client):
    assert client.get("/config").json["contactEmail"] == "hello@tidings.example"


def test_config_serves_town_aliases(client):
    assert {"alias": "Menemsha", "town": "chilmark"} in client.get("/config").json["townAliases"]


def test_health_answers_head_with_204(client):
    assert client.head("/health").status_code == 204
