from flask import Blueprint

from purlbook.api.authentication import Auth, get_viewer
from purlbook.api.operations import define_operation
from purlbook.explore import service
from purlbook.explore.schemas import ExploreResponse

blueprint = Blueprint("explore", __name__)


@blueprint.get("/explore")
@define_operation(auth=Auth.OPTIONAL)
def get_trends() -> ExploreResponse:
    """Rank the projects, yarn brands and color families of the last 30 days."""
    return service.get_trends(get_viewer())
