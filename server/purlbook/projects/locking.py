"""Serialises the diary writes of one user."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm.interfaces import ORMOption

from purlbook.clock import get_utc_now
from purlbook.database import db
from purlbook.errors import NotFoundError
from purlbook.models import Project, User
from purlbook.user_locks import lock_diary


def lock_owned_project(owner: User, project_id: UUID, *load_options: ORMOption) -> Project:
    lock_diary(owner)
    project = db.session.scalar(
        select(Project)
        .where(Project.id == project_id, Project.owner_id == owner.id)
        .options(*load_options)
        .execution_options(populate_existing=True)
    )
    if project is None:
        raise NotFoundError("project", project_id)
    return project


def commit_revision(project: Project) -> None:
    project.revision += 1
    project.updated_at = get_utc_now()
    db.session.commit()
