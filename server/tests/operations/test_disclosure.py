"""Searches the response of every read operation for values that its caller may not see."""

import pytest

from dev.factories import create_block, create_photo, create_step, save_record
from purlbook.clock import get_utc_now
from purlbook.database import db
from purlbook.likes.service import like_project
from purlbook.models import Project
from tests.operations.catalog import OPERATIONS, send_request
from tests.operations.records import build_valid_inputs

OTHER_CALLERS = ["visitor", "other", "editor"]
STEP_NOTE = "Started the crown"
PROJECT_NOTES = "Head circumference 56 cm"


@pytest.fixture
def project(records, other_user, editor):
    """The public project of `records`, which the liked lists of the other callers hold."""
    project = db.session.get_one(Project, records.path_values["projectId"])
    create_step(project, note=STEP_NOTE)
    like_project(other_user, project.id)
    like_project(editor, project.id)
    return project


@pytest.fixture
def project_values(project, records):
    return [project.id, project.title, STEP_NOTE, records.path_values["photoId"]]


@pytest.fixture
def find_disclosures(request, records, owner):
    records.path_values["userId"] = owner.id

    def find_operations_with_values(caller, values):
        client = request.getfixturevalue(f"{caller}_client")
        operation_ids = set()
        for operation in OPERATIONS:
            if operation.method != "GET":
                continue
            response = send_request(client, operation, build_valid_inputs(operation, records))
            has_value = any(str(value).encode() in response.data for value in values)
            # An error message repeats the id that the caller sent.
            if has_value and response.status_code == 200:
                operation_ids.add(operation.id)
        return operation_ids

    return find_operations_with_values


def test_public_project_is_disclosed(project_values, find_disclosures):
    assert find_disclosures("other", project_values) == {
        "getFeed",
        "getProject",
        "getTrends",
        "listLikedProjects",
        "listSteps",
        "listUserProjects",
    }


@pytest.mark.parametrize("caller", OTHER_CALLERS)
def test_owner_only_values_of_public_project_are_not_disclosed(
    owner, project, find_disclosures, caller
):
    pattern_photo = create_photo(owner)
    save_record(pattern_photo, pattern_project_id=project.id)
    save_record(project, notes=PROJECT_NOTES)

    assert find_disclosures(caller, [owner.email, PROJECT_NOTES, pattern_photo.id]) == set()


@pytest.mark.parametrize("caller", OTHER_CALLERS)
def test_private_project_is_not_disclosed(project, project_values, find_disclosures, caller):
    save_record(project, visibility="private")

    assert find_disclosures(caller, project_values) == set()


@pytest.mark.parametrize(
    ("caller", "expected_ids"),
    [("visitor", set()), ("other", set()), ("editor", {"listHiddenProjects"})],
)
def test_hidden_project_is_disclosed_only_by_the_hidden_list(
    project, project_values, find_disclosures, caller, expected_ids
):
    save_record(project, hidden=True, hidden_at=get_utc_now())

    assert find_disclosures(caller, project_values) == expected_ids


def test_project_is_not_disclosed_to_blocked_user(
    owner, other_user, project_values, find_disclosures
):
    create_block(owner, other_user)

    assert find_disclosures("other", project_values) == set()
