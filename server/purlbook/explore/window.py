"""The periods that Explore counts and compares."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement

from purlbook.models import Project
from purlbook.visibility import is_project_public

WINDOW = timedelta(days=30)
# The age in days of the snapshot with which ranks and shares are compared.
COMPARISON_DAYS_AGO = 7
# The ages in days of the snapshots that a sparkline shows before the live count.
HISTORY_DAYS_AGO = (28, 21, 14, COMPARISON_DAYS_AGO)


def is_project_counted(now: datetime) -> ColumnElement[bool]:
    """Match the projects that count towards brands and colors at `now`."""
    return is_project_public() & (Project.last_step_at >= now - WINDOW)
