"""The scheduled job that finds the users whose reports are due, in batches of bounded size."""

import logging
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo, ZoneInfoNotFoundError

from sqlalchemy import or_, select, true

from purlbook.clock import get_utc_now
from purlbook.database import db
from purlbook.models import User
from purlbook.reports.service import IS_LATEST_REPORT_OUTDATED, LATEST_REPORT, write_reports
from purlbook.reports.weeks import get_latest_due_week_start, get_week_end_time

USER_BATCH_SIZE = 250

logger = logging.getLogger(__name__)


@dataclass
class JobResult:
    report_count: int = 0
    failure_count: int = 0


def iterate_due_batches(time_zone: ZoneInfo, due_week_start: date) -> Iterator[Sequence[UUID]]:
    """Yield the ids of the users in `time_zone` whose latest report is missing or outdated."""
    query = (
        select(User.id)
        .outerjoin(LATEST_REPORT, true())
        .where(
            User.time_zone == time_zone.key,
            User.created_at < get_week_end_time(due_week_start, time_zone),
            or_(
                LATEST_REPORT.c.week_start.is_(None),
                LATEST_REPORT.c.week_start < due_week_start,
                IS_LATEST_REPORT_OUTDATED,
            ),
        )
        .order_by(User.id)
        .limit(USER_BATCH_SIZE)
    )

    user_ids = db.session.scalars(query).all()
    while user_ids:
        yield user_ids
        user_ids = db.session.scalars(query.where(User.id > user_ids[-1])).all()


def process_batch(user_ids: Sequence[UUID], due_week_start: date, result: JobResult) -> None:
    """Write a batch. If it fails, retry each user alone, so one failure affects one user."""
    try:
        result.report_count += write_reports(user_ids, due_week_start)
    except Exception:
        db.session.rollback()
        if len(user_ids) == 1:
            logger.exception("report of user %s for week %s failed", user_ids[0], due_week_start)
            result.failure_count += 1
            return
        for user_id in user_ids:
            process_batch([user_id], due_week_start, result)


def generate_reports(now: datetime | None = None) -> JobResult:
    """Write every report that is due at `now`. The next run retries a failed or locked user."""
    now = now or get_utc_now()
    result = JobResult()

    for time_zone_name in db.session.scalars(select(User.time_zone).distinct()).all():
        try:
            time_zone = ZoneInfo(time_zone_name)
        except ZoneInfoNotFoundError:
            logger.exception("time zone %s is not in this host's tzdata", time_zone_name)
            result.failure_count += 1
            continue

        due_week_start = get_latest_due_week_start(now, time_zone)
        for user_ids in iterate_due_batches(time_zone, due_week_start):
            process_batch(user_ids, due_week_start, result)
    return result
