"""Scheduled jobs that remove photos and files which nothing refers to."""

from datetime import timedelta
from itertools import islice

from sqlalchemy import select

from purlbook.clock import get_utc_now
from purlbook.database import db
from purlbook.dependencies import get_dependencies
from purlbook.models import Photo, User
from purlbook.photos.attachments import delete_photos

UNATTACHED_UPLOAD_LIFETIME = timedelta(days=30)
# An upload writes its files before it commits its record.
ORPHAN_MIN_AGE = timedelta(days=1)
KEY_BATCH_SIZE = 1000


def delete_stale_uploads() -> None:
    is_stale = Photo.created_at < get_utc_now() - UNATTACHED_UPLOAD_LIFETIME
    delete_photos(Photo.is_unattached() & is_stale)
    db.session.commit()


def delete_orphaned_files() -> None:
    # An empty database beside stored photos is a restore in progress or a wrong DATABASE_URL.
    if db.session.scalar(select(User.id).limit(1)) is None:
        return

    photo_storage = get_dependencies().photo_storage
    stored_keys = photo_storage.list_keys(saved_before=get_utc_now() - ORPHAN_MIN_AGE)
    while batch := set(islice(stored_keys, KEY_BATCH_SIZE)):
        referenced_keys = db.session.scalars(
            select(Photo.storage_key).where(Photo.storage_key.in_(batch))
        )
        for storage_key in batch.difference(referenced_keys):
            photo_storage.delete_variants(storage_key)
