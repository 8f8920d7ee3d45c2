import datetime as dt
from uuid import UUID

from pydantic import Field

from purlbook.api.schemas import ApiModel, Page
from purlbook.models.enums import ColorFamily
from purlbook.models.report import CharacterKey


class ReportTotals(ApiModel):
    steps_logged: int
    rows_knitted: int
    projects_finished: int


class StoredReport(ReportTotals):
    id: UUID
    week_start: dt.date
    character_key: CharacterKey
    rows_by_day: list[int] = Field(description="Seven values, Monday first.")
    top_color_family: ColorFamily | None
    created_at: dt.datetime


class ReportResponse(StoredReport):
    summary: str = Field(description="One line in the user's current language.")


class ReportPhoto(ApiModel):
    id: UUID
    project_title: str
    date: dt.date


class ReportDetail(ReportResponse):
    previous_week: ReportTotals | None = Field(description="Null in a user's first report.")
    photos: list[ReportPhoto] = Field(description="Photos of the week's steps, newest first.")


class ReportPage(Page[ReportResponse]):
    total_count: int
