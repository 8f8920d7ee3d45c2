from datetime import date
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import exists, select, tuple_

from purlbook.api.pagination import decode_cursor, split_page
from purlbook.api.schemas import UtcTimestamp
from purlbook.database import db
from purlbook.errors import NotFoundError
from purlbook.models import Project, Step, User
from purlbook.models.step import TIMELINE_ORDER
from purlbook.steps.schemas import StepPage, StepResponse
from purlbook.visibility import is_project_visible_to

STEP_PAGE_SIZE = 100
TIMELINE_SORT_KEY = TypeAdapter(tuple[date, UtcTimestamp, UUID])


def list_steps(viewer: User | None, project_id: UUID, cursor: str | None) -> StepPage:
    is_visible = exists().where(Project.id == project_id, is_project_visible_to(viewer))
    if not db.session.scalar(select(is_visible)):
        raise NotFoundError("project", project_id)

    query = select(Step).where(Step.project_id == project_id).order_by(*TIMELINE_ORDER)
    if cursor:
        sort_key = tuple_(Step.date, Step.created_at, Step.id)
        query = query.where(sort_key < decode_cursor(cursor, TIMELINE_SORT_KEY))

    steps, next_cursor = split_page(
        db.session.scalars(query.limit(STEP_PAGE_SIZE + 1)).all(),
        STEP_PAGE_SIZE,
        lambda step: (step.date, step.created_at, step.id),
    )
    items = [StepResponse.model_validate(step) for step in steps]
    return StepPage(items=items, next_cursor=next_cursor)
