from uuid import uuid4

import pytest

from dev.factories import (
    create_block,
    create_photo,
    create_project,
    create_public_project,
    create_step,
    save_record,
)
from tests.support.responses import get_error

PROJECT_PATHS = ["/projects/{}", "/projects/{}/steps"]


def get_titles(response):
    return [project["title"] for project in response.json["items"]]


@pytest.mark.parametrize("path", PROJECT_PATHS)
def test_unknown_project_is_not_found(owner_client, path):
    assert get_error(owner_client.get(path.format(uuid4()))) == (404, "project_not_found")


@pytest.mark.parametrize("path", PROJECT_PATHS)
@pytest.mark.parametrize("columns", [{"visibility": "private"}, {"hidden": True}], ids=str)
@pytest.mark.parametrize(
    ("caller", "expected_status"),
    [("visitor", 404), ("other", 404), ("editor", 404), ("owner", 200)],
)
def test_private_or_hidden_project_is_for_owner_only(
    request, owner, path, columns, caller, expected_status
):
    project = create_public_project(owner)
    save_record(project, **columns)

    response = request.getfixturevalue(f"{caller}_client").get(path.format(project.id))

    assert response.status_code == expected_status


@pytest.mark.parametrize("path", PROJECT_PATHS)
def test_blocked_user_cannot_open_project_of_blocker(owner, other_user, other_client, path):
    create_block(owner, other_user)

    assert other_client.get(path.format(create_public_project(owner).id)).status_code == 404


@pytest.mark.parametrize("field", ["notes", "patternPhotoId"])
@pytest.mark.parametrize("caller", ["visitor", "other", "editor"])
def test_public_project_withholds_owner_only_field(request, owner, caller, field):
    project = create_public_project(
        owner, notes="Chest 96 cm", pattern_photo_id=create_photo(owner).id
    )

    response = request.getfixturevalue(f"{caller}_client").get(f"/projects/{project.id}")

    assert response.json[field] is None


def test_default_cover_is_first_photo_of_newest_step_with_photos(owner, owner_client):
    project = create_project(owner)
    first_id, second_id, backdated_id = (str(create_photo(owner).id) for _ in range(3))
    create_step(project, date="2027-01-04", photo_ids=[first_id, second_id])
    create_step(project, date="2027-01-01", photo_ids=[backdated_id])
    create_step(project, date="2027-01-08")

    response = owner_client.get(f"/projects/{project.id}")

    assert response.json["newestPhotoId"] == first_id


def test_pattern_photo_is_not_default_cover(owner, owner_client):
    project = create_project(owner, pattern_photo_id=create_photo(owner).id)

    assert owner_client.get(f"/projects/{project.id}").json["newestPhotoId"] is None


def test_new_account_has_no_projects(owner_client):
    assert owner_client.get("/projects?mine=1").json == {"items": [], "nextCursor": None}


def test_own_list_has_private_hidden_and_public_projects_newest_first(owner, owner_client):
    create_project(owner, title="Private")
    save_record(create_public_project(owner, title="Hidden"), hidden=True)
    create_public_project(owner, title="Public")

    assert get_titles(owner_client.get("/projects?mine=1")) == ["Public", "Hidden", "Private"]


def test_own_list_omits_projects_of_other_users(owner, other_client):
    create_public_project(owner)

    assert get_titles(other_client.get("/projects?mine=1")) == []


def test_write_between_pages_does_not_skip_project(owner, owner_client, monkeypatch):
    monkeypatch.setattr("purlbook.projects.queries.OWN_PROJECT_PAGE_SIZE", 2)
    oldest_project, *_ = [create_project(owner, title=title) for title in ["A", "B", "C"]]
    cursor = owner_client.get("/projects?mine=1").json["nextCursor"]
    create_step(oldest_project)

    response = owner_client.get("/projects", query_string={"mine": 1, "cursor": cursor})

    assert get_titles(response) == ["A"]
