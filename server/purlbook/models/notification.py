from datetime import date

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from purlbook.database import Base
from purlbook.models.columns import CurrentTimestamp, UserId, UuidPrimaryKey


class Notification(Base):
    """A weekly-report notification that no device has acknowledged yet."""

    __tablename__ = "notifications"
    __table_args__ = (UniqueConstraint("user_id", "week_start"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId]
    week_start: Mapped[date]
    created_at: Mapped[CurrentTimestamp]
