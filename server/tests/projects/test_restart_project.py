import pytest

from dev.factories import create_project, create_step
from tests.support.requests import post_step


@pytest.fixture
def project(owner):
    return create_project(owner, status="frogged", rows_total=200)


def restart_project(client, project):
    return client.post(f"/projects/{project.id}/restart")


def test_restart_zeroes_rows(owner_client, project):
    create_step(project, rows_added=80)

    assert restart_project(owner_client, project).json["rowsDone"] == 0


def test_restart_keeps_timeline(owner_client, project):
    create_step(project, rows_added=80)

    assert restart_project(owner_client, project).json["stepCount"] == 1


def test_repeated_restart_keeps_new_rows(owner_client, project):
    restart_project(owner_client, project)
    post_step(owner_client, project, rowsAdded=30)

    assert restart_project(owner_client, project).json["rowsDone"] == 30


def test_deleting_step_from_before_restart_keeps_new_rows(owner_client, project):
    old_step = create_step(project, rows_added=20)
    restart_project(owner_client, project)
    post_step(owner_client, project, rowsAdded=30)

    response = owner_client.delete(f"/steps/{old_step.id}")

    assert response.json["project"]["rowsDone"] == 30


def test_deleting_step_from_after_restart_subtracts_its_rows(owner_client, project):
    restart_project(owner_client, project)
    step_id = post_step(owner_client, project, rowsAdded=30).json["id"]

    response = owner_client.delete(f"/steps/{step_id}")

    assert response.json["project"]["rowsDone"] == 0
