from dev.factories import create_photo, create_project, create_step
from tests.support.requests import post_step
from tests.support.responses import get_error


def delete_step(client, step):
    return client.delete(f"/steps/{step.id}")


def test_deletion_subtracts_rows(owner, owner_client):
    step = create_step(create_project(owner, rows_done=100), rows_added=20)

    assert delete_step(owner_client, step).json["project"]["rowsDone"] == 100


def test_deletion_removes_photo_files(owner, owner_client, list_media_files):
    step = create_step(create_project(owner), photo_ids=[create_photo(owner).id])

    delete_step(owner_client, step)

    assert list_media_files() == []


def test_last_step_at_returns_to_previous_step(owner, owner_client):
    project = create_project(owner)
    previous_step = post_step(owner_client, project).json

    response = delete_step(owner_client, create_step(project))

    assert response.json["project"]["lastStepAt"] == previous_step["createdAt"]


def test_last_step_at_returns_to_creation_time_without_steps(owner, owner_client):
    project = delete_step(owner_client, create_step(create_project(owner))).json["project"]

    assert project["lastStepAt"] == project["createdAt"]


def test_repeated_deletion_is_not_found(owner, owner_client):
    step = create_step(create_project(owner))
    delete_step(owner_client, step)

    assert get_error(delete_step(owner_client, step)) == (404, "step_not_found")


def test_concurrent_deletions_subtract_rows_once(owner, owner_client, run_concurrently):
    step = create_step(create_project(owner, rows_done=100), rows_added=20)

    run_concurrently(*[lambda: delete_step(owner_client, step)] * 2)

    assert owner_client.get(f"/projects/{step.project_id}").json["rowsDone"] == 100
