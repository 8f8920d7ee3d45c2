"""Decodes an uploaded JPEG and encodes the variants that the server stores."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps

from purlbook.errors import InvalidRequestError
from purlbook.photos.schemas import PhotoWidth

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
MAX_SIDE_PIXELS = 2048
JPEG_QUALITY = 80
# Descending, because each variant is resized from the previous one.
VARIANT_WIDTHS = sorted(PhotoWidth, reverse=True)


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


def decode_jpeg(data: bytes) -> Image.Image:
    """Return the upright image in `data`, at most MAX_SIDE_PIXELS on its long side."""
    if len(data) > MAX_FILE_BYTES:
        raise PhotoTooLargeError
    try:
        image = Image.open(BytesIO(data), formats=["JPEG"])
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise PhotoTooLargeError
        image.thumbnail((MAX_SIDE_PIXELS, MAX_SIDE_PIXELS), Image.Resampling.LANCZOS)
        return ImageOps.exif_transpose(image)
    except Image.DecompressionBombError:
        raise PhotoTooLargeError from None
    except (OSError, SyntaxError, ValueError):
        message = "file must be a complete JPEG image"
        raise InvalidRequestError("invalid_photo", message, field="file") from None


def encode_jpeg(image: Image.Image, icc_profile: bytes | None) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY, icc_profile=icc_profile)
    return buffer.getvalue()


def process_image(data: bytes) -> ProcessedImage:
    decoded_image = decode_jpeg(data)
    # Without its profile, a Display P3 photo would show yarn in a different color.
    icc_profile = decoded_image.info.get("icc_profile") if decoded_image.mode == "RGB" else None
    image = decoded_image.convert("RGB")
    # `save` copies the JPEG comment from `info`.
    image.info.clear()

    width, height = image.size
    variants: dict[int | None, bytes] = {None: encode_jpeg(image, icc_profile)}
    for variant_width in VARIANT_WIDTHS:
        image.thumbnail((variant_width, MAX_SIDE_PIXELS), Image.Resampling.LANCZOS)
        variants[variant_width] = encode_jpeg(image, icc_profile)
    return ProcessedImage(width, height, variants)
