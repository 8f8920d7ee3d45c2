"""Ranks yarn brands and color families by live counts of distinct projects.

`Project.brand_keys` and `Project.color_families` hold no duplicates and are in a covering index,
so a count needs neither a join nor DISTINCT.
"""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import ARRAY, SQLColumnExpression, Text, any_, func, literal, select, true

from purlbook.database import db
from purlbook.explore.window import is_project_counted
from purlbook.models import Project, SearchTerm, Yarn
from purlbook.models.enums import ColorFamily
from purlbook.models.search_term import SearchTermKind

TOP_BRAND_COUNT = 10
SPELLING_SAMPLE_SIZE = 25


@dataclass(frozen=True)
class RankingEntry:
    # A brand key or a ColorFamily value.
    key: str
    rank: int
    project_count: int


def build_ranking(count_by_key: Mapping[str, int]) -> list[RankingEntry]:
    """Order by count, then by key, which is the name without case, accents or spaces."""
    keys = sorted(count_by_key, key=lambda key: (-count_by_key[key], key))
    return [RankingEntry(key, rank, count_by_key[key]) for rank, key in enumerate(keys, start=1)]


def count_projects_by_key(
    keys_column: SQLColumnExpression[list[str]], now: datetime, limit: int | None = None
) -> dict[str, int]:
    keys = select(func.unnest(keys_column).label("key")).where(is_project_counted(now)).subquery()
    rows = db.session.execute(
        select(keys.c.key, func.count().label("project_count"))
        .group_by(keys.c.key)
        .order_by(func.count().desc(), keys.c.key)
        .limit(limit)
    )
    return {row.key: row.project_count for row in rows}


def rank_brands(now: datetime, limit: int | None = None) -> list[RankingEntry]:
    return build_ranking(count_projects_by_key(Project.brand_keys, now, limit))


def rank_colors(now: datetime) -> list[RankingEntry]:
    zero_counts = {family.value: 0 for family in ColorFamily}
    return build_ranking(zero_counts | count_projects_by_key(Project.color_families, now))


def load_brand_names(brand_keys: Sequence[str], now: datetime) -> dict[str, str]:
    """Return the most frequent public spelling of each of `brand_keys`.

    The candidates are the spellings of its latest counted projects, so none is private. The search
    vocabulary counts their use in all public projects; until it has, the sample decides.
    """
    brands = func.unnest(literal(brand_keys, ARRAY(Text))).table_valued("key").render_derived()
    latest_projects = (
        select(Project.id)
        .where(is_project_counted(now), brands.c.key == any_(Project.brand_keys))
        .order_by(Project.last_step_at.desc())
        .limit(SPELLING_SAMPLE_SIZE)
        .lateral()
    )
    use_count = (
        select(SearchTerm.use_count)
        .where(SearchTerm.kind == SearchTermKind.BRAND, SearchTerm.label == Yarn.brand)
        .scalar_subquery()
    )
    sample_count = func.count(Yarn.project_id.distinct())
    rows = db.session.execute(
        select(Yarn.brand_key, Yarn.brand)
        .join_from(brands, latest_projects, true())
        .join(Yarn, (Yarn.project_id == latest_projects.c.id) & (Yarn.brand_key == brands.c.key))
        .group_by(Yarn.brand_key, Yarn.brand)
        # On a tie, the C collation puts "Malabrigo" before "malabrigo".
        .order_by(use_count.desc().nulls_last(), sample_count.desc(), Yarn.brand.collate("C"))
    )

    name_by_key: dict[str, str] = {}
    for brand_key, spelling in rows:
        name_by_key.setdefault(brand_key, spelling)
    return name_by_key
