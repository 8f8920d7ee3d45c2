"""Completes a partly typed brand, yarn line, colour name or pattern name."""

from sqlalchemy import ColumnElement, Subquery, case, select, text, true

from purlbook.database import db
from purlbook.feed.highlights import build_segments
from purlbook.feed.schemas import Suggestion, SuggestionKind, SuggestionQuery
from purlbook.models import Project, SearchTerm, User, Yarn
from purlbook.projects.search_terms import build_term_key
from purlbook.search_text import build_brand_key, split_words
from purlbook.visibility import is_project_listed_for

MAX_SUGGESTION_COUNT = 8
# Leaves room for candidates that are other spellings of one value or are no longer listed.
MAX_CANDIDATE_COUNT = 40
CANDIDATE_ORDER = text("is_word_prefix DESC, use_count DESC, label")


def select_candidates(query: SuggestionQuery) -> Subquery:
    """Rank the terms in which a word starts with the query text first, then by use."""
    key = build_term_key(query.q)
    is_word_prefix = (" " + SearchTerm.key).contains(f" {key}", autoescape=True)
    return (
        select(SearchTerm, is_word_prefix.label("is_word_prefix"))
        .where(
            SearchTerm.kind.in_([query.kind] if query.kind else SuggestionKind),
            *(SearchTerm.key.contains(word, autoescape=True) for word in key.split()),
        )
        .order_by(CANDIDATE_ORDER)
        .limit(MAX_CANDIDATE_COUNT)
        .subquery()
    )


def is_candidate_listed(viewer: User | None, candidates: Subquery) -> ColumnElement[bool]:
    """Match when a project listed for `viewer` holds the label in exactly that spelling."""
    label = candidates.c.label
    projects = select(true()).select_from(Project).where(is_project_listed_for(viewer)).limit(1)
    yarns = projects.join(Yarn)
    holder_by_kind = {
        SuggestionKind.BRAND: yarns.where(Yarn.brand == label),
        SuggestionKind.LINE: yarns.where(Yarn.line == label),
        SuggestionKind.COLOR: yarns.where(Yarn.color_name == label),
        SuggestionKind.PATTERN: projects.where(Project.pattern_name == label),
    }
    return case(
        {kind.value: holder.scalar_subquery() for kind, holder in holder_by_kind.items()},
        value=candidates.c.kind,
    )


def list_suggestions(viewer: User | None, query: SuggestionQuery) -> list[Suggestion]:
    candidates = select_candidates(query)
    terms = db.session.execute(
        select(candidates).where(is_candidate_listed(viewer, candidates)).order_by(CANDIDATE_ORDER)
    )

    # The first spelling of each value is the commonest.
    label_by_value: dict[tuple[SuggestionKind, str], str] = {}
    for term in terms:
        kind = SuggestionKind(term.kind)
        value_key = build_brand_key(term.label) if kind == SuggestionKind.BRAND else term.key
        label_by_value.setdefault((kind, value_key), term.label)

    words = split_words(query.q)
    return [
        Suggestion(kind=kind, label=label, segments=build_segments(label, words))
        for (kind, _), label in list(label_by_value.items())[:MAX_SUGGESTION_COUNT]
    ]
