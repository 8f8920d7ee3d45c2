import pytest

from dev.factories import (
    build_yarn,
    create_block,
    create_photo,
    create_public_project,
    create_step,
    save_record,
)
from purlbook.explore.rising_color import find_rising_family


@pytest.fixture
def create_photographed_project(owner):
    def create_project_with_photo(title, *families):
        yarns = [build_yarn(colorFamily=family) for family in families]
        project = create_public_project(owner, title=title, yarns=yarns)
        create_step(project, photo_ids=[create_photo(owner).id])
        return project

    return create_project_with_photo


@pytest.fixture
def rising_green(create_projects, write_snapshot):
    create_projects(1, colorFamily="blue")
    create_projects(1, colorFamily="green")
    write_snapshot(days_ago=7)
    create_projects(5, colorFamily="green")


def list_example_titles(trends):
    return [project["title"] for project in trends["risingColor"]["projects"]]


def test_gain_in_share_outranks_gain_in_projects():
    assert find_rising_family({"blue": 110, "red": 15}, {"blue": 100, "red": 10}) == "red"


def test_family_does_not_rise_because_others_fall():
    assert find_rising_family({"blue": 2, "red": 5}, {"blue": 9, "red": 5}) is None


def test_no_family_rises_when_all_grow_equally():
    assert find_rising_family({"blue": 6, "red": 2}, {"blue": 3, "red": 1}) is None


def test_equal_gains_select_higher_rank():
    counts = {"red": 4, "blue": 4, "pink": 2}

    assert find_rising_family(counts, {"red": 3, "blue": 6, "pink": 1}) == "red"


def test_no_color_rises_without_history(create_projects, get_trends):
    create_projects()

    assert get_trends()["risingColor"] is None


def test_rising_color_carries_both_counts(rising_green, get_trends):
    assert get_trends()["risingColor"] == {
        "family": "green",
        "projectCount": 6,
        "previousProjectCount": 1,
        "projects": [],
    }


def test_examples_use_rising_family(rising_green, create_photographed_project, get_trends):
    create_photographed_project("Moss Cowl", "green")
    create_photographed_project("Cable Hat", "blue")

    assert list_example_titles(get_trends()) == ["Moss Cowl"]


def test_examples_prefer_single_color_projects(
    rising_green, create_photographed_project, get_trends
):
    for _ in range(3):
        create_photographed_project("Plain", "green")
        create_photographed_project("Striped", "green", "white")

    assert list_example_titles(get_trends()) == ["Plain"] * 3


def test_examples_obey_blocks(
    rising_green, create_photographed_project, owner, other_user, other_client
):
    create_photographed_project("Moss Cowl", "green")

    create_block(owner, other_user)

    assert list_example_titles(other_client.get("/explore").json) == []


@pytest.mark.parametrize("columns", [{"visibility": "private"}, {"hidden": True}])
def test_examples_are_public(rising_green, create_photographed_project, get_trends, columns):
    project = create_photographed_project("Moss Cowl", "green")

    save_record(project, **columns)

    assert list_example_titles(get_trends()) == []
