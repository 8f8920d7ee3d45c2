"""Routes with which browser tests arrange what the public API cannot."""

from http import HTTPStatus

from flask import Blueprint, current_app, request
from sqlalchemy import select, true

from dev.databases import delete_all_rows
from dev.factories import create_user
from dev.seed import seed_database
from purlbook.auth.schemas import SessionResponse
from purlbook.auth.service import create_session
from purlbook.database import db
from purlbook.models import User
from purlbook.photos.attachments import delete_photos
from purlbook.users.schemas import CurrentUser

blueprint = Blueprint("e2e", __name__, url_prefix="/dev")


@blueprint.post("/reset")
def reset_database() -> tuple[str, int]:
    delete_photos(true())
    delete_all_rows()
    return "", HTTPStatus.NO_CONTENT


@blueprint.post("/seed")
def load_seed() -> tuple[str, int]:
    seed_database()
    return "", HTTPStatus.NO_CONTENT


@blueprint.post("/sessions")
def create_test_session() -> dict[str, object]:
    """Sign in the user with the posted `nickname`, who is created with `role` if absent."""
    fields = request.get_json()
    user = db.session.scalar(select(User).where(User.nickname == fields["nickname"]))
    user = user or create_user(**fields)
    session = SessionResponse(token=create_session(user), user=CurrentUser.model_validate(user))
    return session.model_dump(mode="json", by_alias=True)


@blueprint.post("/commands")
def run_operator_command() -> tuple[str, int]:
    """Run `flask <arguments>` against the test database."""
    result = current_app.test_cli_runner().invoke(args=request.get_json()["arguments"])
    return result.output, HTTPStatus.OK if result.exit_code == 0 else HTTPStatus.BAD_REQUEST
