from uuid import UUID

from sqlalchemy import exists, select

from purlbook.api.pagination import Keyset
from purlbook.database import db
from purlbook.errors import NotFoundError
from purlbook.models import Project, Step, User
from purlbook.models.step import TIMELINE_COLUMNS
from purlbook.steps.schemas import StepPage, StepResponse
from purlbook.visibility import is_project_visible_to

STEP_PAGE_SIZE = 100
TIMELINE_KEYSET = Keyset(*TIMELINE_COLUMNS)


def list_steps(viewer: User | None, project_id: UUID, cursor: str | None) -> StepPage:
    is_visible = exists().where(Project.id == project_id, is_project_visible_to(viewer))
    if not db.session.scalar(select(is_visible)):
        raise NotFoundError("project", project_id)

    query = select(Step, *TIMELINE_COLUMNS).where(Step.project_id == project_id)
    rows, next_cursor = TIMELINE_KEYSET.load_page(query, cursor, STEP_PAGE_SIZE)
    items = [StepResponse.model_validate(row.Step) for row in rows]
    return StepPage(items=items, next_cursor=next_cursor)
