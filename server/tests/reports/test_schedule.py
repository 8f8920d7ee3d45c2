from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev.factories import create_user, save_record
from purlbook.reports.weeks import get_latest_due_week_start


@pytest.mark.parametrize(
    ("time_zone", "due_time", "expected_week_start"),
    [
        ("Asia/Seoul", "2027-01-11T00:00Z", "2027-01-04"),
        ("Asia/Kathmandu", "2027-01-11T03:15Z", "2027-01-04"),
        ("Pacific/Kiritimati", "2027-01-10T19:00Z", "2027-01-04"),
        ("Pacific/Pago_Pago", "2027-01-11T20:00Z", "2027-01-04"),
        # Daylight saving time in New York starts on 2027-03-14 and ends on 2027-11-07.
        ("America/New_York", "2027-03-08T14:00Z", "2027-03-01"),
        ("America/New_York", "2027-03-15T13:00Z", "2027-03-08"),
        ("America/New_York", "2027-11-08T14:00Z", "2027-11-01"),
    ],
)
def test_week_becomes_due_on_monday_at_nine_local_time(time_zone, due_time, expected_week_start):
    now = datetime.fromisoformat(due_time)

    week_start = get_latest_due_week_start(now, ZoneInfo(time_zone))
    earlier_week_start = get_latest_due_week_start(now - timedelta(seconds=1), ZoneInfo(time_zone))

    assert str(week_start) == expected_week_start
    assert week_start - earlier_week_start == timedelta(weeks=1)


@given(st.integers(1_700_000_000, 4_000_000_000), st.timezones())
def test_latest_due_week_became_due_within_the_last_seven_days(unix_time, time_zone):
    now = datetime.fromtimestamp(unix_time, UTC)

    week_start = get_latest_due_week_start(now, time_zone)

    due_time = datetime.fromisoformat(f"{week_start}T09:00") + timedelta(weeks=1)
    local_time = now.astimezone(time_zone).replace(tzinfo=None)
    assert due_time <= local_time < due_time + timedelta(weeks=1)


@pytest.mark.parametrize(
    ("run_times", "expected_weeks"),
    [
        (["19:59"], []),
        (["19:59", "20:00"], ["2027-01-04"]),
        (["19:59", "20:00", "20:15"], ["2027-01-04"]),
    ],
)
def test_auckland_user_gets_one_report_at_nine_local_time(
    run_job, list_report_weeks, run_times, expected_weeks
):
    user = create_user(time_zone="Pacific/Auckland")

    for run_time in run_times:
        run_job(f"2027-01-10T{run_time}Z")

    assert list_report_weeks(user) == expected_weeks


def test_run_skips_users_whose_time_zone_is_not_due(run_job, list_report_weeks):
    seoul_user = create_user(time_zone="Asia/Seoul")
    london_user = create_user(time_zone="Europe/London")

    run_job("2027-01-11T00:00Z")

    assert (list_report_weeks(seoul_user), list_report_weeks(london_user)) == (["2027-01-04"], [])


@pytest.mark.parametrize(
    ("created_at", "expected_weeks"),
    [
        ("2027-01-03T23:59+09:00", ["2027-01-04", "2026-12-28"]),
        ("2027-01-04T00:00+09:00", ["2027-01-04"]),
        ("2027-01-10T23:59+09:00", ["2027-01-04"]),
        ("2027-01-11T00:00+09:00", []),
    ],
)
def test_first_report_covers_the_local_week_of_account_creation(
    run_job, list_report_weeks, created_at, expected_weeks
):
    user = create_user(time_zone="Asia/Seoul", created_at=datetime.fromisoformat(created_at))

    run_job()

    assert list_report_weeks(user) == expected_weeks


def test_run_after_downtime_writes_every_missed_week(owner, run_job, list_report_weeks):
    run_job()

    run_job("2027-02-03T15:00Z")

    assert list_report_weeks(owner) == ["2027-01-25", "2027-01-18", "2027-01-11", "2027-01-04"]


def test_move_to_western_time_zone_does_not_repeat_the_week(run_job):
    user = create_user(time_zone="Asia/Seoul")
    run_job("2027-01-11T00:00Z")
    save_record(user, time_zone="America/Los_Angeles")

    results = [run_job("2027-01-11T01:00Z"), run_job("2027-01-11T17:00Z")]

    assert [result.report_count for result in results] == [0, 0]
