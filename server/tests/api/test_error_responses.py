from io import BytesIO

import pytest
from sqlalchemy import text

from purlbook.api.pagination import encode_cursor
from purlbook.database import db
from tests.support.requests import post_project
from tests.support.responses import get_error, get_invalid_fields

RECORD_ID = "00000000-0000-4000-8000-000000000000"


def test_unknown_path_gets_error_envelope(visitor_client):
    response = visitor_client.get("/unknown")

    assert response.json == {"error": {"code": "not_found", "message": "Not Found", "fields": {}}}


def test_malformed_record_id_is_not_found(visitor_client):
    assert get_error(visitor_client.get("/projects/1")) == (404, "not_found")


def test_unsupported_method_gets_allowed_methods(visitor_client):
    response = visitor_client.put("/health")

    assert (response.status_code, set(response.allow)) == (405, {"GET", "HEAD", "OPTIONS"})


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"[]", b"null", b"\xff\xfe", b'{"title": "\\ud83e"}', b"[" * 100_000],
    ids=["empty", "truncated", "array", "null", "not UTF-8", "lone surrogate", "deeply nested"],
)
def test_body_that_is_not_a_json_object_is_rejected(owner_client, body):
    assert get_invalid_fields(owner_client.post("/projects", data=body)) == ["body"]


def test_body_over_one_megabyte_is_rejected(owner_client):
    response = post_project(owner_client, notes="k" * 1024 * 1024)

    assert get_error(response) == (413, "request_too_large")


def test_body_is_read_before_unauthorized_response(visitor_client):
    body = BytesIO(bytes(200_000))

    response = visitor_client.post("/photos", input_stream=body)

    assert (response.status_code, body.tell()) == (401, 200_000)


def test_error_names_at_most_50_fields(owner_client):
    response = post_project(owner_client, **{f"unknown{index}": 1 for index in range(1000)})

    assert len(get_invalid_fields(response)) == 50


@pytest.mark.parametrize(
    "cursor",
    [
        "not base64",
        "커서",
        encode_cursor((1,)),
        encode_cursor(("2027-01-04T12:00:00", RECORD_ID)),
        encode_cursor(("0001-01-01T00:00:00+23:00", RECORD_ID)),
    ],
)
def test_invalid_cursor_is_rejected(owner_client, cursor):
    response = owner_client.get("/projects", query_string={"mine": 1, "cursor": cursor})

    assert get_error(response) == (422, "invalid_cursor")


def test_json_response_is_not_cacheable(owner_client):
    assert owner_client.get("/me").cache_control.no_store


def test_unexpected_exception_is_not_disclosed(create_configured_app):
    app = create_configured_app()
    app.add_url_rule("/defect", view_func=lambda: db.session.execute(text("SELECT 1 / 0")))

    response = app.test_client().get("/defect")

    assert response.json["error"]["message"] == "Internal Server Error"
