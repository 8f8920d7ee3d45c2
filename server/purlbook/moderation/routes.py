from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from purlbook.api.authentication import Auth, get_current_user
from purlbook.api.operations import define_operation
from purlbook.api.pagination import PageQuery
from purlbook.moderation import blocks, commands, flag_queue, flags, hiding
from purlbook.moderation.schemas import (
    BlockedUserPage,
    FlagCreateRequest,
    FlaggedProjectPage,
    FlagResponse,
    HiddenProjectPage,
)

blueprint = Blueprint("moderation", __name__, cli_group=None)
blueprint.cli.add_command(commands.grant_editor)
blueprint.cli.add_command(commands.revoke_editor)


@blueprint.post("/flags")
@define_operation(auth=Auth.REQUIRED, status_code=HTTPStatus.CREATED)
def create_flag(body: FlagCreateRequest) -> FlagResponse:
    return FlagResponse.model_validate(flags.create_flag(get_current_user(), body))


@blueprint.get("/flags")
@define_operation(auth=Auth.EDITOR)
def list_flagged_projects(query: PageQuery) -> FlaggedProjectPage:
    """List the public projects that have open flags, most recently flagged first."""
    return flag_queue.list_flagged_projects(get_current_user(), query.cursor)


@blueprint.delete("/projects/<uuid:project_id>/flags")
@define_operation(auth=Auth.EDITOR, status_code=HTTPStatus.NO_CONTENT)
def dismiss_flags(project_id: UUID) -> None:
    """Resolve the open flags of a project and leave it public."""
    flags.dismiss_flags(project_id)


@blueprint.get("/projects/hidden")
@define_operation(auth=Auth.EDITOR)
def list_hidden_projects(query: PageQuery) -> HiddenProjectPage:
    return hiding.list_hidden_projects(query.cursor)


@blueprint.put("/projects/<uuid:project_id>/hidden")
@define_operation(auth=Auth.EDITOR, status_code=HTTPStatus.NO_CONTENT)
def hide_project(project_id: UUID) -> None:
    hiding.hide_project(project_id)


@blueprint.delete("/projects/<uuid:project_id>/hidden")
@define_operation(auth=Auth.EDITOR, status_code=HTTPStatus.NO_CONTENT)
def unhide_project(project_id: UUID) -> None:
    hiding.unhide_project(project_id)


@blueprint.get("/blocks")
@define_operation(auth=Auth.REQUIRED)
def list_blocked_users(query: PageQuery) -> BlockedUserPage:
    return blocks.list_blocked_users(get_current_user(), query.cursor)


@blueprint.put("/blocks/<uuid:user_id>")
@define_operation(auth=Auth.REQUIRED, status_code=HTTPStatus.NO_CONTENT)
def block_user(user_id: UUID) -> None:
    blocks.block_user(get_current_user(), user_id)


@blueprint.delete("/blocks/<uuid:user_id>")
@define_operation(auth=Auth.REQUIRED, status_code=HTTPStatus.NO_CONTENT)
def unblock_user(user_id: UUID) -> None:
    blocks.unblock_user(get_current_user(), user_id)
