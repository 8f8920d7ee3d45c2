from datetime import UTC, datetime

from sqlalchemy import delete

from purlbook.clock import get_utc_now
from purlbook.database import db
from purlbook.models import Notification
from purlbook.reports.job import generate_reports
from purlbook.reports.weeks import REPORT_TIME


def seed_reports() -> None:
    """Write every past week's reports, as if a device had acknowledged their notifications."""
    now = get_utc_now()
    # On a Monday before REPORT_TIME, the knitter login would lack last week's report.
    generate_reports(max(now, datetime.combine(now.date(), REPORT_TIME, UTC)))
    db.session.execute(delete(Notification))
    db.session.commit()
