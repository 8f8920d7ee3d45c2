"""The contents of diary.json in an export."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from purlbook.api.schemas import ApiModel
from purlbook.moderation.schemas import FlagResponse
from purlbook.projects.schemas import ProjectResponse
from purlbook.reports.schemas import ReportResponse
from purlbook.steps.schemas import StepResponse
from purlbook.users.schemas import CurrentUser, UserSummary


class ExportedPhoto(ApiModel):
    """The photo is the file photos/<id>.jpg of the archive."""

    id: UUID
    width: int
    height: int
    created_at: datetime


class ExportedLike(ApiModel):
    project_id: UUID
    created_at: datetime


class DiaryHeader(ApiModel):
    format_version: Literal[1] = 1
    exported_at: datetime
    profile: CurrentUser


class DiaryDocument(DiaryHeader):
    """One knitter's Purlbook diary. Every list is ordered oldest first."""

    projects: list[ProjectResponse]
    steps: list[StepResponse] = Field(description="The steps of all projects, by date.")
    photos: list[ExportedPhoto]
    reports: list[ReportResponse] = Field(description="The weekly reports.")
    likes: list[ExportedLike] = Field(description="The likes that the knitter gave.")
    blocked_users: list[UserSummary]
    flags: list[FlagResponse] = Field(description="The projects that the knitter reported.")
