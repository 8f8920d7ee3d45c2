from datetime import timedelta

import pytest
from sqlalchemy import func, select

from purlbook.database import db
from purlbook.errors import RateLimitError
from purlbook.models import RateLimitEvent
from purlbook.rate_limits import (
    RateLimit,
    consume_rate_limit,
    delete_expired_rate_limit_events,
    reset_rate_limit,
)

LIMIT = RateLimit("swatches per user", max_count=1, window=timedelta(minutes=10))


def count_events():
    return db.session.scalar(select(func.count(RateLimitEvent.id)))


def test_error_names_limit():
    consume_rate_limit(LIMIT, "wren")

    with pytest.raises(RateLimitError, match="1 swatches per user in 10 minutes"):
        consume_rate_limit(LIMIT, "wren")


def test_subjects_are_counted_separately():
    consume_rate_limit(LIMIT, "wren")
    consume_rate_limit(LIMIT, "moss")

    assert count_events() == 2


def test_reset_deletes_events_of_one_subject():
    consume_rate_limit(LIMIT, "wren")
    consume_rate_limit(LIMIT, "moss")

    reset_rate_limit(LIMIT, "wren")

    assert count_events() == 1


def test_cleanup_deletes_only_expired_events(advance_time):
    consume_rate_limit(LIMIT, "wren")
    advance_time(minutes=10)
    consume_rate_limit(LIMIT, "moss")

    delete_expired_rate_limit_events()

    assert count_events() == 1
