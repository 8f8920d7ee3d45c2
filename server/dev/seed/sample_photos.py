"""Creates photo records from the JPEG files in `photos/`, which are named without extension."""

import secrets
from concurrent.futures import ThreadPoolExecutor
from functools import cache
from pathlib import Path
from uuid import UUID, uuid4

from purlbook.database import db
from purlbook.dependencies import get_dependencies
from purlbook.models import Photo
from purlbook.photos.images import ProcessedImage, process_image

PHOTO_DIRECTORY = Path(__file__).parent / "photos"


@cache
def process_sample_photos() -> dict[str, ProcessedImage]:
    paths = sorted(PHOTO_DIRECTORY.glob("*.jpg"))
    with ThreadPoolExecutor() as executor:
        images = executor.map(lambda path: process_image(path.read_bytes()), paths)
    return {path.stem: image for path, image in zip(paths, images, strict=True)}


def add_sample_photo(owner_id: UUID, name: str, **columns: object) -> Photo:
    """Store the sample photo `name` and add its record to the current transaction."""
    image = process_sample_photos()[name]
    photo = Photo(
        id=uuid4(),
        owner_id=owner_id,
        storage_key=secrets.token_hex(16),
        width=image.width,
        height=image.height,
        **columns,
    )
    get_dependencies().photo_storage.save_variants(photo.storage_key, image.variants)
    db.session.add(photo)
    return photo
