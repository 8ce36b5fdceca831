"""Converts a source's text, which may be HTML and of any length, to an event's plain text."""

import re
from urllib.parse import unquote

import lxml.html
from inscriptis.css_profiles import CSS_PROFILES
from inscriptis.html_engine import Inscriptis
from inscriptis.model.config import ParserConfig

from tidings.core.fields import MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH
from tidings.core.text import decode_html_entities, normalize_text, shorten_text

# Only known tag names count, so that "<info@example.com>" and "ages <5" remain text.
TAG = (
    r"(?:!--|/?(?:a|b|blockquote|body|br|center|div|em|figcaption|figure|font|h[1-6]|head|hr"
    r"|html|html-blob|i|iframe|img|li|meta|o:p|ol|p|script|section|small|span|strong|style|sub"
    r"|sup|table|tbody|td|th|thead|tr|u|ul|wbr)(?:\s[^<>]*)?/?>)"
)
TAG_PATTERN = re.compile(f"<{TAG}", re.IGNORECASE)
LINE_BREAK_TAG_PATTERN = re.compile(r"<(?:br|div|li|p|tr)\b", re.IGNORECASE)
BRACKETED_ADDRESS_PATTERN = re.compile(r"<(?=https?://|[\w.+-]+@)")
GOOGLE_REDIRECT_PATTERN = re.compile(r"https?://www\.google\.com/url\?(?:[^&]*&)*?q=([^&]+)")
LINK_PATTERN = re.compile(r"(https?://\S+)|(?:mailto|tel):([^?]+)", re.IGNORECASE)
PARSER_CONFIG = ParserConfig(css=CSS_PROFILES["strict"])


def convert_to_line(source_text: str, max_length: int) -> str:
    return shorten_text(" ".join(_convert_to_plain_text(source_text).split()), max_length)


def convert_to_description(source_text: str) -> str:
    lines = [line.strip() for line in _convert_to_plain_text(source_text).splitlines()]
    return shorten_text(re.sub(r"\n{3,}", "\n\n", "\n".join(lines)), MAX_DESCRIPTION_LENGTH)


def convert_to_location(source_text: str) -> str:
    """Join the lines of a location with commas. A placeholder such as " -" becomes ""."""
    lines = [line.strip(" ,-") for line in convert_to_description(source_text).splitlines()]
    return ", ".join(" ".join(line.split()) for line in lines if line)


def convert_to_label(source_title: str) -> str | None:
    """Return a title for the list of skipped entries, whether or not it is valid."""
    return shorten_text(decode_html_entities(source_title).strip(), MAX_TITLE_LENGTH) or None


def _convert_to_plain_text(source_text: str) -> str:
    text = normalize_text(source_text)
    if not TAG_PATTERN.search(text):
        return text
    # Entities are already decoded; unescaped, the HTML parser would read "&copy=2" as "©=2".
    markup = BRACKETED_ADDRESS_PATTERN.sub("&lt;", text.replace("&", "&amp;"))
    if not LINE_BREAK_TAG_PATTERN.search(markup):
        markup = markup.replace("\n", "<br>")
    body = lxml.html.document_fromstring(f"<body>{markup}</body>").body
    for anchor in body.iter("a"):
        _append_link_target(anchor)
    plain_text: str = Inscriptis(body, PARSER_CONFIG).get_text()
    return plain_text.strip()


def _append_link_target(anchor: lxml.html.HtmlElement) -> None:
    href = anchor.get("href", "").strip()
    if redirect := GOOGLE_REDIRECT_PATTERN.match(href):
        href = unquote(redirect[1])
    if link := LINK_PATTERN.match(href):
        target = link[1] or link[2]
        if target.rstrip("/").lower() not in anchor.text_content().lower():
            anchor.tail = f" ({target}){anchor.tail or ''}"
