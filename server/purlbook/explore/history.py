"""Compares live rankings with the snapshots of earlier weeks."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta

from sqlalchemy import select

from purlbook.database import db
from purlbook.explore.schemas import Trend, TrendPoint
from purlbook.explore.window import COMPARISON_DAYS_AGO, HISTORY_DAYS_AGO
from purlbook.explore.yarn_rankings import RankingEntry
from purlbook.models import TrendSnapshot
from purlbook.models.trend_snapshot import TrendKind


@dataclass(frozen=True)
class TrendHistory:
    # The members of HISTORY_DAYS_AGO that have a snapshot, oldest first.
    recorded_days_ago: list[int]
    # By key and age in days. A brand has no row on a day on which it had no project.
    snapshots: dict[tuple[str, int], TrendSnapshot]

    @property
    def has_comparison(self) -> bool:
        return COMPARISON_DAYS_AGO in self.recorded_days_ago

    def get_project_count(self, key: str, days_ago: int) -> int:
        snapshot = self.snapshots.get((key, days_ago))
        return snapshot.project_count if snapshot else 0

    def build_trend(self, entry: RankingEntry) -> Trend:
        has_projects = entry.project_count > 0
        had_projects = self.get_project_count(entry.key, COMPARISON_DAYS_AGO) > 0
        rank_change = None
        if has_projects and had_projects:
            rank_change = self.snapshots[entry.key, COMPARISON_DAYS_AGO].rank - entry.rank

        return Trend(
            rank=entry.rank,
            project_count=entry.project_count,
            rank_change=rank_change,
            is_new=self.has_comparison and has_projects and not had_projects,
        )

    def build_points(self, entry: RankingEntry) -> list[TrendPoint]:
        if not self.recorded_days_ago:
            return []

        points = [
            TrendPoint(days_ago=days_ago, project_count=self.get_project_count(entry.key, days_ago))
            for days_ago in self.recorded_days_ago
        ]
        return [*points, TrendPoint(days_ago=0, project_count=entry.project_count)]


def load_history(kind: TrendKind, entries: Sequence[RankingEntry], today: date) -> TrendHistory:
    is_history_day = TrendSnapshot.day.in_(
        [today - timedelta(days=days_ago) for days_ago in HISTORY_DAYS_AGO]
    )
    # Every snapshot has color rows, even when the community has no project.
    recorded_days = db.session.scalars(
        select(TrendSnapshot.day)
        .where(is_history_day, TrendSnapshot.kind == TrendKind.COLOR)
        .distinct()
        .order_by(TrendSnapshot.day)
    )
    snapshots = db.session.scalars(
        select(TrendSnapshot).where(
            is_history_day,
            TrendSnapshot.kind == kind,
            TrendSnapshot.key.in_([entry.key for entry in entries]),
        )
    )
    return TrendHistory(
        recorded_days_ago=[(today - day).days for day in recorded_days],
        snapshots={(row.key, (today - row.day).days): row for row in snapshots},
    )
