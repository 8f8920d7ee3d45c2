"""Writes projects, steps and likes with timestamps in the past, which no request can set."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from random import Random

from dev.factories import create_project
from dev.seed.sample_photos import add_sample_photo
from purlbook.clock import get_utc_now
from purlbook.database import db
from purlbook.models import Like, Project, Step, User
from purlbook.models.enums import ProjectStatus
from purlbook.projects.progress import apply_new_step, update_progress_percent

LIKE_PERIOD = timedelta(days=40)


@dataclass(frozen=True)
class PastStep:
    date: date
    created_at: datetime
    note: str | None
    rows_added: int | None
    photo_names: Sequence[str]
    progress_after: int | None = None


def add_past_steps(project: Project, past_steps: Sequence[PastStep]) -> None:
    steps = [
        Step(
            project_id=project.id,
            owner_id=project.owner_id,
            date=past_step.date,
            note=past_step.note,
            rows_added=past_step.rows_added,
            progress_after=past_step.progress_after,
            created_at=past_step.created_at,
        )
        for past_step in past_steps
    ]
    db.session.add_all(steps)
    db.session.flush()

    for step, past_step in zip(steps, past_steps, strict=True):
        apply_new_step(project, step)
        for position, name in enumerate(past_step.photo_names):
            add_sample_photo(project.owner_id, name, step_id=step.id, position=position)


def add_past_project(
    owner: User,
    fields: dict[str, object],
    status: ProjectStatus,
    created_at: datetime,
    steps: Sequence[PastStep],
) -> Project:
    """Create a project that has `status` after `steps`, which are ordered oldest first."""
    project = create_project(owner, **fields)
    add_past_steps(project, steps)

    project.status = status
    if status in (ProjectStatus.FINISHED, ProjectStatus.FROGGED):
        project.end_date = steps[-1].date
    update_progress_percent(project)
    project.created_at = created_at
    project.last_step_at = project.updated_at = steps[-1].created_at if steps else created_at
    return project


def add_past_likes(project: Project, candidates: Sequence[User], like_count: int) -> None:
    """Add the likes of `like_count` of `candidates`, spread over LIKE_PERIOD."""
    random = Random(f"{project.title}:{like_count}")
    now = get_utc_now()
    period = min(LIKE_PERIOD, now - project.created_at)

    other_users = [user for user in candidates if user.id != project.owner_id]
    for user in random.sample(other_users, like_count):
        liked_at = now - period * random.random()
        db.session.add(Like(user_id=user.id, project_id=project.id, created_at=liked_at))
    project.like_count += like_count
