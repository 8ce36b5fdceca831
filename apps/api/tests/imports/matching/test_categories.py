import pytest

from tidings.imports.matching.categories import match_category


@pytest.mark.parametrize(
    ("names", "expected"),
    [
        (["MUSIC"], "music"),
        (["Featured", "Talks"], "talk"),
        (["Children’s Concerts"], "kids"),
        (["Party"], None),
    ],
)
def test_matches_a_category_by_keyword(names, expected):
    assert match_category(names) == expected
