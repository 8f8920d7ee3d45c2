import unicodedata
from datetime import timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev.factories import build_yarn, create_project, create_public_project, save_record
from purlbook.clock import get_utc_now


@pytest.mark.parametrize(
    "fields",
    [
        {"title": "Tidewater"},
        {"pattern_name": "Tidewater"},
        {"pattern_designer": "Tidewater"},
        {"yarns": [build_yarn(brand="Tidewater")]},
        {"yarns": [build_yarn(line="Tidewater")]},
        {"yarns": [build_yarn(colorName="Tidewater")]},
    ],
)
def test_search_matches_field(owner, list_titles, fields):
    expected_project = create_public_project(owner, **fields)
    create_public_project(owner, title="Socks")

    assert list_titles(q="tidewater") == [expected_project.title]


def test_search_ignores_private_notes(owner, list_titles):
    create_public_project(owner, notes="Chest 96 cm")

    assert list_titles(q="chest") == []


@pytest.mark.parametrize(
    ("query_text", "title"),
    [
        ("  CABLE  ", "Cable Hat"),
        ("c", "Cable Hat"),
        ("lettlopi", "Léttlopi Yoke"),
        ("Léttlopi", "Lettlopi Yoke"),
        ("모자", "겨울모자"),
        ("울", "겨울모자"),
        (unicodedata.normalize("NFD", "모자"), "겨울모자"),
        ("ＤＲＯＰＳ", "Drops Vest"),
        ("mum's", "Mum’s Vest"),
        ("🧶", "Vest 🧶"),
    ],
)
def test_query_as_typed_finds_title(owner, list_titles, query_text, title):
    create_public_project(owner, title=title)
    create_public_project(owner, title="Mittens")

    assert list_titles(q=query_text) == [title]


@pytest.mark.parametrize("character", ["%", "_", "\\", "/", "'", '"', "{"])
def test_special_character_is_literal(owner, list_titles, character):
    expected_project = create_public_project(owner, title=f"100{character} alpaca cowl")
    create_public_project(owner, title="100 day blanket")

    assert list_titles(q=f"100{character}") == [expected_project.title]


def test_every_word_must_match_in_some_field(owner, list_titles):
    yarns = [build_yarn(brand="Malabrigo", colorName="Matisse Blue")]
    create_public_project(owner, title="Cable Hat", yarns=yarns)
    create_public_project(owner, title="Socks", yarns=yarns)

    assert list_titles(q="blue malabrigo hat") == ["Cable Hat"]


def test_scattered_ngrams_are_not_a_match(owner, list_titles):
    create_public_project(owner, title="Cabin Table")

    assert list_titles(q="cable") == []


@pytest.mark.parametrize("query_text", ["   ", "\u200b", "\x00"])
def test_blank_query_returns_plain_feed(owner, list_titles, query_text):
    create_public_project(owner, title="Hat")

    assert list_titles(q=query_text) == ["Hat"]


def test_unlisted_project_is_not_found(owner, unlist_project, list_titles):
    unlist_project(create_public_project(owner, title="Cable Hat"))

    assert list_titles(q="cable") == []


def test_project_is_found_once_shared(owner, owner_client, list_titles):
    project = create_project(owner, title="Cable Hat")

    owner_client.patch(f"/projects/{project.id}", json={"visibility": "public"})

    assert list_titles(q="cable") == ["Cable Hat"]


@pytest.mark.parametrize(
    ("query", "fields"),
    [
        ({"brand": "sandnes"}, {"yarns": [build_yarn(brand="Sandnes Garn")]}),
        ({"color": "red"}, {"yarns": [build_yarn(), build_yarn(colorFamily="red")]}),
        ({"weight": "lace"}, {"yarns": [build_yarn(weight="lace")] * 2}),
        ({"status": "finished"}, {"status": "finished"}),
    ],
)
@pytest.mark.parametrize("query_text", ["", "s"])
def test_filter_keeps_matching_project(owner, list_titles, query, fields, query_text):
    create_public_project(owner, title="Shawl", **fields)
    create_public_project(owner, title="Socks", yarns=[build_yarn()])

    assert list_titles(q=query_text, **query) == ["Shawl"]


def test_brand_filter_does_not_match_longer_brand(owner, list_titles):
    create_public_project(owner, yarns=[build_yarn(brand="Rowan Tree")])

    assert list_titles(brand="Rowan") == []


def test_activity_filter_keeps_projects_with_recent_step(owner, list_titles):
    for title, age_days in [("Recent", 29), ("Dormant", 31)]:
        project = create_public_project(owner, title=title)
        save_record(project, last_step_at=get_utc_now() - timedelta(days=age_days))

    assert list_titles(activeWithinDays=30) == ["Recent"]


def test_filters_combine_with_text(owner, list_titles):
    red_rowan = build_yarn(brand="Rowan", colorFamily="red")
    create_public_project(owner, title="Red Hat", yarns=[red_rowan])
    create_public_project(owner, title="Red Socks", yarns=[red_rowan])
    create_public_project(owner, title="Blue Hat", yarns=[build_yarn(brand="Rowan")])

    assert list_titles(q="hat", brand="Rowan", color="red") == ["Red Hat"]


@pytest.mark.parametrize(
    "query",
    [
        {"q": "a" * 101},
        {"brand": "a" * 201},
        {"color": "teal"},
        {"weight": "heavy"},
        {"status": "done"},
        {"activeWithinDays": 0},
        {"activeWithinDays": 10**12},
    ],
)
def test_invalid_parameter_is_named_in_error(get_feed, query):
    assert get_feed(**query)["error"]["fields"].keys() == query.keys()


@pytest.mark.parametrize("path", ["/feed", "/feed/suggestions"])
@given(query_text=st.text(max_size=30))
def test_any_query_text_is_accepted(visitor_client, path, query_text):
    assert visitor_client.get(path, query_string={"q": query_text}).status_code == 200
