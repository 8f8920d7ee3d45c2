from uuid import UUID

from flask import Blueprint

from purlbook.api.authentication import Auth, get_current_user
from purlbook.api.operations import define_operation
from purlbook.api.pagination import PageQuery
from purlbook.likes import service
from purlbook.likes.schemas import LikeState
from purlbook.projects.schemas import ProjectCardPage

blueprint = Blueprint("likes", __name__)


@blueprint.post("/projects/<uuid:project_id>/like")
@define_operation(auth=Auth.REQUIRED)
def like_project(project_id: UUID) -> LikeState:
    return service.like_project(get_current_user(), project_id)


@blueprint.delete("/projects/<uuid:project_id>/like")
@define_operation(auth=Auth.REQUIRED)
def unlike_project(project_id: UUID) -> LikeState:
    return service.unlike_project(get_current_user(), project_id)


@blueprint.get("/me/likes")
@define_operation(auth=Auth.REQUIRED)
def list_liked_projects(query: PageQuery) -> ProjectCardPage:
    """List the projects that the caller likes, the latest like first."""
    return service.list_liked_projects(get_current_user(), query.cursor)
