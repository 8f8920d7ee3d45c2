from pydantic import Field

from purlbook.api.schemas import ApiModel
from purlbook.models.enums import ColorFamily
from purlbook.projects.schemas import ProjectCard


class PopularProject(ProjectCard):
    recent_like_count: int = Field(description="The likes given in the last 30 days.")


class Trend(ApiModel):
    rank: int
    project_count: int
    rank_change: int | None = Field(
        description="Ranks gained since 7 days ago. Null unless both days have a count above 0."
    )
    is_new: bool = Field(description="The snapshot of 7 days ago exists and has no such project.")


class TrendPoint(ApiModel):
    days_ago: int
    project_count: int


class BrandTrend(Trend):
    name: str = Field(description="The most frequent spelling in its latest public projects.")
    history: list[TrendPoint] = Field(
        description="Weekly counts, oldest first, ending with the live one. Empty without history."
    )


class ColorTrend(Trend):
    family: ColorFamily
    share: float = Field(description="projectCount divided by its sum over all families.")


class RisingColor(ApiModel):
    family: ColorFamily
    project_count: int
    previous_project_count: int
    projects: list[ProjectCard] = Field(description="Projects in this color that have a photo.")


class ExploreResponse(ApiModel):
    projects: list[PopularProject]
    brands: list[BrandTrend]
    colors: list[ColorTrend] = Field(description="All 12 families, including those with count 0.")
    rising_color: RisingColor | None
