"""Likes. Both writes are idempotent and keep `like_count` equal to the number of rows."""

from uuid import UUID

from sqlalchemy import select

from purlbook.api.pagination import Keyset
from purlbook.database import db
from purlbook.errors import ForbiddenError, NotFoundError
from purlbook.likes.schemas import LikeState
from purlbook.models import Like, Project, User
from purlbook.projects.queries import load_project_cards
from purlbook.projects.schemas import ProjectCardPage
from purlbook.user_locks import prevent_user_deletion
from purlbook.visibility import is_project_listed_for

LIKED_PAGE_SIZE = 20
LIKED_KEYSET = Keyset(Like.created_at, Like.project_id)


def lock_listed_project(user: User, project_id: UUID) -> Project:
    prevent_user_deletion(user)
    project = db.session.scalar(
        select(Project)
        .where(Project.id == project_id, is_project_listed_for(user))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if project is None:
        raise NotFoundError("project", project_id)
    return project


def like_project(user: User, project_id: UUID) -> LikeState:
    project = lock_listed_project(user, project_id)
    if project.owner_id == user.id:
        raise ForbiddenError("own_project_like", f"project {project_id} belongs to the caller")

    if db.session.get(Like, (user.id, project_id)) is None:
        db.session.add(Like(user_id=user.id, project_id=project_id))
        project.like_count += 1
    db.session.commit()
    return LikeState(is_liked=True, like_count=project.like_count)


def unlike_project(user: User, project_id: UUID) -> LikeState:
    project = lock_listed_project(user, project_id)

    if like := db.session.get(Like, (user.id, project_id)):
        db.session.delete(like)
        project.like_count -= 1
    db.session.commit()
    return LikeState(is_liked=False, like_count=project.like_count)


def list_liked_projects(user: User, cursor: str | None) -> ProjectCardPage:
    query = (
        select(*LIKED_KEYSET.columns)
        .join(Project)
        .where(Like.user_id == user.id, is_project_listed_for(user))
    )
    likes, next_cursor = LIKED_KEYSET.load_page(query, cursor, LIKED_PAGE_SIZE)
    cards = load_project_cards(user, [like.project_id for like in likes])
    return ProjectCardPage(items=cards, next_cursor=next_cursor)
