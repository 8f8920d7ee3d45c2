from http import HTTPStatus

from flask import Blueprint, request

from purlbook.api.authentication import Auth, get_request_token_hash
from purlbook.api.operations import define_operation
from purlbook.auth import service
from purlbook.auth.schemas import CodeRequest, SessionResponse, VerifyRequest
from purlbook.users.schemas import CurrentUser

blueprint = Blueprint("auth", __name__)


@blueprint.post("/auth/code")
@define_operation(auth=Auth.NONE, status_code=HTTPStatus.NO_CONTENT)
def send_code(body: CodeRequest) -> None:
    service.send_code(body, request.remote_addr)


@blueprint.post("/auth/verify")
@define_operation(auth=Auth.NONE)
def verify_code(body: VerifyRequest) -> SessionResponse:
    token, user = service.verify_code(body)
    return SessionResponse(token=token, user=CurrentUser.model_validate(user))


@blueprint.delete("/auth/session")
@define_operation(auth=Auth.REQUIRED, status_code=HTTPStatus.NO_CONTENT)
def delete_session() -> None:
    service.delete_session(get_request_token_hash())
