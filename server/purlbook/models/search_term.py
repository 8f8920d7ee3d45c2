"""The search vocabulary, and the indexes that search needs on other tables."""

from enum import StrEnum, auto

from sqlalchemy import Grouping, Index, String, Text, func, type_coerce
from sqlalchemy.dialects.postgresql import ARRAY, array
from sqlalchemy.orm import Mapped, mapped_column

from purlbook.database import Base
from purlbook.models.project import PUBLIC_INDEX_PREDICATE, Project
from purlbook.models.yarn import Yarn


class SearchTermKind(StrEnum):
    BRAND = auto()
    LINE = auto()
    COLOR = auto()
    PATTERN = auto()
    # One word of any searchable field, for spelling corrections.
    WORD = auto()


class SearchTerm(Base):
    """One spelling of a value or word, for search suggestions and spelling corrections.

    A row outlives the visibility of its projects until the next recount, so every reader must
    check that a listed project still holds it.
    """

    __tablename__ = "search_terms"

    kind: Mapped[SearchTermKind] = mapped_column(primary_key=True)
    # The text as a user wrote it.
    label: Mapped[str] = mapped_column(primary_key=True)
    # `projects.search_terms.build_term_key(label)`.
    key: Mapped[str] = mapped_column(Text(collation="C"))
    use_count: Mapped[int]


# Every substring of 1 to 3 characters of each word. Migration 0002 defines the function.
SEARCH_NGRAMS = func.extract_ngrams(Project.search_text.collate("C"), type_=ARRAY(Text))
# GIN has no built-in operator class for a scalar.
STATUS_ARRAY = type_coerce(array([Project.status]), ARRAY(String))

Index(
    "ix_projects_public_search",
    SEARCH_NGRAMS,
    Project.brand_keys,
    Project.color_families,
    Project.yarn_weights,
    Grouping(STATUS_ARRAY),
    postgresql_using="gin",
    postgresql_where=PUBLIC_INDEX_PREDICATE,
    # With a pending list, the write that flushes it stalls for hundreds of milliseconds.
    postgresql_with={"fastupdate": "off"},
)
Index("ix_search_terms_kind_key_length", SearchTerm.kind, func.char_length(SearchTerm.key))

# These find a project that holds the label of a search term.
Index(
    "ix_projects_public_pattern_name", Project.pattern_name, postgresql_where=PUBLIC_INDEX_PREDICATE
)
Index("ix_yarns_brand", Yarn.brand, Yarn.project_id)
Index("ix_yarns_line", Yarn.line, Yarn.project_id)
Index("ix_yarns_color_name", Yarn.color_name, Yarn.project_id)
