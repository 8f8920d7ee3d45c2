import re

import pytest

EMAIL = "wren@example.com"


@pytest.fixture
def request_code(visitor_client, dependencies):
    def request_and_read_code(email=EMAIL):
        visitor_client.post("/auth/code", json={"email": email})
        return re.search(r"\d{6}", dependencies.mailer.sent_mails[-1].text)[0]

    return request_and_read_code


@pytest.fixture
def verify_code(visitor_client):
    def post_code(code, email=EMAIL, **fields):
        return visitor_client.post("/auth/verify", json={"email": email, "code": code, **fields})

    return post_code
