import pytest

from tests.support.mails import extract_code
from tests.support.responses import get_error
from tests.support.tcp_proxy import TcpProxy

CODE_REQUEST = {"email": "wren@example.com"}


@pytest.fixture
def proxy(smtp_server):
    with TcpProxy(smtp_server.server_address) as proxy:
        yield proxy


@pytest.fixture
def client(create_configured_app, proxy):
    return create_configured_app(smtp_port=proxy.port).test_client()


def test_code_request_during_outage_is_unavailable(client, proxy):
    with proxy.simulate_outage():
        response = client.post("/auth/code", json=CODE_REQUEST)

    assert get_error(response) == (503, "mail_unavailable")


def test_mail_is_delivered_after_more_failures_than_email_limit(client, proxy, smtp_server):
    with proxy.simulate_outage():
        for _ in range(6):
            client.post("/auth/code", json=CODE_REQUEST)

    client.post("/auth/code", json=CODE_REQUEST)

    assert len(smtp_server.messages) == 1


def test_failed_resend_keeps_delivered_code_valid(client, proxy, smtp_server):
    client.post("/auth/code", json=CODE_REQUEST)
    code = extract_code(smtp_server.messages[0].get_content())

    with proxy.simulate_outage():
        client.post("/auth/code", json=CODE_REQUEST)

    assert client.post("/auth/verify", json=CODE_REQUEST | {"code": code}).status_code == 200
