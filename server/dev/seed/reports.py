from sqlalchemy import delete

from purlbook.database import db
from purlbook.models import Notification
from purlbook.reports.job import generate_reports


def seed_reports() -> None:
    """Write every past week's reports, as if a device had acknowledged their notifications."""
    generate_reports()
    db.session.execute(delete(Notification))
    db.session.commit()
