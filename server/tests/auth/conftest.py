import pytest

from tests.support.mails import get_last_mailed_code

EMAIL = "wren@example.com"


@pytest.fixture
def request_code(visitor_client):
    def request_and_read_code(email=EMAIL):
        visitor_client.post("/auth/code", json={"email": email})
        return get_last_mailed_code()

    return request_and_read_code


@pytest.fixture
def verify_code(visitor_client):
    def post_code(code, email=EMAIL, **fields):
        return visitor_client.post("/auth/verify", json={"email": email, "code": code, **fields})

    return post_code
