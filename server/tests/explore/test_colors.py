from datetime import timedelta

import pytest

from dev.factories import build_yarn, create_public_project, save_record


def test_empty_community_has_12_families_with_share_0(get_trends):
    assert [color["share"] for color in get_trends()["colors"]] == [0] * 12


def test_families_rank_by_project_count(create_projects, get_trends):
    create_projects(1, colorFamily="blue")
    create_projects(2, colorFamily="red")

    assert [color["family"] for color in get_trends()["colors"][:2]] == ["red", "blue"]


def test_tie_ranks_by_name(create_projects, get_trends):
    create_projects(colorFamily="red")
    create_projects(colorFamily="green")

    assert [color["family"] for color in get_trends()["colors"][:2]] == ["green", "red"]


def test_two_yarns_of_one_family_count_one_project(owner, get_trends):
    create_public_project(owner, yarns=[build_yarn(colorFamily="red")] * 2)

    assert get_trends()["colors"][0]["projectCount"] == 1


def test_project_with_two_families_adds_to_both_shares(owner, create_projects, get_trends):
    create_projects(2, colorFamily="red")

    create_public_project(
        owner, yarns=[build_yarn(colorFamily="red"), build_yarn(colorFamily="white")]
    )

    assert [color["share"] for color in get_trends()["colors"][:2]] == [0.75, 0.25]


@pytest.mark.parametrize(
    ("age", "expected_count"), [(timedelta(days=30), 1), (timedelta(days=30, seconds=1), 0)]
)
def test_project_counts_for_exactly_30_days(now, create_projects, get_trends, age, expected_count):
    (project,) = create_projects()

    save_record(project, last_step_at=now - age)

    assert get_trends()["colors"][0]["projectCount"] == expected_count
