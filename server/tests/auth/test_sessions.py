import pytest
from sqlalchemy import select

from purlbook.auth.service import create_session
from purlbook.database import db
from purlbook.models import UserSession
from tests.support.responses import get_error


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer unknown", "Bearer é", "Basic d3Jlbjp4"])
def test_invalid_authorization_header_is_unauthorized(visitor_client, header):
    response = visitor_client.get("/me", headers={"Authorization": header})

    assert get_error(response) == (401, "unauthorized")


def test_invalid_token_is_unauthorized_where_visitors_are_allowed(visitor_client):
    response = visitor_client.get("/articles", headers={"Authorization": "Bearer unknown"})

    assert get_error(response) == (401, "unauthorized")


def test_invalid_token_does_not_block_sign_in(visitor_client):
    response = visitor_client.post(
        "/auth/code", json={"email": "wren@example.com"}, headers={"Authorization": "Bearer old"}
    )

    assert response.status_code == 204


def test_sign_out_invalidates_token(owner_client):
    owner_client.delete("/auth/session")

    assert get_error(owner_client.get("/me")) == (401, "unauthorized")


def test_sign_out_keeps_session_of_another_device(owner, owner_client, create_client):
    second_client = create_client(owner)

    owner_client.delete("/auth/session")

    assert second_client.get("/me").status_code == 200


def test_stored_session_does_not_hold_token(owner):
    token = create_session(owner)

    assert token not in db.session.execute(select(UserSession.__table__)).one()
