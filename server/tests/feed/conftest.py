import pytest

from dev.factories import create_block, save_record
from purlbook.projects.service import delete_project


@pytest.fixture
def get_feed(other_client):
    """Request the feed as `other_user`; keyword arguments are query parameters."""
    return lambda **query: other_client.get("/feed", query_string=query).json


@pytest.fixture
def list_titles(get_feed):
    return lambda **query: [card["title"] for card in get_feed(**query)["items"]]


@pytest.fixture(params=["private", "hidden", "deleted", "blocked", "blocking"])
def unlist_project(request, owner, other_user):
    """Remove a project of `owner` from the lists of `other_user`, in each possible way."""
    action_by_name = {
        "private": lambda project: save_record(project, visibility="private"),
        "hidden": lambda project: save_record(project, hidden=True),
        "deleted": lambda project: delete_project(owner, project.id),
        "blocked": lambda _project: create_block(other_user, owner),
        "blocking": lambda _project: create_block(owner, other_user),
    }
    return action_by_name[request.param]
