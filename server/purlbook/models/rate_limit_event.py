from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from purlbook.database import Base
from purlbook.models.columns import UuidPrimaryKey


class RateLimitEvent(Base):
    __tablename__ = "rate_limit_events"
    __table_args__ = (Index(None, "key_hash", "expires_at"),)

    id: Mapped[UuidPrimaryKey]
    key_hash: Mapped[str]
    expires_at: Mapped[datetime]
