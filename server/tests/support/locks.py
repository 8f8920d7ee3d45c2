import time

from sqlalchemy import text

from purlbook.database import db

LOCK_WAIT_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.01
IS_BLOCKING_QUERY = text(
    "SELECT true FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


def wait_until_blocked(future):
    """Wait until `future` waits for a lock of the test's transaction, or has finished."""
    deadline = time.monotonic() + LOCK_WAIT_TIMEOUT_SECONDS
    while not future.done() and not db.session.scalar(IS_BLOCKING_QUERY):
        assert time.monotonic() < deadline, "future neither finished nor waited for a lock"
        time.sleep(POLL_INTERVAL_SECONDS)
