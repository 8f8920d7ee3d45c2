from datetime import UTC, datetime

import click
from flask.cli import with_appcontext

from purlbook.reports.job import generate_reports


def parse_timestamp(text: str) -> datetime:
    """Parse an ISO 8601 date and time. One without a UTC offset is in UTC."""
    timestamp = datetime.fromisoformat(text)
    return timestamp if timestamp.tzinfo else timestamp.replace(tzinfo=UTC)


@click.command("generate-reports")
@click.option(
    "--now",
    type=parse_timestamp,
    metavar="ISO_DATETIME",
    help="Run as if it were this time, such as 2027-01-11T09:00+09:00. UTC without an offset.",
)
@with_appcontext
def run_report_job(now: datetime | None) -> None:
    """Write the weekly reports that are due and notify their users."""
    result = generate_reports(now)

    click.echo(f"Reports written: {result.report_count}")
    if result.failure_count:
        raise click.ClickException(f"failures: {result.failure_count}; the log names each one")
