"""Reconstructs the daily snapshots that the worker would have written for the seeded steps."""

from datetime import datetime, timedelta

from sqlalchemy import SQLColumnExpression, func, select

from purlbook.clock import get_utc_now
from purlbook.database import db
from purlbook.explore.jobs import SNAPSHOT_RETENTION, add_snapshot_rows
from purlbook.explore.window import WINDOW
from purlbook.explore.yarn_rankings import build_ranking
from purlbook.models import Project, Step, Yarn
from purlbook.models.trend_snapshot import TrendKind
from purlbook.visibility import is_project_public


def count_past_projects(key_column: SQLColumnExpression[str], time: datetime) -> dict[str, int]:
    rows = db.session.execute(
        select(key_column, func.count(Project.id.distinct()))
        .join_from(Project, Yarn)
        .join(Step, Step.project_id == Project.id)
        .where(is_project_public(), Step.created_at.between(time - WINDOW, time))
        .group_by(key_column)
    )
    return dict(rows.all())


def seed_trend_history() -> None:
    for days_ago in range(1, SNAPSHOT_RETENTION.days + 1):
        time = get_utc_now() - timedelta(days=days_ago)
        brand_ranking = build_ranking(count_past_projects(Yarn.brand_key, time))
        color_ranking = build_ranking(count_past_projects(Yarn.color_family, time))
        add_snapshot_rows(time.date(), TrendKind.BRAND, brand_ranking)
        add_snapshot_rows(time.date(), TrendKind.COLOR, color_ranking)
    db.session.commit()
