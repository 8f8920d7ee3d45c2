from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from purlbook.database import Base
from purlbook.models.columns import CurrentTimestamp, UuidPrimaryKey
from purlbook.models.enums import ArticleKind
from purlbook.models.photo import Photo
from purlbook.models.user import User


class Article(Base):
    __tablename__ = "articles"
    __table_args__ = (
        CheckConstraint("char_length(title) <= 120", name="title"),
        CheckConstraint(
            "NOT published OR (title <> '' AND cover_photo_id IS NOT NULL"
            " AND body_json <> '[]' AND published_at IS NOT NULL)",
            name="complete_when_published",
        ),
        Index(None, "published_at", "id", postgresql_where=text("published")),
    )

    # The clientId of the request that created the article.
    id: Mapped[UuidPrimaryKey]
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    title: Mapped[str] = mapped_column(default="")
    kind: Mapped[ArticleKind]
    # Deferred, because an article and its cover refer to each other and are deleted together.
    cover_photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("photos.id", deferrable=True, initially="DEFERRED", use_alter=True), index=True
    )
    # A serialised list of `articles.blocks.ArticleBlock`.
    body_json: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, server_default="[]")
    related_pattern: Mapped[str | None]
    published: Mapped[bool] = mapped_column(default=False)
    # The time of the first publication; unpublishing keeps it.
    published_at: Mapped[datetime | None]

    # Incremented by each change; a request with an older `expectedRevision` is a conflict.
    revision: Mapped[int] = mapped_column(server_default="1")
    created_at: Mapped[CurrentTimestamp]
    updated_at: Mapped[CurrentTimestamp]

    # Derived from `title` and `body_json` by `articles.service.write_article_fields`.
    search_text: Mapped[str] = mapped_column(server_default="")
    reading_minutes: Mapped[int] = mapped_column(server_default="1")

    author: Mapped[User | None] = relationship(lazy="raise")
    photos: Mapped[list[Photo]] = relationship(
        lazy="raise", foreign_keys=Photo.article_id, order_by=Photo.position, viewonly=True
    )
