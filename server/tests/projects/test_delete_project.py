import pytest
from sqlalchemy import func, select

from dev.factories import (
    build_yarn,
    create_photo,
    create_project,
    create_public_project,
    create_step,
    save_record,
)
from purlbook.database import db
from purlbook.models import Like, Needle, Photo, Project, Step, Yarn
from tests.support.requests import post_step
from tests.support.responses import get_error


@pytest.fixture
def project(owner, other_user):
    """A project with one record of every dependent kind."""
    project = create_public_project(
        owner,
        yarns=[build_yarn()],
        needles=[{"sizeMm": 4.5, "type": "circular"}],
        pattern_photo_id=create_photo(owner).id,
    )
    photo = create_photo(owner)
    create_step(project, photo_ids=[photo.id])
    save_record(project, cover_photo_id=photo.id)
    save_record(Like(user_id=other_user.id, project_id=project.id))
    return project


@pytest.mark.parametrize("model", [Project, Step, Yarn, Needle, Like, Photo])
def test_deletion_removes_dependent_records(owner_client, project, model):
    owner_client.delete(f"/projects/{project.id}")

    assert db.session.scalar(select(func.count()).select_from(model)) == 0


def test_deletion_removes_photo_files(owner_client, project, list_media_files):
    owner_client.delete(f"/projects/{project.id}")

    assert list_media_files() == []


def test_deletion_keeps_photos_of_other_projects(owner, owner_client, project):
    photo = create_photo(owner)
    create_step(create_project(owner), photo_ids=[photo.id])

    owner_client.delete(f"/projects/{project.id}")

    assert owner_client.get(f"/photos/{photo.id}").status_code == 200


def test_repeated_deletion_is_not_found(owner_client, project):
    owner_client.delete(f"/projects/{project.id}")

    response = owner_client.delete(f"/projects/{project.id}")

    assert get_error(response) == (404, "project_not_found")


def test_step_during_deletion_is_saved_or_not_found(owner_client, project, run_concurrently):
    responses = run_concurrently(
        lambda: owner_client.delete(f"/projects/{project.id}"),
        lambda: post_step(owner_client, project),
    )

    assert [response.status_code for response in responses] in ([204, 201], [204, 404])
