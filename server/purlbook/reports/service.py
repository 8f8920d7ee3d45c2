"""Writes the missing and outdated reports of a batch of users, in one transaction."""

from collections.abc import Sequence
from dataclasses import dataclass, fields
from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select, true
from sqlalchemy.dialects.postgresql import insert

from purlbook.database import db
from purlbook.dependencies import PushPayload, get_dependencies
from purlbook.models import Report, User
from purlbook.reports.activity import load_week_activity
from purlbook.reports.figures import ReportFigures, compute_figures
from purlbook.reports.weeks import WEEK, get_week_start, list_week_starts

LATEST_REPORT = (
    select(Report.week_start, Report.diary_updated_at)
    .where(Report.user_id == User.id)
    .order_by(Report.week_start.desc())
    .limit(1)
    .lateral()
)
IS_LATEST_REPORT_OUTDATED = LATEST_REPORT.c.diary_updated_at != User.diary_updated_at

RECOMPUTED_COLUMN_NAMES = ["diary_updated_at", *(field.name for field in fields(ReportFigures))]
INSERT_STATEMENT = insert(Report)
# With RETURNING, SQLAlchemy sends a list of rows as one statement instead of one per row.
UPSERT_STATEMENT = INSERT_STATEMENT.on_conflict_do_update(
    index_elements=["user_id", "week_start"],
    set_={name: INSERT_STATEMENT.excluded[name] for name in RECOMPUTED_COLUMN_NAMES},
).returning(Report.id)


@dataclass(frozen=True)
class ReportPlan:
    """The weeks to compute for one user."""

    user_id: UUID
    diary_updated_at: datetime
    week_starts: list[date]
    should_notify: bool


def lock_users(user_ids: Sequence[UUID]) -> Sequence[UUID]:
    """Lock the users that no other worker or diary write has locked, and return their ids."""
    query = select(User.id).where(User.id.in_(user_ids))
    return db.session.scalars(query.with_for_update(key_share=True, skip_locked=True)).all()


def load_plans(user_ids: Sequence[UUID], due_week_start: date) -> list[ReportPlan]:
    query = (
        select(User.id, User.time_zone, User.created_at, User.diary_updated_at, User.notify_reports)
        .add_columns(LATEST_REPORT.c.week_start.label("latest_week_start"))
        .add_columns(IS_LATEST_REPORT_OUTDATED.label("is_latest_report_outdated"))
        .outerjoin_from(User, LATEST_REPORT, true())
        .where(User.id.in_(user_ids))
    )

    plans = []
    for user in db.session.execute(query):
        if user.latest_week_start is None:
            first_week_start = get_week_start(user.created_at, ZoneInfo(user.time_zone))
        else:
            first_week_start = user.latest_week_start + WEEK
        week_starts = list_week_starts(first_week_start, due_week_start)
        should_notify = user.notify_reports and due_week_start in week_starts

        if user.is_latest_report_outdated:
            week_starts.append(user.latest_week_start)
        plans.append(ReportPlan(user.id, user.diary_updated_at, week_starts, should_notify))
    return plans


def upsert_reports(plans: Sequence[ReportPlan], week_start: date) -> None:
    activities_by_user_id = load_week_activity([plan.user_id for plan in plans], week_start)
    reports = [
        {
            "user_id": plan.user_id,
            "week_start": week_start,
            "diary_updated_at": plan.diary_updated_at,
            **vars(compute_figures(activities_by_user_id[plan.user_id])),
        }
        for plan in plans
    ]
    db.session.connection().execute(UPSERT_STATEMENT, reports)


def write_reports(user_ids: Sequence[UUID], due_week_start: date) -> int:
    """Commit the reports of `user_ids` up to `due_week_start`, and return how many were written.

    The plans are read after the lock, so they include what another worker has just committed.
    """
    plans = load_plans(lock_users(user_ids), due_week_start)

    for week_start in {week_start for plan in plans for week_start in plan.week_starts}:
        upsert_reports([plan for plan in plans if week_start in plan.week_starts], week_start)

    push_gateway = get_dependencies().push_gateway
    for plan in plans:
        if plan.should_notify:
            push_gateway.send(plan.user_id, PushPayload(due_week_start))

    db.session.commit()
    return sum(len(plan.week_starts) for plan in plans)
