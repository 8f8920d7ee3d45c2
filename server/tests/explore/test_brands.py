from datetime import timedelta
from random import Random

import pytest

from dev.factories import (
    build_yarn,
    create_block,
    create_project,
    create_public_project,
    create_step,
    save_record,
)
from purlbook.explore.yarn_rankings import SPELLING_SAMPLE_SIZE
from purlbook.feed.vocabulary import recount_search_terms


@pytest.fixture
def list_counts(get_trends):
    return lambda: [(brand["name"], brand["projectCount"]) for brand in get_trends()["brands"]]


def test_brands_rank_by_project_count(create_projects, list_counts):
    create_projects(1, brand="Alder")
    create_projects(3, brand="Birch")

    assert list_counts() == [("Birch", 3), ("Alder", 1)]


def test_tie_ranks_by_name_without_case_or_accents(create_projects, list_counts):
    for brand in ["Juniper", "Ístex", "alder"]:
        create_projects(brand=brand)

    assert list_counts() == [("alder", 1), ("Ístex", 1), ("Juniper", 1)]


def test_ranking_ends_at_tenth_brand(create_projects, list_counts):
    for letter in "KJIHGFEDCBA":
        create_projects(brand=letter)

    assert list_counts() == [(letter, 1) for letter in "ABCDEFGHIJ"]


def test_two_yarns_of_one_brand_count_one_project(owner, list_counts):
    create_public_project(owner, yarns=[build_yarn(brand="DROPS"), build_yarn(brand="drops")])

    assert list_counts() == [("DROPS", 1)]


@pytest.mark.parametrize(
    ("name", "variant"),
    [
        ("Harbour Mill", "harbourmill"),
        ("Thistle & Co.", "thistle and co"),
        ("Fjällby Garn", "Fjallby"),
        ("Alder Yarns", "ＡＬＤＥＲ™"),
        ("한올 모사", "한올모사"),
    ],
)
def test_spellings_merge_under_most_frequent_one(create_projects, list_counts, name, variant):
    create_projects(1, brand=variant)
    create_projects(2, brand=name)

    assert list_counts() == [(name, 3)]


def test_latest_projects_do_not_outvote_most_frequent_spelling(create_projects, list_counts, now):
    for project in create_projects(SPELLING_SAMPLE_SIZE, brand="Alder"):
        save_record(project, last_step_at=now - timedelta(days=1))
    create_projects(SPELLING_SAMPLE_SIZE - 1, brand="Alder Yarn")

    recount_search_terms()

    assert [name for name, _project_count in list_counts()] == ["Alder"]


def test_longer_name_is_another_brand(create_projects, list_counts):
    create_projects(brand="Alder")
    create_projects(brand="Alder North America")

    assert list_counts() == [("Alder", 1), ("Alder North America", 1)]


def test_private_spellings_do_not_set_name(owner, create_projects, list_counts):
    create_projects(brand="Alder")

    for _ in range(2):
        create_project(owner, yarns=[build_yarn(brand="ALDER")])

    assert list_counts() == [("Alder", 1)]


def test_spelling_counts_once_per_project(owner, create_projects, list_counts):
    create_projects(2, brand="Alder")

    create_public_project(owner, yarns=[build_yarn(brand="ALDER")] * 5)

    assert list_counts() == [("Alder", 3)]


@pytest.mark.parametrize(
    ("age", "expected_counts"),
    [(timedelta(days=30), [("Alder", 1)]), (timedelta(days=30, seconds=1), [])],
)
def test_project_counts_for_exactly_30_days(
    now, create_projects, list_counts, age, expected_counts
):
    (project,) = create_projects(brand="Alder")

    save_record(project, last_step_at=now - age)

    assert list_counts() == expected_counts


def test_new_step_returns_project_to_window(now, create_projects, list_counts):
    (project,) = create_projects(brand="Alder")
    save_record(project, last_step_at=now - timedelta(days=90))

    create_step(project)

    assert list_counts() == [("Alder", 1)]


def test_counts_ignore_blocks(owner, other_user, other_client, create_projects):
    create_projects(2)

    create_block(other_user, owner)

    assert other_client.get("/explore").json["brands"][0]["projectCount"] == 2


def test_40_brands_of_maximum_length_fit_in_covering_index(owner, list_counts):
    # Random syllables do not compress, so the index entry has its full size.
    random = Random(1)
    syllables = [chr(code_point) for code_point in range(ord("가"), ord("힣"))]
    yarns = [build_yarn(brand="".join(random.choices(syllables, k=200))) for _ in range(40)]

    create_public_project(owner, yarns=yarns)

    assert len(list_counts()) == 10
