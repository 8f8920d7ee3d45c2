import unicodedata

import pytest
from hypothesis import given
from hypothesis import strategies as st

from purlbook.search_text import build_brand_key, normalize_search_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("  Cable \t Hat\n", "cable hat"),
        ("Léttlopi", "lettlopi"),
        ("Rød", "rod"),
        ("Blå", "bla"),
        ("Weiß", "weiss"),
        ("Þórður", "thordur"),
        ("ＤＲＯＰＳ", "drops"),
        ("ｶｰﾃﾞｨｶﾞﾝ", "カーディガン"),
        ("Mum’s", "mum's"),
        ("ca\u200bble\x00", "cable"),
        (unicodedata.normalize("NFD", "모자"), "모자"),
    ],
)
def test_text_is_normalised(text, expected):
    assert normalize_search_text(text) == expected


def test_voiced_kana_stays_distinct():
    assert normalize_search_text("ベ") != normalize_search_text("ヘ")


@given(text=st.text(), form=st.sampled_from(["NFC", "NFD", "NFKC", "NFKD"]))
def test_unicode_form_does_not_affect_result(text, form):
    assert normalize_search_text(unicodedata.normalize(form, text)) == normalize_search_text(text)


@pytest.mark.parametrize(
    ("spelling", "other_spelling"),
    [
        ("Sandnes Garn", "sandnes"),
        ("SandnesGarn", "Sandnes Garn"),
        ("Cascade Yarns®", "Cascade"),
        ("Malabrigo Yarn™", "MALABRIGO"),
        ("Quince & Co.", "Quince and Co"),
        ("Ístex", "Istex"),
    ],
)
def test_spellings_of_one_brand_share_key(spelling, other_spelling):
    assert build_brand_key(spelling) == build_brand_key(other_spelling)


@pytest.mark.parametrize(("brand", "expected_key"), [("Yarn", "yarn"), ("🧶", "🧶")])
def test_brand_of_only_removable_text_keeps_it(brand, expected_key):
    assert build_brand_key(brand) == expected_key
