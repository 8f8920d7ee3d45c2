import pytest

from dev.factories import build_yarn, create_project, create_public_project, save_record
from purlbook.feed.vocabulary import recount_search_terms


@pytest.fixture
def list_suggestions(other_client):
    return lambda **query: other_client.get("/feed/suggestions", query_string=query).json["items"]


@pytest.fixture
def list_labels(list_suggestions):
    return lambda **query: [suggestion["label"] for suggestion in list_suggestions(**query)]


def share_brands(owner, *brands):
    for brand in brands:
        create_public_project(owner, yarns=[build_yarn(brand=brand)])
    recount_search_terms()


FIELDS_BY_KIND = {
    "brand": {"yarns": [build_yarn(brand="Tidewater")]},
    "line": {"yarns": [build_yarn(line="Tidewater")]},
    "color": {"yarns": [build_yarn(colorName="Tidewater")]},
    "pattern": {"pattern_name": "Tidewater"},
}


@pytest.mark.parametrize(("kind", "fields"), FIELDS_BY_KIND.items())
def test_value_is_suggested_with_kind_and_highlight(owner, list_suggestions, kind, fields):
    create_public_project(owner, **fields)

    segments = [{"text": "Tide", "isMatch": True}, {"text": "water", "isMatch": False}]
    assert list_suggestions(q="tide") == [
        {"kind": kind, "label": "Tidewater", "segments": segments}
    ]


def test_value_is_suggested_as_soon_as_project_is_shared(owner, owner_client, list_labels):
    project = create_project(owner, pattern_name="Tidewater")

    owner_client.patch(f"/projects/{project.id}", json={"visibility": "public"})

    assert list_labels(q="tide") == ["Tidewater"]


@pytest.mark.parametrize("fields", FIELDS_BY_KIND.values())
def test_value_of_unlisted_project_is_not_suggested(owner, unlist_project, list_labels, fields):
    unlist_project(create_public_project(owner, **fields))

    assert list_labels(q="tide") == []


def test_private_spelling_of_public_brand_is_not_suggested(owner, list_labels):
    project = create_public_project(owner, yarns=[build_yarn(brand="Rowan Yarns")] * 2)
    share_brands(owner, "Rowan")

    save_record(project, visibility="private")

    assert list_labels(q="row") == ["Rowan"]


def test_brand_spellings_merge_into_commonest(owner, list_labels):
    share_brands(owner, "Sandnes", "Sandnes Garn", "Sandnes Garn", "sandnes garn")

    assert list_labels(q="sand") == ["Sandnes Garn"]


def test_word_prefix_ranks_above_commoner_substring(owner, list_labels):
    share_brands(owner, "Brown Sheep", "Brown Sheep", "Rowan")

    assert list_labels(q="row") == ["Rowan", "Brown Sheep"]


def test_incomplete_korean_syllable_is_completed(owner, list_labels):
    create_public_project(owner, pattern_name="겨울모자")

    assert list_labels(q="모ㅈ") == ["겨울모자"]


def test_percent_sign_is_literal(owner, list_labels):
    share_brands(owner, "100% Wool", "100 Sheep")

    assert list_labels(q="100%") == ["100% Wool"]


def test_kind_without_text_lists_most_used_values(owner, list_labels):
    create_public_project(owner, pattern_name="Tidewater")
    share_brands(owner, "Drops", "Rowan", "Rowan")

    assert list_labels(kind="brand") == ["Rowan", "Drops"]


def test_at_most_8_values_are_suggested(owner, list_labels):
    share_brands(owner, *[f"Mill {index}" for index in range(9)])

    assert len(list_labels(q="mill")) == 8
