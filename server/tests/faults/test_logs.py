import logging
import re

import pytest
from sqlalchemy import text

from purlbook.database import db
from purlbook.request_logging import RequestFormatter
from tests.support.mails import extract_code

EMAIL = "wren@example.com"


@pytest.fixture
def logs(caplog):
    """Captured logs, at every level, in the production format."""
    caplog.set_level(logging.DEBUG)
    original_formatter = caplog.handler.formatter
    caplog.handler.setFormatter(RequestFormatter())
    yield caplog
    caplog.handler.setFormatter(original_formatter)


@pytest.fixture
def client(create_configured_app, smtp_server):
    app = create_configured_app(smtp_port=smtp_server.port)

    @app.get("/defect")
    def raise_error_that_quotes_email():
        db.session.execute(text("SELECT CAST(:email AS integer)"), {"email": EMAIL})

    return app.test_client()


def test_request_is_logged_with_id_of_response(client, logs):
    request_id = client.get("/health").headers["X-Request-Id"]

    assert f"request_id={request_id} purlbook.request_logging: GET /health 200" in logs.text


def test_requests_have_different_ids(client):
    assert len({client.get("/health").headers["X-Request-Id"] for _ in range(2)}) == 2


def test_exception_is_logged_with_id_of_response(client, logs):
    request_id = client.get("/defect").headers["X-Request-Id"]

    assert f"ERROR request_id={request_id}" in logs.text


def test_sign_in_logs_no_email_code_or_token(client, smtp_server, logs):
    client.post("/auth/code", json={"email": EMAIL})
    code = extract_code(smtp_server.messages[0].get_content())
    token = client.post("/auth/verify", json={"email": EMAIL, "code": code}).json["token"]
    client.delete("/auth/session", headers={"Authorization": f"Bearer {token}"})

    assert [re.sub(r" [\d.]+ ms$", "", message) for message in logs.messages] == [
        "POST /auth/code 204",
        "POST /auth/verify 200",
        "DELETE /auth/session 204",
    ]


@pytest.mark.parametrize("url", ["/articles?q=merino", "/reports/merino", "/merino"])
def test_user_input_in_url_is_not_logged(client, logs, url):
    client.get(url)

    assert "merino" not in logs.text


def test_smtp_reply_that_quotes_recipient_is_not_logged(client, smtp_server, logs):
    smtp_server.recipient_reply = f"451 Mailbox {EMAIL} is busy"

    client.post("/auth/code", json={"email": EMAIL})

    assert logs.messages[0] == (
        "mail_unavailable: the SMTP server refused the recipient with code 451"
    )


def test_email_in_exception_message_is_redacted(client, logs):
    client.get("/defect")

    assert "[email]" in logs.text
    assert EMAIL not in logs.text
