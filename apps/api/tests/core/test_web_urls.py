import pytest

from tidings.core.web_urls import normalize_web_url


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("mvmuseum.org", "https://mvmuseum.org"),
        ("example.com:8443/tickets", "https://example.com:8443/tickets"),
        ("Http://example.com/Tickets", "http://example.com/Tickets"),
        ("https://venue.example/?day=1&copy=2", "https://venue.example/?day=1&copy=2"),
        ("example.com/@harborband", "https://example.com/@harborband"),
    ],
)
def test_normalizes_web_url(text, expected):
    assert normalize_web_url(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "javascript:alert(1)",
        "ftp://example.com",
        "tel:5085550142",
        "https://",
        "https:/example.com",
        "info@example.com",
        "tickets",
        "see example.com",
        "example.com/a b",
    ],
)
def test_rejects_text_that_is_not_a_web_url(text):
    with pytest.raises(ValueError, match="Enter a web address"):
        normalize_web_url(text)
