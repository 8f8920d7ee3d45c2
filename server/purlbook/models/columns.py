"""Column declarations that several tables share."""

from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import mapped_column

from purlbook.clock import get_utc_now

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CurrentTimestamp = Annotated[datetime, mapped_column(default=get_utc_now)]
UserId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
ProjectId = Annotated[UUID, mapped_column(ForeignKey("projects.id", ondelete="CASCADE"))]
