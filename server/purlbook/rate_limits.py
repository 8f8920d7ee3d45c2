"""Sliding-window rate limits, counted in PostgreSQL so that all API processes share them."""

import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete, func, select

from purlbook.clock import get_utc_now
from purlbook.database import db
from purlbook.errors import RateLimitError
from purlbook.hashing import compute_keyed_hash
from purlbook.models import RateLimitEvent


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


def compute_key_hash(limit: RateLimit, subject: object) -> str:
    return compute_keyed_hash(f"{limit.name}:{subject}")


def consume_rate_limit(limit: RateLimit, subject: object) -> None:
    """Count one event for `subject` in the current transaction, or raise RateLimitError."""
    now = get_utc_now()
    key_hash = compute_key_hash(limit, subject)

    # The advisory lock keeps concurrent requests from exceeding max_count together.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key_hash, 0))))
    event_count, earliest_expiry = db.session.execute(
        select(func.count(), func.min(RateLimitEvent.expires_at)).where(
            RateLimitEvent.key_hash == key_hash, RateLimitEvent.expires_at > now
        )
    ).one()
    if event_count >= limit.max_count:
        window_minutes = limit.window // timedelta(minutes=1)
        raise RateLimitError(
            f"the limit is {limit.max_count} {limit.name} in {window_minutes} minutes",
            retry_after_seconds=math.ceil((earliest_expiry - now).total_seconds()),
        )

    db.session.add(RateLimitEvent(key_hash=key_hash, expires_at=now + limit.window))


def reset_rate_limit(limit: RateLimit, subject: object) -> None:
    """Delete the events of `subject` in the current transaction."""
    key_hash = compute_key_hash(limit, subject)
    db.session.execute(delete(RateLimitEvent).where(RateLimitEvent.key_hash == key_hash))


def delete_expired_rate_limit_events() -> None:
    db.session.execute(delete(RateLimitEvent).where(RateLimitEvent.expires_at <= get_utc_now()))
    db.session.commit()
