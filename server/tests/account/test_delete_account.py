from itertools import count, islice

from sqlalchemy import select

from dev.article_factories import build_image, create_published_article
from dev.factories import (
    build_yarn,
    create_photo,
    create_project,
    create_public_project,
    create_step,
    save_record,
)
from purlbook.database import db
from purlbook.explore.jobs import write_trend_snapshot
from purlbook.likes.service import like_project
from purlbook.models import TrendSnapshot
from tests.support.mails import get_last_mailed_code
from tests.support.responses import get_error


def test_projects_leave_the_feed(owner, owner_client, visitor_client):
    create_public_project(owner)

    owner_client.delete("/me")

    assert visitor_client.get("/feed").json["items"] == []


def test_session_of_another_device_is_rejected(owner, owner_client, create_client):
    second_client = create_client(owner)

    owner_client.delete("/me")

    assert get_error(second_client.get("/me")) == (401, "unauthorized")


def test_same_email_signs_in_to_a_new_account(owner, owner_client, visitor_client):
    owner_client.delete("/me")
    visitor_client.post("/auth/code", json={"email": owner.email})

    response = visitor_client.post(
        "/auth/verify", json={"email": owner.email, "code": get_last_mailed_code()}
    )

    assert response.json["user"]["id"] != str(owner.id)


def test_nickname_becomes_available(owner, owner_client, other_client):
    owner_client.delete("/me")

    response = other_client.patch("/me", json={"nickname": owner.nickname})

    assert response.status_code == 200


def test_like_count_keeps_only_the_likes_of_other_users(
    owner, owner_client, other_user, other_client, editor
):
    project = create_public_project(other_user)
    like_project(owner, project.id)
    like_project(editor, project.id)

    owner_client.delete("/me")

    assert other_client.get(f"/projects/{project.id}").json["likeCount"] == 1


def test_like_count_of_a_project_made_private_is_corrected(
    owner, owner_client, other_user, other_client
):
    project = create_public_project(other_user)
    like_project(owner, project.id)
    save_record(project, visibility="private")

    owner_client.delete("/me")

    assert other_client.get(f"/projects/{project.id}").json["likeCount"] == 0


def test_photos_of_other_users_stay(owner_client, other_user, other_client):
    photo = create_photo(other_user)
    create_step(create_project(other_user), photo_ids=[photo.id])

    owner_client.delete("/me")

    assert other_client.get(f"/photos/{photo.id}").status_code == 200


def test_article_of_deleted_editor_stays_without_author(editor, editor_client, visitor_client):
    article = create_published_article(editor)

    editor_client.delete("/me")

    assert visitor_client.get(f"/articles/{article.id}").json["author"] is None


def test_article_of_deleted_editor_keeps_its_photos(editor, editor_client, visitor_client):
    body_photo = create_photo(editor)
    article = create_published_article(editor, body_json=[build_image(body_photo)])

    editor_client.delete("/me")

    assert visitor_client.get(f"/photos/{article.cover_photo_id}").status_code == 200
    assert visitor_client.get(f"/photos/{body_photo.id}").status_code == 200


def test_brand_of_another_public_project_is_still_suggested(
    owner, owner_client, other_user, visitor_client
):
    for user in (owner, other_user):
        create_public_project(user, yarns=[build_yarn(brand="Harbour Mill")])

    owner_client.delete("/me")

    assert "Harbour Mill" in visitor_client.get("/feed/suggestions?q=harb").text


def test_word_of_another_public_project_is_still_a_correction(
    owner, owner_client, other_user, visitor_client
):
    for user in (owner, other_user):
        create_public_project(user, title="Cardigan")

    owner_client.delete("/me")

    assert visitor_client.get("/feed?q=cardigna").json["correction"] == "Cardigan"


def test_brand_of_another_public_project_keeps_its_history(owner, owner_client, other_user):
    for user in (owner, other_user):
        create_public_project(user, yarns=[build_yarn(brand="Harbour Mill")])
    write_trend_snapshot()

    owner_client.delete("/me")

    assert "harbourmill" in db.session.scalars(select(TrendSnapshot.key)).all()


def test_word_longer_than_a_search_query_does_not_prevent_deletion(owner, owner_client):
    create_public_project(owner, pattern_name="k" * 200)

    assert owner_client.delete("/me").status_code == 204


def test_diary_with_16_000_distinct_words_does_not_prevent_deletion(owner, owner_client):
    words = map(chr, count(ord("一")))

    def build_text():
        return " ".join(islice(words, 100))

    for _ in range(2):
        yarns = [build_yarn(line=build_text(), colorName=build_text()) for _ in range(40)]
        create_project(owner, yarns=yarns)

    assert owner_client.delete("/me").status_code == 204
