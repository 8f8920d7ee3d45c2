from datetime import date

from sqlalchemy.orm import Mapped, mapped_column

from purlbook.database import Base
from purlbook.models.columns import CurrentTimestamp, UserId, UuidPrimaryKey


class Notification(Base):
    """A user's latest weekly-report notification, until a device acknowledges it."""

    __tablename__ = "notifications"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId] = mapped_column(unique=True)
    week_start: Mapped[date]
    created_at: Mapped[CurrentTimestamp]
