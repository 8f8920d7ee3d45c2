"""Removes a deleted user's words from the search vocabulary and the Explore history."""

from collections import Counter
from collections.abc import Iterable

from sqlalchemy import delete, select, tuple_

from purlbook.database import db
from purlbook.feed.corrections import is_word_listed
from purlbook.feed.schemas import MAX_QUERY_LENGTH, FeedQuery
from purlbook.feed.search import build_search, has_match
from purlbook.feed.suggestions import is_candidate_listed
from purlbook.models import Project, SearchTerm, TrendSnapshot, User, Yarn
from purlbook.models.search_term import SearchTermKind
from purlbook.models.trend_snapshot import TrendKind
from purlbook.projects.search_terms import TermId, extract_project_terms, extract_yarn_terms
from purlbook.search_text import build_brand_key

TERM_ID = tuple_(SearchTerm.kind, SearchTerm.label)


def count_own_terms(user: User) -> Counter[TermId]:
    """Count private projects too: their terms remain from when they were public."""
    is_own = Project.owner_id == user.id
    project_texts = select(Project.title, Project.pattern_name, Project.pattern_designer)
    yarn_texts = select(Yarn.brand, Yarn.line, Yarn.color_name).join(Project)

    own_counts: Counter[TermId] = Counter()
    for texts in db.session.execute(project_texts.where(is_own)):
        own_counts.update(extract_project_terms(*texts))
    for texts in db.session.execute(yarn_texts.where(is_own)):
        own_counts.update(extract_yarn_terms(*texts))
    return own_counts


def is_term_public(term: SearchTerm) -> bool:
    if term.kind == SearchTermKind.WORD:
        # A longer word cannot be searched for, so it is never a correction either.
        return len(term.key) <= MAX_QUERY_LENGTH and is_word_listed(None, term.label)
    candidate = select(SearchTerm).filter_by(kind=term.kind, label=term.label).subquery()
    is_listed = is_candidate_listed(None, candidate)
    return db.session.scalar(select(candidate.c.label).where(is_listed)) is not None


def delete_unused_terms(own_counts: Counter[TermId]) -> None:
    """Delete the terms of `own_counts` that no remaining public project holds."""
    # Waiting for a term that `recount_search_terms` has locked could deadlock; its next run
    # deletes that term.
    query = select(SearchTerm).where(TERM_ID.in_(own_counts)).with_for_update(skip_locked=True)
    for term in db.session.scalars(query).all():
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
