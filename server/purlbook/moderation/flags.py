"""Creates and resolves flags."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.dialects.postgresql import insert

from purlbook.clock import get_utc_now
from purlbook.database import db
from purlbook.errors import ForbiddenError, NotFoundError
from purlbook.models import Flag, Project, User
from purlbook.models.enums import FlagReason
from purlbook.models.flag import IS_FLAG_OPEN
from purlbook.moderation.schemas import FlagCreateRequest
from purlbook.rate_limits import RateLimit, consume_rate_limit
from purlbook.user_locks import prevent_user_deletion
from purlbook.visibility import is_project_public, is_project_visible_to

FLAG_RATE_LIMIT = RateLimit("flags", max_count=50, window=timedelta(days=1))


def create_flag(reporter: User, body: FlagCreateRequest) -> Flag:
    """Create a flag, or replace the reason and note of the open flag of `reporter`."""
    prevent_user_deletion(reporter)
    # The share lock keeps the project from being hidden or deleted before the flag is committed.
    owner_id = db.session.scalar(
        select(Project.owner_id)
        .where(Project.id == body.project_id, is_project_visible_to(reporter))
        .with_for_update(read=True)
    )
    if owner_id is None:
        raise NotFoundError("project", body.project_id)
    if owner_id == reporter.id:
        message = f"projectId {body.project_id} must not be a project of the caller"
        raise ForbiddenError("cannot_flag_own_project", message)

    consume_rate_limit(FLAG_RATE_LIMIT, reporter.id)
    flag = db.session.scalars(
        insert(Flag)
        .values(reporter_id=reporter.id, **body.model_dump())
        .on_conflict_do_update(
            index_elements=[Flag.project_id, Flag.reporter_id],
            index_where=IS_FLAG_OPEN,
            set_={Flag.reason: body.reason, Flag.note: body.note},
        )
        .returning(Flag)
    ).one()
    db.session.commit()
    return flag


def resolve_open_flags(project_id: UUID) -> set[FlagReason]:
    """Resolve the open flags of a project in the current transaction, and return their reasons."""
    reasons = db.session.scalars(
        update(Flag)
        .where(Flag.project_id == project_id, IS_FLAG_OPEN)
        .values(resolved_at=get_utc_now())
        .returning(Flag.reason)
    )
    return set(reasons)


def dismiss_flags(project_id: UUID) -> None:
    if not db.session.scalar(select(exists().where(Project.id == project_id, is_project_public()))):
        raise NotFoundError("project", project_id)

    resolve_open_flags(project_id)
    db.session.commit()
