from typing import Literal

from flask import Blueprint
from sqlalchemy import select

from purlbook.api.authentication import Auth
from purlbook.api.operations import define_operation
from purlbook.api.schemas import ApiModel
from purlbook.database import db

blueprint = Blueprint("health", __name__)


class HealthResponse(ApiModel):
    status: Literal["ok"] = "ok"


@blueprint.get("/health")
@define_operation(auth=Auth.NONE)
def get_health() -> HealthResponse:
    """Respond with 200 while the database answers, else with 503."""
    db.session.execute(select(1))
    return HealthResponse()
