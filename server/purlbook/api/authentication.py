"""Resolves the bearer token of a request to a user."""

from enum import Enum, auto

from flask import g, request
from sqlalchemy import bindparam, select

from purlbook.database import db
from purlbook.errors import ForbiddenError, UnauthorizedError
from purlbook.hashing import compute_token_hash
from purlbook.models import User, UserSession
from purlbook.models.enums import Role

SESSION_USER_QUERY = (
    select(User).join(UserSession).where(UserSession.token_hash == bindparam("token_hash"))
)


class Auth(Enum):
    NONE = auto()  # The Authorization header is ignored.
    OPTIONAL = auto()  # Visitors are allowed; a token, if sent, must be valid.
    REQUIRED = auto()
    EDITOR = auto()


def get_request_token_hash() -> str:
    token = request.authorization.token if request.authorization else None
    return compute_token_hash(token or "")


def authenticate_request(auth: Auth) -> None:
    g.user = None
    if auth is Auth.NONE or (auth is Auth.OPTIONAL and request.authorization is None):
        return

    user = db.session.scalar(SESSION_USER_QUERY, {"token_hash": get_request_token_hash()})
    if user is None:
        raise UnauthorizedError("unauthorized", "a valid bearer token is required")
    if auth is Auth.EDITOR and user.role != Role.EDITOR:
        raise ForbiddenError("editor_required", f"role must be editor, got {user.role}")
    g.user = user


def get_current_user() -> User:
    """Return the caller of an operation with Auth.REQUIRED or Auth.EDITOR."""
    user: User = g.user
    return user


def get_viewer() -> User | None:
    """Return the caller of an operation with Auth.OPTIONAL, or None for a visitor."""
    viewer: User | None = g.user
    return viewer
