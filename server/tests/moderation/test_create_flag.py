from uuid import uuid4

import pytest

from dev.factories import create_block, create_project, save_record


def post_flag(client, project, **fields):
    return client.post("/flags", json={"projectId": str(project.id), "reason": "spam", **fields})


def test_flag_puts_project_in_queue(project, other_client, list_queue):
    post_flag(other_client, project)

    assert [item["project"]["title"] for item in list_queue()] == ["Beanies for sale"]


def test_repeated_flag_replaces_open_flag(project, other_client, list_queue):
    post_flag(other_client, project, reason="spam")

    post_flag(other_client, project, reason="copyright", note="A paid chart")

    expected_reason = {"reason": "copyright", "flagCount": 1, "notes": ["A paid chart"]}
    assert list_queue()[0]["reasons"] == [expected_reason]


def test_concurrent_flags_of_one_reporter_share_one_id(project, other_client, run_concurrently):
    responses = run_concurrently(*[lambda: post_flag(other_client, project)] * 2)

    assert responses[0].json["id"] == responses[1].json["id"]


def test_project_can_be_flagged_again_after_dismissal(
    project, other_client, editor_client, list_queue
):
    post_flag(other_client, project)
    editor_client.delete(f"/projects/{project.id}/flags")

    post_flag(other_client, project)

    assert list_queue()[0]["flagCount"] == 1


def test_blank_note_is_stored_as_null(project, other_client):
    response = post_flag(other_client, project, note=" \n ")

    assert response.json["note"] is None


@pytest.mark.parametrize(("field", "value"), [("reason", "ugly"), ("note", "x" * 201)])
def test_invalid_field_is_named(project, other_client, field, value):
    response = post_flag(other_client, project, **{field: value})

    assert list(response.json["error"]["fields"]) == [field]


def test_visitor_cannot_flag(project, visitor_client):
    assert post_flag(visitor_client, project).status_code == 401


def test_owner_cannot_flag_own_project(project, owner_client):
    response = post_flag(owner_client, project)

    assert response.json["error"]["code"] == "cannot_flag_own_project"


def test_unknown_project_is_not_found(project, other_client):
    assert post_flag(other_client, project, projectId=str(uuid4())).status_code == 404


def test_private_project_is_not_found(owner, other_client):
    assert post_flag(other_client, create_project(owner)).status_code == 404


def test_hidden_project_is_not_found(project, other_client):
    save_record(project, hidden=True)

    assert post_flag(other_client, project).status_code == 404


def test_project_of_blocker_is_not_found(project, owner, other_user, other_client):
    create_block(owner, other_user)

    assert post_flag(other_client, project).status_code == 404


def test_51st_flag_in_one_day_is_rate_limited(project, other_client):
    status_codes = [post_flag(other_client, project).status_code for _ in range(51)]

    assert status_codes == [201] * 50 + [429]


def test_rate_limit_ends_after_one_day(project, other_client, advance_time):
    for _ in range(50):
        post_flag(other_client, project)

    advance_time(days=1)

    assert post_flag(other_client, project).status_code == 201
