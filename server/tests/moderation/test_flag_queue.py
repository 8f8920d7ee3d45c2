from datetime import UTC, datetime

import pytest

from dev.factories import create_block, create_public_project, save_record


def test_flags_of_one_project_are_one_item(project, create_flag, list_queue):
    create_flag(project, "spam")
    create_flag(project, "copyright")

    assert [item["flagCount"] for item in list_queue()] == [2]


def test_most_frequent_reason_is_first(project, create_flag, list_queue):
    for reason in ["copyright", "spam", "spam"]:
        create_flag(project, reason)

    assert list_queue()[0]["reasons"] == [
        {"reason": "spam", "flagCount": 2, "notes": []},
        {"reason": "copyright", "flagCount": 1, "notes": []},
    ]


def test_reason_carries_its_three_newest_notes(project, create_flag, list_queue):
    for note in ["first", "second", "third", "fourth", None]:
        create_flag(project, note=note)

    assert list_queue()[0]["reasons"][0]["notes"] == ["fourth", "third", "second"]


def test_most_recently_flagged_project_is_first(owner, create_flag, list_queue):
    hat = create_public_project(owner, title="Hat")
    scarf = create_public_project(owner, title="Scarf")
    for project in [hat, scarf, hat]:
        create_flag(project)

    assert [item["project"]["title"] for item in list_queue()] == ["Hat", "Scarf"]


def test_private_project_leaves_queue(project, create_flag, list_queue):
    create_flag(project)

    save_record(project, visibility="private")

    assert list_queue() == []


def test_project_returns_to_queue_when_public_again(project, owner_client, create_flag, list_queue):
    create_flag(project)
    owner_client.patch(f"/projects/{project.id}", json={"visibility": "private"})

    owner_client.patch(f"/projects/{project.id}", json={"visibility": "public"})

    assert len(list_queue()) == 1


def test_queue_ignores_blocks(project, owner, editor, create_flag, list_queue):
    create_flag(project)

    create_block(owner, editor)

    assert len(list_queue()) == 1


def test_blocked_editor_can_open_flagged_project(
    project, owner, editor, editor_client, create_flag
):
    create_flag(project)

    create_block(owner, editor)

    assert editor_client.get(f"/projects/{project.id}").status_code == 200


def test_dismissal_removes_only_that_project(
    owner, project, editor_client, create_flag, list_queue
):
    create_flag(project)
    create_flag(create_public_project(owner, title="Scarf"))

    editor_client.delete(f"/projects/{project.id}/flags")

    assert [item["project"]["title"] for item in list_queue()] == ["Scarf"]


def test_dismissal_leaves_project_public(project, editor_client, visitor_client, create_flag):
    create_flag(project)

    editor_client.delete(f"/projects/{project.id}/flags")

    assert visitor_client.get(f"/projects/{project.id}").status_code == 200


def test_dismissal_of_private_project_is_not_found(project, editor_client):
    save_record(project, visibility="private")

    assert editor_client.delete(f"/projects/{project.id}/flags").status_code == 404


@pytest.fixture
def long_queue_ids(owner, create_flag):
    projects = [create_public_project(owner) for _ in range(21)]
    for project in projects:
        create_flag(project, created_at=datetime(2027, 1, 4, tzinfo=UTC))
    return sorted(str(project.id) for project in projects)


def test_pages_hold_each_project_once(editor_client, long_queue_ids):
    first_page = editor_client.get("/flags").json
    second_page = editor_client.get(f"/flags?cursor={first_page['nextCursor']}").json

    items = first_page["items"] + second_page["items"]
    assert sorted(item["project"]["id"] for item in items) == long_queue_ids


def test_total_count_covers_all_pages(editor_client, long_queue_ids):
    assert editor_client.get("/flags").json["totalCount"] == len(long_queue_ids)
