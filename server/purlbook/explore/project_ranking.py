"""Ranks projects by the likes given in the window, without counting every like.

The projects with the highest upper bounds (`RecentLikeBound`) are counted first. Their 20th
highest count is a threshold: a project whose bound is below it cannot be in the top 20, so only
the others are counted. A loose bound makes the query slower and never changes its result.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ScalarSelect, func, select

from purlbook.database import db
from purlbook.explore.window import WINDOW
from purlbook.models import Like, Project, RecentLikeBound, User
from purlbook.visibility import is_project_listed_for

TOP_PROJECT_COUNT = 20
# Above TOP_PROJECT_COUNT, so that a few loose bounds do not lower the threshold.
THRESHOLD_SAMPLE_SIZE = 40


def select_recent_like_count(now: datetime) -> ScalarSelect[int]:
    """Select the exact count for each RecentLikeBound row of the enclosing statement."""
    return (
        select(func.count())
        .where(Like.project_id == RecentLikeBound.project_id, Like.created_at >= now - WINDOW)
        .correlate(RecentLikeBound)
        .scalar_subquery()
    )


def rank_projects(viewer: User | None, now: datetime) -> dict[UUID, int]:
    """Return the recent like count of each top project by its id, in rank order."""
    like_count = select_recent_like_count(now).label("recent_like_count")
    listed_projects = (
        select(Project.id, like_count).join(RecentLikeBound).where(is_project_listed_for(viewer))
    )

    sample = db.session.execute(
        listed_projects.order_by(RecentLikeBound.max_like_count.desc()).limit(THRESHOLD_SAMPLE_SIZE)
    )
    sample_counts = sorted((row.recent_like_count for row in sample), reverse=True)
    threshold = min(sample_counts[:TOP_PROJECT_COUNT], default=0)

    rows = db.session.execute(
        listed_projects.where(RecentLikeBound.max_like_count >= threshold)
        .order_by(like_count.desc(), Project.last_step_at.desc(), Project.id.desc())
        .limit(TOP_PROJECT_COUNT)
    )
    return {row.id: row.recent_like_count for row in rows if row.recent_like_count > 0}
