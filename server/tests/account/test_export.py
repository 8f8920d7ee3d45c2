import json
import tracemalloc
from datetime import timedelta
from io import BytesIO
from random import randbytes
from zipfile import ZipFile

import pytest

from dev.article_factories import create_published_article
from dev.factories import (
    build_yarn,
    create_block,
    create_photo,
    create_project,
    create_public_project,
    create_step,
    save_record,
)
from purlbook.account.diary_document import ROW_BATCH_SIZE
from purlbook.account.schemas import DiaryDocument
from purlbook.clock import get_utc_now
from purlbook.database import db
from purlbook.likes.service import like_project
from purlbook.reports.job import generate_reports
from tests.support.responses import get_error

PHOTO_BYTES = 500_000


def download_archive(client):
    return ZipFile(BytesIO(client.get("/me/export").data))


def download_diary(client):
    return json.loads(download_archive(client).read("diary.json"))


def measure_peak_memory(client):
    """Return the most bytes that Python holds while an export is read and discarded."""
    tracemalloc.start()
    with client.get("/me/export", buffered=False) as response:
        sum(map(len, response.response))
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()
    return peak_bytes


@pytest.fixture
def get_photo_path(dependencies):
    return lambda photo: dependencies.photo_storage.get_path(photo.storage_key, None)


def test_export_is_a_zip_attachment(owner_client):
    response = owner_client.get("/me/export")

    assert response.mimetype == "application/zip"
    assert response.headers["Content-Disposition"] == 'attachment; filename="purlbook-diary.zip"'


def test_empty_diary_has_the_document_and_its_documentation(owner_client):
    entry_names = download_archive(owner_client).namelist()

    assert entry_names == ["README.txt", "diary.schema.json", "diary.json"]


def test_document_has_the_fields_of_the_enclosed_schema(owner, owner_client):
    create_step(create_project(owner, yarns=[build_yarn()]), photo_ids=[create_photo(owner).id])

    archive = download_archive(owner_client)

    document = DiaryDocument.model_validate_json(archive.read("diary.json"), strict=True)
    schema = json.loads(archive.read("diary.schema.json"))
    assert list(document.model_dump(by_alias=True)) == schema["required"]


def test_profile_equals_the_api_profile(owner_client):
    assert download_diary(owner_client)["profile"] == owner_client.get("/me").json


def test_private_project_equals_the_project_that_its_owner_sees(owner, owner_client):
    project = create_project(
        owner, notes="Chest 96 cm", pattern_photo_id=create_photo(owner).id, yarns=[build_yarn()]
    )

    diary = download_diary(owner_client)

    assert diary["projects"] == [owner_client.get(f"/projects/{project.id}").json]


def test_step_note_keeps_every_character(owner, owner_client):
    note = '꽈배기 🧶 "k2tog"\n}, \\ </script>'
    create_step(create_project(owner), note=note)

    assert download_diary(owner_client)["steps"][0]["note"] == note


def test_steps_of_several_batches_are_all_exported_in_order(owner, owner_client):
    project = create_project(owner)
    expected_ids = [str(create_step(project).id) for _ in range(ROW_BATCH_SIZE + 1)]

    diary = download_diary(owner_client)

    assert [step["id"] for step in diary["steps"]] == expected_ids


def test_reports_equal_the_report_history(owner, owner_client):
    save_record(owner, created_at=get_utc_now() - timedelta(days=21))
    generate_reports()
    history = owner_client.get("/reports").json["items"]

    diary = download_diary(owner_client)

    assert diary["reports"] == history[::-1] != []


def test_like_names_the_liked_project(owner, owner_client, other_user):
    project = create_public_project(other_user)
    like_project(owner, project.id)

    assert download_diary(owner_client)["likes"][0]["projectId"] == str(project.id)


def test_flag_is_exported_for_its_reporter(owner_client, other_user):
    body = {"projectId": create_public_project(other_user).id, "reason": "spam"}
    expected_flag = owner_client.post("/flags", json=body).json

    assert download_diary(owner_client)["flags"] == [expected_flag]


def test_blocked_user_is_exported_without_email(owner, owner_client, other_user):
    create_block(owner, other_user)

    diary = download_diary(owner_client)

    assert diary["blockedUsers"] == [
        {"id": str(other_user.id), "nickname": other_user.nickname, "avatarPhotoId": None}
    ]


def test_records_of_other_users_are_not_exported(owner, owner_client, other_user):
    create_step(create_public_project(other_user), photo_ids=[create_photo(other_user).id])
    create_block(other_user, owner)

    diary = download_diary(owner_client)

    assert diary["projects"] == diary["steps"] == diary["photos"] == diary["blockedUsers"] == []


def test_step_pattern_and_avatar_photos_are_exported(owner, owner_client):
    step_photo, pattern_photo, avatar = photos = [create_photo(owner) for _ in range(3)]
    create_step(create_project(owner, pattern_photo_id=pattern_photo.id), photo_ids=[step_photo.id])
    owner_client.patch("/me", json={"avatarPhotoId": avatar.id})

    entry_names = download_archive(owner_client).namelist()

    assert entry_names[3:] == [f"photos/{photo.id}.jpg" for photo in photos]


def test_photo_entry_is_the_full_size_file(owner, owner_client, get_photo_path):
    photo = create_photo(owner)

    archive = download_archive(owner_client)

    assert archive.read(f"photos/{photo.id}.jpg") == get_photo_path(photo).read_bytes()


def test_article_photos_are_not_exported(editor, editor_client):
    create_published_article(editor)

    assert download_diary(editor_client)["photos"] == []


def test_unreadable_photo_is_an_error_instead_of_an_incomplete_archive(
    owner, owner_client, get_photo_path
):
    get_photo_path(create_photo(owner)).unlink()

    assert get_error(owner_client.get("/me/export")) == (503, "storage_unavailable")


def test_download_in_progress_holds_no_database_connection(owner, owner_client):
    create_photo(owner)

    with owner_client.get("/me/export", buffered=False):
        assert db.engine.pool.checkedout() == 0


def test_peak_memory_does_not_grow_with_the_photos(owner, owner_client, get_photo_path):
    def add_photos(photo_count):
        for _ in range(photo_count):
            get_photo_path(create_photo(owner)).write_bytes(randbytes(PHOTO_BYTES))

    add_photos(3)
    small_peak_bytes = measure_peak_memory(owner_client)
    add_photos(30)

    large_peak_bytes = measure_peak_memory(owner_client)

    assert large_peak_bytes < small_peak_bytes + PHOTO_BYTES
