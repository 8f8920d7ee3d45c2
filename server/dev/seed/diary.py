"""Loads the diary of the knitter login."""

from collections.abc import Sequence
from datetime import UTC, datetime, time, timedelta

from pydantic import BaseModel

from dev.seed.data_files import read_toml
from dev.seed.history import PastStep, add_past_likes, add_past_project
from purlbook.clock import get_utc_now
from purlbook.database import db
from purlbook.models import User
from purlbook.models.enums import ProjectStatus

STEP_TIME = time(19, 30, tzinfo=UTC)
# Places today's step in the past, and behind the first cards of the feed.
MIN_STEP_AGE = timedelta(hours=6)


class DiaryStep(BaseModel, extra="forbid"):
    days_ago: int | None = None
    weeks_ago: int = 0
    weekday: int = 0
    rows: int | None = None
    percent: int | None = None
    photos: list[str] = []
    note: str | None = None


class DiaryProject(BaseModel, extra="forbid"):
    fields: dict[str, object]
    status: ProjectStatus
    like_count: int = 0
    steps: list[DiaryStep] = []
    # Dates a project without steps.
    created_days_ago: int = 0


def build_step(step: DiaryStep, now: datetime) -> PastStep:
    days_ago = step.days_ago
    if days_ago is None:
        days_ago = 7 * step.weeks_ago + now.weekday() - step.weekday
    date = now.date() - timedelta(days=days_ago)
    created_at = min(datetime.combine(date, STEP_TIME), now - MIN_STEP_AGE)
    return PastStep(date, created_at, step.note, step.rows, step.photos, step.percent)


def seed_diary(owner: User, knitters: Sequence[User]) -> None:
    now = get_utc_now()
    for entry in map(DiaryProject.model_validate, read_toml("diary.toml")["projects"]):
        steps = [build_step(step, now) for step in entry.steps]
        created_at = steps[0].created_at if steps else now - timedelta(days=entry.created_days_ago)
        project = add_past_project(owner, entry.fields, entry.status, created_at, steps)
        add_past_likes(project, knitters, entry.like_count)
    db.session.commit()
