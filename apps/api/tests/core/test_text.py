import pytest

from tidings.core.text import normalize_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Caf&eacute; Night &#8211; Kids&#8217; Edition", "Café Night – Kids’ Edition"),
        ("Surf &amp;amp; Turf", "Surf & Turf"),
        ("Kids&#x2019; Hour", "Kids’ Hour"),
    ],
)
def test_decodes_entities(text, expected):
    assert normalize_text(text) == expected


@pytest.mark.parametrize(
    "text", ["https://venue.example/?day=1&copy=2", "Q&notes; later", f"&#{'9' * 5000};"], ids=len
)
def test_preserves_text_that_is_not_an_entity(text):
    assert normalize_text(text) == text


def test_converts_to_nfc():
    assert normalize_text("Cafe\u0301") == "Caf\u00e9"


def test_trims_whitespace():
    assert normalize_text(" Grange Hall&nbsp;\n") == "Grange Hall"


@pytest.mark.parametrize("text", ["a\x00b", "a\ud800b"], ids=["nul", "lone surrogate"])
def test_rejects_character_that_postgresql_cannot_store(text):
    with pytest.raises(ValueError, match="can’t be saved"):
        normalize_text(text)
