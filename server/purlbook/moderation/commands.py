"""Operator commands that change roles. No API route can."""

import click
from flask.cli import with_appcontext
from sqlalchemy import select

from purlbook.auth.schemas import normalize_email
from purlbook.database import db
from purlbook.models import User
from purlbook.models.enums import Role


def set_role(email: str, role: Role) -> None:
    user = db.session.scalar(select(User).where(User.email == email))
    if user is None:
        raise click.ClickException("EMAIL has no account; sign in to the app with it first")

    user.role = role
    db.session.commit()
    click.echo(f"The role of user {user.nickname or user.id} is now {role}.")


@click.command("grant-editor")
@click.argument("email", type=normalize_email)
@with_appcontext
def grant_editor(email: str) -> None:
    """Give the editor role to the account that signs in with EMAIL."""
    set_role(email, Role.EDITOR)


@click.command("revoke-editor")
@click.argument("email", type=normalize_email)
@with_appcontext
def revoke_editor(email: str) -> None:
    """Remove the editor role from the account that signs in with EMAIL."""
    set_role(email, Role.KNITTER)
