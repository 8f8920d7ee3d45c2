"""Requests that authenticate before an account deletion commits, and finish after it."""

from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.article_factories import create_published_article
from dev.factories import create_photo, create_public_project, create_user
from purlbook.account.deletion import delete_account
from purlbook.database import db
from purlbook.likes.service import like_project
from purlbook.user_locks import lock_user
from tests.support.locks import wait_until_blocked
from tests.support.requests import post_photo, post_project
from tests.support.responses import get_error

UNAUTHORIZED = (401, "unauthorized")


def send_during_deletion(user, send_request):
    lock_user(user)
    with ThreadPoolExecutor() as executor:
        future = executor.submit(send_request)
        try:
            wait_until_blocked(future)
            delete_account(user)
        finally:
            # After a failure, this releases the lock for which the executor's thread waits.
            db.session.rollback()
    return future.result()


def test_new_project_is_unauthorized(owner, owner_client):
    response = send_during_deletion(owner, lambda: post_project(owner_client))

    assert get_error(response) == UNAUTHORIZED


def test_like_is_unauthorized(owner, owner_client, other_user):
    url = f"/projects/{create_public_project(other_user).id}/like"

    response = send_during_deletion(owner, lambda: owner_client.post(url))

    assert get_error(response) == UNAUTHORIZED


def test_block_is_unauthorized(owner, owner_client, other_user):
    url = f"/blocks/{other_user.id}"

    response = send_during_deletion(owner, lambda: owner_client.put(url))

    assert get_error(response) == UNAUTHORIZED


def test_flag_of_a_liked_project_does_not_deadlock(owner, owner_client, other_user):
    project = create_public_project(other_user)
    like_project(owner, project.id)
    body = {"projectId": project.id, "reason": "spam"}

    response = send_during_deletion(owner, lambda: owner_client.post("/flags", json=body))

    assert get_error(response) == UNAUTHORIZED


def test_upload_leaves_no_file(owner, owner_client, list_media_files):
    send_during_deletion(owner, lambda: post_photo(owner_client))

    assert list_media_files() == []


def test_article_cannot_take_a_photo_that_is_being_deleted(editor, editor_client):
    url = f"/articles/{create_published_article(create_user(role='editor')).id}"
    body = {"expectedRevision": 1, "coverPhotoId": create_photo(editor).id}

    response = send_during_deletion(editor, lambda: editor_client.patch(url, json=body))

    assert get_error(response) == UNAUTHORIZED


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_moderating_a_project_of_the_deleted_user_is_not_found(owner, editor_client, method):
    url = f"/projects/{create_public_project(owner).id}/hidden"

    response = send_during_deletion(owner, lambda: editor_client.open(url, method=method))

    assert get_error(response) == (404, "project_not_found")
