"""Pure functions that turn a week's activity into the figures of its report."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

from purlbook.models.enums import ColorFamily
from purlbook.models.report import CharacterKey

DAYS_PER_WEEK = 7
SPEEDY_MIN_ROW_COUNT = 500
MULTITASK_MIN_PROJECT_COUNT = 3


@dataclass
class ProjectActivity:
    """The work on one project in one week. It has steps, was finished in that week, or both."""

    project_id: UUID
    color_families: list[str]
    is_finished: bool = False
    step_count: int = 0
    rows_by_day: list[int] = field(default_factory=lambda: [0] * DAYS_PER_WEEK)

    @property
    def row_count(self) -> int:
        return sum(self.rows_by_day)


@dataclass(frozen=True)
class ReportFigures:
    """Each field is the `Report` column of the same name."""

    character_key: CharacterKey
    steps_logged: int
    rows_knitted: int
    rows_by_day: list[int]
    projects_finished: int
    projects_worked_on: int
    top_color_family: ColorFamily | None
    featured_project_id: UUID | None


def choose_character(
    steps_logged: int, rows_knitted: int, projects_finished: int, projects_worked_on: int
) -> CharacterKey:
    # A project can be finished without a step, so this rule precedes the rule for 0 steps.
    if projects_finished > 0:
        return CharacterKey.FINISHER_FOX
    if steps_logged == 0:
        return CharacterKey.SLEEPY_SHEEP
    if rows_knitted >= SPEEDY_MIN_ROW_COUNT:
        return CharacterKey.SPEEDY_SQUIRREL
    if projects_worked_on >= MULTITASK_MIN_PROJECT_COUNT:
        return CharacterKey.MULTITASK_OCTOPUS
    return CharacterKey.STEADY_BEAR


def choose_top_color_family(activities: Sequence[ProjectActivity]) -> ColorFamily | None:
    """Return the family with the most steps, then the most rows, then the first name."""
    step_counts = Counter[ColorFamily]()
    row_counts = Counter[ColorFamily]()
    for activity in activities:
        for family in map(ColorFamily, activity.color_families):
            # A project that was finished without steps counts as one step.
            step_counts[family] += max(activity.step_count, 1)
            row_counts[family] += activity.row_count

    return min(
        step_counts,
        key=lambda family: (-step_counts[family], -row_counts[family], family),
        default=None,
    )


def choose_featured_project_id(activities: Sequence[ProjectActivity]) -> UUID | None:
    """Prefer a finished project, then the most steps, then the most rows."""
    if not activities:
        return None
    return max(
        activities,
        key=lambda item: (item.is_finished, item.step_count, item.row_count, item.project_id),
    ).project_id


def compute_figures(activities: Sequence[ProjectActivity]) -> ReportFigures:
    rows_by_day = [
        sum(activity.rows_by_day[day_index] for activity in activities)
        for day_index in range(DAYS_PER_WEEK)
    ]
    rows_knitted = sum(rows_by_day)
    steps_logged = sum(activity.step_count for activity in activities)
    projects_finished = sum(activity.is_finished for activity in activities)
    projects_worked_on = sum(activity.step_count > 0 for activity in activities)

    return ReportFigures(
        character_key=choose_character(
            steps_logged, rows_knitted, projects_finished, projects_worked_on
        ),
        steps_logged=steps_logged,
        rows_knitted=rows_knitted,
        rows_by_day=rows_by_day,
        projects_finished=projects_finished,
        projects_worked_on=projects_worked_on,
        top_color_family=choose_top_color_family(activities),
        featured_project_id=choose_featured_project_id(activities),
    )
