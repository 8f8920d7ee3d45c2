"""Correlated subqueries that add related records to a SELECT from `projects`.

With them a page of projects is one statement. Queries bind `viewer_id` (None for a visitor).
"""

from itertools import chain
from typing import Any

from pydantic import BaseModel
from sqlalchemy import ARRAY, ColumnElement, Uuid, bindparam, exists, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from purlbook.database import Base
from purlbook.models import Like, Needle, Photo, Project, Step, User, Yarn
from purlbook.models.step import TIMELINE_ORDER
from purlbook.projects.schemas import NeedleResponse, YarnResponse
from purlbook.users.schemas import UserSummary

MAX_CARD_PHOTO_COUNT = 6


def build_json_object(model: type[Base], schema: type[BaseModel]) -> ColumnElement[Any]:
    """Select the columns of `model` that `schema` declares, as one JSON object."""
    pairs = [(name, getattr(model, name)) for name in schema.model_fields]
    return func.json_build_object(*chain.from_iterable(pairs))


def build_json_list(model: type[Yarn | Needle], schema: type[BaseModel]) -> ColumnElement[Any]:
    objects = func.json_agg(aggregate_order_by(build_json_object(model, schema), model.position))
    query = select(func.coalesce(objects, func.json_build_array()))
    return query.where(model.project_id == Project.id).scalar_subquery()


VIEWER_ID = bindparam("viewer_id", type_=Uuid)

OWNER = (
    select(build_json_object(User, UserSummary))
    .where(User.id == Project.owner_id)
    .correlate(Project)
    .scalar_subquery()
)
YARNS = build_json_list(Yarn, YarnResponse)
NEEDLES = build_json_list(Needle, NeedleResponse)
IS_LIKED = (
    exists().where(Like.project_id == Project.id, Like.user_id == VIEWER_ID).correlate(Project)
)
STEP_COUNT = select(func.count()).where(Step.project_id == Project.id).scalar_subquery()
PATTERN_PHOTO_ID = select(Photo.id).where(Photo.pattern_project_id == Project.id).scalar_subquery()
LATEST_NOTE = (
    select(Step.note)
    .where(Step.project_id == Project.id, Step.note.is_not(None))
    .order_by(*TIMELINE_ORDER)
    .limit(1)
    .scalar_subquery()
)

STEP_PHOTO_IDS_QUERY = (
    select(Photo.id)
    .join(Step, Step.id == Photo.step_id)
    .where(Step.project_id == Project.id)
    .order_by(*TIMELINE_ORDER, Photo.position)
)
NEWEST_PHOTO_ID = STEP_PHOTO_IDS_QUERY.limit(1).scalar_subquery()
NEWEST_PHOTO_IDS = func.array(
    STEP_PHOTO_IDS_QUERY.limit(MAX_CARD_PHOTO_COUNT).scalar_subquery(), type_=ARRAY(Uuid)
)
