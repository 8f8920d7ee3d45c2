"""Writes and lists blocks. `visibility.is_user_unblocked` applies them to queries."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from purlbook.api.pagination import Keyset
from purlbook.database import db
from purlbook.errors import InvalidRequestError, NotFoundError
from purlbook.models import Block, User
from purlbook.moderation.schemas import BlockedUserPage
from purlbook.user_locks import prevent_user_deletion
from purlbook.users.schemas import UserSummary

BLOCK_PAGE_SIZE = 100
BLOCK_KEYSET = Keyset(Block.created_at, Block.blocked_id)


def block_user(blocker: User, user_id: UUID) -> None:
    if user_id == blocker.id:
        raise InvalidRequestError("cannot_block_self", f"userId {user_id} must not be the caller")

    prevent_user_deletion(blocker)
    # The key share lock keeps `user_id` from being deleted before the block is committed.
    blocked_id = db.session.scalar(
        select(User.id).where(User.id == user_id).with_for_update(read=True, key_share=True)
    )
    if blocked_id is None:
        raise NotFoundError("user", user_id)

    db.session.execute(
        insert(Block).values(blocker_id=blocker.id, blocked_id=blocked_id).on_conflict_do_nothing()
    )
    db.session.commit()


def unblock_user(blocker: User, user_id: UUID) -> None:
    db.session.execute(
        delete(Block).where(Block.blocker_id == blocker.id, Block.blocked_id == user_id)
    )
    db.session.commit()


def list_blocked_users(blocker: User, cursor: str | None) -> BlockedUserPage:
    query = (
        select(User, *BLOCK_KEYSET.columns)
        .join(Block, Block.blocked_id == User.id)
        .where(Block.blocker_id == blocker.id)
    )
    rows, next_cursor = BLOCK_KEYSET.load_page(query, cursor, BLOCK_PAGE_SIZE)
    items = [UserSummary.model_validate(row.User) for row in rows]
    return BlockedUserPage(items=items, next_cursor=next_cursor)
