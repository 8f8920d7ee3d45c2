from uuid import uuid4

import pytest

from dev.factories import create_block, create_user


def test_blocker_cannot_open_project_of_blocked_user(project, owner, other_client):
    other_client.put(f"/blocks/{owner.id}")

    assert other_client.get(f"/projects/{project.id}").status_code == 404


def test_blocked_user_cannot_open_project_of_blocker(
    project, owner_client, other_user, other_client
):
    owner_client.put(f"/blocks/{other_user.id}")

    assert other_client.get(f"/projects/{project.id}").status_code == 404


def test_repeated_block_succeeds(owner, other_user, other_client):
    create_block(other_user, owner)

    assert other_client.put(f"/blocks/{owner.id}").status_code == 204


def test_user_cannot_block_self(owner, owner_client):
    assert owner_client.put(f"/blocks/{owner.id}").json["error"]["code"] == "cannot_block_self"


def test_unknown_user_is_not_found(owner_client):
    assert owner_client.put(f"/blocks/{uuid4()}").status_code == 404


def test_unblocking_restores_projects(project, owner, other_user, other_client):
    create_block(other_user, owner)

    other_client.delete(f"/blocks/{owner.id}")

    assert other_client.get(f"/projects/{project.id}").status_code == 200


def test_blocked_user_cannot_remove_block(project, owner, other_user, other_client):
    create_block(owner, other_user)

    other_client.delete(f"/blocks/{owner.id}")

    assert other_client.get(f"/projects/{project.id}").status_code == 404


def test_list_holds_public_fields_of_blocked_users(owner, owner_client, other_user):
    create_block(owner, other_user)

    assert owner_client.get("/blocks").json["items"] == [
        {"id": str(other_user.id), "nickname": other_user.nickname, "avatarPhotoId": None}
    ]


def test_list_does_not_reveal_who_blocks_the_caller(owner, owner_client, other_user):
    create_block(other_user, owner)

    assert owner_client.get("/blocks").json["items"] == []


def test_list_pages_from_most_recently_blocked(owner, owner_client):
    nicknames = [f"seller{number}" for number in range(101)]
    for nickname in nicknames:
        create_block(owner, create_user(nickname))

    first_page = owner_client.get("/blocks").json
    second_page = owner_client.get(f"/blocks?cursor={first_page['nextCursor']}").json

    items = first_page["items"] + second_page["items"]
    assert [item["nickname"] for item in items] == nicknames[::-1]


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/blocks"), ("PUT", "/blocks/{id}"), ("DELETE", "/blocks/{id}")]
)
def test_block_route_refuses_visitor(owner, visitor_client, method, path):
    assert visitor_client.open(path.format(id=owner.id), method=method).status_code == 401
