"""One record of every kind, and a valid request for each operation on those records."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from dev.article_factories import create_published_article
from dev.factories import (
    build_jpeg,
    build_yarn,
    create_photo,
    create_public_project,
    create_step,
    create_user,
    save_record,
)
from purlbook.auth.schemas import CodeRequest
from purlbook.auth.service import send_code
from purlbook.clock import get_utc_now
from purlbook.database import db
from purlbook.models import Flag, Like, Notification, Report
from purlbook.reports.job import generate_reports
from tests.support.mails import get_last_mailed_code

SIGN_IN_EMAIL = "wren@example.com"


@dataclass(frozen=True)
class Records:
    # The valid value of each path parameter.
    path_values: dict
    sign_in_code: str


def create_records(owner, editor):
    """Give `owner` a public project, a step with a photo, a report and a notification."""
    project = create_public_project(owner, title="Cable Hat", rows_total=200, yarns=[build_yarn()])
    photo = create_photo(owner)
    step = create_step(project, rows_added=50, photo_ids=[photo.id])

    third_user = create_user()
    save_record(Flag(project_id=project.id, reporter_id=third_user.id, reason="spam"))
    save_record(Like(project_id=project.id, user_id=third_user.id))
    save_record(project, like_count=1)

    save_record(owner, created_at=get_utc_now() - timedelta(days=14))
    generate_reports()
    week_start = db.session.scalar(select(Report.week_start).where(Report.user_id == owner.id))
    notification = Notification(user_id=owner.id, week_start=week_start)
    save_record(notification)

    send_code(CodeRequest(email=SIGN_IN_EMAIL), client_address=None)
    path_values = {
        "articleId": create_published_article(editor).id,
        "notificationId": notification.id,
        "photoId": photo.id,
        "projectId": project.id,
        "stepId": step.id,
        "userId": third_user.id,
        "weekStart": week_start,
    }
    return Records(path_values, get_last_mailed_code())


def build_valid_inputs(operation, records):
    """Return the inputs of a valid request that has only the required values."""
    query_by_operation = {"listOwnProjects": {"mine": 1}}
    body_by_operation = {
        "createArticle": {"clientId": uuid4(), "kind": "interview"},
        "createFlag": {"projectId": records.path_values["projectId"], "reason": "spam"},
        "createProject": {"clientId": uuid4(), "title": "Marram Cowl"},
        "createStep": {"clientId": uuid4()},
        "sendCode": {"email": SIGN_IN_EMAIL},
        "updateArticle": {"expectedRevision": 1},
        "uploadPhoto": {"file": build_jpeg()},
        "verifyCode": {"email": SIGN_IN_EMAIL, "code": records.sign_in_code},
    }
    path_names = [name for source, name, _schema in operation.inputs if source == "path"]
    return {
        "path": {name: records.path_values[name] for name in path_names},
        "query": query_by_operation.get(operation.id, {}),
        "body": body_by_operation.get(operation.id, {}),
    }
