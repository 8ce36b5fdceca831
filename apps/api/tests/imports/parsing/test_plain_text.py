import pytest

from tidings.imports.parsing.plain_text import (
    convert_to_description,
    convert_to_line,
    convert_to_location,
)


@pytest.mark.parametrize(
    ("source_text", "expected"),
    [
        ("Caf&eacute; Night &#8211; Kids&#8217; Edition", "Café Night – Kids’ Edition"),
        ("Surf &amp;amp; Turf", "Surf & Turf"),
        ("<em>Jaws</em>\n on the Beach", "Jaws on the Beach"),
    ],
)
def test_converts_a_title_to_one_line_of_text(source_text, expected):
    assert convert_to_line(source_text, 120) == expected


@pytest.mark.parametrize(
    ("html", "expected"),
    [
        ("<p>One</p><p>Two<br>Three</p>", "One\n\nTwo\nThree"),
        ("<html><head><style>p {}</style></head><body>One</body></html>", "One"),
        ("<b>One</b>\nTwo", "One\nTwo"),
        ("<p>One</p><script>alert(1)</script>", "One"),
        ("<p>https://a.example/?day=1&copy=2</p>", "https://a.example/?day=1&copy=2"),
        ("<p>Write to <info@a.example></p>", "Write to <info@a.example>"),
        ('<a href="https://a.example/t">Tickets</a>here', "Tickets (https://a.example/t)here"),
        ('<a href="https://a.example/">https://a.example</a>', "https://a.example"),
        ('<a href="mailto:info@a.example?subject=Hi">Write</a>', "Write (info@a.example)"),
        ('<a href="javascript:alert(1)">Tickets</a>', "Tickets"),
        (
            '<a href="https://www.google.com/url?q=https://a.example/%3Fd%3D1&amp;sa=D">Map</a>',
            "Map (https://a.example/?d=1)",
        ),
    ],
)
def test_converts_html_to_text_that_keeps_its_links(html, expected):
    assert convert_to_description(html) == expected


def test_leaves_plain_text_unchanged():
    text = "Ages <5 free\n\nSee <https://venue.example/?day=1&copy=2>"

    assert convert_to_description(text) == text


def test_shortens_a_description_without_cutting_a_link():
    description = convert_to_description("word " * 398 + "https://venue.example/tickets")

    assert description == "word " * 398 + "…"


@pytest.mark.parametrize(
    ("source_text", "expected"),
    [(" -", ""), ("<p>Grange Hall<br>State Rd</p>", "Grange Hall, State Rd")],
)
def test_converts_a_location_to_one_line(source_text, expected):
    assert convert_to_location(source_text) == expected
