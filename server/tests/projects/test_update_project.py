import pytest

from dev.factories import (
    build_yarn,
    create_photo,
    create_project,
    create_public_project,
    create_step,
    create_user,
    save_record,
)
from tests.support.responses import get_error, get_invalid_fields


def patch_project(client, project, **fields):
    return client.patch(f"/projects/{project.id}", json=fields)


def test_update_changes_only_given_field_and_revision(owner, owner_client):
    project = create_project(
        owner, notes="Head 57 cm", yarns=[build_yarn()], pattern_photo_id=create_photo(owner).id
    )
    before = owner_client.get(f"/projects/{project.id}").json

    after = patch_project(owner_client, project, title="Cable Hat").json

    changed_fields = {name for name in before if before[name] != after[name]}
    assert changed_fields == {"title", "revision", "updatedAt"}


@pytest.mark.parametrize("field", ["notes", "patternName", "endDate"])
def test_null_clears_optional_field(owner, owner_client, field):
    project = create_project(owner, notes="Note", pattern_name="Marram", end_date="2027-01-04")

    assert patch_project(owner_client, project, **{field: None}).json[field] is None


def test_yarns_are_replaced_in_request_order(owner, owner_client):
    project = create_project(owner, yarns=[build_yarn(brand="Rowan")])
    yarns = [build_yarn(brand="Sandnes Garn"), build_yarn(brand="Malabrigo")]

    response = patch_project(owner_client, project, yarns=yarns)

    assert [yarn["brand"] for yarn in response.json["yarns"]] == ["Sandnes Garn", "Malabrigo"]


def test_empty_list_removes_needles(owner, owner_client):
    project = create_project(owner, needles=[{"sizeMm": 4.5, "type": "circular"}])

    assert patch_project(owner_client, project, needles=[]).json["needles"] == []


def test_finishing_sets_progress_to_100(owner, owner_client):
    project = create_project(owner, rows_done=50, rows_total=200)

    assert patch_project(owner_client, project, status="finished").json["progressPercent"] == 100


@pytest.mark.parametrize(
    ("time_zone", "expected_date"),
    [("Pacific/Auckland", "2027-01-05"), ("America/Los_Angeles", "2027-01-04")],
)
def test_finishing_fills_end_date_with_local_today(
    create_client, time_machine, time_zone, expected_date
):
    time_machine.move_to("2027-01-04T20:00:00+00:00")
    owner = create_user(time_zone=time_zone)

    response = patch_project(create_client(owner), create_project(owner), status="finished")

    assert response.json["endDate"] == expected_date


def test_start_date_is_checked_against_stored_end_date(owner, owner_client):
    project = create_project(owner, end_date="2027-01-04")

    response = patch_project(owner_client, project, startDate="2027-01-05")

    assert get_error(response) == (422, "invalid_end_date")


def test_rows_total_cannot_be_cleared_in_rows_mode(owner, owner_client):
    response = patch_project(owner_client, create_project(owner, rows_total=200), rowsTotal=None)

    assert get_error(response) == (422, "invalid_rows_total")


def test_rejected_update_changes_nothing(owner, owner_client, other_user):
    project = create_project(owner, yarns=[build_yarn()])
    expected_project = owner_client.get(f"/projects/{project.id}").json

    photo_id = create_photo(other_user).id
    patch_project(owner_client, project, title="Renamed", yarns=[], patternPhotoId=photo_id)

    assert owner_client.get(f"/projects/{project.id}").json == expected_project


def test_concurrent_updates_of_different_fields_are_both_kept(
    owner, owner_client, run_concurrently
):
    project = create_project(owner, rows_total=200)

    run_concurrently(
        lambda: patch_project(owner_client, project, rowsDone=50),
        lambda: patch_project(owner_client, project, rowsTotal=100),
    )

    assert owner_client.get(f"/projects/{project.id}").json["progressPercent"] == 50


def test_toggling_visibility_does_not_unhide(owner, owner_client):
    project = create_public_project(owner)
    save_record(project, hidden=True)

    patch_project(owner_client, project, visibility="private")
    response = patch_project(owner_client, project, visibility="public")

    assert response.json["hidden"] is True


def test_removing_pattern_photo_deletes_its_files(owner, owner_client, list_media_files):
    project = create_project(owner, pattern_photo_id=create_photo(owner).id)

    patch_project(owner_client, project, patternPhotoId=None)

    assert list_media_files() == []


def test_step_photo_can_be_cover(owner, owner_client):
    project, photo_id = create_project(owner), str(create_photo(owner).id)
    create_step(project, photo_ids=[photo_id])

    response = patch_project(owner_client, project, coverPhotoId=photo_id)

    assert response.json["coverPhotoId"] == photo_id


def test_pattern_photo_cannot_be_cover(owner, owner_client):
    photo = create_photo(owner)
    project = create_project(owner, pattern_photo_id=photo.id)

    response = patch_project(owner_client, project, coverPhotoId=photo.id)

    assert get_invalid_fields(response) == ["coverPhotoId"]


def test_step_photo_of_another_project_cannot_be_cover(owner, owner_client):
    photo = create_photo(owner)
    create_step(create_project(owner), photo_ids=[photo.id])

    response = patch_project(owner_client, create_project(owner), coverPhotoId=photo.id)

    assert get_invalid_fields(response) == ["coverPhotoId"]
