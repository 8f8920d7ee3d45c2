from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from purlbook.database import Base
from purlbook.models.columns import CurrentTimestamp, ProjectId, UserId


class Like(Base):
    __tablename__ = "likes"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    project_id: Mapped[ProjectId] = mapped_column(primary_key=True)
    created_at: Mapped[CurrentTimestamp]
