"""SQL conditions that decide who may see a project. Every project query uses one of them.

Each condition builds on the previous one: public, listed for a viewer, visible to a viewer.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, exists, true

from purlbook.models import Block, Flag, Project, User
from purlbook.models.enums import Role, Visibility
from purlbook.models.flag import IS_FLAG_OPEN


def is_project_public() -> ColumnElement[bool]:
    # `hidden IS FALSE` would not match the predicate of the partial indexes; `NOT hidden` does.
    return (Project.visibility == Visibility.PUBLIC) & ~Project.hidden


def is_user_unblocked(
    user_id: SQLColumnExpression[UUID], viewer: User | None
) -> ColumnElement[bool]:
    """Match when neither `viewer` nor the user in the `user_id` column blocks the other."""
    if viewer is None:
        return true()
    is_blocked = exists().where(Block.blocker_id == viewer.id, Block.blocked_id == user_id)
    is_blocking = exists().where(Block.blocker_id == user_id, Block.blocked_id == viewer.id)
    return ~is_blocked & ~is_blocking


def is_project_listed_for(viewer: User | None) -> ColumnElement[bool]:
    """Match the projects that community lists show to `viewer` (None for a visitor)."""
    return is_project_public() & is_user_unblocked(Project.owner_id, viewer)


def is_project_visible_to(viewer: User | None) -> ColumnElement[bool]:
    """Match the projects that `viewer` may open, with their steps and step photos."""
    condition = is_project_listed_for(viewer)
    if viewer is None:
        return condition

    condition |= Project.owner_id == viewer.id
    if viewer.role == Role.EDITOR:
        has_open_flag = exists().where(Flag.project_id == Project.id, IS_FLAG_OPEN)
        condition |= is_project_public() & has_open_flag
    return condition
