from functools import partial
from itertools import permutations

import pytest
from sqlalchemy import func, select

from dev.factories import create_block, create_public_project, create_user
from purlbook.database import db
from purlbook.likes.service import like_project
from purlbook.models import Like, Project

TOGGLE_COUNT = 10


@pytest.fixture
def projects(owner, other_user):
    """Projects of `other_user` that `owner` likes."""
    projects = [create_public_project(other_user) for _ in range(3)]
    for project in projects:
        like_project(owner, project.id)
    return projects


def toggle_like(client, project):
    """Unlike and like `project` repeatedly, and return the set of response statuses."""
    url = f"/projects/{project.id}/like"
    return {send(url).status_code for send in [client.delete, client.post] * TOGGLE_COUNT}


def list_like_counts():
    """Return `like_count` and the number of like rows of each project."""
    row_count = select(func.count()).where(Like.project_id == Project.id).scalar_subquery()
    return db.session.execute(select(Project.like_count, row_count)).all()


def test_likes_of_the_user_during_deletion_do_not_count(owner_client, projects, run_concurrently):
    toggles = [partial(toggle_like, owner_client, project) for project in projects]

    run_concurrently(partial(owner_client.delete, "/me"), *toggles)

    assert list_like_counts() == [(0, 0)] * len(projects)


def test_likes_of_another_user_during_deletion_count(
    owner_client, editor_client, projects, run_concurrently
):
    toggles = [partial(toggle_like, editor_client, project) for project in projects]

    run_concurrently(partial(owner_client.delete, "/me"), *toggles)

    assert list_like_counts() == [(1, 1)] * len(projects)


def test_like_of_a_project_that_is_being_deleted_succeeds_or_is_not_found(
    owner, owner_client, other_client, run_concurrently
):
    project = create_public_project(owner)

    _, statuses = run_concurrently(
        partial(owner_client.delete, "/me"), partial(toggle_like, other_client, project)
    )

    assert statuses <= {200, 404}


def test_users_who_like_and_block_each_other_are_deleted_without_deadlock(
    create_client, run_concurrently
):
    users = [create_user() for _ in range(6)]
    project_by_user = {user: create_public_project(user) for user in users}
    for user, other_user in permutations(users, 2):
        like_project(user, project_by_user[other_user].id)
    for user, other_user in permutations(users, 2):
        create_block(user, other_user)
    deletions = [partial(create_client(user).delete, "/me") for user in users]

    responses = run_concurrently(*deletions)

    assert {response.status_code for response in responses} == {204}


def test_concurrent_deletions_of_one_user_decrement_once(
    owner_client, editor, projects, run_concurrently
):
    for project in projects:
        like_project(editor, project.id)

    run_concurrently(*[partial(owner_client.delete, "/me")] * 3)

    assert list_like_counts() == [(1, 1)] * len(projects)
