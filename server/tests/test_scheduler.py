from queue import Queue
from threading import Thread

from apscheduler.events import EVENT_JOB_ERROR, EVENT_JOB_EXECUTED

from dev.factories import build_yarn, create_public_project, create_step
from purlbook.scheduler import CRONTAB_BY_JOB, create_scheduler

JOB_TIMEOUT_SECONDS = 60


def run_start_up_jobs(app):
    """Start the scheduler, and return the exception (or None) of each job's first run."""
    scheduler = create_scheduler(app)
    events = Queue()
    scheduler.add_listener(events.put, EVENT_JOB_EXECUTED | EVENT_JOB_ERROR)
    thread = Thread(target=scheduler.start)
    thread.start()
    try:
        return [events.get(timeout=JOB_TIMEOUT_SECONDS).exception for _ in CRONTAB_BY_JOB]
    finally:
        scheduler.shutdown()
        thread.join()


def test_every_job_succeeds_on_empty_database(app):
    assert run_start_up_jobs(app) == [None] * len(CRONTAB_BY_JOB)


def test_every_job_succeeds_on_two_workers_at_once(app, owner, advance_time, run_concurrently):
    create_step(create_public_project(owner, yarns=[build_yarn()]), rows_added=12)
    advance_time(days=14)

    results = run_concurrently(*[lambda: run_start_up_jobs(app)] * 2)

    assert results == [[None] * len(CRONTAB_BY_JOB)] * 2


def test_failing_job_does_not_stop_other_jobs(app, monkeypatch):
    def raise_error():
        raise RuntimeError("the job failed")

    monkeypatch.setitem(CRONTAB_BY_JOB, raise_error, "0 0 * * *")

    exceptions = run_start_up_jobs(app)

    assert exceptions.count(None) == len(CRONTAB_BY_JOB) - 1
