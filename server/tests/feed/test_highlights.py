import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev.factories import build_yarn, create_public_project
from purlbook.feed.highlights import build_segments
from purlbook.search_text import split_words


def bracket_matches(text, query_text):
    segments = build_segments(text, split_words(query_text))
    return "".join(
        f"[{segment.text}]" if segment.is_match else segment.text for segment in segments
    )


@pytest.mark.parametrize(
    ("text", "query_text", "expected"),
    [
        ("Tidewater Cables", "cable", "Tidewater [Cable]s"),
        ("Léttlopi Yoke", "lettlopi", "[Léttlopi] Yoke"),
        ("겨울모자", "모자", "겨울[모자]"),
        ("Weiß Hat", "hat", "Weiß [Hat]"),
        ("Weiß Hat", "weis", "[Weiß] Hat"),
        ("ｶｰﾃﾞｨｶﾞﾝ", "ディ", "ｶｰ[ﾃﾞｨ]ｶﾞﾝ"),
        ("Cable Hat", "hat cable", "[Cable] [Hat]"),
        ("Banana", "ana", "B[anana]"),
        ("Cable Hat", "eh", "Cable Hat"),
    ],
)
def test_segments_mark_original_characters(text, query_text, expected):
    assert bracket_matches(text, query_text) == expected


@given(text=st.text(), query_text=st.text())
def test_segments_concatenate_to_text(text, query_text):
    segments = build_segments(text, split_words(query_text))

    assert "".join(segment.text for segment in segments) == text


def test_feed_names_matching_field(owner, get_feed):
    project = create_public_project(owner, title="Hat", pattern_name="Cables")

    matches = get_feed(q="cable")["matches"][str(project.id)]

    expected_segments = [{"text": "Cable", "isMatch": True}, {"text": "s", "isMatch": False}]
    assert matches == [{"field": "pattern", "segments": expected_segments}]


def test_value_shared_by_two_yarns_matches_once(owner, get_feed):
    project = create_public_project(owner, yarns=[build_yarn(brand="Rowan")] * 2)

    matches = get_feed(q="rowan")["matches"][str(project.id)]

    assert [match["field"] for match in matches] == ["brand"]
