from datetime import date

import pytest
from sqlalchemy import event, select

from dev.factories import create_project, create_step, create_user, save_record
from purlbook.database import db
from purlbook.dependencies import PushPayload
from purlbook.models import Notification, Report, User
from purlbook.notifications.gateway import DatabasePushGateway
from purlbook.reports.job import USER_BATCH_SIZE, JobResult


@pytest.fixture
def sent_pushes(dependencies):
    return dependencies.push_gateway.sent_pushes


@pytest.fixture
def failing_user_ids(dependencies, monkeypatch):
    """Send through the production gateway, except that a send to one of these ids raises."""
    user_ids = set()

    def send_or_raise(user_id, payload):
        if user_id in user_ids:
            raise RuntimeError(f"send to user {user_id} failed")
        DatabasePushGateway().send(user_id, payload)

    monkeypatch.setattr(dependencies.push_gateway, "send", send_or_raise)
    return user_ids


def create_user_ids(user_count):
    users = [User(email=f"knitter{index}@example.com") for index in range(user_count)]
    db.session.add_all(users)
    db.session.commit()
    return sorted(user.id for user in users)


def test_new_report_sends_one_push_with_its_week(owner, run_job, sent_pushes):
    run_job()

    assert sent_pushes == [(owner.id, PushPayload(date(2027, 1, 4)))]


def test_repeated_run_sends_no_second_push(owner, run_job, sent_pushes):
    run_job()

    run_job("2027-01-11T09:05Z")

    assert len(sent_pushes) == 1


def test_user_with_notifications_off_gets_report_without_push(owner, run_job, sent_pushes):
    save_record(owner, notify_reports=False)

    result = run_job()

    assert (result.report_count, sent_pushes) == (1, [])


def test_catch_up_notifies_only_for_the_latest_week(owner, run_job, sent_pushes):
    run_job("2027-01-25T09:00Z")

    assert sent_pushes == [(owner.id, PushPayload(date(2027, 1, 18)))]


def test_step_that_syncs_late_updates_the_latest_report(owner, generate_report):
    expected_id = generate_report()["id"]
    create_step(create_project(owner), date="2027-01-10", rows_added=12)

    report = generate_report()

    assert (report["id"], report["rowsKnitted"]) == (expected_id, 12)


def test_recomputation_sends_no_push(owner, run_job, sent_pushes):
    run_job()
    create_step(create_project(owner))

    run_job()

    assert len(sent_pushes) == 1


def test_diary_change_is_recomputed_once(owner, run_job):
    run_job()
    create_step(create_project(owner))

    results = [run_job(), run_job()]

    assert [result.report_count for result in results] == [1, 0]


def test_reports_before_the_latest_are_not_recomputed(owner, owner_client, run_job):
    run_job("2027-01-18T09:00Z")
    create_step(create_project(owner), date="2027-01-05")

    run_job("2027-01-18T09:05Z")

    assert owner_client.get("/reports/2027-01-04").json["stepsLogged"] == 0


def test_users_beyond_the_first_batch_get_reports(run_job):
    expected_user_ids = create_user_ids(USER_BATCH_SIZE + 1)

    run_job()

    assert sorted(db.session.scalars(select(Report.user_id))) == expected_user_ids


def test_two_workers_notify_each_user_once(app, run_job, run_concurrently, sent_pushes):
    expected_user_ids = create_user_ids(2 * USER_BATCH_SIZE + 1)

    def run_worker():
        with app.app_context():
            run_job()

    run_concurrently(run_worker, run_worker)

    assert sorted(user_id for user_id, _ in sent_pushes) == expected_user_ids


def test_user_locked_by_a_diary_write_is_left_for_the_next_run(owner, run_job):
    with db.engine.begin() as connection:
        connection.execute(select(User.id).with_for_update(key_share=True))
        locked_result = run_job()

    unlocked_result = run_job()

    assert (locked_result.report_count, unlocked_result.report_count) == (0, 1)


def test_failure_of_one_user_does_not_stop_the_others(run_job, failing_user_ids):
    first_id, failing_id, last_id = create_user_ids(3)
    failing_user_ids.add(failing_id)

    result = run_job()

    assert result == JobResult(report_count=2, failure_count=1)
    assert sorted(db.session.scalars(select(Notification.user_id))) == [first_id, last_id]


def test_next_run_retries_a_failed_user(owner, run_job, failing_user_ids):
    failing_user_ids.add(owner.id)
    run_job()
    failing_user_ids.clear()

    run_job()

    assert db.session.scalars(select(Notification.user_id)).all() == [owner.id]


def test_unknown_time_zone_does_not_stop_other_time_zones(owner, run_job):
    create_user(time_zone="Atlantic/Atlantis")

    assert run_job() == JobResult(report_count=1, failure_count=1)


def test_run_with_nothing_due_executes_two_statements_for_one_time_zone(run_job):
    create_user_ids(USER_BATCH_SIZE + 1)
    run_job()
    executions = []
    event.listen(
        db.session.connection(), "before_cursor_execute", lambda *args: executions.append(args)
    )

    result = run_job()

    assert (result.report_count, len(executions)) == (0, 2)
