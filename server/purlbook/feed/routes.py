from uuid import UUID

from flask import Blueprint

from purlbook.api.authentication import Auth, get_viewer
from purlbook.api.operations import define_operation
from purlbook.api.pagination import PageQuery
from purlbook.feed import profiles, service, suggestions
from purlbook.feed.schemas import FeedPage, FeedQuery, SuggestionList, SuggestionQuery, UserProfile
from purlbook.projects.schemas import ProjectCardPage

blueprint = Blueprint("feed", __name__)


@blueprint.get("/feed")
@define_operation(auth=Auth.OPTIONAL)
def get_feed(query: FeedQuery) -> FeedPage:
    """List the public projects that match every word of q and every filter, latest step first."""
    return service.get_feed_page(get_viewer(), query)


@blueprint.get("/feed/suggestions")
@define_operation(auth=Auth.OPTIONAL)
def list_suggestions(query: SuggestionQuery) -> SuggestionList:
    """List values of public projects that contain q; without q, the most used values."""
    return SuggestionList(items=suggestions.list_suggestions(get_viewer(), query))


@blueprint.get("/users/<uuid:user_id>")
@define_operation(auth=Auth.OPTIONAL)
def get_user_profile(user_id: UUID) -> UserProfile:
    return profiles.get_user_profile(get_viewer(), user_id)


@blueprint.get("/users/<uuid:user_id>/projects")
@define_operation(auth=Auth.OPTIONAL)
def list_user_projects(user_id: UUID, query: PageQuery) -> ProjectCardPage:
    return profiles.list_user_projects(get_viewer(), user_id, query.cursor)
