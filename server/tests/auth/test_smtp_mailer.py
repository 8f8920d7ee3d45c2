"""Sign-in through the production mailer and an SMTP server on a loopback port."""

import re
import socket
import ssl
import subprocess

import pytest
from pydantic import SecretStr

from tests.support.mails import extract_code
from tests.support.responses import get_error
from tests.support.smtp_server import FakeSmtpServer

CERTIFICATE_COMMAND = (
    "openssl req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem"
    " -subj /CN=localhost -addext subjectAltName=IP:127.0.0.1"
    " -addext keyUsage=digitalSignature,keyCertSign"
)
CREDENTIALS = {"smtp_username": "purlbook", "smtp_password": SecretStr("mail password")}


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    directory = tmp_path_factory.mktemp("tls")
    subprocess.run(CERTIFICATE_COMMAND.split(), cwd=directory, check=True, capture_output=True)
    return directory / "certificate.pem"


@pytest.fixture
def tls_context(certificate_path, monkeypatch):
    """A server context whose self-signed certificate the mailer trusts."""
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path, certificate_path.with_name("key.pem"))
    return context


@pytest.fixture
def send_code(create_configured_app):
    def send_code_through(smtp_port, email="wren@example.com", locale="en", **settings):
        client = create_configured_app(smtp_port=smtp_port, **settings).test_client()
        return client.post("/auth/code", json={"email": email, "locale": locale})

    return send_code_through


def test_mailed_code_signs_in(smtp_server, send_code, verify_code):
    send_code(smtp_server.port)

    code = extract_code(smtp_server.messages[0].get_content())

    assert verify_code(code).status_code == 200


@pytest.mark.parametrize(
    ("header", "expected_pattern"),
    [
        ("From", "Purlbook <hello@example.com>"),
        ("To", "wren@example.com"),
        ("Subject", r"\d{6} is your Purlbook code"),
        ("Date", r"\w{3}, \d+ \w{3} \d{4} .+"),
        ("Message-ID", "<.+@example.com>"),
    ],
)
def test_message_has_header(smtp_server, send_code, header, expected_pattern):
    send_code(smtp_server.port)

    assert re.fullmatch(expected_pattern, smtp_server.messages[0][header])


def test_korean_text_survives_transfer(smtp_server, send_code):
    send_code(smtp_server.port, locale="ko")

    assert "10분 동안 한 번만" in smtp_server.messages[0].get_content()


def test_international_domain_is_sent_as_punycode(smtp_server, send_code):
    send_code(smtp_server.port, email="wren@wölle.example.com")

    assert smtp_server.messages[0]["To"] == "wren@xn--wlle-5qa.example.com"


def test_mailer_logs_in_with_configured_credentials(smtp_server, send_code):
    send_code(smtp_server.port, **CREDENTIALS)

    assert smtp_server.credentials == ["purlbook", "mail password"]


def test_starttls_precedes_credentials_and_message(tls_context, send_code):
    with FakeSmtpServer("starttls", tls_context) as server:
        send_code(server.port, smtp_security="starttls", **CREDENTIALS)

    assert server.commands == ["EHLO", "STARTTLS", "EHLO", "AUTH", "MAIL", "RCPT", "DATA", "QUIT"]


def test_mail_is_delivered_over_implicit_tls(tls_context, send_code):
    with FakeSmtpServer("tls", tls_context) as server:
        send_code(server.port, smtp_security="tls")

    assert len(server.messages) == 1


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_untrusted_certificate_is_an_outage(tls_context, monkeypatch, send_code, security):
    monkeypatch.delenv("SSL_CERT_FILE")

    with FakeSmtpServer(security, tls_context) as server:
        response = send_code(server.port, smtp_security=security)

    assert get_error(response) == (503, "mail_unavailable")


def test_mailer_does_not_fall_back_to_plain_text(smtp_server, send_code):
    send_code(smtp_server.port, smtp_security="starttls", **CREDENTIALS)

    assert smtp_server.commands == ["EHLO", "QUIT"]


def test_refused_credentials_are_an_outage(smtp_server, send_code):
    smtp_server.auth_reply = "535 Authentication failed"

    assert get_error(send_code(smtp_server.port, **CREDENTIALS)) == (503, "mail_unavailable")


def test_permanently_refused_recipient_is_invalid(smtp_server, send_code):
    smtp_server.recipient_reply = "550 No such user"

    assert get_error(send_code(smtp_server.port)) == (422, "email_refused")


def test_temporarily_refused_recipient_is_an_outage(smtp_server, send_code):
    smtp_server.recipient_reply = "451 Try again later"

    assert get_error(send_code(smtp_server.port)) == (503, "mail_unavailable")


def test_server_that_never_replies_is_an_outage(monkeypatch, send_code):
    monkeypatch.setattr("purlbook.auth.smtp_mailer.SMTP_TIMEOUT_SECONDS", 0.05)

    with socket.create_server(("127.0.0.1", 0)) as listener:
        response = send_code(listener.getsockname()[1])

    assert get_error(response) == (503, "mail_unavailable")
