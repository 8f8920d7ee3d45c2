"""Maps matches in normalised text back to the text that a user wrote."""

import unicodedata
from functools import lru_cache
from itertools import groupby

from purlbook.feed.schemas import FieldMatch, SearchField, TextSegment
from purlbook.projects.schemas import ProjectCard
from purlbook.search_text import normalize_search_text


@lru_cache(maxsize=4096)
def normalize_grapheme(grapheme: str) -> str:
    return " " if grapheme.isspace() else normalize_search_text(grapheme)


def split_graphemes(text: str) -> list[str]:
    """Split `text` into characters, each with the marks that normalise together with it."""
    graphemes: list[str] = []
    for character in text:
        is_mark = unicodedata.category(unicodedata.normalize("NFKD", character)[0])[0] == "M"
        if is_mark and graphemes:
            graphemes[-1] += character
        else:
            graphemes.append(character)
    return graphemes


def build_segments(text: str, words: list[str]) -> list[TextSegment]:
    """Split `text` at the boundaries of every occurrence of the normalised `words`."""
    graphemes = split_graphemes(text)
    normalized_graphemes = [normalize_grapheme(grapheme) for grapheme in graphemes]
    normalized_text = "".join(normalized_graphemes)
    # For each character of normalized_text, the index of the grapheme that produced it.
    source_indexes = [index for index, part in enumerate(normalized_graphemes) for _ in part]

    matched_indexes: set[int] = set()
    for word in words:
        offset = normalized_text.find(word)
        while offset >= 0:
            matched_indexes.update(source_indexes[offset : offset + len(word)])
            offset = normalized_text.find(word, offset + 1)

    runs = groupby(range(len(graphemes)), lambda index: index in matched_indexes)
    return [
        TextSegment(text="".join(graphemes[index] for index in indexes), is_match=is_match)
        for is_match, indexes in runs
    ]


def find_field_matches(card: ProjectCard, words: list[str]) -> list[FieldMatch]:
    values = [
        (SearchField.TITLE, card.title),
        (SearchField.PATTERN, card.pattern_name),
        (SearchField.DESIGNER, card.pattern_designer),
    ]
    for yarn in card.yarns:
        values += [
            (SearchField.BRAND, yarn.brand),
            (SearchField.LINE, yarn.line),
            (SearchField.COLOR, yarn.color_name),
        ]

    matches = []
    for field, text in dict.fromkeys(values):
        normalized_text = normalize_search_text(text or "")
        if text and any(word in normalized_text for word in words):
            matches.append(FieldMatch(field=field, segments=build_segments(text, words)))
    return matches
