from collections.abc import Iterable

from rapidfuzz import fuzz, process
from rapidfuzz.utils import default_process

# Out of 100. Word order is ignored, and a title whose words all occur in the other scores 100.
MIN_TITLE_SIMILARITY = 85


class TitleIndex:
    def __init__(self, titles: Iterable[str]) -> None:
        self._word_lists = [_list_sorted_words(title) for title in titles]
        self._keys = [" ".join(words) for words in self._word_lists]

    def find_similar_title(self, title: str) -> int | None:
        """Return the index in `titles` of one that is similar to `title`."""
        words = _list_sorted_words(title)
        if not words:
            return None
        key, word_set = " ".join(words), set(words)
        keys_with_shared_word = {
            index: self._keys[index]
            for index, other_words in enumerate(self._word_lists)
            if not word_set.isdisjoint(other_words)
        }
        # Without a shared word, token_set_ratio equals ratio, which is many times faster.
        match = process.extractOne(
            key,
            keys_with_shared_word,
            scorer=fuzz.token_set_ratio,
            score_cutoff=MIN_TITLE_SIMILARITY,
        ) or process.extractOne(
            key, self._keys, scorer=fuzz.ratio, score_cutoff=MIN_TITLE_SIMILARITY
        )
        if match is None:
            return None
        _key, _score, index = match
        return index


def are_titles_similar(title: str, other_title: str) -> bool:
    return TitleIndex([other_title]).find_similar_title(title) is not None


def _list_sorted_words(title: str) -> list[str]:
    return sorted(set(default_process(title).split()))
