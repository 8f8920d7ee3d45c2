"""Writes a `DiaryDocument` as JSON, with one batch of records in memory at a time."""

from collections.abc import Iterable, Iterator
from typing import IO, Any

from pydantic_core import to_json
from sqlalchemy import Row, Select, select

from purlbook.account.schemas import DiaryHeader, ExportedLike, ExportedPhoto
from purlbook.api.schemas import ApiModel
from purlbook.clock import get_utc_now
from purlbook.database import db
from purlbook.models import Block, Flag, Like, Photo, Project, Report, Step, User
from purlbook.moderation.schemas import FlagResponse
from purlbook.projects.queries import select_own_projects
from purlbook.projects.schemas import ProjectResponse
from purlbook.reports import queries as report_queries
from purlbook.steps.schemas import StepResponse
from purlbook.users.schemas import CurrentUser, UserSummary

ROW_BATCH_SIZE = 100

Query = Select[*tuple[Any, ...]]


def iterate_rows(query: Query) -> Iterator[Row[*tuple[Any, ...]]]:
    yield from db.session.execute(query, execution_options={"yield_per": ROW_BATCH_SIZE})


def iterate_records(schema: type[ApiModel], query: Query) -> Iterator[ApiModel]:
    return (schema.model_validate(record) for (record,) in iterate_rows(query))


def select_exported_photos(user: User) -> Select[Photo]:
    is_diary_photo = (Photo.owner_id == user.id) & Photo.article_id.is_(None)
    return select(Photo).where(is_diary_photo).order_by(Photo.created_at)


def build_lists(user: User) -> dict[str, Iterator[ApiModel]]:
    """Return the lists of the document by JSON name. Each runs its query when first read."""
    projects = select_own_projects(user).order_by(Project.created_at)
    steps = select(Step).where(Step.owner_id == user.id).order_by(Step.date, Step.created_at)
    reports = report_queries.select_reports_with_title(user).order_by(Report.week_start)
    likes = select(Like).where(Like.user_id == user.id).order_by(Like.created_at)
    flags = select(Flag).where(Flag.reporter_id == user.id).order_by(Flag.created_at)
    blocked_users = (
        select(User)
        .join(Block, Block.blocked_id == User.id)
        .where(Block.blocker_id == user.id)
        .order_by(Block.created_at)
    )

    project_rows = iterate_rows(projects)
    return {
        "projects": (ProjectResponse.model_validate(row._asdict()) for row in project_rows),
        "steps": iterate_records(StepResponse, steps),
        "photos": iterate_records(ExportedPhoto, select_exported_photos(user)),
        "reports": (report_queries.build_response(user, *row) for row in iterate_rows(reports)),
        "likes": iterate_records(ExportedLike, likes),
        "blockedUsers": iterate_records(UserSummary, blocked_users),
        "flags": iterate_records(FlagResponse, flags),
    }


def write_list(file: IO[bytes], name: str, records: Iterable[ApiModel]) -> None:
    file.write(f',\n"{name}": ['.encode())
    for index, record in enumerate(records):
        file.write(b",\n" if index > 0 else b"\n")
        file.write(to_json(record, indent=2))
    file.write(b"\n]")


def write_diary_document(file: IO[bytes], user: User) -> None:
    header = DiaryHeader(exported_at=get_utc_now(), profile=CurrentUser.model_validate(user))

    file.write(to_json(header, indent=2).removesuffix(b"\n}"))
    for name, records in build_lists(user).items():
        write_list(file, name, records)
    file.write(b"\n}\n")
