import struct
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image

from dev.factories import build_jpeg, create_photo
from purlbook.database import db
from purlbook.photos.service import UPLOAD_LIMIT
from purlbook.rate_limits import consume_rate_limit
from tests.support.requests import post_photo
from tests.support.responses import get_error, get_invalid_fields

MEGABYTE = 1024 * 1024
VARIANT_COUNT = 5


def build_png():
    buffer = BytesIO()
    Image.new("RGB", (40, 30)).save(buffer, "PNG")
    return buffer.getvalue()


def build_jpeg_declaring_size(width, height):
    """Return a small file whose frame header declares `width` and `height`."""
    return build_jpeg((40, 30)).replace(
        struct.pack(">HH", 30, 40), struct.pack(">HH", height, width), 1
    )


def consume_uploads(user, upload_count):
    for _ in range(upload_count):
        consume_rate_limit(UPLOAD_LIMIT, user.id)
    db.session.commit()


def test_upload_returns_ready_photo_with_client_id(owner_client):
    client_id = str(uuid4())

    response = post_photo(owner_client, build_jpeg((40, 30)), clientId=client_id)

    assert response.json == {"id": client_id, "status": "ready", "width": 40, "height": 30}


def test_repeated_client_id_returns_existing_photo(owner_client):
    expected_photo = post_photo(owner_client, build_jpeg((40, 30))).json

    response = post_photo(owner_client, build_jpeg((80, 80)), clientId=expected_photo["id"])

    assert response.json == expected_photo


def test_concurrent_uploads_with_one_client_id_store_one_photo(
    owner_client, run_concurrently, list_media_files
):
    client_id = uuid4()

    responses = run_concurrently(*[lambda: post_photo(owner_client, clientId=client_id)] * 3)

    assert [response.status_code for response in responses] == [201] * 3
    assert len(list_media_files()) == VARIANT_COUNT


def test_client_id_of_another_user_is_a_conflict(owner, other_client):
    response = post_photo(other_client, clientId=create_photo(owner).id)

    assert get_error(response) == (409, "client_id_conflict")


def test_conflicting_upload_leaves_existing_file_unchanged(owner, owner_client, other_client):
    photo = create_photo(owner)
    expected_data = owner_client.get(f"/photos/{photo.id}").data

    post_photo(other_client, build_jpeg((80, 80)), clientId=photo.id)

    assert owner_client.get(f"/photos/{photo.id}").data == expected_data


def test_file_path_is_not_derived_from_client_id(owner_client, list_media_files):
    client_id = uuid4()

    post_photo(owner_client, clientId=client_id)

    assert client_id.hex[:8] not in str(list_media_files()[0])


def test_missing_file_is_named(owner_client):
    assert get_invalid_fields(owner_client.post("/photos", data={"clientId": uuid4()})) == ["file"]


def test_malformed_client_id_is_named(owner_client):
    assert get_invalid_fields(post_photo(owner_client, clientId="../photo")) == ["clientId"]


@pytest.mark.parametrize(
    "data",
    [b"", b"not an image", build_png(), build_jpeg((400, 300))[:-200]],
    ids=["empty", "text", "png", "truncated"],
)
def test_file_that_is_not_a_complete_jpeg_is_rejected(owner_client, data):
    assert get_error(post_photo(owner_client, data)) == (422, "invalid_photo")


def test_file_of_10_megabytes_is_accepted(owner_client):
    assert post_photo(owner_client, build_jpeg().ljust(10 * MEGABYTE)).status_code == 201


@pytest.mark.parametrize(
    ("byte_count", "expected_error"),
    [(10 * MEGABYTE + 1, (422, "photo_too_large")), (11 * MEGABYTE, (413, "request_too_large"))],
)
def test_file_over_10_megabytes_is_rejected(owner_client, byte_count, expected_error):
    assert get_error(post_photo(owner_client, build_jpeg().ljust(byte_count))) == expected_error


@pytest.mark.parametrize("size", [(10_000, 5001), (65_000, 65_000)])
def test_image_over_50_megapixels_is_rejected(owner_client, size):
    response = post_photo(owner_client, build_jpeg_declaring_size(*size))

    assert get_error(response) == (422, "photo_too_large")


def test_user_may_upload_300_photos_per_hour(owner, owner_client):
    consume_uploads(owner, 299)

    statuses = [post_photo(owner_client).status_code for _ in range(2)]

    assert statuses == [201, 429]


def test_repeated_client_id_is_not_rate_limited(owner, owner_client):
    photo = create_photo(owner)
    consume_uploads(owner, 300)

    assert post_photo(owner_client, clientId=photo.id).status_code == 201
