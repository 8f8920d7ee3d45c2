from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from dev.factories import build_yarn, create_public_project, create_user, save_record
from purlbook.clock import get_utc_now
from purlbook.explore.jobs import write_trend_snapshot
from purlbook.models import Like


@pytest.fixture(autouse=True)
def now():
    frozen_now = datetime(2027, 1, 9, 12, tzinfo=UTC)
    with time_machine.travel(frozen_now, tick=False):
        yield frozen_now


@pytest.fixture
def get_trends(visitor_client):
    return lambda: visitor_client.get("/explore").json


@pytest.fixture
def create_projects(owner):
    def create_projects_with_yarn(count=1, **yarn_fields):
        yarns = [build_yarn(**yarn_fields)]
        return [create_public_project(owner, yarns=yarns) for _ in range(count)]

    return create_projects_with_yarn


@pytest.fixture
def create_likes():
    def create_likes_of_new_users(project, count=1, age=timedelta()):
        for _ in range(count):
            like = Like(user_id=create_user().id, project_id=project.id)
            save_record(like, created_at=get_utc_now() - age)
        save_record(project, like_count=project.like_count + count)

    return create_likes_of_new_users


@pytest.fixture
def write_snapshot(now):
    def write_snapshot_of_existing_projects(days_ago):
        with time_machine.travel(now - timedelta(days=days_ago), tick=False):
            write_trend_snapshot()

    return write_snapshot_of_existing_projects
