"""Each test runs once for each way in which a project leaves Explore."""

import pytest


@pytest.fixture(params=["private", "hidden", "deleted", "account_deleted"])
def remove_project(request, owner_client, editor_client, create_projects, create_likes, get_trends):
    (project,) = create_projects()
    create_likes(project)
    # An earlier response must not be reused after the removal.
    get_trends()

    url = f"/projects/{project.id}"
    return {
        "private": lambda: owner_client.patch(url, json={"visibility": "private"}),
        "hidden": lambda: editor_client.put(f"{url}/hidden"),
        "deleted": lambda: owner_client.delete(url),
        "account_deleted": lambda: owner_client.delete("/me"),
    }[request.param]


def test_removed_project_leaves_popular_projects(remove_project, get_trends):
    remove_project()

    assert get_trends()["projects"] == []


def test_removed_project_leaves_brand_counts(remove_project, get_trends):
    remove_project()

    assert get_trends()["brands"] == []


def test_removed_project_leaves_color_counts(remove_project, get_trends):
    remove_project()

    assert get_trends()["colors"][0]["projectCount"] == 0


def test_snapshot_does_not_keep_brand_of_removed_project(
    remove_project, write_snapshot, get_trends
):
    write_snapshot(days_ago=7)

    remove_project()

    assert get_trends()["brands"] == []
