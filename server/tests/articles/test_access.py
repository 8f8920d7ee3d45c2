import pytest

from dev.article_factories import build_image, create_draft, create_published_article
from dev.factories import create_photo, create_user

EDITOR_ROUTES = [
    ("GET", "/editor/articles"),
    ("POST", "/articles"),
    ("PATCH", "/articles/{id}"),
    ("DELETE", "/articles/{id}"),
]


@pytest.fixture(params=["visitor_client", "owner_client"])
def reader_client(request):
    return request.getfixturevalue(request.param)


@pytest.mark.parametrize(("method", "path"), EDITOR_ROUTES)
def test_editor_route_refuses_visitor(editor, visitor_client, method, path):
    url = path.format(id=create_published_article(editor).id)

    response = visitor_client.open(url, method=method, json={})

    assert response.status_code == 401


@pytest.mark.parametrize(("method", "path"), EDITOR_ROUTES)
def test_editor_route_refuses_knitter(editor, owner_client, method, path):
    url = path.format(id=create_published_article(editor).id)

    response = owner_client.open(url, method=method, json={})

    assert (response.status_code, response.json["error"]["code"]) == (403, "editor_required")


def test_reader_gets_published_article(editor, reader_client):
    article = create_published_article(editor, title="Harbour Yoke")

    response = reader_client.get(f"/articles/{article.id}")

    assert response.json["title"] == "Harbour Yoke"


def test_reader_gets_image_of_published_article(editor, reader_client):
    photo = create_photo(editor)
    create_published_article(editor, body_json=[build_image(photo)])

    response = reader_client.get(f"/photos/{photo.id}")

    assert response.status_code == 200


def test_draft_is_not_found_for_reader(editor, reader_client):
    response = reader_client.get(f"/articles/{create_draft(editor).id}")

    assert (response.status_code, response.json["error"]["code"]) == (404, "article_not_found")


def test_image_of_draft_is_not_found_for_reader(editor, reader_client):
    photo = create_photo(editor)
    create_draft(editor, body_json=[build_image(photo)])

    response = reader_client.get(f"/photos/{photo.id}")

    assert response.status_code == 404


def test_unpublishing_hides_cover_from_reader(editor, reader_client, patch_article):
    article = create_published_article(editor)

    patch_article(article, published=False)

    assert reader_client.get(f"/photos/{article.cover_photo_id}").status_code == 404


def test_editor_gets_draft_of_another_editor(editor_client):
    article = create_draft(create_user(role="editor"))

    response = editor_client.get(f"/articles/{article.id}")

    assert response.status_code == 200


def test_article_omits_email_of_author(editor, visitor_client):
    article = create_published_article(editor)

    response = visitor_client.get(f"/articles/{article.id}")

    assert response.json["author"]["nickname"] == editor.nickname
    assert editor.email not in response.text
