import pytest

from dev.article_factories import create_draft, create_published_article
from dev.factories import (
    create_block,
    create_photo,
    create_project,
    create_public_project,
    create_step,
    save_record,
)

EVERYONE = {"visitor", "other", "owner", "editor"}


@pytest.fixture
def photo(owner):
    return create_photo(owner)


@pytest.fixture
def get_viewer_names(visitor_client, other_client, owner_client, editor_client):
    clients = {
        "visitor": visitor_client,
        "other": other_client,
        "owner": owner_client,
        "editor": editor_client,
    }
    return lambda photo_id: {
        name
        for name, client in clients.items()
        if client.get(f"/photos/{photo_id}").mimetype == "image/jpeg"
    }


def test_unattached_upload_is_for_owner_only(photo, get_viewer_names):
    assert get_viewer_names(photo.id) == {"owner"}


def test_pattern_photo_of_public_project_is_for_owner_only(owner, photo, get_viewer_names):
    create_public_project(owner, pattern_photo_id=photo.id)

    assert get_viewer_names(photo.id) == {"owner"}


def test_step_photo_of_private_project_is_for_owner_only(owner, photo, get_viewer_names):
    create_step(create_project(owner), photo_ids=[photo.id])

    assert get_viewer_names(photo.id) == {"owner"}


def test_step_photo_of_public_project_is_public(owner, photo, get_viewer_names):
    create_step(create_public_project(owner), photo_ids=[photo.id])

    assert get_viewer_names(photo.id) == EVERYONE


@pytest.mark.parametrize("columns", [{"visibility": "private"}, {"hidden": True}], ids=str)
def test_step_photo_is_withdrawn_with_its_project(owner, photo, get_viewer_names, columns):
    project = create_public_project(owner)
    create_step(project, photo_ids=[photo.id])

    save_record(project, **columns)

    assert get_viewer_names(photo.id) == {"owner"}


def test_step_photo_is_withheld_from_blocked_user(owner, other_user, photo, get_viewer_names):
    create_step(create_public_project(owner), photo_ids=[photo.id])

    create_block(owner, other_user)

    assert get_viewer_names(photo.id) == EVERYONE - {"other"}


def test_avatar_is_public(owner_client, photo, get_viewer_names):
    owner_client.patch("/me", json={"avatarPhotoId": photo.id})

    assert get_viewer_names(photo.id) == EVERYONE


def test_image_of_published_article_is_public(editor, get_viewer_names):
    assert get_viewer_names(create_published_article(editor).cover_photo_id) == EVERYONE


def test_image_of_draft_is_for_editors_only(editor, get_viewer_names):
    assert get_viewer_names(create_draft(editor).cover_photo_id) == {"editor"}


def test_shared_caches_may_not_store_photo(owner_client, photo):
    assert owner_client.get(f"/photos/{photo.id}").cache_control.private is True


def test_unchanged_photo_is_revalidated_without_body(owner_client, photo):
    etag = owner_client.get(f"/photos/{photo.id}").headers["ETag"]

    response = owner_client.get(f"/photos/{photo.id}", headers={"If-None-Match": etag})

    assert response.status_code == 304


def test_revalidation_checks_access(owner_client, other_client, photo):
    etag = owner_client.get(f"/photos/{photo.id}").headers["ETag"]

    response = other_client.get(f"/photos/{photo.id}", headers={"If-None-Match": etag})

    assert response.status_code == 404
