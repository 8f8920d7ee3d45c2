from unittest.mock import ANY

import pytest

from dev.factories import create_project, create_public_project


@pytest.fixture
def hide_project(editor_client):
    return lambda project: editor_client.put(f"/projects/{project.id}/hidden")


@pytest.fixture
def unhide_project(editor_client):
    return lambda project: editor_client.delete(f"/projects/{project.id}/hidden")


@pytest.mark.parametrize("client_name", ["visitor_client", "other_client", "editor_client"])
def test_hidden_project_is_not_found(request, project, create_flag, hide_project, client_name):
    client = request.getfixturevalue(client_name)
    create_flag(project)

    hide_project(project)

    assert client.get(f"/projects/{project.id}").status_code == 404


def test_owner_sees_reasons_of_open_flags(project, owner_client, create_flag, hide_project):
    for reason in ["spam", "copyright", "spam"]:
        create_flag(project, reason)

    hide_project(project)

    response = owner_client.get(f"/projects/{project.id}")
    assert response.json["hiddenReasons"] == ["copyright", "spam"]


def test_dismissed_flag_is_not_a_reason(
    project, owner_client, editor_client, create_flag, hide_project
):
    create_flag(project, "copyright")
    editor_client.delete(f"/projects/{project.id}/flags")
    create_flag(project, "spam")

    hide_project(project)

    assert owner_client.get(f"/projects/{project.id}").json["hiddenReasons"] == ["spam"]


def test_project_without_flags_is_hidden_for_other_reason(project, owner_client, hide_project):
    hide_project(project)

    assert owner_client.get(f"/projects/{project.id}").json["hiddenReasons"] == ["other"]


def test_concurrent_hides_keep_reasons(
    project, owner_client, create_flag, hide_project, run_concurrently
):
    create_flag(project, "spam")

    run_concurrently(*[lambda: hide_project(project)] * 2)

    assert owner_client.get(f"/projects/{project.id}").json["hiddenReasons"] == ["spam"]


def test_hiding_increments_revision(project, owner_client, hide_project):
    expected_revision = project.revision + 1

    hide_project(project)

    assert owner_client.get(f"/projects/{project.id}").json["revision"] == expected_revision


def test_private_project_cannot_be_hidden(owner, hide_project):
    assert hide_project(create_project(owner)).status_code == 404


def test_toggling_visibility_does_not_unhide(project, owner_client, visitor_client, hide_project):
    url = f"/projects/{project.id}"
    hide_project(project)

    owner_client.patch(url, json={"visibility": "private"})
    owner_client.patch(url, json={"visibility": "public"})

    assert visitor_client.get(url).status_code == 404


def test_unhidden_project_is_public(project, visitor_client, hide_project, unhide_project):
    hide_project(project)

    unhide_project(project)

    assert visitor_client.get(f"/projects/{project.id}").status_code == 200


def test_unhiding_clears_reasons(project, owner_client, hide_project, unhide_project):
    hide_project(project)

    unhide_project(project)

    assert owner_client.get(f"/projects/{project.id}").json["hiddenReasons"] == []


def test_unhiding_keeps_private_project_private(
    project, owner_client, visitor_client, hide_project, unhide_project
):
    hide_project(project)
    owner_client.patch(f"/projects/{project.id}", json={"visibility": "private"})

    unhide_project(project)

    assert visitor_client.get(f"/projects/{project.id}").status_code == 404


def test_unhiding_does_not_reopen_flags(
    project, create_flag, hide_project, unhide_project, list_queue
):
    create_flag(project)
    hide_project(project)

    unhide_project(project)

    assert list_queue() == []


def test_hidden_list_holds_only_the_flag_record(
    project, owner, editor_client, create_flag, hide_project
):
    create_flag(project, "spam")

    hide_project(project)

    assert editor_client.get("/projects/hidden").json["items"] == [
        {
            "id": str(project.id),
            "title": "Beanies for sale",
            "ownerNickname": owner.nickname,
            "reasons": ["spam"],
            "hiddenAt": ANY,
        }
    ]


def test_hidden_list_pages_from_most_recently_hidden(owner, editor_client, hide_project):
    titles = [f"Hat {number}" for number in range(21)]
    for title in titles:
        hide_project(create_public_project(owner, title=title))

    first_page = editor_client.get("/projects/hidden").json
    second_page = editor_client.get(f"/projects/hidden?cursor={first_page['nextCursor']}").json

    assert [item["title"] for item in first_page["items"] + second_page["items"]] == titles[::-1]
