"""Email-code sign-in and sessions."""

import secrets
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from purlbook.auth.schemas import CodeRequest, VerifyRequest
from purlbook.auth.sign_in_mail import build_sign_in_mail
from purlbook.clock import get_utc_now
from purlbook.database import db
from purlbook.dependencies import get_dependencies
from purlbook.errors import UnauthorizedError
from purlbook.hashing import compute_keyed_hash, compute_token_hash
from purlbook.models import SignInCode, User, UserSession
from purlbook.rate_limits import RateLimit, consume_rate_limit
from purlbook.users.schemas import TIME_ZONE_NAMES

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5
EMAIL_LIMIT = RateLimit("codes per email", max_count=5, window=timedelta(minutes=30))
CLIENT_LIMIT = RateLimit("codes per client address", max_count=25, window=timedelta(minutes=5))


def compute_code_hash(email: str, code: str) -> str:
    return compute_keyed_hash(f"{email}:{code}")


def store_code(email: str, code: str) -> None:
    """Insert or replace in one statement, because a sign-in can delete the previous code."""
    columns = {
        "code_hash": compute_code_hash(email, code),
        "attempt_count": 0,
        "expires_at": get_utc_now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    db.session.execute(
        insert(SignInCode)
        .values(email_hash=compute_keyed_hash(email), **columns)
        .on_conflict_do_update(index_elements=[SignInCode.email_hash], set_=columns)
    )


def send_code(body: CodeRequest, client_address: str | None) -> None:
    """Mail a new code to `body.email`, replacing its previous code."""
    consume_rate_limit(CLIENT_LIMIT, client_address)
    db.session.commit()

    consume_rate_limit(EMAIL_LIMIT, body.email)
    code = f"{secrets.randbelow(1_000_000):06d}"
    mail = build_sign_in_mail(body.email, code, CODE_LIFETIME_MINUTES, body.locale)
    # Sending precedes the commit, so an SMTP failure keeps the previous code and the quota.
    get_dependencies().mailer.send(mail)
    store_code(body.email, code)
    db.session.commit()


def consume_code(email: str, code: str) -> None:
    # The row lock makes concurrent guesses count toward MAX_ATTEMPT_COUNT.
    stored_code = db.session.get(SignInCode, compute_keyed_hash(email), with_for_update=True)
    if stored_code is None or stored_code.expires_at <= get_utc_now():
        raise UnauthorizedError("code_expired", "code is expired or already used")
    if stored_code.attempt_count >= MAX_ATTEMPT_COUNT:
        message = f"code allows {MAX_ATTEMPT_COUNT} attempts; request a new code"
        raise UnauthorizedError("code_attempts_exceeded", message)

    if not secrets.compare_digest(stored_code.code_hash, compute_code_hash(email, code)):
        stored_code.attempt_count += 1
        db.session.commit()
        raise UnauthorizedError("code_incorrect", "code is incorrect")
    db.session.delete(stored_code)


def create_session(user: User) -> str:
    """Commit a new session of `user` and return its bearer token."""
    token = secrets.token_urlsafe(32)
    db.session.add(UserSession(token_hash=compute_token_hash(token), user_id=user.id))
    db.session.commit()
    return token


def verify_code(body: VerifyRequest) -> tuple[str, User]:
    """Exchange a code for a session token. The first sign-in of an email creates its user."""
    consume_code(body.email, body.code)

    user = db.session.scalar(select(User).where(User.email == body.email))
    if user is None:
        user = User(email=body.email, locale=body.locale)
        db.session.add(user)
    if body.time_zone in TIME_ZONE_NAMES:
        user.time_zone = body.time_zone
    db.session.flush()
    db.session.refresh(user)
    return create_session(user), user


def delete_session(token_hash: str) -> None:
    db.session.execute(delete(UserSession).where(UserSession.token_hash == token_hash))
    db.session.commit()


def delete_expired_codes() -> None:
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= get_utc_now()))
    db.session.commit()
