import pytest

from tests.factories import EventFactory, GuideFactory, WeekendFactory
from tests.sharing.parsing import SPECIAL_TITLES, fetch_page, get_json_ld, get_open_graph


def test_open_graph_describes_event(client):
    event = EventFactory()

    assert get_open_graph(fetch_page(client, event)) == {
        "og:site_name": "Tidings",
        "og:type": "website",
        "og:title": "Harbor Band Concert",
        "og:description": "Sat, Jul 10, 2027 · 7:00 PM ET · Old Whaling Church, Edgartown",
        "og:url": f"https://tidings.example/share/events/{event.id}",
        "og:image": "https://tidings.example/assets/covers/lanterns.webp",
    }


def test_open_graph_title_shows_cancellation(client):
    page = fetch_page(client, WeekendFactory(schedule_status="canceled"))

    assert get_open_graph(page)["og:title"] == "Canceled: Agricultural Fair"


def test_open_graph_description_of_guide_is_plain_text(client):
    page = fetch_page(client, GuideFactory(body_markdown="Take **South Road** & stop."))

    assert get_open_graph(page)["og:description"] == "Take South Road & stop."


@pytest.mark.parametrize("title", SPECIAL_TITLES)
def test_title_stays_text_in_open_graph(client, title):
    assert get_open_graph(fetch_page(client, EventFactory(title=title)))["og:title"] == title


@pytest.mark.parametrize("title", SPECIAL_TITLES)
def test_title_stays_text_in_json_ld(client, title):
    assert get_json_ld(fetch_page(client, EventFactory(title=title)))["name"] == title


def test_json_ld_describes_event(client):
    event = EventFactory(
        ends_at="2027-07-10T21:00-04:00", address="89 Main Street", description="Sea songs."
    )

    assert get_json_ld(fetch_page(client, event)) == {
        "@context": "https://schema.org",
        "@type": "Event",
        "name": "Harbor Band Concert",
        "description": "Sea songs.",
        "startDate": "2027-07-10T19:00:00-04:00",
        "endDate": "2027-07-10T21:00:00-04:00",
        "eventStatus": "https://schema.org/EventScheduled",
        "url": f"https://tidings.example/share/events/{event.id}",
        "image": "https://tidings.example/assets/covers/lanterns.webp",
        "location": {
            "@type": "Place",
            "name": "Old Whaling Church",
            "address": {
                "@type": "PostalAddress",
                "streetAddress": "89 Main Street",
                "addressLocality": "Edgartown",
                "addressRegion": "MA",
                "addressCountry": "US",
            },
        },
    }


def test_json_ld_end_date_of_all_day_event_is_inclusive(client):
    event = EventFactory(
        all_day=True, starts_at="2027-08-19T00:00-04:00", ends_at="2027-08-23T00:00-04:00"
    )

    assert get_json_ld(fetch_page(client, event))["endDate"] == "2027-08-22"
