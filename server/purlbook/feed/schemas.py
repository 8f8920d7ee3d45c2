from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from purlbook.api.pagination import PageQuery
from purlbook.api.schemas import ApiModel, OptionalShortText, Page, QueryText
from purlbook.models.enums import ColorFamily, ProjectStatus, YarnWeight
from purlbook.projects.schemas import ProjectCard
from purlbook.users.schemas import UserSummary

MAX_RESULT_COUNT = 100


class FeedQuery(PageQuery):
    q: QueryText = ""
    brand: OptionalShortText = None
    color: ColorFamily | None = None
    weight: YarnWeight | None = None
    status: ProjectStatus | None = None
    active_within_days: int | None = Field(default=None, ge=1, le=3650)


class SearchField(StrEnum):
    TITLE = auto()
    PATTERN = auto()
    DESIGNER = auto()
    BRAND = auto()
    LINE = auto()
    COLOR = auto()


class TextSegment(ApiModel):
    text: str
    is_match: bool


class FieldMatch(ApiModel):
    field: SearchField
    segments: list[TextSegment] = Field(description="Their texts concatenate to the field's value.")


class ResultCount(ApiModel):
    value: int = Field(le=MAX_RESULT_COUNT)
    is_capped: bool = Field(description="True when more than `value` projects match.")


class FeedPage(Page[ProjectCard]):
    matches: dict[UUID, list[FieldMatch]] = Field(description="By project id; empty without q.")
    count: ResultCount | None = Field(description="Set on the first page of a search.")
    correction: str | None = Field(description="A respelled q that has results, when q has none.")


class SuggestionKind(StrEnum):
    BRAND = auto()
    LINE = auto()
    COLOR = auto()
    PATTERN = auto()


class SuggestionQuery(ApiModel):
    q: QueryText = ""
    kind: SuggestionKind | None = None


class Suggestion(ApiModel):
    kind: SuggestionKind
    label: str
    segments: list[TextSegment]


class SuggestionList(ApiModel):
    items: list[Suggestion]


class UserProfile(UserSummary):
    """A user's page. The counts cover public projects only."""

    project_count: int
    finished_count: int
    like_count: int
    created_at: datetime
