from tidings.core.title_index import TitleIndex


def test_finds_a_title_that_contains_every_word():
    index = TitleIndex(["Flea Market", "West Tisbury Farmers Market"])

    assert index.find_similar_title("Farmers Market") == 1


def test_finds_a_misspelled_title_that_shares_no_word():
    assert TitleIndex(["Yoga", "Ukulele"]).find_similar_title("Ukelele") == 1


def test_titles_without_words_do_not_match():
    assert TitleIndex(["🎻🎻🎻"]).find_similar_title("🎆🎆🎆") is None
