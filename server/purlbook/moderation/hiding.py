"""Hides projects from everyone but their owners, and lists and restores them."""

from uuid import UUID

from sqlalchemy import select

from purlbook.api.pagination import Keyset
from purlbook.clock import get_utc_now
from purlbook.database import db
from purlbook.errors import NotFoundError
from purlbook.models import Project, User
from purlbook.models.enums import FlagReason
from purlbook.moderation.flags import resolve_open_flags
from purlbook.moderation.schemas import HiddenProject, HiddenProjectPage
from purlbook.projects.locking import commit_revision
from purlbook.visibility import is_project_public

HIDDEN_PAGE_SIZE = 20
HIDDEN_KEYSET = Keyset(Project.hidden_at, Project.id)


def lock_moderated_project(project_id: UUID) -> Project:
    """Lock the owner of a public or hidden project, as a diary write does, to lose no revision."""
    db.session.execute(
        select(User.id)
        .join(Project, Project.owner_id == User.id)
        .where(Project.id == project_id)
        .with_for_update(of=User, key_share=True)
    )
    project = db.session.scalar(
        select(Project).where(Project.id == project_id, is_project_public() | Project.hidden)
    )
    if project is None:
        raise NotFoundError("project", project_id)
    return project


def hide_project(project_id: UUID) -> None:
    """Hide a project for the reasons of its open flags. A repeated call changes nothing."""
    project = lock_moderated_project(project_id)
    if project.hidden:
        return

    project.hidden = True
    project.hidden_at = get_utc_now()
    project.hidden_reasons = sorted(resolve_open_flags(project_id) or {FlagReason.OTHER})
    commit_revision(project)


def unhide_project(project_id: UUID) -> None:
    project = lock_moderated_project(project_id)
    project.hidden = False
    project.hidden_at = None
    project.hidden_reasons = []
    commit_revision(project)


def list_hidden_projects(cursor: str | None) -> HiddenProjectPage:
    query = (
        select(
            Project.id,
            Project.title,
            Project.hidden_at,
            Project.hidden_reasons.label("reasons"),
            User.nickname.label("owner_nickname"),
        )
        .join(User, User.id == Project.owner_id)
        .where(Project.hidden)
    )
    rows, next_cursor = HIDDEN_KEYSET.load_page(query, cursor, HIDDEN_PAGE_SIZE)
    items = [HiddenProject.model_validate(row) for row in rows]
    return HiddenProjectPage(items=items, next_cursor=next_cursor)
