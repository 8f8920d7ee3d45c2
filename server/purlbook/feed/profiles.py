"""A user's page, as other people see it."""

from uuid import UUID

from sqlalchemy import func, select

from purlbook.database import db
from purlbook.errors import NotFoundError
from purlbook.feed.schemas import UserProfile
from purlbook.feed.search import FEED_KEYSET
from purlbook.feed.service import FEED_PAGE_SIZE
from purlbook.models import Project, User
from purlbook.models.enums import ProjectStatus
from purlbook.projects.queries import load_project_cards
from purlbook.projects.schemas import ProjectCardPage
from purlbook.visibility import is_project_public, is_user_unblocked


def get_unblocked_user(viewer: User | None, user_id: UUID) -> User:
    user = db.session.scalar(
        select(User).where(User.id == user_id, is_user_unblocked(User.id, viewer))
    )
    if user is None:
        raise NotFoundError("user", user_id)
    return user


def get_user_profile(viewer: User | None, user_id: UUID) -> UserProfile:
    user = get_unblocked_user(viewer, user_id)
    counts = db.session.execute(
        select(
            func.count().label("project_count"),
            func.count().filter(Project.status == ProjectStatus.FINISHED).label("finished_count"),
            func.coalesce(func.sum(Project.like_count), 0).label("like_count"),
        ).where(Project.owner_id == user.id, is_project_public())
    ).one()
    return UserProfile(
        id=user.id,
        nickname=user.nickname,
        avatar_photo_id=user.avatar_photo_id,
        created_at=user.created_at,
        **counts._asdict(),
    )


def list_user_projects(viewer: User | None, user_id: UUID, cursor: str | None) -> ProjectCardPage:
    user = get_unblocked_user(viewer, user_id)
    query = select(*FEED_KEYSET.columns).where(Project.owner_id == user.id, is_project_public())
    rows, next_cursor = FEED_KEYSET.load_page(query, cursor, FEED_PAGE_SIZE)
    cards = load_project_cards(viewer, [row.id for row in rows])
    return ProjectCardPage(items=cards, next_cursor=next_cursor)
