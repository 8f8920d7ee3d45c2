from dev.factories import create_project, create_step


def test_timeline_orders_by_date_then_creation_time(owner, owner_client):
    project = create_project(owner)
    create_step(project, date="2027-01-04", note="Morning")
    create_step(project, date="2027-01-04", note="Evening")
    create_step(project, date="2026-12-18", note="Backdated")

    steps = owner_client.get(f"/projects/{project.id}/steps").json["items"]

    assert [step["note"] for step in steps] == ["Evening", "Morning", "Backdated"]


def test_timeline_omits_steps_of_other_projects(owner, owner_client):
    create_step(create_project(owner))

    assert owner_client.get(f"/projects/{create_project(owner).id}/steps").json["items"] == []


def test_pages_hold_each_step_once_when_timestamps_are_equal(
    owner, owner_client, monkeypatch, time_machine
):
    monkeypatch.setattr("purlbook.steps.queries.STEP_PAGE_SIZE", 2)
    time_machine.move_to("2027-01-04T12:00:00+00:00", tick=False)
    project = create_project(owner)
    expected_ids = sorted((str(create_step(project).id) for _ in range(4)), reverse=True)
    url = f"/projects/{project.id}/steps"

    first_page = owner_client.get(url).json
    second_page = owner_client.get(url, query_string={"cursor": first_page["nextCursor"]}).json

    assert [step["id"] for step in first_page["items"] + second_page["items"]] == expected_ids


def test_full_last_page_has_no_next_cursor(owner, owner_client, monkeypatch):
    monkeypatch.setattr("purlbook.steps.queries.STEP_PAGE_SIZE", 1)
    step = create_step(create_project(owner))

    assert owner_client.get(f"/projects/{step.project_id}/steps").json["nextCursor"] is None
