"""Loads the other knitters and their public projects."""

from collections.abc import Sequence
from datetime import timedelta

from pydantic import BaseModel, TypeAdapter

from dev.factories import create_user
from dev.seed.data_files import read_csv, read_toml
from dev.seed.history import PastStep, add_past_likes, add_past_project
from dev.seed.sample_photos import add_sample_photo
from purlbook.clock import get_utc_now
from purlbook.database import db
from purlbook.models import Project, User
from purlbook.models.enums import Language, ProjectStatus

ACCOUNT_AGE = timedelta(days=80)
STEP_INTERVAL = timedelta(days=12)
# The part of a design's rows that each step adds. The last step finishes the project.
ROW_FRACTIONS = (0.1, 0.45, 0.45)


class KnitterRow(BaseModel):
    nickname: str
    locale: Language
    time_zone: str
    avatar: str


class ProjectRow(BaseModel):
    hours_ago: int
    owner: str
    title: str
    design: str
    step_count: int
    brand: str
    line: str
    like_count: int
    is_liked_by_login: bool
    note: str


class Design(BaseModel):
    has_photos: bool = True
    pattern_name: str
    pattern_designer: str | None = None
    weight: str
    needle: dict[str, object]
    rows_total: int
    colors: list[dict[str, str]]
    notes: list[str]


def seed_knitters() -> list[User]:
    knitters = []
    for index, row in enumerate(read_csv("knitters.csv", KnitterRow), start=1):
        knitter = create_user(
            **row.model_dump(exclude={"avatar"}),
            email=f"knitter{index}@example.com",
            created_at=get_utc_now() - ACCOUNT_AGE,
        )
        if row.avatar:
            add_sample_photo(knitter.id, row.avatar, avatar_user_id=knitter.id)
        knitters.append(knitter)
    db.session.commit()
    return knitters


def build_steps(row: ProjectRow, design: Design) -> list[PastStep]:
    last_step_at = get_utc_now() - timedelta(hours=row.hours_ago)
    notes = [*design.notes[: row.step_count - 1], row.note]

    steps = []
    for index, note in enumerate(notes):
        created_at = last_step_at - STEP_INTERVAL * (row.step_count - 1 - index)
        rows_added = round(design.rows_total * ROW_FRACTIONS[index])
        photo_names = [f"{row.design}-{index + 1}"] if design.has_photos else []
        steps.append(PastStep(created_at.date(), created_at, note, rows_added, photo_names))
    return steps


def add_community_project(owner: User, row: ProjectRow, design: Design) -> Project:
    steps = build_steps(row, design)
    is_finished = len(steps) == len(ROW_FRACTIONS)
    rows_done = sum(step.rows_added or 0 for step in steps)
    yarn = {"brand": row.brand, "line": row.line, "weight": design.weight}
    fields: dict[str, object] = {
        "title": row.title,
        "visibility": "public",
        "pattern_name": design.pattern_name,
        "pattern_designer": design.pattern_designer,
        "rows_total": rows_done if is_finished else design.rows_total,
        "needles": [design.needle],
        "yarns": [yarn | color for color in design.colors],
    }
    status = ProjectStatus.FINISHED if is_finished else ProjectStatus.IN_PROGRESS
    return add_past_project(owner, fields, status, steps[0].created_at, steps)


def seed_community_projects(knitters: Sequence[User], login_user: User) -> None:
    knitter_by_nickname = {knitter.nickname: knitter for knitter in knitters}
    designs = TypeAdapter(dict[str, Design]).validate_python(read_toml("designs.toml"))

    for row in read_csv("community_projects.csv", ProjectRow):
        project = add_community_project(knitter_by_nickname[row.owner], row, designs[row.design])
        if row.is_liked_by_login:
            add_past_likes(project, [login_user], like_count=1)
        add_past_likes(project, knitters, row.like_count - project.like_count)
    db.session.commit()
