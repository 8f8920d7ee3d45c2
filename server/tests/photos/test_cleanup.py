import pytest

from dev.factories import build_jpeg, create_photo, create_project, create_step
from purlbook.photos.cleanup import delete_orphaned_files, delete_stale_uploads

ORPHAN_KEY = "0123456789abcdef" * 2


@pytest.fixture
def orphan_path(dependencies):
    dependencies.photo_storage.save_variants(ORPHAN_KEY, {None: build_jpeg()})
    return dependencies.photo_storage.get_path(ORPHAN_KEY, None)


@pytest.mark.parametrize(("age_in_days", "expected_status"), [(29, 200), (31, 404)])
def test_unattached_upload_is_kept_for_30_days(
    owner, owner_client, advance_time, age_in_days, expected_status
):
    photo = create_photo(owner)
    advance_time(days=age_in_days)

    delete_stale_uploads()

    assert owner_client.get(f"/photos/{photo.id}").status_code == expected_status


def test_files_of_stale_upload_are_deleted(owner, advance_time, list_media_files):
    create_photo(owner)
    advance_time(days=31)

    delete_stale_uploads()

    assert list_media_files() == []


@pytest.mark.parametrize("run_cleanup", [delete_stale_uploads, delete_orphaned_files])
def test_attached_photo_is_kept(owner, owner_client, advance_time, run_cleanup):
    photo = create_photo(owner)
    create_step(create_project(owner), photo_ids=[photo.id])
    advance_time(days=365)

    run_cleanup()

    assert owner_client.get(f"/photos/{photo.id}").status_code == 200


@pytest.mark.usefixtures("owner")
@pytest.mark.parametrize(("age_in_hours", "is_kept"), [(23, True), (25, False)])
def test_file_without_record_is_kept_for_one_day(orphan_path, advance_time, age_in_hours, is_kept):
    advance_time(hours=age_in_hours)

    delete_orphaned_files()

    assert orphan_path.exists() is is_kept


def test_empty_database_does_not_cause_file_deletion(orphan_path, advance_time):
    advance_time(days=2)

    delete_orphaned_files()

    assert orphan_path.exists()


@pytest.mark.usefixtures("owner")
def test_unrelated_directory_on_media_volume_is_kept(dependencies, advance_time):
    directory = dependencies.settings.media_directory / "db" / "db-backups"
    directory.mkdir(parents=True)
    advance_time(days=2)

    delete_orphaned_files()

    assert directory.exists()
