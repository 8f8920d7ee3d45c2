"""Searches every table and media file for what is left of a user who used every feature."""

from datetime import timedelta

import pytest
from sqlalchemy import inspect, text

from dev.article_factories import create_published_article
from dev.factories import (
    build_yarn,
    create_block,
    create_photo,
    create_public_project,
    create_step,
    create_user,
    save_record,
)
from purlbook.auth.service import EMAIL_LIMIT
from purlbook.clock import get_utc_now
from purlbook.database import db
from purlbook.explore.jobs import write_trend_snapshot
from purlbook.feed.vocabulary import recount_search_terms
from purlbook.hashing import compute_keyed_hash
from purlbook.likes.service import like_project
from purlbook.models import Flag, Notification, Photo
from purlbook.moderation.flags import FLAG_RATE_LIMIT
from purlbook.photos.service import UPLOAD_LIMIT
from purlbook.rate_limits import compute_key_hash
from purlbook.reports.job import generate_reports
from tests.support.requests import post_photo

# Part of every text that the user writes, and of no other.
MARKER = "zanzibar"


def read_rows_by_table():
    """Return each row of each table that PostgreSQL reports, as lowercase text."""
    return {
        name: db.session.scalars(text(f"SELECT lower(CAST({name} AS text)) FROM {name}")).all()
        for name in inspect(db.engine).get_table_names()
    }


def find_rows(values):
    return [
        (table_name, row)
        for table_name, rows in read_rows_by_table().items()
        for row in rows
        if any(str(value) in row for value in values)
    ]


@pytest.fixture
def user():
    return create_user(
        MARKER,
        email=f"{MARKER}@example.com",
        role="editor",
        created_at=get_utc_now() - timedelta(days=14),
    )


@pytest.fixture
def client(user, create_client):
    return create_client(user)


@pytest.fixture
def project(user):
    project = create_public_project(
        user,
        title=f"{MARKER}title hat",
        pattern_name=f"{MARKER}pattern beanie",
        pattern_designer=f"{MARKER}designer",
        pattern_photo_id=create_photo(user).id,
        yarns=[build_yarn(brand=f"{MARKER}brand", line=f"{MARKER}line", colorName=f"{MARKER}red")],
        needles=[{"sizeMm": 4.5, "type": "circular"}],
    )
    photo = create_photo(user)
    create_step(project, note=MARKER, photo_ids=[photo.id])
    save_record(project, cover_photo_id=photo.id)
    return project


@pytest.fixture
def article(user):
    return create_published_article(user)


@pytest.fixture(autouse=True)
def activity(user, client, project, article, other_user):
    formerly_public_project = create_public_project(user, title=f"{MARKER}private")
    save_record(formerly_public_project, visibility="private")
    client.patch("/me", json={"avatarPhotoId": create_photo(user).id})
    client.post("/auth/code", json={"email": user.email})
    post_photo(client)

    other_project = create_public_project(other_user)
    like_project(user, other_project.id)
    like_project(other_user, project.id)
    client.post("/flags", json={"projectId": other_project.id, "reason": "spam", "note": MARKER})
    save_record(Flag(project_id=project.id, reporter_id=other_user.id, reason="spam"))
    create_block(user, other_user)
    create_block(other_user, user)

    generate_reports()
    save_record(Notification(user_id=user.id, week_start=get_utc_now().date()))
    write_trend_snapshot()


@pytest.fixture
def user_values(user, project):
    """The values by which a row can refer to `user`."""
    return [
        MARKER,
        user.id,
        project.id,
        compute_keyed_hash(user.email),
        compute_key_hash(EMAIL_LIMIT, user.email),
        compute_key_hash(FLAG_RATE_LIMIT, user.id),
        compute_key_hash(UPLOAD_LIMIT, user.id),
    ]


def test_every_table_refers_to_the_user_before_deletion(user_values):
    """A new table fails here until `activity` fills it, so the next test cannot miss it."""
    referring_tables = {table_name for table_name, _row in find_rows(user_values)}

    assert read_rows_by_table().keys() - referring_tables == {"alembic_version"}


def test_no_table_refers_to_the_deleted_user(client, user_values):
    client.delete("/me")

    assert find_rows(user_values) == []


def test_recounted_vocabulary_keeps_no_word_of_the_deleted_user(user, client):
    create_public_project(user, title=f"Second {MARKER}title")
    recount_search_terms()

    client.delete("/me")

    assert find_rows([MARKER]) == []


def test_word_of_an_earlier_title_is_gone_after_the_next_recount(client, project):
    client.patch(f"/projects/{project.id}", json={"title": "Renamed"})
    client.delete("/me")

    recount_search_terms()

    assert find_rows([MARKER]) == []


def test_only_the_files_of_article_photos_remain(client, article, list_media_files):
    cover_key = db.session.get_one(Photo, article.cover_photo_id).storage_key

    client.delete("/me")

    assert {path.parent.name for path in list_media_files()} == {cover_key}
