"""The schedule of background jobs. Every job is idempotent and also runs at start-up."""

from collections.abc import Callable

from apscheduler.schedulers.blocking import BlockingScheduler
from apscheduler.triggers.cron import CronTrigger
from flask import Flask

from purlbook.auth.service import delete_expired_codes
from purlbook.clock import get_utc_now
from purlbook.explore.jobs import tighten_like_bounds, write_trend_snapshot
from purlbook.feed.vocabulary import recount_search_terms
from purlbook.photos.cleanup import delete_orphaned_files, delete_stale_uploads
from purlbook.rate_limits import delete_expired_rate_limit_events
from purlbook.reports.job import generate_reports

CRONTAB_BY_JOB: dict[Callable[[], object], str] = {
    delete_expired_codes: "5 * * * *",
    delete_expired_rate_limit_events: "5 * * * *",
    delete_orphaned_files: "40 3 * * *",
    delete_stale_uploads: "20 3 * * *",
    recount_search_terms: "35 * * * *",
    generate_reports: "*/5 * * * *",
    tighten_like_bounds: "50 3 * * *",
    write_trend_snapshot: "0 * * * *",
}


def run_job(app: Flask, job: Callable[[], object]) -> None:
    with app.app_context():
        job()


def create_scheduler(app: Flask) -> BlockingScheduler:
    scheduler = BlockingScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    for job, crontab in CRONTAB_BY_JOB.items():
        scheduler.add_job(
            run_job,
            CronTrigger.from_crontab(crontab, timezone="UTC"),
            args=[app, job],
            name=job.__name__,
            next_run_time=get_utc_now(),
        )
    return scheduler
