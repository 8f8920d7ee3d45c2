"""Locks on the caller's row in `users`, held until the transaction ends.

A write takes one before any other row lock, as account deletion does, so the two cannot deadlock.
Each function raises UnauthorizedError if the account was deleted after the request authenticated.
"""

from sqlalchemy import Executable, select, update

from purlbook.clock import get_utc_now
from purlbook.database import db
from purlbook.errors import UnauthorizedError
from purlbook.models import User


def execute_lock(user: User, statement: Executable) -> None:
    if db.session.scalar(statement) is None:
        raise UnauthorizedError("unauthorized", f"user {user.id} was deleted")


def prevent_user_deletion(user: User) -> None:
    """Take FOR KEY SHARE, which conflicts only with `lock_user`."""
    query = select(User.id).where(User.id == user.id)
    execute_lock(user, query.with_for_update(read=True, key_share=True))


def lock_diary(owner: User) -> None:
    """Set `diary_updated_at`, whose row lock serialises the diary writes of `owner`.

    The lock makes concurrent requests with one client_id create one record.
    """
    statement = update(User).where(User.id == owner.id).values(diary_updated_at=get_utc_now())
    execute_lock(owner, statement.returning(User.id))


def lock_user(user: User) -> None:
    """Take FOR UPDATE, which conflicts with every other write of `user`."""
    execute_lock(user, select(User.id).where(User.id == user.id).with_for_update())
