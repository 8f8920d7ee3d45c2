import pytest

from dev.factories import create_photo, create_project, create_step, save_record
from tests.support.requests import post_step
from tests.support.responses import get_error, get_invalid_fields


def patch_step(client, step, **fields):
    return client.patch(f"/steps/{step.id}", json=fields)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("note", "Edited"),
        ("note", None),
        ("date", "2026-12-18"),
        ("rowsAdded", 3),
        ("photoIds", []),
    ],
)
def test_update_changes_only_given_field(owner, owner_client, field, value):
    project = create_project(owner)
    post_step(owner_client, project, note="Cast on", rowsAdded=8, photoIds=[create_photo(owner).id])
    (step,) = owner_client.get(f"/projects/{project.id}/steps").json["items"]

    owner_client.patch(f"/steps/{step['id']}", json={field: value})

    steps = owner_client.get(f"/projects/{project.id}/steps").json["items"]
    assert steps == [step | {field: value}]


@pytest.mark.parametrize(("rows_added", "expected_rows_done"), [(30, 130), (5, 105), (None, 100)])
def test_rows_done_moves_by_difference(owner, owner_client, rows_added, expected_rows_done):
    step = create_step(create_project(owner, rows_done=100), rows_added=20)

    response = patch_step(owner_client, step, rowsAdded=rows_added)

    assert response.json["project"]["rowsDone"] == expected_rows_done


def test_concurrent_repeats_move_rows_once(owner, owner_client, run_concurrently):
    step = create_step(create_project(owner), rows_added=20)

    responses = run_concurrently(*[lambda: patch_step(owner_client, step, rowsAdded=30)] * 2)

    assert [response.json["project"]["rowsDone"] for response in responses] == [30, 30]


def test_rows_beyond_project_limit_are_rejected(owner, owner_client):
    step = create_step(create_project(owner, rows_done=1_000_000))

    assert get_error(patch_step(owner_client, step, rowsAdded=1)) == (422, "too_many_rows")


def test_progress_after_cannot_be_edited(owner, owner_client):
    step = create_step(create_project(owner))

    assert get_invalid_fields(patch_step(owner_client, step, progressAfter=5)) == ["progressAfter"]


def test_date_does_not_shift_with_time_zone(owner, owner_client):
    save_record(owner, time_zone="Asia/Seoul")
    step = create_step(create_project(owner), date="2027-01-04")
    save_record(owner, time_zone="America/Los_Angeles")

    response = patch_step(owner_client, step, note="Edited in Los Angeles")

    assert response.json["date"] == "2027-01-04"


def test_update_keeps_last_step_at(owner, owner_client):
    step = patch_step(owner_client, create_step(create_project(owner)), note="Edited").json

    assert step["project"]["lastStepAt"] == step["createdAt"]


def test_update_increments_project_revision(owner, owner_client):
    project = create_project(owner)

    response = patch_step(owner_client, create_step(project), note="Edited")

    assert response.json["project"]["revision"] == project.revision + 1


def test_photos_can_be_added_and_reordered(owner, owner_client):
    first_id, second_id, new_id = (str(create_photo(owner).id) for _ in range(3))
    step = create_step(create_project(owner), photo_ids=[first_id, second_id])

    response = patch_step(owner_client, step, photoIds=[second_id, new_id, first_id])

    assert response.json["photoIds"] == [second_id, new_id, first_id]


def test_removing_photo_deletes_its_files(owner, owner_client, list_media_files):
    step = create_step(create_project(owner), photo_ids=[create_photo(owner).id])

    patch_step(owner_client, step, photoIds=[])

    assert list_media_files() == []


def test_removing_cover_photo_clears_cover(owner, owner_client):
    project, photo = create_project(owner), create_photo(owner)
    step = create_step(project, photo_ids=[photo.id])
    save_record(project, cover_photo_id=photo.id)

    response = patch_step(owner_client, step, photoIds=[])

    assert response.json["project"]["coverPhotoId"] is None
