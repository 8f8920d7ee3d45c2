from datetime import datetime

import pytest

from dev.article_factories import (
    build_heading,
    build_list,
    build_paragraph,
    build_pattern_facts,
    create_draft,
    create_published_article,
)


def test_new_article_is_an_empty_draft(post_article):
    article = post_article().json

    assert (article["published"], article["title"], article["bodyJson"]) == (False, "", [])


def test_publishing_names_every_missing_field(post_article):
    error = post_article(published=True).json["error"]

    assert error["code"] == "article_incomplete"
    assert list(error["fields"]) == ["title", "coverPhotoId", "bodyJson"]


def test_refused_create_stores_no_article(editor_client, post_article):
    post_article(published=True)

    assert editor_client.get("/editor/articles").json["items"] == []


@pytest.mark.parametrize(
    ("field", "empty_value"),
    [
        ("title", " \n"),
        ("coverPhotoId", None),
        ("bodyJson", []),
        ("bodyJson", [build_paragraph(" "), build_heading(""), build_list("", "")]),
        ("bodyJson", [build_pattern_facts()]),
    ],
)
def test_published_article_cannot_lose_required_field(editor, patch_article, field, empty_value):
    article = create_published_article(editor)

    response = patch_article(article, **{field: empty_value})

    assert (response.status_code, list(response.json["error"]["fields"])) == (422, [field])


def test_unpublishing_removes_article_from_list(editor, visitor_client, patch_article):
    article = create_published_article(editor)

    patch_article(article, published=False)

    assert visitor_client.get("/articles").json["items"] == []


def test_first_publication_sets_date(editor, patch_article):
    article = patch_article(create_draft(editor), published=True).json

    assert article["publishedAt"] == article["updatedAt"]


def test_republishing_keeps_first_date(editor, patch_article):
    article = create_published_article(editor)
    patch_article(article, published=False)

    response = patch_article(article, published=True, expectedRevision=2)

    assert datetime.fromisoformat(response.json["publishedAt"]) == article.published_at
