from uuid import uuid4

import pytest

from dev.factories import build_yarn
from tests.support.requests import post_project
from tests.support.responses import get_error, get_invalid_fields

NEEDLE = {"sizeMm": 4.5, "type": "circular"}
LENGTH_LIMITS = [
    ("title", "🧶", 60),
    ("patternName", "🧶", 200),
    ("patternDesigner", "🧶", 200),
    ("patternSource", "🧶", 200),
    ("garmentSize", "🧶", 200),
    ("gauge", "🧶", 200),
    ("notes", "🧶", 5000),
    ("yarns", [build_yarn()], 40),
    ("needles", [NEEDLE], 20),
]


@pytest.mark.parametrize(("field", "unit", "max_length"), LENGTH_LIMITS)
def test_value_at_length_limit_is_stored(owner_client, field, unit, max_length):
    response = post_project(owner_client, **{field: unit * max_length})

    assert len(response.json[field]) == max_length


@pytest.mark.parametrize(("field", "unit", "max_length"), LENGTH_LIMITS)
def test_error_for_longer_value_names_limit(owner_client, field, unit, max_length):
    response = post_project(owner_client, **{field: unit * (max_length + 1)})

    assert f"at most {max_length}" in response.json["error"]["fields"][field]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("clientId", "1"),
        ("title", "   "),
        ("title", None),
        ("title", 7),
        ("status", "abandoned"),
        ("status", None),
        ("startDate", "2027-02-30"),
        ("startDate", "04/01/2027"),
        ("startDate", "2027-01-04T00:00:00Z"),
        ("startDate", "20270104"),
        ("startDate", "0027-01-04"),
        ("progressPercent", 101),
        ("progressPercent", -1),
        ("progressPercent", 12.5),
        ("progressPercent", True),
        ("rowsDone", 1_000_001),
        ("rowsTotal", 0),
        ("rowsTotal", 1_000_001),
        ("rowsTotal", "200"),
        ("visibility", "friends"),
        ("yarns", None),
        ("coverPhotoId", "00000000-0000-4000-8000-000000000000"),
        ("hidden", False),
        ("likeCount", 100),
    ],
)
def test_invalid_project_field_is_named(owner_client, field, value):
    assert get_invalid_fields(post_project(owner_client, **{field: value})) == [field]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("brand", ""),
        ("colorHex", "#2E5"),
        ("colorHex", "#2E5EAA\n"),
        ("colorFamily", "teal"),
        ("colorFamily", None),
        ("weight", "chunky"),
        ("skeins", -0.5),
        ("skeins", "1,5"),
        ("skeins", float("nan")),
    ],
)
def test_invalid_yarn_field_is_named_with_its_index(owner_client, field, value):
    response = post_project(owner_client, yarns=[build_yarn(), build_yarn(**{field: value})])

    assert get_invalid_fields(response) == [f"yarns.1.{field}"]


@pytest.mark.parametrize(
    ("field", "value"), [("sizeMm", 1.49), ("sizeMm", 25.01), ("sizeMm", "3,75"), ("type", "loom")]
)
def test_invalid_needle_field_is_named_with_its_index(owner_client, field, value):
    response = post_project(owner_client, needles=[NEEDLE | {field: value}])

    assert get_invalid_fields(response) == [f"needles.0.{field}"]


@pytest.mark.parametrize(("size_mm", "expected_size_mm"), [(1.5, 1.5), (25, 25), (3.125, 3.13)])
def test_needle_size_keeps_two_decimals(owner_client, size_mm, expected_size_mm):
    response = post_project(owner_client, needles=[NEEDLE | {"sizeMm": size_mm}])

    assert response.json["needles"][0]["sizeMm"] == expected_size_mm


def test_all_invalid_fields_are_named_together(owner_client):
    response = post_project(owner_client, title="", rowsTotal=0)

    assert get_invalid_fields(response) == ["title", "rowsTotal"]


def test_rows_mode_requires_rows_total(owner_client):
    response = post_project(owner_client, progressMode="rows")

    assert get_error(response) == (422, "invalid_rows_total")


def test_end_date_may_not_precede_start_date(owner_client):
    response = post_project(owner_client, startDate="2027-01-04", endDate="2027-01-03")

    assert get_error(response) == (422, "invalid_end_date")


def test_rejected_project_is_not_stored(owner_client):
    post_project(owner_client, patternPhotoId=uuid4())

    assert owner_client.get("/projects?mine=1").json["items"] == []


def test_text_that_normalisation_expands_fits_the_search_indexes(owner_client):
    # These ligatures and squared words decompose into as many as 18 characters each.
    code_points = [*range(0x3300, 0x3358), *range(0xFD50, 0xFD90), *range(0xFD92, 0xFDC1), 0xFDFA]
    text = "".join(map(chr, code_points))
    yarn = build_yarn(brand=text, line=text, colorName=text)

    response = post_project(owner_client, visibility="public", patternName=text, yarns=[yarn])

    assert response.status_code == 201
