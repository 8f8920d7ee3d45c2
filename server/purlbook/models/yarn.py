from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from purlbook.database import Base
from purlbook.models.columns import ProjectId, UuidPrimaryKey
from purlbook.models.enums import ColorFamily, YarnWeight


class Yarn(Base):
    __tablename__ = "yarns"
    __table_args__ = (
        CheckConstraint("color_hex ~ '^#[0-9A-F]{6}$'", name="color_hex"),
        CheckConstraint("skeins >= 0", name="skeins"),
    )

    id: Mapped[UuidPrimaryKey]
    project_id: Mapped[ProjectId] = mapped_column(index=True)
    position: Mapped[int]
    brand: Mapped[str]
    brand_key: Mapped[str]
    line: Mapped[str | None]
    color_name: Mapped[str | None]
    color_hex: Mapped[str | None]
    color_family: Mapped[ColorFamily]
    weight: Mapped[YarnWeight]
    skeins: Mapped[float | None]
    dye_lot: Mapped[str | None]
