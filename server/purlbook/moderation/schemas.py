from datetime import datetime
from uuid import UUID

from pydantic import Field

from purlbook.api.schemas import ApiModel, OptionalShortText, Page
from purlbook.models.enums import FlagReason
from purlbook.projects.schemas import ProjectCard
from purlbook.users.schemas import UserSummary


class FlagCreateRequest(ApiModel):
    project_id: UUID
    reason: FlagReason
    note: OptionalShortText = None


class FlagResponse(ApiModel):
    id: UUID
    project_id: UUID
    reporter_id: UUID
    reason: FlagReason
    note: str | None
    created_at: datetime


class FlagReasonSummary(ApiModel):
    reason: FlagReason
    flag_count: int
    notes: list[str] = Field(description="The newest notes that reporters gave with this reason.")


class FlaggedProject(ApiModel):
    """The open flags of one project. Reporters are not named."""

    project: ProjectCard
    flag_count: int
    last_flagged_at: datetime
    reasons: list[FlagReasonSummary] = Field(description="The most frequent reason is first.")


class FlaggedProjectPage(Page[FlaggedProject]):
    total_count: int = Field(description="The number of projects in the whole queue.")


class HiddenProject(ApiModel):
    """Every field of a hidden project that an editor may see."""

    id: UUID
    title: str
    owner_nickname: str | None
    reasons: list[FlagReason]
    hidden_at: datetime


class HiddenProjectPage(Page[HiddenProject]):
    pass


class BlockedUserPage(Page[UserSummary]):
    pass
