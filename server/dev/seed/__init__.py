"""Sample data for development, dated relative to today."""

from dev.factories import create_user
from dev.seed.logins import EDITOR_LOGIN, EMPTY_LOGIN, KNITTER_LOGIN


def seed_database() -> None:
    create_user(KNITTER_LOGIN.nickname, email=KNITTER_LOGIN.email)
    create_user(EDITOR_LOGIN.nickname, email=EDITOR_LOGIN.email, role="editor")
    create_user(EMPTY_LOGIN.nickname, email=EMPTY_LOGIN.email)
