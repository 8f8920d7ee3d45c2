"""Reads one week of diary activity for a batch of users, in two statements."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import func, select

from purlbook.database import db
from purlbook.models import Project, Step
from purlbook.models.enums import ProjectStatus
from purlbook.reports.figures import ProjectActivity
from purlbook.reports.weeks import WEEK


def load_week_activity(
    user_ids: Sequence[UUID], week_start: date
) -> dict[UUID, list[ProjectActivity]]:
    """Map each of `user_ids` to its activity, by step `date` and project `end_date`."""
    project_columns = (Project.owner_id, Project.id, Project.color_families)
    finished_projects_query = select(*project_columns).where(
        Project.owner_id.in_(user_ids),
        Project.status == ProjectStatus.FINISHED,
        Project.end_date >= week_start,
        Project.end_date < week_start + WEEK,
    )
    daily_totals_query = (
        select(*project_columns, Step.date, func.count(), func.sum(Step.rows_added))
        .join(Step)
        .where(Step.owner_id.in_(user_ids), Step.date >= week_start, Step.date < week_start + WEEK)
        # Without this redundant condition, PostgreSQL may hash all projects for each batch.
        .where(Project.owner_id.in_(user_ids))
        .group_by(Project.id, Step.date)
    )

    activities: dict[UUID, dict[UUID, ProjectActivity]] = defaultdict(dict)
    for user_id, project_id, color_families in db.session.execute(finished_projects_query):
        activities[user_id][project_id] = ProjectActivity(
            project_id, color_families, is_finished=True
        )
    for daily_total in db.session.execute(daily_totals_query):
        user_id, project_id, color_families, step_date, step_count, row_count = daily_total
        activity = activities[user_id].setdefault(
            project_id, ProjectActivity(project_id, color_families)
        )
        activity.step_count += step_count
        activity.rows_by_day[step_date.weekday()] = row_count or 0

    return {user_id: list(activities[user_id].values()) for user_id in user_ids}
