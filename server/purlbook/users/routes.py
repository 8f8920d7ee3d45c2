from flask import Blueprint

from purlbook.api.authentication import Auth, get_current_user
from purlbook.api.operations import define_operation
from purlbook.users import service
from purlbook.users.schemas import CurrentUser, UserUpdateRequest

blueprint = Blueprint("users", __name__)


@blueprint.get("/me")
@define_operation(auth=Auth.REQUIRED)
def get_profile() -> CurrentUser:
    return CurrentUser.model_validate(get_current_user())


@blueprint.patch("/me")
@define_operation(auth=Auth.REQUIRED)
def update_profile(body: UserUpdateRequest) -> CurrentUser:
    return CurrentUser.model_validate(service.update_user(get_current_user(), body))
