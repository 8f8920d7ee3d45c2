from datetime import UTC, datetime

import pytest

from dev.article_factories import create_draft, create_published_article
from dev.factories import save_record


def get_titles(response):
    return [article["title"] for article in response.json["items"]]


def test_list_orders_by_newest_publication(editor, visitor_client, patch_article):
    draft = create_draft(editor, title="Published last")
    create_published_article(editor, title="Published first")
    patch_article(draft, published=True)

    response = visitor_client.get("/articles")

    assert get_titles(response) == ["Published last", "Published first"]


def test_list_omits_drafts_even_for_editor(editor, editor_client):
    create_draft(editor)

    response = editor_client.get("/articles")

    assert response.json == {"items": [], "nextCursor": None}


def test_kind_filters_list(editor, visitor_client):
    create_published_article(editor, title="Interview", kind="interview")
    create_published_article(editor, title="Intro", kind="pattern_intro")

    response = visitor_client.get("/articles?kind=pattern_intro")

    assert get_titles(response) == ["Intro"]


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        ("  LETTLOPI ", ["A yoke in Léttlopi"]),
        ("lopi yoke", ["A yoke in Léttlopi"]),
        ("yoke alpaca", []),
        ("100%", ["100% alpaca"]),
        ("_", []),
        ("\\", []),
        ("숄", ["100일의 숄"]),
        ("al\x00paca", ["100% alpaca"]),
    ],
)
def test_search_matches_every_word_in_title(editor, visitor_client, query, expected_titles):
    for title in ("A yoke in Léttlopi", "100% alpaca", "100일의 숄"):
        create_published_article(editor, title=title)

    response = visitor_client.get("/articles", query_string={"q": query})

    assert get_titles(response) == expected_titles


def test_search_finds_changed_title(editor, visitor_client, patch_article):
    patch_article(create_published_article(editor, title="Socks"), title="Mittens")

    response = visitor_client.get("/articles?q=mitten")

    assert get_titles(response) == ["Mittens"]


def test_pages_list_each_article_once_when_publication_times_are_equal(editor, visitor_client):
    expected_titles = [f"Article {index:02}" for index in range(21)]
    for title in expected_titles:
        article = create_published_article(editor, title=title)
        save_record(article, published_at=datetime(2027, 1, 4, tzinfo=UTC))

    first_page = visitor_client.get("/articles")
    second_page = visitor_client.get(f"/articles?cursor={first_page.json['nextCursor']}")

    assert sorted(get_titles(first_page) + get_titles(second_page)) == expected_titles


@pytest.mark.parametrize(
    ("parameter", "value"), [("kind", "recipe"), ("q", "k" * 101), ("cursor", "not-a-cursor")]
)
def test_invalid_parameter_is_refused_by_name(visitor_client, parameter, value):
    response = visitor_client.get("/articles", query_string={parameter: value})

    assert (response.status_code, list(response.json["error"]["fields"])) == (422, [parameter])


def test_editor_list_puts_drafts_first(editor, editor_client):
    create_draft(editor, title="Older draft")
    create_draft(editor, title="Newer draft")
    create_published_article(editor, title="Published")

    response = editor_client.get("/editor/articles")

    assert get_titles(response) == ["Newer draft", "Older draft", "Published"]


def test_editor_list_continues_from_drafts_to_published_articles(editor, editor_client):
    for index in range(21):
        create_draft(editor, title=f"Draft {index}")
    create_published_article(editor, title="Published")
    cursor = editor_client.get("/editor/articles").json["nextCursor"]

    response = editor_client.get(f"/editor/articles?cursor={cursor}")

    assert get_titles(response) == ["Draft 0", "Published"]
