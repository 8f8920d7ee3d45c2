import pytest

from dev.factories import create_photo, create_project, create_step
from purlbook.reports.queries import REPORT_PAGE_SIZE


def create_step_photo_id(owner, project, step_date):
    photo_id = create_photo(owner).id
    create_step(project, date=step_date, photo_ids=[photo_id])
    return str(photo_id)


@pytest.mark.parametrize("url", ["/reports", "/reports/2027-01-04"])
def test_reports_require_sign_in(visitor_client, url):
    assert visitor_client.get(url).status_code == 401


def test_history_is_empty_before_the_first_monday(owner_client):
    response = owner_client.get("/reports")

    assert response.json == {"items": [], "nextCursor": None, "totalCount": 0}


def test_history_pages_hold_each_week_once_newest_first(owner_client, run_job):
    report_count = run_job("2027-10-04T09:00Z").report_count

    first_page = owner_client.get("/reports").json
    last_page = owner_client.get("/reports", query_string={"cursor": first_page["nextCursor"]}).json

    week_starts = [report["weekStart"] for report in first_page["items"] + last_page["items"]]
    assert week_starts == sorted(set(week_starts), reverse=True)
    assert (len(first_page["items"]), len(week_starts)) == (REPORT_PAGE_SIZE, report_count)


def test_history_holds_only_the_reports_of_the_caller(owner_client, other_user, run_job):
    run_job()

    page = owner_client.get("/reports").json

    assert (len(page["items"]), page["totalCount"]) == (1, 1)


def test_malformed_cursor_is_rejected(owner_client):
    response = owner_client.get("/reports?cursor=abc")

    assert (response.status_code, response.json["error"]["code"]) == (422, "invalid_cursor")


@pytest.mark.parametrize("week_start", ["2027-01-11", "2027-01-05", "0001-01-01", "9999-12-31"])
def test_date_without_a_report_is_not_found(owner_client, run_job, week_start):
    run_job()

    response = owner_client.get(f"/reports/{week_start}")

    assert (response.status_code, response.json["error"]["code"]) == (404, "report_not_found")


@pytest.mark.parametrize("week_start", ["latest", "2027-02-30", "2027-1-4"])
def test_malformed_week_start_is_rejected(owner_client, week_start):
    response = owner_client.get(f"/reports/{week_start}")

    assert (response.status_code, list(response.json["error"]["fields"])) == (422, ["weekStart"])


def test_first_report_has_no_previous_week(generate_report):
    assert generate_report()["previousWeek"] is None


def test_report_carries_the_totals_of_the_previous_week(owner, owner_client, run_job):
    create_step(create_project(owner, status="finished"), rows_added=40)
    run_job("2027-01-18T09:00Z")

    report = owner_client.get("/reports/2027-01-11").json

    assert report["previousWeek"] == {"stepsLogged": 1, "rowsKnitted": 40, "projectsFinished": 1}


def test_report_lists_the_step_photos_of_its_week_newest_first(owner, generate_report):
    project = create_project(owner, title="Cable Hat")
    create_step_photo_id(owner, project, "2027-01-03")
    sunday_photo_id = create_step_photo_id(owner, project, "2027-01-10")
    monday_photo_id = create_step_photo_id(owner, project, "2027-01-04")
    create_step_photo_id(owner, project, "2027-01-11")

    assert generate_report()["photos"] == [
        {"id": sunday_photo_id, "projectTitle": "Cable Hat", "date": "2027-01-10"},
        {"id": monday_photo_id, "projectTitle": "Cable Hat", "date": "2027-01-04"},
    ]


def test_report_omits_the_photos_of_other_users(other_user, generate_report):
    create_step_photo_id(other_user, create_project(other_user), "2027-01-04")

    assert generate_report()["photos"] == []


def test_report_omits_the_photos_of_a_deleted_project(owner, owner_client, run_job):
    project = create_project(owner)
    create_step_photo_id(owner, project, "2027-01-04")
    run_job()

    owner_client.delete(f"/projects/{project.id}")

    assert owner_client.get("/reports/2027-01-04").json["photos"] == []
