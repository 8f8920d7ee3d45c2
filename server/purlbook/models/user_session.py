from sqlalchemy.orm import Mapped, mapped_column

from purlbook.database import Base
from purlbook.models.columns import CurrentTimestamp, UserId


class UserSession(Base):
    __tablename__ = "user_sessions"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    created_at: Mapped[CurrentTimestamp]
