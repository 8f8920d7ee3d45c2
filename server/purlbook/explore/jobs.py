"""The scheduled jobs of Explore. Their table locks block writers, but not readers."""

from collections.abc import Sequence
from dataclasses import asdict
from datetime import date, timedelta

from sqlalchemy import delete, exists, select, text, update

from purlbook.clock import get_utc_now
from purlbook.database import db
from purlbook.explore.project_ranking import select_recent_like_count
from purlbook.explore.window import HISTORY_DAYS_AGO
from purlbook.explore.yarn_rankings import RankingEntry, rank_brands, rank_colors
from purlbook.models import RecentLikeBound, TrendSnapshot
from purlbook.models.trend_snapshot import TrendKind

SNAPSHOT_RETENTION = timedelta(days=max(HISTORY_DAYS_AGO))


def add_snapshot_rows(day: date, kind: TrendKind, ranking: Sequence[RankingEntry]) -> None:
    db.session.add_all(TrendSnapshot(day=day, kind=kind, **asdict(entry)) for entry in ranking)


def write_trend_snapshot() -> None:
    """Record today's rankings unless they are recorded, and delete expired snapshots."""
    now = get_utc_now()
    today = now.date()

    # The lock makes a second worker wait, and then find the snapshot of the first.
    db.session.execute(text("LOCK TABLE trend_snapshots IN EXCLUSIVE MODE"))
    if not db.session.scalar(select(exists().where(TrendSnapshot.day == today))):
        add_snapshot_rows(today, TrendKind.BRAND, rank_brands(now))
        add_snapshot_rows(today, TrendKind.COLOR, rank_colors(now))

    db.session.execute(delete(TrendSnapshot).where(TrendSnapshot.day < today - SNAPSHOT_RETENTION))
    db.session.commit()


def tighten_like_bounds() -> None:
    """Lower each RecentLikeBound to the exact count, and delete those that reach 0."""
    like_count = select_recent_like_count(get_utc_now())

    # Without the lock, the update could overwrite the increment of a like that it did not count.
    db.session.execute(text("LOCK TABLE recent_like_bounds IN EXCLUSIVE MODE"))
    db.session.execute(
        update(RecentLikeBound)
        .where(RecentLikeBound.max_like_count > like_count)
        .values(max_like_count=like_count)
    )
    db.session.execute(delete(RecentLikeBound).where(RecentLikeBound.max_like_count == 0))
    db.session.commit()
