from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from purlbook.database import Base


class SearchTerm(Base):
    """A value or word of public projects, for search suggestions and spelling corrections."""

    __tablename__ = "search_terms"

    kind: Mapped[str] = mapped_column(primary_key=True)
    term: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    label: Mapped[str]
    use_count: Mapped[int]
