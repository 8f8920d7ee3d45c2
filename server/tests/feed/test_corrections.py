import pytest

from dev.factories import build_yarn, create_project, create_public_project, save_record
from purlbook.feed.vocabulary import recount_search_terms


@pytest.mark.parametrize(
    ("query_text", "brand"),
    [
        ("malabirgo", "Malabrigo"),
        ("malabrgo", "Malabrigo"),
        ("malebrigu", "Malabrigo"),
        ("dorps", "DROPS"),
        ("itsex", "Ístex"),
        ("낙양모서", "낙양모사"),
    ],
)
def test_typo_is_corrected(owner, get_feed, query_text, brand):
    create_public_project(owner, yarns=[build_yarn(brand=brand)])

    assert get_feed(q=query_text)["correction"] == brand


def test_only_misspelled_word_is_replaced(owner, get_feed):
    create_public_project(owner, title="Cable Hat", yarns=[build_yarn(brand="Malabrigo")])

    assert get_feed(q="malabirgo hat")["correction"] == "Malabrigo hat"


def test_search_with_results_has_no_correction(owner, get_feed):
    create_public_project(owner, title="Cabel")
    create_public_project(owner, title="Cable")

    assert get_feed(q="cabel")["correction"] is None


def test_short_word_with_two_typos_has_no_correction(owner, get_feed):
    create_public_project(owner, title="Cowl")

    assert get_feed(q="coat")["correction"] is None


def test_commoner_word_wins_at_equal_distance(owner, get_feed):
    for title in ["Rocks", "Socks", "Socks"]:
        create_public_project(owner, title=title)
    recount_search_terms()

    assert get_feed(q="zocks")["correction"] == "Socks"


def test_nearer_word_wins_over_commoner_word(owner, get_feed):
    for title in ["Mittens", "Kittens", "Kittens"]:
        create_public_project(owner, title=title)
    recount_search_terms()

    assert get_feed(q="mittenz")["correction"] == "Mittens"


def test_correction_must_have_results_under_filters(owner, get_feed):
    create_public_project(owner, yarns=[build_yarn(brand="Malabrigo", colorFamily="blue")])

    assert get_feed(q="malabirgo", color="red")["correction"] is None


def test_word_of_private_project_is_not_proposed(owner, get_feed):
    create_project(owner, title="Surprise")

    assert get_feed(q="suprise")["correction"] is None


def test_word_of_unlisted_project_is_not_proposed(owner, unlist_project, get_feed):
    unlist_project(create_public_project(owner, title="Surprise"))

    assert get_feed(q="suprise")["correction"] is None


def test_private_word_inside_public_word_is_not_proposed(owner, get_feed):
    create_public_project(owner, title="Savannah")
    save_record(create_public_project(owner, title="Anna"), visibility="private")

    assert get_feed(q="anma")["correction"] is None


def test_word_that_normalises_past_levenshtein_limit_has_no_correction(owner, get_feed):
    create_public_project(owner, pattern_name="힣" * 100)

    assert get_feed(q="힣" * 99 + "힢")["correction"] is None
