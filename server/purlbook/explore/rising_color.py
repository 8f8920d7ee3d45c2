"""Finds the color family that gained the most since the comparison day."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from fractions import Fraction

from sqlalchemy import func, select

from purlbook.database import db
from purlbook.explore.history import TrendHistory
from purlbook.explore.schemas import RisingColor
from purlbook.explore.window import COMPARISON_DAYS_AGO, is_project_counted
from purlbook.explore.yarn_rankings import RankingEntry
from purlbook.models import Project, User
from purlbook.models.enums import ColorFamily
from purlbook.projects.queries import load_project_cards
from purlbook.projects.schemas import ProjectCard
from purlbook.projects.subqueries import NEWEST_PHOTO_ID
from purlbook.visibility import is_project_listed_for

EXAMPLE_PROJECT_COUNT = 3
EXAMPLE_CANDIDATE_COUNT = 20


def compute_shares(count_by_family: Mapping[str, int]) -> dict[str, Fraction]:
    total_count = sum(count_by_family.values()) or 1
    return {family: Fraction(count, total_count) for family, count in count_by_family.items()}


def find_rising_family(counts: Mapping[str, int], previous_counts: Mapping[str, int]) -> str | None:
    """Return the family with the largest gain in share, among those that also gained projects.

    On a tie, the first family of `counts` wins.
    """
    shares = compute_shares(counts)
    previous_shares = compute_shares(previous_counts)
    rising_families = [
        family
        for family in counts
        if counts[family] > previous_counts[family] and shares[family] > previous_shares[family]
    ]
    return max(
        rising_families, key=lambda family: shares[family] - previous_shares[family], default=None
    )


def load_example_projects(viewer: User | None, family: str, now: datetime) -> list[ProjectCard]:
    candidates = db.session.execute(
        select(Project.id, func.cardinality(Project.color_families).label("family_count"))
        .where(
            is_project_counted(now),
            is_project_listed_for(viewer),
            Project.color_families.contains([family]),
            NEWEST_PHOTO_ID.is_not(None),
        )
        .order_by(Project.last_step_at.desc(), Project.id.desc())
        .limit(EXAMPLE_CANDIDATE_COUNT)
    )
    # The fewer families a project has, the more of its photo shows `family`.
    examples = sorted(candidates, key=lambda row: row.family_count)[:EXAMPLE_PROJECT_COUNT]
    return load_project_cards(viewer, [row.id for row in examples])


def load_rising_color(
    viewer: User | None, ranking: Sequence[RankingEntry], history: TrendHistory, now: datetime
) -> RisingColor | None:
    if not history.has_comparison:
        return None

    counts = {entry.key: entry.project_count for entry in ranking}
    previous_counts = {key: history.get_project_count(key, COMPARISON_DAYS_AGO) for key in counts}
    family = find_rising_family(counts, previous_counts)
    if family is None:
        return None

    return RisingColor(
        family=ColorFamily(family),
        project_count=counts[family],
        previous_project_count=previous_counts[family],
        projects=load_example_projects(viewer, family, now),
    )
