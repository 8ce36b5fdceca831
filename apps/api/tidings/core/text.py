"""Normalization that every write path applies to text."""

import html
import re
import unicodedata
from html.entities import html5

# The semicolon is required, so that a query string such as "?day=1&copy=2" is not decoded.
ENTITY_PATTERN = re.compile(r"&(#\d{1,7};|#[xX][0-9a-fA-F]{1,6};|[A-Za-z][A-Za-z0-9]{1,31};)")
MAX_ENCODING_DEPTH = 5
# PostgreSQL cannot store NUL or a lone surrogate.
UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")
# Combining accents and every style of apostrophe, which searching and matching ignore.
IGNORED_CHARACTER_PATTERN = "[\u0300-\u036f'‘’`\u02bc]"


def normalize_text(text: str) -> str:
    """Decode HTML entities in `text`, convert it to NFC and trim it."""
    if UNSTORABLE_CHARACTER_PATTERN.search(text):
        raise ValueError("This text has a character that can’t be saved. Try typing it again.")
    return unicodedata.normalize("NFC", decode_html_entities(text)).strip()


def decode_html_entities(text: str) -> str:
    """Decode semicolon-terminated entities, including repeatedly encoded ones ("&amp;amp;")."""
    for _ in range(MAX_ENCODING_DEPTH):
        decoded_text = ENTITY_PATTERN.sub(_decode_entity, text)
        if decoded_text == text:
            break
        text = decoded_text
    return text


def shorten_text(text: str, max_length: int) -> str:
    """Truncate `text` between words, so that no link is left incomplete."""
    if len(text) <= max_length:
        return text
    complete_words = text[:max_length].rsplit(maxsplit=1)[0]
    return f"{complete_words[: max_length - 2]} …"


def _decode_entity(match: re.Match[str]) -> str:
    entity, name = match[0], match[1]
    if name.startswith("#"):
        return html.unescape(entity)
    # html.unescape would decode a prefix of an unknown name: "&notes;" becomes "¬es;".
    return html5.get(name, entity)
