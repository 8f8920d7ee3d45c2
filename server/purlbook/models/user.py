from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, select
from sqlalchemy.orm import Mapped, column_property, mapped_column

from purlbook.database import Base
from purlbook.models.columns import CurrentTimestamp
from purlbook.models.enums import Language, Role
from purlbook.models.photo import Photo


class User(Base):
    __tablename__ = "users"
    __table_args__ = (CheckConstraint("char_length(nickname) BETWEEN 2 AND 20", name="nickname"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # The lowercased address is the sign-in identity.
    email: Mapped[str] = mapped_column(unique=True)
    # NULL until Profile setup is complete.
    nickname: Mapped[str | None]
    nickname_key: Mapped[str | None] = mapped_column(unique=True)
    role: Mapped[Role] = mapped_column(default=Role.KNITTER)
    push_token: Mapped[str | None]
    notify_reports: Mapped[bool] = mapped_column(default=True)
    locale: Mapped[Language] = mapped_column(default=Language.EN)
    time_zone: Mapped[str] = mapped_column(default="UTC")
    diary_updated_at: Mapped[CurrentTimestamp]
    created_at: Mapped[CurrentTimestamp]

    avatar_photo_id: Mapped[UUID | None] = column_property(
        select(Photo.id).where(Photo.avatar_user_id == id).correlate_except(Photo).scalar_subquery()
    )
