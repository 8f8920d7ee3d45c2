"""Article writes. Any editor may change any article."""

from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from purlbook.articles.blocks import ArticleBlock, ImageBlock, has_content
from purlbook.articles.reading_time import compute_reading_minutes
from purlbook.articles.schemas import ArticleChanges, ArticleCreateRequest, ArticleUpdateRequest
from purlbook.clock import get_utc_now
from purlbook.database import db
from purlbook.errors import ClientIdConflictError, ConflictError, InvalidFieldsError, NotFoundError
from purlbook.models import Article, Photo, User
from purlbook.photos.attachments import delete_photos, replace_attached_photos
from purlbook.search_text import normalize_search_text
from purlbook.user_locks import prevent_user_deletion

FIRST_REVISION = 1
BODY_ADAPTER = TypeAdapter(list[ArticleBlock])


def lock_article(article_id: UUID) -> Article:
    article = db.session.get(Article, article_id, with_for_update=True, populate_existing=True)
    if article is None:
        raise NotFoundError("article", article_id)
    return article


def validate_publishable(article: Article, blocks: list[ArticleBlock]) -> None:
    is_present_by_field = {
        "title": article.title != "",
        "coverPhotoId": article.cover_photo_id is not None,
        "bodyJson": any(has_content(block) for block in blocks),
    }
    errors = {
        field: "must not be empty when published is true"
        for field, is_present in is_present_by_field.items()
        if not is_present
    }
    if errors:
        raise InvalidFieldsError(errors, code="article_incomplete")


def get_photo_id_by_field(article: Article, blocks: list[ArticleBlock]) -> dict[str, UUID]:
    cover = {"coverPhotoId": article.cover_photo_id} if article.cover_photo_id else {}
    return cover | {
        f"bodyJson.{index}.photoId": block.photo_id
        for index, block in enumerate(blocks)
        if isinstance(block, ImageBlock)
    }


def validate_photos_exist(photo_id_by_field: dict[str, UUID]) -> None:
    """Name each field whose photo is deleted, as it is after another editor has removed it."""
    existing_ids = set(
        db.session.scalars(select(Photo.id).where(Photo.id.in_(photo_id_by_field.values())))
    )
    errors = {
        field: f"photo {photo_id} does not exist"
        for field, photo_id in photo_id_by_field.items()
        if photo_id not in existing_ids
    }
    if errors:
        raise InvalidFieldsError(errors, code="article_photo_missing")


def get_changed_columns(article: Article, changes: ArticleChanges) -> dict[str, Any]:
    values = changes.model_dump(include=set(ArticleChanges.model_fields), exclude_unset=True)
    if "body_json" in values:
        values["body_json"] = BODY_ADAPTER.dump_python(changes.body_json, mode="json")
    return {name: value for name, value in values.items() if value != getattr(article, name)}


def write_article_fields(editor: User, article: Article, columns: dict[str, Any]) -> None:
    for name, value in columns.items():
        setattr(article, name, value)
    blocks = BODY_ADAPTER.validate_python(article.body_json)

    article.updated_at = get_utc_now()
    article.search_text = normalize_search_text(article.title)
    article.reading_minutes = compute_reading_minutes(blocks)
    if article.published:
        validate_publishable(article, blocks)
        article.published_at = article.published_at or article.updated_at

    photo_id_by_field = get_photo_id_by_field(article, blocks)
    validate_photos_exist(photo_id_by_field)
    photo_ids = list(photo_id_by_field.values())
    replace_attached_photos(editor, Photo.article_id, article.id, photo_ids, "photoId")


def write_next_revision(
    editor: User, article: Article, changes: ArticleChanges, expected_revision: int
) -> None:
    columns = get_changed_columns(article, changes)
    # A request that is repeated after a lost response changes nothing, so it is no conflict.
    if not columns:
        return

    if article.revision != expected_revision:
        message = f"expected revision {expected_revision}, but the article has {article.revision}"
        raise ConflictError("article_conflict", message)
    article.revision += 1
    write_article_fields(editor, article, columns)


def create_article(editor: User, body: ArticleCreateRequest) -> Article:
    """Create an article. A repeated `body.client_id` updates the first revision instead.

    The update keeps what the editor wrote between a lost response and the retry.
    """
    prevent_user_deletion(editor)
    inserted_id = db.session.scalar(
        insert(Article)
        .values(id=body.client_id, author_id=editor.id, kind=body.kind)
        .on_conflict_do_nothing()
        .returning(Article.id)
    )
    article = lock_article(body.client_id)
    if article.author_id != editor.id:
        raise ClientIdConflictError(body.client_id)

    if inserted_id is None:
        write_next_revision(editor, article, body, FIRST_REVISION)
    else:
        write_article_fields(editor, article, get_changed_columns(article, body))
    db.session.commit()
    return article


def update_article(editor: User, article_id: UUID, body: ArticleUpdateRequest) -> None:
    prevent_user_deletion(editor)
    write_next_revision(editor, lock_article(article_id), body, body.expected_revision)
    db.session.commit()


def delete_article(article_id: UUID) -> None:
    article = lock_article(article_id)
    delete_photos(Photo.article_id == article_id)
    db.session.delete(article)
    db.session.commit()
