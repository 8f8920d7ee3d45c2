from uuid import uuid4

from dev.article_factories import build_paragraph, build_span, create_draft
from dev.factories import create_photo, create_user


def test_update_keeps_omitted_fields(editor, patch_article):
    article = create_draft(editor, related_pattern="Harbour Yoke")

    response = patch_article(article, title="A first yoke")

    assert response.json["relatedPattern"] == "Harbour Yoke"


def test_update_by_another_editor_keeps_author(patch_article):
    author = create_user(role="editor")

    response = patch_article(create_draft(author), title="Corrected")

    assert response.json["author"]["id"] == str(author.id)


def test_update_of_older_revision_is_a_conflict(editor, patch_article):
    article = create_draft(editor)
    patch_article(article, title="Theirs")

    response = patch_article(article, title="Mine")

    assert (response.status_code, response.json["error"]["code"]) == (409, "article_conflict")


def test_update_of_latest_revision_overwrites(editor, patch_article):
    article = create_draft(editor)
    latest_revision = patch_article(article, title="Theirs").json["revision"]

    response = patch_article(article, title="Mine", expectedRevision=latest_revision)

    assert response.json["title"] == "Mine"


def test_one_of_two_concurrent_updates_is_a_conflict(editor, patch_article, run_concurrently):
    article = create_draft(editor)

    responses = run_concurrently(
        lambda: patch_article(article, title="Theirs"), lambda: patch_article(article, title="Mine")
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_repeated_update_returns_same_revision(editor, patch_article):
    article = create_draft(editor)
    blocks = [build_paragraph(build_span("Shop", url="https://EXAMPLE.com"))]
    expected_article = patch_article(article, bodyJson=blocks).json

    response = patch_article(article, bodyJson=blocks)

    assert (response.status_code, response.json) == (200, expected_article)


def test_repeated_create_returns_existing_article(editor, post_article):
    fields = {"clientId": str(uuid4()), "coverPhotoId": str(create_photo(editor).id)}
    expected_article = post_article(**fields).json

    response = post_article(**fields)

    assert (response.status_code, response.json) == (201, expected_article)


def test_concurrent_creates_with_one_client_id_both_succeed(post_article, run_concurrently):
    client_id = str(uuid4())

    responses = run_concurrently(*[lambda: post_article(clientId=client_id, title="Yoke")] * 2)

    assert [response.json["id"] for response in responses] == [client_id, client_id]


def test_repeated_create_saves_later_writing(editor, post_article):
    article = create_draft(editor, title="First attempt")

    response = post_article(clientId=str(article.id), title="Second attempt")

    assert response.json["title"] == "Second attempt"


def test_repeated_create_does_not_overwrite_later_revision(editor, post_article, patch_article):
    article = create_draft(editor, title="Mine")
    patch_article(article, title="Theirs")

    response = post_article(clientId=str(article.id), title="Mine")

    assert response.json["error"]["code"] == "article_conflict"


def test_client_id_of_another_editor_is_refused(post_article):
    article = create_draft(create_user(role="editor"))

    response = post_article(clientId=str(article.id))

    assert (response.status_code, response.json["error"]["code"]) == (409, "client_id_conflict")


def test_update_of_deleted_article_is_not_found(editor, editor_client, patch_article):
    article = create_draft(editor)
    editor_client.delete(f"/articles/{article.id}")

    response = patch_article(article, title="Mine")

    assert (response.status_code, response.json["error"]["code"]) == (404, "article_not_found")
