from datetime import UTC, datetime

import pytest

from purlbook.reports.job import generate_reports


@pytest.fixture(autouse=True)
def move_clock_to_report_week(time_machine):
    """Records default to Wednesday of the week that starts on Monday, 2027-01-04."""
    time_machine.move_to(datetime(2027, 1, 6, 12, tzinfo=UTC))


@pytest.fixture
def run_job():
    """Run the job, by default at the time when the week of 2027-01-04 is due in UTC."""
    return lambda now="2027-01-11T09:00Z": generate_reports(datetime.fromisoformat(now))


@pytest.fixture
def generate_report(run_job, owner_client):
    """Run the job and return the owner's report for the week of 2027-01-04."""

    def generate_and_get_report():
        run_job()
        return owner_client.get("/reports/2027-01-04").json

    return generate_and_get_report


@pytest.fixture
def list_report_weeks(create_client):
    def list_week_starts(user):
        return [report["weekStart"] for report in create_client(user).get("/reports").json["items"]]

    return list_week_starts
