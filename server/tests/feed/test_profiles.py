from uuid import uuid4

import pytest

from dev.factories import create_block, create_project, create_public_project, save_record
from purlbook.likes.service import like_project

PATH_TEMPLATES = ["/users/{}", "/users/{}/projects"]


def list_user_titles(client, user, **query):
    response = client.get(f"/users/{user.id}/projects", query_string=query)
    return [card["title"] for card in response.json["items"]]


def test_counts_cover_public_projects_only(owner, other_user, visitor_client):
    create_public_project(owner, status="finished")
    like_project(other_user, create_public_project(owner).id)
    save_record(create_project(owner, status="finished"), like_count=5)

    profile = visitor_client.get(f"/users/{owner.id}").json

    assert (profile["projectCount"], profile["finishedCount"], profile["likeCount"]) == (2, 1, 1)


def test_profile_omits_email_address(owner, other_client):
    response = other_client.get(f"/users/{owner.id}")

    assert (response.status_code, owner.email in response.text) == (200, False)


def test_project_list_holds_only_public_projects_of_user(owner, other_user, visitor_client):
    create_public_project(owner, title="Public")
    create_project(owner, title="Private")
    save_record(create_public_project(owner, title="Hidden"), hidden=True)
    create_public_project(other_user, title="Other")

    assert list_user_titles(visitor_client, owner) == ["Public"]


def test_cursor_continues_project_list(owner, visitor_client):
    for index in range(21):
        create_public_project(owner, title=f"Hat {index}")

    cursor = visitor_client.get(f"/users/{owner.id}/projects").json["nextCursor"]

    assert list_user_titles(visitor_client, owner, cursor=cursor) == ["Hat 0"]


@pytest.mark.parametrize("path_template", PATH_TEMPLATES)
def test_unknown_user_is_not_found(visitor_client, path_template):
    assert visitor_client.get(path_template.format(uuid4())).status_code == 404


@pytest.mark.parametrize("path_template", PATH_TEMPLATES)
def test_blocked_user_is_not_found(owner, other_user, other_client, path_template):
    create_block(other_user, owner)

    assert other_client.get(path_template.format(owner.id)).status_code == 404


@pytest.mark.parametrize("path_template", PATH_TEMPLATES)
def test_blocking_user_is_not_found(owner, other_user, other_client, path_template):
    create_block(owner, other_user)

    assert other_client.get(path_template.format(owner.id)).status_code == 404
