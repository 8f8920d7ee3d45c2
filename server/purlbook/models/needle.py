from sqlalchemy import CheckConstraint, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from purlbook.database import Base
from purlbook.models.columns import ProjectId, UuidPrimaryKey
from purlbook.models.enums import NeedleType


class Needle(Base):
    __tablename__ = "needles"
    __table_args__ = (CheckConstraint("size_mm BETWEEN 1.5 AND 25", name="size_mm"),)

    id: Mapped[UuidPrimaryKey]
    project_id: Mapped[ProjectId] = mapped_column(index=True)
    position: Mapped[int]
    size_mm: Mapped[float] = mapped_column(Numeric(4, 2, asdecimal=False))
    type: Mapped[NeedleType]
