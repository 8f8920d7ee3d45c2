from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from purlbook.database import Base
from purlbook.models.columns import CurrentTimestamp, UserId


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),)

    blocker_id: Mapped[UserId] = mapped_column(primary_key=True)
    blocked_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CurrentTimestamp]
