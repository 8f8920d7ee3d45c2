"""Finds the projects that match a feed query, latest step first."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import CTE, ColumnElement, Row, Select, and_, exists, select, text

from purlbook.api.pagination import Keyset
from purlbook.clock import get_utc_now
from purlbook.database import db
from purlbook.feed.schemas import FeedQuery
from purlbook.models import Project, User
from purlbook.models.enums import ProjectStatus
from purlbook.models.search_term import SEARCH_NGRAMS, STATUS_ARRAY
from purlbook.search_text import build_brand_key, split_words
from purlbook.visibility import is_project_listed_for

MAX_NGRAM_LENGTH = 3
RECENT_PROJECT_COUNT = 2000
FEED_KEYSET = Keyset(Project.last_step_at, Project.id)
FEED_ORDER = FEED_KEYSET.order

Condition = ColumnElement[bool]
# The last_step_at and id of a project.
SortKey = Row[datetime, UUID]


@dataclass(frozen=True)
class Search:
    # The normalised words of the query text.
    words: list[str]
    # The unordered sort keys of the projects that the viewer may see after the cursor.
    scope: Select[datetime, UUID]
    # What a project of the scope must match; empty for the plain feed.
    conditions: list[Condition]
    # Implied by `conditions`, in the form that the search index holds.
    index_conditions: list[Condition]


def extract_ngrams(word: str) -> list[str]:
    """Return the fewest indexed substrings that cover `word`; each costs one index lookup."""
    last_offset = max(0, len(word) - MAX_NGRAM_LENGTH)
    offsets = [*range(0, last_offset, MAX_NGRAM_LENGTH), last_offset]
    return [word[offset : offset + MAX_NGRAM_LENGTH] for offset in offsets]


def build_scope(viewer: User | None, cursor: str | None) -> Select[datetime, UUID]:
    scope = select(Project.last_step_at, Project.id).where(is_project_listed_for(viewer))
    return FEED_KEYSET.filter_after_cursor(scope, cursor)


def build_index_conditions(words: list[str], status: ProjectStatus | None) -> list[Condition]:
    conditions = []
    if ngrams := [ngram for word in words for ngram in extract_ngrams(word)]:
        conditions.append(SEARCH_NGRAMS.contains(ngrams))
    if status:
        conditions.append(STATUS_ARRAY.contains([status.value]))
    return conditions


def build_search(viewer: User | None, query: FeedQuery) -> Search:
    words = split_words(query.q)
    conditions = [Project.search_text.contains(word, autoescape=True) for word in words]
    if query.brand:
        conditions.append(Project.brand_keys.contains([build_brand_key(query.brand)]))
    if query.color:
        conditions.append(Project.color_families.contains([query.color.value]))
    if query.weight:
        conditions.append(Project.yarn_weights.contains([query.weight.value]))
    if query.status:
        conditions.append(Project.status == query.status)
    if query.active_within_days:
        window_start = get_utc_now() - timedelta(days=query.active_within_days)
        conditions.append(Project.last_step_at >= window_start)
    scope = build_scope(viewer, query.cursor)
    return Search(words, scope, conditions, build_index_conditions(words, query.status))


def select_indexed_matches(search: Search, *extra_conditions: Condition) -> CTE:
    matches = search.scope.where(*search.conditions, *search.index_conditions, *extra_conditions)
    # MATERIALIZED hides the caller's LIMIT, for which the planner would prefer a table scan.
    return matches.cte().prefix_with("MATERIALIZED")


def reserve_bitmap_memory() -> None:
    """Keep index bitmaps exact in this transaction; a lossy one calls extract_ngrams per row."""
    db.session.execute(text("SET LOCAL work_mem = '64MB'"))


def scan_recent_projects(search: Search, limit: int) -> Sequence[SortKey]:
    recent = (
        search.scope.add_columns(and_(*search.conditions).label("is_match"))
        .order_by(*FEED_ORDER)
        .limit(RECENT_PROJECT_COUNT)
        .subquery()
    )
    return db.session.execute(
        select(recent.c.last_step_at, recent.c.id)
        .where(recent.c.is_match)
        .order_by(recent.c.last_step_at.desc(), recent.c.id.desc())
        .limit(limit)
    ).all()


def scan_search_index(search: Search, limit: int) -> Sequence[SortKey]:
    reserve_bitmap_memory()
    matches = select_indexed_matches(search)
    return db.session.execute(
        select(matches.c.last_step_at, matches.c.id)
        .order_by(matches.c.last_step_at.desc(), matches.c.id.desc())
        .limit(limit)
    ).all()


def find_sort_keys(search: Search, limit: int) -> Sequence[SortKey]:
    """Return the first `limit` matches.

    The planner has statistics for filters, but not for words, which therefore get two fixed plans.
    Common words fill the limit from the recent projects. Any others have few enough matches to
    read them all from the index and sort them.
    """
    if not search.words:
        matches = search.scope.where(*search.conditions)
        return db.session.execute(matches.order_by(*FEED_ORDER).limit(limit)).all()

    sort_keys = scan_recent_projects(search, limit)
    return sort_keys if len(sort_keys) == limit else scan_search_index(search, limit)


def has_match(search: Search, *extra_conditions: Condition) -> bool:
    reserve_bitmap_memory()
    matches = select_indexed_matches(search, *extra_conditions)
    return bool(db.session.scalar(select(exists().select_from(matches))))
