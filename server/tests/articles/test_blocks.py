import pytest

from dev.article_factories import (
    build_heading,
    build_image,
    build_list,
    build_paragraph,
    build_pattern_facts,
    build_question_answer,
    build_quote,
    build_span,
)
from dev.factories import create_photo


@pytest.mark.parametrize(
    "text", ["*k2, p2; repeat from *", "겉뜨기 🧶", "<script>alert(\"1\")</script> javascript:'2'"]
)
def test_every_block_type_returns_its_text_unchanged(editor, post_article, text):
    expected_blocks = [
        build_paragraph(text, build_span(text, is_bold=True, url="https://example.com/a?b=1")),
        build_heading(text),
        build_image(create_photo(editor), caption=text, alt_text=text),
        build_quote(text, attribution=text),
        build_list(text, text, is_ordered=True),
        build_question_answer(text, build_span(text, is_italic=True)),
        build_pattern_facts("dk", needles=text, gauge=text, sizes=text),
    ]

    response = post_article(bodyJson=expected_blocks)

    assert response.json["bodyJson"] == expected_blocks


def test_spaces_between_spans_are_kept(post_article):
    expected_blocks = [build_paragraph("Knit ", build_span("two", is_bold=True), " together")]

    response = post_article(bodyJson=expected_blocks)

    assert response.json["bodyJson"] == expected_blocks


@pytest.mark.parametrize("build_block", [build_paragraph, build_heading, build_quote, build_list])
def test_nul_is_removed_from_text(post_article, build_block):
    response = post_article(bodyJson=[build_block("Cast\x00 on")])

    assert response.json["bodyJson"] == [build_block("Cast on")]


@pytest.mark.parametrize(
    "url",
    [
        "javascript:alert(1)",
        " JaVa\nScRiPt:alert(1)",
        "http://example.com",
        "data:text/html,x",
        "//example.com",
        "https://",
    ],
)
def test_link_without_https_host_is_refused(post_article, url):
    response = post_article(bodyJson=[build_paragraph(build_span("Shop", url=url))])

    assert list(response.json["error"]["fields"]) == ["bodyJson.0.paragraph.spans.0.url"]


def test_link_that_exceeds_limit_once_percent_encoded_is_refused(post_article):
    url = "https://example.com/" + "뜨" * 400

    response = post_article(bodyJson=[build_paragraph(build_span("Shop", url=url))])

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("blocks", "expected_field"),
    [
        ("<p>Cast on</p>", "bodyJson"),
        (None, "bodyJson"),
        ([build_heading("Row")] * 201, "bodyJson"),
        ([{"type": "html", "text": "<p>"}], "bodyJson.0"),
        ([{"type": "heading"}], "bodyJson.0.heading.text"),
        ([build_heading("Row") | {"onclick": "x"}], "bodyJson.0.heading.onclick"),
        ([build_heading("k" * 201)], "bodyJson.0.heading.text"),
        ([build_paragraph("k" * 2500, "p" * 2501)], "bodyJson.0.paragraph.spans"),
        ([build_list(*["Row"] * 51)], "bodyJson.0.list.items"),
        ([build_pattern_facts("rope")], "bodyJson.0.pattern_facts.yarnWeight"),
    ],
)
def test_invalid_body_is_refused_with_its_field(post_article, blocks, expected_field):
    response = post_article(bodyJson=blocks)

    assert (response.status_code, list(response.json["error"]["fields"])) == (422, [expected_field])


@pytest.mark.parametrize(
    ("word", "word_count", "expected_minutes"),
    [("knit", 0, 1), ("knit", 200, 1), ("knit", 201, 2), ("it’s", 200, 1), ("겉뜨기를요.", 300, 3)],
)
def test_reading_time_follows_text_length(post_article, word, word_count, expected_minutes):
    response = post_article(bodyJson=[build_paragraph(f"{word} " * word_count)])

    assert response.json["readingMinutes"] == expected_minutes


def test_reading_time_counts_images(editor, post_article):
    response = post_article(bodyJson=[build_image(create_photo(editor))] * 7)

    assert response.json["readingMinutes"] == 2
