from datetime import date

from flask import Blueprint

from purlbook.api.authentication import Auth, get_current_user
from purlbook.api.operations import define_operation
from purlbook.api.pagination import PageQuery
from purlbook.errors import InvalidRequestError
from purlbook.reports import queries
from purlbook.reports.commands import run_report_job
from purlbook.reports.schemas import ReportDetail, ReportPage

blueprint = Blueprint("reports", __name__, cli_group=None)
blueprint.cli.add_command(run_report_job)


def parse_week_start(text: str) -> date:
    try:
        return date.fromisoformat(text)
    except ValueError:
        message = "weekStart must be a date in the form YYYY-MM-DD"
        raise InvalidRequestError("invalid_request", message, field="weekStart") from None


@blueprint.get("/reports")
@define_operation(auth=Auth.REQUIRED)
def list_reports(query: PageQuery) -> ReportPage:
    """List the caller's weekly reports, newest first."""
    return queries.list_reports(get_current_user(), query.cursor)


@blueprint.get("/reports/<week_start>")
@define_operation(auth=Auth.REQUIRED)
def get_report(week_start: str) -> ReportDetail:
    """`weekStart` is the week's Monday as YYYY-MM-DD. A report that is not written yet is 404."""
    return queries.get_report(get_current_user(), parse_week_start(week_start))
