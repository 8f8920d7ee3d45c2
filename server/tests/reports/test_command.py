from datetime import UTC, datetime

import pytest

from dev.factories import create_user


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["generate-reports", *arguments])


def test_command_uses_the_current_time_by_default(owner, run_command, time_machine):
    time_machine.move_to(datetime(2027, 1, 11, 9, tzinfo=UTC))

    result = run_command()

    assert (result.exit_code, result.output) == (0, "Reports written: 1\n")


@pytest.mark.parametrize(
    ("now", "expected_count"),
    [
        ("2027-01-11T09:00:00.000Z", 1),
        ("2027-01-11T17:59+09:00", 0),
        ("2027-01-11T18:00+09:00", 1),
        ("2027-01-11 08:59", 0),
        ("2027-01-11 09:00", 1),
    ],
)
def test_now_option_is_utc_unless_it_has_an_offset(owner, run_command, now, expected_count):
    result = run_command("--now", now)

    assert result.output == f"Reports written: {expected_count}\n"


def test_malformed_now_option_is_a_usage_error(run_command):
    result = run_command("--now", "next Monday")

    assert result.exit_code == 2
    assert "Invalid value for '--now'" in result.output


def test_failure_sets_the_exit_code(run_command):
    create_user(time_zone="Atlantic/Atlantis")

    assert run_command().exit_code == 1
