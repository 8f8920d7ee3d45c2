"""Status and progress rules.

The app applies the same rules to pending writes; `tests/progress_cases.json` drives both suites.
"""

from datetime import date

from purlbook.errors import InvalidRequestError
from purlbook.models import Project, Step
from purlbook.models.enums import ProgressMode, ProjectStatus
from purlbook.projects.schemas import MAX_ROWS_PER_PROJECT


def compute_rows_percent(rows_done: int, rows_total: int) -> int:
    """Round half up in integer arithmetic; `round` would round 12.5 to 12."""
    return min(100, (200 * rows_done + rows_total) // (2 * rows_total))


def update_progress_percent(project: Project) -> None:
    if project.status == ProjectStatus.FINISHED:
        project.progress_percent = 100
    elif project.progress_mode == ProgressMode.ROWS and project.rows_total:
        project.progress_percent = compute_rows_percent(project.rows_done, project.rows_total)


def apply_field_changes(project: Project, changes: dict[str, object], today: date) -> None:
    for name, value in changes.items():
        setattr(project, name, value)

    if changes.get("status") == ProjectStatus.FINISHED and project.end_date is None:
        project.end_date = max(today, project.start_date or today)
    update_progress_percent(project)


def add_rows(project: Project, row_difference: int) -> None:
    rows_done = max(0, project.rows_done + row_difference)
    if rows_done > MAX_ROWS_PER_PROJECT:
        message = f"rowsDone must be at most {MAX_ROWS_PER_PROJECT}, got {rows_done}"
        raise InvalidRequestError("too_many_rows", message, field="rowsAdded")

    project.rows_done = rows_done
    update_progress_percent(project)


def apply_new_step(project: Project, step: Step) -> None:
    if step.rows_added or step.progress_after is not None:
        if project.status == ProjectStatus.PLANNED:
            project.status = ProjectStatus.IN_PROGRESS
        if project.start_date is None:
            project.start_date = min(step.date, project.end_date or step.date)

    if step.progress_after is not None:
        project.progress_mode = ProgressMode.PERCENT
        project.progress_percent = step.progress_after
    add_rows(project, step.rows_added or 0)


def apply_step_rows_change(project: Project, step: Step, new_rows_added: int | None) -> None:
    """Move `rows_done` by the difference, unless `step` predates a restart of `project`."""
    if step.restart_count == project.restart_count:
        add_rows(project, (new_rows_added or 0) - (step.rows_added or 0))


def apply_restart(project: Project) -> None:
    """Zero the progress of a frogged project. Any other status is unchanged, so a retry is safe."""
    if project.status != ProjectStatus.FROGGED:
        return
    project.status = ProjectStatus.IN_PROGRESS
    project.restart_count += 1
    project.rows_done = 0
    project.progress_percent = 0
    project.end_date = None
