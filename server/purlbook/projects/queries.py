"""Reads projects as response schemas, one SQL statement per call."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ARRAY, ColumnElement, Select, Uuid, any_, bindparam, case, select

from purlbook.api.pagination import Keyset
from purlbook.database import db
from purlbook.errors import NotFoundError
from purlbook.models import Project, User
from purlbook.projects import subqueries
from purlbook.projects.schemas import ProjectCard, ProjectPage, ProjectResponse
from purlbook.visibility import is_project_public, is_project_visible_to

OWN_PROJECT_PAGE_SIZE = 200
# The columns are immutable, so a write between two pages cannot make a device miss a project.
OWN_PROJECT_KEYSET = Keyset(Project.created_at, Project.id)


def select_fields(
    schema: type[BaseModel], **expressions: ColumnElement[Any]
) -> Select[*tuple[Any, ...]]:
    """Select each field of `schema`: from `expressions`, else from the column of that name."""
    sources = {**Project.__table__.columns, **expressions}
    return select(*(sources[name].label(name) for name in schema.model_fields))


def restrict_to_owner(expression: ColumnElement[Any]) -> ColumnElement[Any]:
    return case((Project.owner_id == subqueries.VIEWER_ID, expression))


PROJECT_QUERY = select_fields(
    ProjectResponse,
    owner=subqueries.OWNER,
    yarns=subqueries.YARNS,
    needles=subqueries.NEEDLES,
    is_liked=subqueries.IS_LIKED,
    step_count=subqueries.STEP_COUNT,
    newest_photo_id=subqueries.NEWEST_PHOTO_ID,
    pattern_photo_id=restrict_to_owner(subqueries.PATTERN_PHOTO_ID),
    notes=restrict_to_owner(Project.notes.expression),
)

CARD_QUERY = (
    select_fields(
        ProjectCard,
        owner=subqueries.OWNER,
        yarns=subqueries.YARNS,
        is_liked=subqueries.IS_LIKED,
        photo_ids=subqueries.NEWEST_PHOTO_IDS,
        latest_note=subqueries.LATEST_NOTE,
    )
    .add_columns(Project.cover_photo_id)
    .where(Project.id == any_(bindparam("project_ids", type_=ARRAY(Uuid))), is_project_public())
)


def get_project(viewer: User | None, project_id: UUID) -> ProjectResponse:
    query = PROJECT_QUERY.where(Project.id == project_id, is_project_visible_to(viewer))
    row = db.session.execute(query, {"viewer_id": viewer.id if viewer else None}).one_or_none()
    if row is None:
        raise NotFoundError("project", project_id)
    return ProjectResponse.model_validate(row._asdict())


def select_own_projects(owner: User) -> Select[*tuple[Any, ...]]:
    return PROJECT_QUERY.where(Project.owner_id == owner.id).params(viewer_id=owner.id)


def list_own_projects(owner: User, cursor: str | None) -> ProjectPage:
    query = select_own_projects(owner)
    rows, next_cursor = OWN_PROJECT_KEYSET.load_page(query, cursor, OWN_PROJECT_PAGE_SIZE)
    items = [ProjectResponse.model_validate(row._asdict()) for row in rows]
    return ProjectPage(items=items, next_cursor=next_cursor)


def build_card(fields: dict[str, Any]) -> ProjectCard:
    if cover_photo_id := fields.pop("cover_photo_id"):
        photo_ids = list(dict.fromkeys([cover_photo_id, *fields["photo_ids"]]))
        fields["photo_ids"] = photo_ids[: subqueries.MAX_CARD_PHOTO_COUNT]
    return ProjectCard.model_validate(fields)


def load_project_cards(viewer: User | None, project_ids: Sequence[UUID]) -> list[ProjectCard]:
    """Return cards in the order of `project_ids`, to which the caller has applied blocks."""
    if not project_ids:
        return []

    parameters = {"viewer_id": viewer.id if viewer else None, "project_ids": list(project_ids)}
    rows = db.session.execute(CARD_QUERY, parameters)
    card_by_id = {row.id: build_card(row._asdict()) for row in rows}
    return [card_by_id[project_id] for project_id in project_ids if project_id in card_by_id]
