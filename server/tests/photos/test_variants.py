from io import BytesIO

import pytest
from PIL import Image, ImageCms

from dev.factories import build_jpeg, create_photo
from tests.support.exif import build_exif
from tests.support.requests import post_photo
from tests.support.responses import get_invalid_fields

WIDTHS = [None, 1440, 720, 540, 320]


@pytest.fixture
def upload_and_download(owner_client):
    def get_served_image(data, width=None):
        photo_id = post_photo(owner_client, data).json["id"]
        response = owner_client.get(f"/photos/{photo_id}", query_string={"width": width})
        return Image.open(BytesIO(response.data))

    return get_served_image


def build_marked_jpeg(orientation):
    """Return a black 80 by 40 image whose stored top-left corner is white."""
    image = Image.new("L", (80, 40))
    image.paste(255, (0, 0, 16, 16))
    buffer = BytesIO()
    image.save(buffer, "JPEG", exif=build_exif(orientation))
    return buffer.getvalue()


@pytest.mark.parametrize(
    ("orientation", "expected_size", "expected_mark_position"),
    [
        (1, (80, 40), (0, 0)),
        (2, (80, 40), (79, 0)),
        (3, (80, 40), (79, 39)),
        (4, (80, 40), (0, 39)),
        (5, (40, 80), (0, 0)),
        (6, (40, 80), (39, 0)),
        (7, (40, 80), (39, 79)),
        (8, (40, 80), (0, 79)),
        (99, (80, 40), (0, 0)),
    ],
)
def test_exif_orientation_is_applied(
    upload_and_download, orientation, expected_size, expected_mark_position
):
    image = upload_and_download(build_marked_jpeg(orientation))

    assert image.size == expected_size
    assert image.getpixel(expected_mark_position) == (255, 255, 255)


def test_malformed_exif_tag_does_not_prevent_orientation(upload_and_download):
    # Renumbers the text tag Make (0x010F) as the numeric tag XResolution (0x011A).
    exif = build_exif(6).replace(b"\x01\x0f\x00\x02", b"\x01\x1a\x00\x02")

    assert upload_and_download(build_jpeg((80, 40), exif=exif)).size == (40, 80)


@pytest.mark.parametrize("width", WIDTHS)
def test_variant_has_no_metadata_segment(upload_and_download, width):
    data = build_jpeg((1600, 40), exif=build_exif(1), comment="At home", xmp=b"<x:xmpmeta/>")

    image = upload_and_download(data, width)

    assert [marker for marker, _content in image.applist] == ["APP0"]


@pytest.mark.parametrize(
    ("uploaded_size", "width", "expected_size"),
    [
        ((4096, 1024), None, (2048, 512)),
        ((1024, 4096), None, (512, 2048)),
        ((4032, 1024), None, (2016, 512)),
        ((1024, 8064), None, (256, 2016)),
        ((3072, 768), None, (2048, 512)),
        ((4096, 1024), 1440, (1440, 360)),
        ((4096, 1024), 720, (720, 180)),
        ((1024, 2048), 320, (320, 640)),
        ((400, 300), 1440, (400, 300)),
        ((60_000, 1), 320, (320, 1)),
    ],
)
def test_variant_is_reduced_but_never_enlarged(
    upload_and_download, uploaded_size, width, expected_size
):
    assert upload_and_download(build_jpeg(uploaded_size), width).size == expected_size


@pytest.mark.parametrize("mode", ["L", "CMYK"])
def test_image_is_converted_to_rgb(upload_and_download, mode):
    assert upload_and_download(build_jpeg(mode=mode)).mode == "RGB"


def test_progressive_jpeg_is_decoded(upload_and_download):
    assert upload_and_download(build_jpeg((123, 456), progressive=True)).size == (123, 456)


def test_multi_picture_file_is_stored_as_plain_jpeg(upload_and_download):
    buffer = BytesIO()
    frame = Image.new("RGB", (40, 30))
    frame.save(buffer, "MPO", save_all=True, append_images=[frame])

    assert upload_and_download(buffer.getvalue()).format == "JPEG"


@pytest.mark.parametrize("width", WIDTHS)
def test_variant_keeps_color_profile(upload_and_download, width):
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    image = upload_and_download(build_jpeg(icc_profile=profile), width)

    assert image.info["icc_profile"] == profile


def test_oversized_color_profile_is_removed(upload_and_download):
    assert "icc_profile" not in upload_and_download(build_jpeg(icc_profile=bytes(100_000))).info


@pytest.mark.parametrize("width", ["321", "0", "full"])
def test_unknown_width_is_rejected(owner, owner_client, width):
    response = owner_client.get(f"/photos/{create_photo(owner).id}?width={width}")

    assert get_invalid_fields(response) == ["width"]
