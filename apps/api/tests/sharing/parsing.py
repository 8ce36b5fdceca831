"""Requests share pages and feeds, and parses the responses."""

import json

from bs4 import BeautifulSoup
from icalendar import Calendar

SPECIAL_TITLES = [
    "</script><script>alert(1)</script>",
    '"Jaws" at Sam\'s',
    "Clams, corn; pie",
    "Line one\nEND:VEVENT",
    "Day\\Night",
    "São João – " + "🎆" * 40,
]


def get_share_path(record):
    return f"/share/{record.__tablename__}/{record.id}"


def fetch_page(client, record):
    response = client.get(get_share_path(record))
    assert response.status_code == 200
    return BeautifulSoup(response.text, "html.parser")


def get_texts(page, selector):
    return [element.get_text(" ", strip=True) for element in page.select(selector)]


def get_links(page):
    """Return the href of each link, keyed by its text."""
    return {link.get_text(strip=True): link["href"] for link in page.select("a")}


def get_open_graph(page):
    return {tag["property"]: tag["content"] for tag in page.select("meta[property]")}


def get_json_ld(page):
    return json.loads(page.select_one("script[type='application/ld+json']").string)


def fetch_entries(client, path="/calendar.ics"):
    return Calendar.from_ical(client.get(path).data).events


def fetch_summaries(client, path="/calendar.ics"):
    return [entry["SUMMARY"] for entry in fetch_entries(client, path)]
