import unicodedata
from uuid import uuid4

import pytest

from dev.factories import build_yarn, create_photo, create_project
from tests.support.requests import post_project
from tests.support.responses import get_error

CABLE_HAT = {
    "title": "Cable Hat",
    "status": "in_progress",
    "startDate": "2026-12-18",
    "endDate": "2027-01-23",
    "patternName": "Tidewater Cables",
    "patternDesigner": "Tideline Studio",
    "patternSource": "Winter booklet, page 4",
    "garmentSize": "Adult M",
    "gauge": "20 sts in 10 cm",
    "progressMode": "rows",
    "rowsDone": 124,
    "rowsTotal": 200,
    "visibility": "public",
    "notes": "Head 57 cm.\nKeep 10 g for the pompom.",
    "needles": [{"sizeMm": 4.5, "type": "circular"}, {"sizeMm": 3.75, "type": "dpn"}],
    "yarns": [
        {
            "brand": "Malabrigo",
            "line": "Rios",
            "colorName": "Matisse Blue",
            "colorHex": "#2E5EAA",
            "colorFamily": "blue",
            "weight": "worsted",
            "skeins": 1.5,
            "dyeLot": "0415",
        }
    ],
}


def test_project_stores_every_field(owner_client):
    project_id = post_project(owner_client, **CABLE_HAT).json["id"]

    project = owner_client.get(f"/projects/{project_id}").json

    assert {name: project[name] for name in CABLE_HAT} == CABLE_HAT


@pytest.mark.parametrize(
    ("field", "expected_value"),
    [
        ("visibility", "private"),
        ("status", "planned"),
        ("progressMode", "percent"),
        ("progressPercent", 0),
        ("yarns", []),
    ],
)
def test_omitted_field_has_default(owner_client, field, expected_value):
    assert post_project(owner_client).json[field] == expected_value


def test_rows_total_selects_rows_mode(owner_client):
    assert post_project(owner_client, rowsTotal=200).json["progressMode"] == "rows"


def test_last_step_at_is_creation_time_without_steps(owner_client):
    project = post_project(owner_client).json

    assert project["lastStepAt"] == project["createdAt"]


def test_project_attaches_pattern_photo(owner, owner_client):
    photo_id = str(create_photo(owner).id)

    assert post_project(owner_client, patternPhotoId=photo_id).json["patternPhotoId"] == photo_id


@pytest.mark.parametrize(
    ("title", "expected_title"),
    [
        ("  Cable \u00a0Hat\n", "Cable Hat"),
        ("Cable\x00 Hat", "Cable Hat"),
        (unicodedata.normalize("NFD", "겨울모자"), "겨울모자"),
        ("<b>100%</b> 'wool'; -- \\", "<b>100%</b> 'wool'; -- \\"),
    ],
)
def test_title_is_normalised_and_stays_text(owner_client, title, expected_title):
    assert post_project(owner_client, title=title).json["title"] == expected_title


@pytest.mark.parametrize("field", ["patternName", "gauge", "notes"])
def test_blank_optional_text_is_stored_as_null(owner_client, field):
    assert post_project(owner_client, **{field: " \n"}).json[field] is None


def test_color_hex_is_stored_in_upper_case(owner_client):
    response = post_project(owner_client, yarns=[build_yarn(colorHex="#2e5eaa")])

    assert response.json["yarns"][0]["colorHex"] == "#2E5EAA"


def test_color_family_may_differ_from_hex(owner_client):
    yarn = build_yarn(colorHex="#2E5EAA", colorFamily="multi")

    assert post_project(owner_client, yarns=[yarn]).json["yarns"][0]["colorFamily"] == "multi"


def test_repeated_client_id_returns_existing_project(owner_client):
    expected_project = post_project(owner_client, title="First").json

    response = post_project(owner_client, clientId=expected_project["id"], title="Second")

    assert (response.status_code, response.json) == (201, expected_project)


def test_concurrent_requests_with_one_client_id_both_succeed(owner_client, run_concurrently):
    client_id = str(uuid4())

    responses = run_concurrently(*[lambda: post_project(owner_client, clientId=client_id)] * 2)

    assert [response.json["id"] for response in responses] == [client_id, client_id]


def test_client_id_of_another_user_is_a_conflict(owner, other_client):
    response = post_project(other_client, clientId=create_project(owner).id)

    assert get_error(response) == (409, "client_id_conflict")
