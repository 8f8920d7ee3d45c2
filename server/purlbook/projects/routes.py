from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from purlbook.api.authentication import Auth, get_current_user, get_viewer
from purlbook.api.operations import define_operation
from purlbook.projects import queries, service
from purlbook.projects.schemas import (
    ProjectCreateRequest,
    ProjectListQuery,
    ProjectPage,
    ProjectResponse,
    ProjectUpdateRequest,
)

blueprint = Blueprint("projects", __name__)


@blueprint.get("/projects")
@define_operation(auth=Auth.REQUIRED)
def list_own_projects(query: ProjectListQuery) -> ProjectPage:
    return queries.list_own_projects(get_current_user(), query.cursor)


@blueprint.post("/projects")
@define_operation(auth=Auth.REQUIRED, status_code=HTTPStatus.CREATED)
def create_project(body: ProjectCreateRequest) -> ProjectResponse:
    project = service.create_project(get_current_user(), body)
    return queries.get_project(get_current_user(), project.id)


@blueprint.get("/projects/<uuid:project_id>")
@define_operation(auth=Auth.OPTIONAL)
def get_project(project_id: UUID) -> ProjectResponse:
    return queries.get_project(get_viewer(), project_id)


@blueprint.patch("/projects/<uuid:project_id>")
@define_operation(auth=Auth.REQUIRED)
def update_project(project_id: UUID, body: ProjectUpdateRequest) -> ProjectResponse:
    service.update_project(get_current_user(), project_id, body)
    return queries.get_project(get_current_user(), project_id)


@blueprint.post("/projects/<uuid:project_id>/restart")
@define_operation(auth=Auth.REQUIRED)
def restart_project(project_id: UUID) -> ProjectResponse:
    """Zero the progress of a frogged project and keep its timeline."""
    service.restart_project(get_current_user(), project_id)
    return queries.get_project(get_current_user(), project_id)


@blueprint.delete("/projects/<uuid:project_id>")
@define_operation(auth=Auth.REQUIRED, status_code=HTTPStatus.NO_CONTENT)
def delete_project(project_id: UUID) -> None:
    service.delete_project(get_current_user(), project_id)
