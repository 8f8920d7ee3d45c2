"""Calendar arithmetic of report weeks, which run from Monday to Sunday in a user's time zone."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

WEEK = timedelta(weeks=1)
REPORT_TIME = time(9)


def get_week_start(timestamp: datetime, time_zone: ZoneInfo) -> date:
    local_date = timestamp.astimezone(time_zone).date()
    return local_date - timedelta(days=local_date.weekday())


def get_week_end_time(week_start: date, time_zone: ZoneInfo) -> datetime:
    """Return the first instant after the week."""
    return datetime.combine(week_start + WEEK, time.min, time_zone)


def get_latest_due_week_start(now: datetime, time_zone: ZoneInfo) -> date:
    """Return the Monday of the latest week whose report is due at `now`."""
    current_week_start = get_week_start(now, time_zone)
    is_previous_week_due = now >= datetime.combine(current_week_start, REPORT_TIME, time_zone)
    return current_week_start - (WEEK if is_previous_week_due else 2 * WEEK)


def list_week_starts(first_week_start: date, last_week_start: date) -> list[date]:
    """Return the Mondays of an inclusive range, which is empty if the bounds are reversed."""
    week_count = (last_week_start - first_week_start) // WEEK + 1
    return [first_week_start + index * WEEK for index in range(week_count)]
