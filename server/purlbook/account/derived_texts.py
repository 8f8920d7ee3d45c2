"""Removes a deleted user's words from the search vocabulary and the Explore history."""

from collections import Counter
from collections.abc import Iterable

from sqlalchemy import delete, select

from purlbook.api.schemas import MAX_QUERY_LENGTH
from purlbook.database import db
from purlbook.feed.corrections import is_word_listed
from purlbook.feed.schemas import FeedQuery
from purlbook.feed.search import build_search, has_match
from purlbook.feed.suggestions import is_candidate_listed
from purlbook.models import SearchTerm, TrendSnapshot
from purlbook.models.search_term import SearchTermKind
from purlbook.models.trend_snapshot import TrendKind
from purlbook.projects.search_terms import TermId
from purlbook.search_text import build_brand_key


def is_term_public(term: SearchTerm) -> bool:
    if term.kind == SearchTermKind.WORD:
        # A longer word cannot be searched for, so it is never a correction either.
        return len(term.key) <= MAX_QUERY_LENGTH and is_word_listed(None, term.label)
    candidate = select(SearchTerm).filter_by(kind=term.kind, label=term.label).subquery()
    is_listed = is_candidate_listed(None, candidate)
    return db.session.scalar(select(candidate.c.label).where(is_listed)) is not None


def delete_unused_terms(own_counts: Counter[TermId]) -> None:
    """Delete the terms of `own_counts` that no remaining public project holds."""
    # A list of thousands of (kind, label) pairs would exceed PostgreSQL's stack depth limit.
    query = select(SearchTerm).where(SearchTerm.label.in_({label for _kind, label in own_counts}))
    # Waiting for a term that `recount_search_terms` has locked could deadlock; its next run
    # deletes that term.
    for term in db.session.scalars(query.with_for_update(skip_locked=True)).all():
        is_counted_for_others = term.use_count > own_counts[term.kind, term.label]
        if not is_counted_for_others and not is_term_public(term):
            db.session.delete(term)


def delete_unused_brand_history(term_ids: Iterable[TermId]) -> None:
    """Delete the snapshots of the brands in `term_ids` that no remaining public project uses."""
    unused_keys = [
        build_brand_key(label)
        for kind, label in term_ids
        if kind == SearchTermKind.BRAND
        and not has_match(build_search(None, FeedQuery(brand=label)))
    ]
    db.session.execute(
        delete(TrendSnapshot).where(
            TrendSnapshot.kind == TrendKind.BRAND, TrendSnapshot.key.in_(unused_keys)
        )
    )
