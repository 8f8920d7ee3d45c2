"""Adds the values and words of a shared project to the search vocabulary."""

import unicodedata
from collections.abc import Iterable

from sqlalchemy.dialects.postgresql import insert

from purlbook.database import db
from purlbook.models import Project, SearchTerm
from purlbook.models.enums import Visibility
from purlbook.models.search_term import SearchTermKind
from purlbook.search_text import normalize_search_text

# The primary key of a search term.
TermId = tuple[SearchTermKind, str]


def build_term_key(text: str) -> str:
    """Normalise `text` and decompose Hangul, so that one character is about one keystroke."""
    return unicodedata.normalize("NFD", normalize_search_text(text))


def build_term_row(term_id: TermId, use_count: int) -> dict[str, object]:
    kind, label = term_id
    return {"kind": kind, "label": label, "key": build_term_key(label), "use_count": use_count}


def extract_word_terms(texts: Iterable[str | None]) -> set[TermId]:
    words = " ".join(filter(None, texts)).split()
    return {(SearchTermKind.WORD, word) for word in words if (word[0] + word[-1]).isalpha()}


def extract_project_terms(
    title: str, pattern_name: str | None, pattern_designer: str | None
) -> set[TermId]:
    value_terms = {(SearchTermKind.PATTERN, pattern_name)} if pattern_name else set()
    return value_terms | extract_word_terms([title, pattern_name, pattern_designer])


def extract_yarn_terms(brand: str, line: str | None, color_name: str | None) -> set[TermId]:
    label_by_kind = {
        SearchTermKind.BRAND: brand,
        SearchTermKind.LINE: line,
        SearchTermKind.COLOR: color_name,
    }
    value_terms = {(kind, label) for kind, label in label_by_kind.items() if label}
    return value_terms | extract_word_terms(label_by_kind.values())


def add_search_terms(project: Project) -> None:
    """Insert the terms that are new. `feed.vocabulary` maintains the counts and deletes terms."""
    if project.visibility != Visibility.PUBLIC:
        return

    term_ids = extract_project_terms(project.title, project.pattern_name, project.pattern_designer)
    for yarn in project.yarns:
        term_ids |= extract_yarn_terms(yarn.brand, yarn.line, yarn.color_name)

    # A fixed insertion order prevents deadlocks between projects that share new terms.
    rows = [build_term_row(term_id, use_count=1) for term_id in sorted(term_ids)]
    if rows:
        db.session.execute(insert(SearchTerm).values(rows).on_conflict_do_nothing())
