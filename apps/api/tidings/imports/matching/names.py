"""Compares names as people spell them."""

import re
import unicodedata

from tidings.core.text import IGNORED_CHARACTER_PATTERN

WORD_PATTERN = re.compile(r"[^\W_]+")


def normalize_name(name: str) -> str:
    """Reduce `name` to its lowercase words, without accents, apostrophes or punctuation."""
    letters = re.sub(IGNORED_CHARACTER_PATTERN, "", unicodedata.normalize("NFKD", name))
    return " ".join(WORD_PATTERN.findall(letters.casefold()))
