"""A newly attached photo must be the caller's own unattached upload."""

from uuid import uuid4

import pytest

from dev.factories import create_photo, create_project, create_step
from tests.support.requests import post_project, post_step
from tests.support.responses import get_invalid_fields


@pytest.fixture(params=["unknown", "upload of another user", "step photo", "pattern photo"])
def unattachable_photo_id(request, owner, other_user):
    step_photo, pattern_photo = create_photo(owner), create_photo(owner)
    create_step(create_project(owner, pattern_photo_id=pattern_photo.id), photo_ids=[step_photo.id])
    return {
        "unknown": uuid4(),
        "upload of another user": create_photo(other_user).id,
        "step photo": step_photo.id,
        "pattern photo": pattern_photo.id,
    }[request.param]


def test_step_rejects_unattachable_photo(owner, owner_client, unattachable_photo_id):
    response = post_step(owner_client, create_project(owner), photoIds=[unattachable_photo_id])

    assert get_invalid_fields(response) == ["photoIds"]


def test_pattern_rejects_unattachable_photo(owner_client, unattachable_photo_id):
    response = post_project(owner_client, patternPhotoId=unattachable_photo_id)

    assert get_invalid_fields(response) == ["patternPhotoId"]


def test_avatar_rejects_unattachable_photo(owner_client, unattachable_photo_id):
    response = owner_client.patch("/me", json={"avatarPhotoId": unattachable_photo_id})

    assert get_invalid_fields(response) == ["avatarPhotoId"]


def test_rejected_replacement_keeps_previous_photo_and_file(owner, owner_client):
    photo = create_photo(owner)
    step = create_step(create_project(owner), photo_ids=[photo.id])

    owner_client.patch(f"/steps/{step.id}", json={"photoIds": [uuid4()]})

    assert owner_client.get(f"/photos/{photo.id}").status_code == 200


def test_concurrent_requests_attach_photo_to_one_parent(owner, owner_client, run_concurrently):
    project, photo = create_project(owner), create_photo(owner)

    responses = run_concurrently(
        lambda: post_step(owner_client, project, photoIds=[photo.id]),
        lambda: owner_client.patch("/me", json={"avatarPhotoId": photo.id}),
    )

    assert [response.status_code for response in responses].count(422) == 1
