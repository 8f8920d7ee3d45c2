"""Proposes another spelling for a search that found nothing."""

from sqlalchemy import func, select

from purlbook.api.schemas import MAX_QUERY_LENGTH
from purlbook.database import db
from purlbook.feed.schemas import FeedQuery
from purlbook.feed.search import build_search, has_match
from purlbook.models import Project, SearchTerm, User
from purlbook.models.search_term import SearchTermKind
from purlbook.projects.search_terms import build_term_key
from purlbook.search_text import normalize_search_text

# These limits bound the number of statements of one correction.
MAX_WORD_COUNT = 4
MAX_CANDIDATE_COUNT = 5

CORRECTABLE_KEY_LENGTHS = range(3, 41)
MIN_KEY_LENGTH_FOR_TWO_TYPOS = 6
MAX_EDIT_DISTANCE = 2


def count_typos(key: str, candidate_key: str, edit_distance: int) -> int:
    """Count transposed letters as one typo; their Levenshtein distance is 2."""
    return 1 if sorted(key) == sorted(candidate_key) else edit_distance


def list_similar_words(word: str) -> list[str]:
    """Return the vocabulary's labels near `word`: the fewest typos first, then the most used."""
    key = build_term_key(word)
    if len(key) not in CORRECTABLE_KEY_LENGTHS:
        return []

    edit_distance = func.levenshtein_less_equal(SearchTerm.key, key, MAX_EDIT_DISTANCE)
    rows = db.session.execute(
        select(SearchTerm.label, SearchTerm.key, edit_distance.label("edit_distance"))
        .where(
            SearchTerm.kind == SearchTermKind.WORD,
            func.char_length(SearchTerm.key).between(len(key) - 1, len(key) + 1),
            edit_distance <= MAX_EDIT_DISTANCE,
        )
        .order_by(SearchTerm.use_count.desc(), SearchTerm.label)
    )
    typo_counts = {row.label: count_typos(key, row.key, row.edit_distance) for row in rows}

    max_typo_count = 2 if len(key) >= MIN_KEY_LENGTH_FOR_TWO_TYPOS else 1
    labels = [label for label, typo_count in typo_counts.items() if typo_count <= max_typo_count]
    return sorted(labels, key=lambda label: typo_counts[label])[:MAX_CANDIDATE_COUNT]


def is_word_listed(viewer: User | None, word: str) -> bool:
    """Check for the whole word: a public "Savannah" must not disclose a private "Anna"."""
    normalized_word = normalize_search_text(word)
    padded_text = " " + Project.search_text + " "
    has_word = padded_text.contains(f" {normalized_word} ", autoescape=True)
    return has_match(build_search(viewer, FeedQuery(q=normalized_word)), has_word)


def correct_word(viewer: User | None, word: str) -> str:
    """Return the nearest listed word, or `word` if it has matches or no such neighbour."""
    if has_match(build_search(viewer, FeedQuery(q=word))):
        return word
    candidates = list_similar_words(word)
    return next((candidate for candidate in candidates if is_word_listed(viewer, candidate)), word)


def find_correction(viewer: User | None, query: FeedQuery) -> str | None:
    """Return a respelled `query.q` that has results under the same filters, if there is one."""
    words = query.q.split()
    if len(words) > MAX_WORD_COUNT:
        return None

    correction = " ".join(correct_word(viewer, word) for word in words)
    if correction == query.q or len(correction) > MAX_QUERY_LENGTH:
        return None

    search = build_search(viewer, query.model_copy(update={"q": correction}))
    # correct_word has already found a match for a single word without filters.
    return correction if len(search.conditions) == 1 or has_match(search) else None
