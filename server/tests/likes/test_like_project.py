from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from dev.factories import (
    create_block,
    create_project,
    create_public_project,
    create_user,
    save_record,
)
from purlbook.database import db
from purlbook.models import Like


@pytest.fixture
def project(owner):
    return create_public_project(owner)


@pytest.fixture
def like_url(project):
    return f"/projects/{project.id}/like"


def get_like_count(client, project):
    return client.get(f"/projects/{project.id}").json["likeCount"]


def test_like_increments_like_count(other_client, like_url):
    response = other_client.post(like_url)

    assert response.json == {"isLiked": True, "likeCount": 1}


def test_repeated_like_counts_once(other_client, like_url):
    other_client.post(like_url)

    response = other_client.post(like_url)

    assert response.json == {"isLiked": True, "likeCount": 1}


def test_unlike_decrements_like_count(other_client, like_url):
    other_client.post(like_url)

    response = other_client.delete(like_url)

    assert response.json == {"isLiked": False, "likeCount": 0}


def test_unlike_without_like_keeps_other_likes(other_client, editor_client, like_url):
    editor_client.post(like_url)

    response = other_client.delete(like_url)

    assert response.json == {"isLiked": False, "likeCount": 1}


def test_owner_cannot_like_own_project(owner_client, like_url):
    response = owner_client.post(like_url)

    assert (response.status_code, response.json["error"]["code"]) == (403, "own_project_like")


def test_visitor_cannot_like(visitor_client, like_url):
    assert visitor_client.post(like_url).status_code == 401


def test_unknown_project_cannot_be_liked(other_client):
    assert other_client.post(f"/projects/{uuid4()}/like").status_code == 404


def test_private_project_cannot_be_liked(owner, other_client):
    private_project = create_project(owner)

    assert other_client.post(f"/projects/{private_project.id}/like").status_code == 404


def test_hidden_project_cannot_be_liked(project, other_client, like_url):
    save_record(project, hidden=True)

    assert other_client.post(like_url).status_code == 404


def test_blocked_user_cannot_like(owner, other_user, other_client, like_url):
    create_block(owner, other_user)

    assert other_client.post(like_url).status_code == 404


def test_concurrent_likes_of_different_users_all_count(
    project, like_url, create_client, owner_client, run_concurrently
):
    clients = [create_client(create_user()) for _ in range(8)]

    run_concurrently(*[partial(client.post, like_url) for client in clients])

    assert get_like_count(owner_client, project) == 8


def test_concurrent_likes_of_one_user_count_once(other_client, like_url, run_concurrently):
    responses = run_concurrently(*[partial(other_client.post, like_url)] * 6)

    assert [response.json["likeCount"] for response in responses] == [1] * 6


def test_concurrent_likes_and_unlikes_keep_count_equal_to_rows(
    project, other_client, like_url, run_concurrently
):
    requests = [partial(other_client.post, like_url), partial(other_client.delete, like_url)]

    run_concurrently(*requests * 4)

    row_count = db.session.scalar(select(func.count()).select_from(Like))
    assert get_like_count(other_client, project) == row_count
