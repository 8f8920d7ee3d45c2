"""The app reaches PostgreSQL through a proxy, which closes connections as a restart does."""

from uuid import uuid4

import pytest
from sqlalchemy import make_url

from dev.factories import create_project
from tests.support.requests import post_project, post_step
from tests.support.responses import get_error
from tests.support.tcp_proxy import TcpProxy


@pytest.fixture
def database_url(dependencies):
    return make_url(dependencies.settings.database_url)


@pytest.fixture
def proxy(database_url):
    with TcpProxy((database_url.host or "localhost", database_url.port or 5432)) as proxy:
        yield proxy


@pytest.fixture
def client(database_url, proxy, create_configured_app, create_client, owner):
    """A client of `owner`, whose app has a pooled connection through `proxy`."""
    # Without TLS the proxy can find its disconnect trigger in the traffic.
    url = database_url.set(host="127.0.0.1", port=proxy.port, query={"sslmode": "disable"})
    app = create_configured_app(database_url=url.render_as_string(hide_password=False))
    client = create_client(owner, app)
    assert client.get("/health").status_code == 200
    return client


@pytest.mark.parametrize("path", ["/health", "/me", "/articles"])
def test_read_during_outage_is_unavailable(client, proxy, path):
    with proxy.simulate_outage():
        response = client.get(path)

    assert get_error(response) == (503, "database_unavailable")


def test_write_succeeds_after_outage(client, proxy):
    with proxy.simulate_outage():
        post_project(client)

    assert post_project(client).status_code == 201


def test_restart_between_requests_causes_no_error(client, proxy):
    proxy.close_connections()

    assert client.get("/me").status_code == 200


@pytest.mark.parametrize("statement", [b"UPDATE users", b"INSERT INTO steps", b"COMMIT"])
def test_connection_lost_during_write_is_unavailable(owner, client, proxy, statement):
    proxy.disconnect_trigger = statement

    response = post_step(client, create_project(owner))

    assert get_error(response) == (503, "database_unavailable")


@pytest.mark.parametrize(
    "statement", [b"COMMIT", b"AS newest_photo_id"], ids=["before commit", "after commit"]
)
def test_retry_of_interrupted_step_adds_rows_once(owner, client, proxy, statement):
    project = create_project(owner)
    fields = {"clientId": uuid4(), "rowsAdded": 12}
    proxy.disconnect_trigger = statement
    assert post_step(client, project, **fields).status_code == 503
    proxy.disconnect_trigger = None

    response = post_step(client, project, **fields)

    assert response.json["project"]["rowsDone"] == 12


def test_connection_lost_after_last_statement_keeps_response(client, proxy):
    proxy.disconnect_trigger = b"ROLLBACK"

    assert client.get("/me").status_code == 200
