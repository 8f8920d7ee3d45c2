import pytest

from dev.factories import create_user
from tests.support.responses import get_error, get_invalid_fields


def post_email(client, email="wren@example.com", **options):
    return client.post("/auth/code", json={"email": email}, **options)


def exhaust_email_limit(client):
    for _ in range(5):
        assert post_email(client).status_code == 204


def exhaust_client_limit(client, **options):
    for index in range(25):
        assert post_email(client, f"knitter{index}@example.com", **options).status_code == 204


def test_code_is_mailed_to_trimmed_lowercase_address(visitor_client, dependencies):
    post_email(visitor_client, "  Wren@Example.COM\n")

    assert [mail.recipient for mail in dependencies.mailer.sent_mails] == ["wren@example.com"]


def test_mail_uses_requested_language(visitor_client, dependencies):
    visitor_client.post("/auth/code", json={"email": "wren@example.com", "locale": "ko"})

    assert "로그인 코드" in dependencies.mailer.sent_mails[0].subject


def test_response_does_not_reveal_whether_account_exists(visitor_client):
    emails = [create_user().email, "unknown@example.com"]

    responses = [post_email(visitor_client, email) for email in emails]

    assert [(response.status_code, response.data) for response in responses] == [(204, b"")] * 2


@pytest.mark.parametrize(
    "email",
    [
        "",
        "wren",
        "wren@example",
        "wren@example,com",
        "ㅈㄱ두@example.com",
        "wren@example.com, moss@example.com",
        "wren@example.com\r\nBcc: moss@example.com",
        pytest.param("w" * 243 + "@example.com", id="255 characters"),
        None,
    ],
)
def test_invalid_email_is_rejected(visitor_client, email):
    assert get_invalid_fields(post_email(visitor_client, email)) == ["email"]


def test_validation_error_does_not_quote_email(visitor_client):
    assert "wren" not in post_email(visitor_client, "wren@wren..example.com").text


def test_sixth_code_for_one_email_is_rate_limited(visitor_client):
    exhaust_email_limit(visitor_client)

    response = post_email(visitor_client, "WREN@example.com")

    assert get_error(response) == (429, "rate_limited")


def test_retry_after_is_time_until_limit_ends(visitor_client, time_machine):
    time_machine.move_to("2027-01-04T12:00:00+00:00", tick=False)
    exhaust_email_limit(visitor_client)
    time_machine.move_to("2027-01-04T12:20:00+00:00")

    response = post_email(visitor_client)

    assert response.headers["Retry-After"] == "600"


def test_email_limit_ends_after_30_minutes(visitor_client, advance_time):
    exhaust_email_limit(visitor_client)

    advance_time(minutes=30)

    assert post_email(visitor_client).status_code == 204


def test_concurrent_requests_do_not_exceed_email_limit(
    visitor_client, dependencies, run_concurrently
):
    run_concurrently(*[lambda: post_email(visitor_client)] * 8)

    assert len(dependencies.mailer.sent_mails) == 5


def test_26th_code_from_one_client_address_is_rate_limited(visitor_client):
    exhaust_client_limit(visitor_client)

    assert get_error(post_email(visitor_client)) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("trusted_proxy_count", "forwarded_for", "expected_status"),
    [
        pytest.param(0, "192.0.2.2", 429, id="header is ignored without a proxy"),
        pytest.param(1, "192.0.2.2", 204, id="clients behind a proxy are counted separately"),
        pytest.param(1, "192.0.2.2, 192.0.2.1", 429, id="entry sent by the client is ignored"),
    ],
)
def test_client_address_follows_trusted_proxy_count(
    create_configured_app, dependencies, trusted_proxy_count, forwarded_for, expected_status
):
    app = create_configured_app(dependencies.mailer, trusted_proxy_count=trusted_proxy_count)
    exhaust_client_limit(app.test_client(), headers={"X-Forwarded-For": "192.0.2.1"})

    response = post_email(app.test_client(), headers={"X-Forwarded-For": forwarded_for})

    assert response.status_code == expected_status
