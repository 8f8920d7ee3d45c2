"""Reads a user's own reports. Titles and photos come from the diary as it is now."""

from datetime import date

from sqlalchemy import Select, func, select

from purlbook.api.pagination import Keyset
from purlbook.database import db
from purlbook.errors import NotFoundError
from purlbook.models import Photo, Project, Report, Step, User
from purlbook.models.step import TIMELINE_ORDER
from purlbook.reports.schemas import (
    ReportDetail,
    ReportPage,
    ReportPhoto,
    ReportResponse,
    ReportTotals,
    StoredReport,
)
from purlbook.reports.summaries import render_summary
from purlbook.reports.weeks import WEEK

REPORT_PAGE_SIZE = 30
MAX_PHOTO_COUNT = 60
REPORT_KEYSET = Keyset(Report.week_start)


def select_reports_with_title(user: User) -> Select[Report, str]:
    return (
        select(Report, Project.title)
        .outerjoin(Project, Project.id == Report.featured_project_id)
        .where(Report.user_id == user.id)
    )


def build_response(user: User, report: Report, featured_title: str | None) -> ReportResponse:
    summary = render_summary(report, featured_title, user.locale)
    return ReportResponse(**dict(StoredReport.model_validate(report)), summary=summary)


def list_reports(user: User, cursor: str | None) -> ReportPage:
    query = select_reports_with_title(user).add_columns(*REPORT_KEYSET.columns)
    rows, next_cursor = REPORT_KEYSET.load_page(query, cursor, REPORT_PAGE_SIZE)
    items = [build_response(user, row.Report, row.title) for row in rows]
    total_count = db.session.scalars(select(func.count()).where(Report.user_id == user.id)).one()
    return ReportPage(items=items, next_cursor=next_cursor, total_count=total_count)


def list_week_photos(user: User, week_start: date) -> list[ReportPhoto]:
    query = (
        select(Photo.id, Project.title.label("project_title"), Step.date)
        .join_from(Step, Photo, Photo.step_id == Step.id)
        .join(Project, Project.id == Step.project_id)
        .where(Step.owner_id == user.id, Step.date >= week_start, Step.date < week_start + WEEK)
        .order_by(*TIMELINE_ORDER, Photo.position)
        .limit(MAX_PHOTO_COUNT)
    )
    return [ReportPhoto.model_validate(row) for row in db.session.execute(query)]


def get_report(user: User, week_start: date) -> ReportDetail:
    query = select_reports_with_title(user)
    row = db.session.execute(query.where(Report.week_start == week_start)).one_or_none()
    if row is None:
        raise NotFoundError("report", week_start)

    report, featured_title = row
    previous_report = db.session.scalar(query.where(Report.week_start == week_start - WEEK))
    return ReportDetail(
        **dict(build_response(user, report, featured_title)),
        previous_week=ReportTotals.model_validate(previous_report) if previous_report else None,
        photos=list_week_photos(user, week_start),
    )
