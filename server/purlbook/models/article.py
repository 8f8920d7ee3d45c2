from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from purlbook.database import Base
from purlbook.models.columns import CurrentTimestamp, UuidPrimaryKey
from purlbook.models.enums import ArticleKind


class Article(Base):
    __tablename__ = "articles"

    id: Mapped[UuidPrimaryKey]
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    title: Mapped[str]
    kind: Mapped[ArticleKind]
    related_pattern: Mapped[str | None]
    published: Mapped[bool] = mapped_column(default=False)
    published_at: Mapped[datetime | None]
    created_at: Mapped[CurrentTimestamp]
    updated_at: Mapped[CurrentTimestamp]
