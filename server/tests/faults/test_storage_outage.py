import errno
from contextlib import contextmanager
from uuid import uuid4

import pytest

from dev.factories import create_photo, create_project, create_step
from tests.support.requests import post_photo
from tests.support.responses import get_error


@pytest.fixture
def simulate_outage(dependencies, tmp_path):
    """Replace the media directory with a file, which stops root too, unlike permissions."""
    media_directory = dependencies.settings.media_directory

    @contextmanager
    def replace_directory_with_file():
        media_directory.mkdir(exist_ok=True)
        moved_directory = media_directory.rename(tmp_path / "media")
        media_directory.touch()
        try:
            yield
        finally:
            media_directory.unlink()
            moved_directory.rename(media_directory)

    return replace_directory_with_file


def test_upload_during_outage_is_unavailable(owner_client, simulate_outage):
    with simulate_outage():
        response = post_photo(owner_client)

    assert get_error(response) == (503, "storage_unavailable")


def test_download_during_outage_is_unavailable(owner, owner_client, simulate_outage):
    photo = create_photo(owner)

    with simulate_outage():
        response = owner_client.get(f"/photos/{photo.id}")

    assert get_error(response) == (503, "storage_unavailable")


def test_retried_upload_is_served_after_outage(owner_client, simulate_outage):
    client_id = uuid4()
    with simulate_outage():
        post_photo(owner_client, clientId=client_id)

    post_photo(owner_client, clientId=client_id)

    assert owner_client.get(f"/photos/{client_id}").status_code == 200


def test_step_with_photo_can_be_deleted_during_outage(owner, owner_client, simulate_outage):
    step = create_step(create_project(owner), photo_ids=[create_photo(owner).id])

    with simulate_outage():
        response = owner_client.delete(f"/steps/{step.id}")

    assert response.status_code == 200


def test_full_disk_leaves_no_partial_file(owner_client, monkeypatch, list_media_files):
    def raise_no_space(_file_descriptor):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr("os.fsync", raise_no_space)

    response = post_photo(owner_client)

    assert (response.status_code, list_media_files()) == (503, [])
