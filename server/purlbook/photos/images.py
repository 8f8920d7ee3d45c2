"""Decodes an uploaded JPEG and encodes the variants that the server stores."""

from dataclasses import dataclass
from io import BytesIO

from PIL import ExifTags, Image

from purlbook.errors import InvalidRequestError
from purlbook.photos.schemas import PhotoWidth

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
MAX_SIDE_PIXELS = 2048
# Below MAX_SIDE_PIXELS, so that a camera's usual 4,000 or 4,032 pixels decode at half size.
MIN_REDUCED_SIDE_PIXELS = 2000
JPEG_QUALITY = 80
# Descending, because each variant is resized from the previous one.
VARIANT_WIDTHS = sorted(PhotoWidth, reverse=True)
# Camera profiles are a few kilobytes. A larger profile would outweigh the small variants.
MAX_ICC_PROFILE_BYTES = 64 * 1024
TRANSPOSITION_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


@dataclass(frozen=True)
class ProcessedImage:
    width: int
    height: int
    # JPEG data by variant width; the key None holds the full-size image.
    variants: dict[int | None, bytes]


class PhotoTooLargeError(InvalidRequestError):
    def __init__(self) -> None:
        message = f"file must be at most {MAX_FILE_BYTES} bytes and {MAX_PIXEL_COUNT} pixels"
        super().__init__("photo_too_large", message, field="file")


def apply_orientation(image: Image.Image) -> Image.Image:
    # `ImageOps.exif_transpose` re-encodes the other EXIF tags, and raises if one is malformed.
    orientation = image.getexif().get(ExifTags.Base.Orientation)
    if orientation not in TRANSPOSITION_BY_ORIENTATION:
        return image
    return image.transpose(TRANSPOSITION_BY_ORIENTATION[orientation])


def request_reduced_decoding(image: Image.Image) -> None:
    """Let the decoder scale by 1/2, 1/4 or 1/8 so that it never holds all the pixels."""
    is_landscape = image.width > image.height
    min_size = (MIN_REDUCED_SIDE_PIXELS, 1) if is_landscape else (1, MIN_REDUCED_SIDE_PIXELS)
    image.draft(None, min_size)


def decode_jpeg(data: bytes) -> Image.Image:
    """Return the upright image in `data`, at most MAX_SIDE_PIXELS on its long side."""
    if len(data) > MAX_FILE_BYTES:
        raise PhotoTooLargeError
    try:
        image = Image.open(BytesIO(data), formats=["JPEG"])
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise PhotoTooLargeError
        request_reduced_decoding(image)
        image.thumbnail((MAX_SIDE_PIXELS, MAX_SIDE_PIXELS), Image.Resampling.LANCZOS)
        # `thumbnail` decodes only an image that it shrinks.
        image.load()
        return apply_orientation(image)
    except Image.DecompressionBombError:
        raise PhotoTooLargeError from None
    except (OSError, SyntaxError, ValueError):
        message = "file must be a complete JPEG image"
        raise InvalidRequestError("invalid_photo", message, field="file") from None


def get_icc_profile(image: Image.Image) -> bytes | None:
    """Return the profile to keep: without it, a Display P3 photo shows yarn in another color."""
    profile: bytes = image.info.get("icc_profile") or b""
    return profile if image.mode == "RGB" and len(profile) <= MAX_ICC_PROFILE_BYTES else None


def encode_jpeg(image: Image.Image, icc_profile: bytes | None) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY, icc_profile=icc_profile)
    return buffer.getvalue()


def process_image(data: bytes) -> ProcessedImage:
    image = decode_jpeg(data)
    icc_profile = get_icc_profile(image)
    image = image.convert("RGB")
    # `save` copies the JPEG comment from `info`.
    image.info.clear()

    width, height = image.size
    variants: dict[int | None, bytes] = {None: encode_jpeg(image, icc_profile)}
    for variant_width in VARIANT_WIDTHS:
        image.thumbnail((variant_width, MAX_SIDE_PIXELS), Image.Resampling.LANCZOS)
        variants[variant_width] = encode_jpeg(image, icc_profile)
    return ProcessedImage(width, height, variants)
