import pytest
from sqlalchemy import func, select

from dev.factories import create_user
from purlbook.auth.service import delete_expired_codes
from purlbook.database import db
from purlbook.models import SignInCode
from tests.support.responses import get_error, get_invalid_fields


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_correct_code_returns_working_token(visitor_client, request_code, verify_code):
    token = verify_code(request_code()).json["token"]

    response = visitor_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json["email"] == "wren@example.com"


def test_first_sign_in_creates_knitter_without_nickname(request_code, verify_code):
    user = verify_code(request_code()).json["user"]

    assert (user["role"], user["nickname"]) == ("knitter", None)


def test_first_sign_in_stores_locale(request_code, verify_code):
    assert verify_code(request_code(), locale="ko").json["user"]["locale"] == "ko"


def test_later_sign_in_keeps_chosen_locale(request_code, verify_code):
    create_user(email="wren@example.com", locale="ko")

    assert verify_code(request_code(), locale="en").json["user"]["locale"] == "ko"


def test_sign_in_ignores_case_of_email(request_code, verify_code):
    user = create_user(email="wren@example.com")

    response = verify_code(request_code("Wren@example.com"), email=" WREN@EXAMPLE.COM ")

    assert response.json["user"]["id"] == str(user.id)


def test_sign_in_updates_time_zone(request_code, verify_code):
    create_user(email="wren@example.com", time_zone="Europe/Oslo")

    response = verify_code(request_code(), timeZone="Asia/Seoul")

    assert response.json["user"]["timeZone"] == "Asia/Seoul"


def test_sign_in_with_unknown_time_zone_keeps_previous_one(request_code, verify_code):
    create_user(email="wren@example.com", time_zone="Europe/Oslo")

    response = verify_code(request_code(), timeZone="GMT+09:00")

    assert response.json["user"]["timeZone"] == "Europe/Oslo"


def test_code_keeps_leading_zeros(monkeypatch, request_code, verify_code):
    monkeypatch.setattr("secrets.randbelow", lambda _limit: 4217)
    request_code()

    assert verify_code("004217").status_code == 200


@pytest.mark.parametrize("code", ["12345", "1234567", "12345a", "123456\n", "", 123456])
def test_malformed_code_is_rejected(verify_code, code):
    assert get_invalid_fields(verify_code(code)) == ["code"]


def test_wrong_code_is_unauthorized(request_code, verify_code):
    response = verify_code(build_wrong_code(request_code()))

    assert get_error(response) == (401, "code_incorrect")


def test_code_does_not_work_for_another_email(request_code, verify_code):
    response = verify_code(request_code(), email="moss@example.com")

    assert get_error(response) == (401, "code_expired")


def test_code_works_once(request_code, verify_code):
    code = request_code()
    verify_code(code)

    assert get_error(verify_code(code)) == (401, "code_expired")


def test_concurrent_requests_use_code_once(request_code, verify_code, run_concurrently):
    code = request_code()

    responses = run_concurrently(*[lambda: verify_code(code)] * 2)

    assert sorted(response.status_code for response in responses) == [200, 401]


def test_new_code_invalidates_previous_code(monkeypatch, request_code, verify_code):
    numbers = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _limit: next(numbers))
    previous_code = request_code()

    request_code()

    assert get_error(verify_code(previous_code)) == (401, "code_incorrect")


def test_code_works_after_9_minutes(request_code, verify_code, advance_time):
    code = request_code()

    advance_time(minutes=9)

    assert verify_code(code).status_code == 200


def test_code_expires_after_10_minutes(request_code, verify_code, advance_time):
    code = request_code()

    advance_time(minutes=10)

    assert get_error(verify_code(code)) == (401, "code_expired")


def test_correct_code_works_on_fifth_attempt(request_code, verify_code):
    code = request_code()
    for _ in range(4):
        verify_code(build_wrong_code(code))

    assert verify_code(code).status_code == 200


def test_correct_code_fails_on_sixth_attempt(request_code, verify_code):
    code = request_code()
    for _ in range(5):
        verify_code(build_wrong_code(code))

    assert get_error(verify_code(code)) == (401, "code_attempts_exceeded")


def test_new_code_resets_attempts(request_code, verify_code):
    wrong_code = build_wrong_code(request_code())
    for _ in range(5):
        verify_code(wrong_code)

    assert verify_code(request_code()).status_code == 200


def test_concurrent_guesses_get_five_attempts(request_code, verify_code, run_concurrently):
    wrong_code = build_wrong_code(request_code())

    errors = run_concurrently(*[lambda: get_error(verify_code(wrong_code))] * 8)

    assert errors.count((401, "code_incorrect")) == 5


def test_stored_code_holds_neither_code_nor_email(request_code):
    code = request_code()

    stored_values = db.session.execute(select(SignInCode.__table__)).one()

    assert {code, "wren@example.com"}.isdisjoint(stored_values)


def test_cleanup_deletes_only_expired_codes(request_code, advance_time):
    request_code("moss@example.com")
    advance_time(minutes=10)
    request_code()

    delete_expired_codes()

    assert db.session.scalar(select(func.count(SignInCode.email_hash))) == 1


def test_resent_code_works_when_previous_code_is_used_during_delivery(
    request_code, verify_code, dependencies, monkeypatch
):
    previous_code = request_code()
    send_mail = dependencies.mailer.send

    def sign_in_and_send_mail(mail):
        verify_code(previous_code)
        send_mail(mail)

    monkeypatch.setattr(dependencies.mailer, "send", sign_in_and_send_mail)

    resent_code = request_code()

    assert verify_code(resent_code).status_code == 200
