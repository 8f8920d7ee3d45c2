import pytest

from dev.factories import create_block, create_public_project, save_record
from purlbook.likes.service import LIKED_PAGE_SIZE, like_project


def list_titles(client, **query):
    return [card["title"] for card in client.get("/me/likes", query_string=query).json["items"]]


def test_latest_like_comes_first(owner, other_user, other_client):
    hat = create_public_project(owner, title="Hat")
    socks = create_public_project(owner, title="Socks")
    like_project(other_user, socks.id)
    like_project(other_user, hat.id)

    assert list_titles(other_client) == ["Hat", "Socks"]


def test_likes_of_other_users_are_absent(owner, editor, other_client):
    like_project(editor, create_public_project(owner).id)

    assert list_titles(other_client) == []


def test_cursor_continues_after_first_page(owner, other_user, other_client):
    for index in range(LIKED_PAGE_SIZE + 1):
        like_project(other_user, create_public_project(owner, title=f"Hat {index}").id)

    cursor = other_client.get("/me/likes").json["nextCursor"]

    assert list_titles(other_client, cursor=cursor) == ["Hat 0"]


@pytest.mark.parametrize("columns", [{"visibility": "private"}, {"hidden": True}])
def test_project_that_is_no_longer_public_is_absent(owner, other_user, other_client, columns):
    project = create_public_project(owner)
    like_project(other_user, project.id)

    save_record(project, **columns)

    assert list_titles(other_client) == []


def test_project_of_blocked_user_is_absent(owner, other_user, other_client):
    like_project(other_user, create_public_project(owner).id)

    create_block(other_user, owner)

    assert list_titles(other_client) == []
