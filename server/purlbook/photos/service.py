"""Photo upload and access control."""

import secrets
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.dialects.postgresql import insert

from purlbook.database import db
from purlbook.dependencies import get_dependencies
from purlbook.errors import ClientIdConflictError, NotFoundError
from purlbook.models import Article, Photo, Project, Step, User
from purlbook.models.enums import Role
from purlbook.photos.images import process_image
from purlbook.rate_limits import RateLimit, consume_rate_limit
from purlbook.user_locks import prevent_user_deletion
from purlbook.visibility import is_project_visible_to

UPLOAD_LIMIT = RateLimit("uploads per user", max_count=300, window=timedelta(hours=1))
# A decoded photo takes tens of megabytes, which the allocator then keeps for the decoding thread.
# With one such thread, a process's memory does not grow with its number of request threads.
IMAGE_EXECUTOR = ThreadPoolExecutor(max_workers=1)


def store_photo(owner: User, photo_id: UUID, data: bytes) -> Photo:
    image = IMAGE_EXECUTOR.submit(process_image, data).result()
    # Files saved for an account that is being deleted would outlast it.
    prevent_user_deletion(owner)
    storage_key = secrets.token_hex(16)
    photo_storage = get_dependencies().photo_storage
    photo_storage.save_variants(storage_key, image.variants)

    db.session.execute(
        insert(Photo)
        .values(
            id=photo_id,
            owner_id=owner.id,
            storage_key=storage_key,
            width=image.width,
            height=image.height,
        )
        .on_conflict_do_nothing()
    )
    photo = db.session.get_one(Photo, photo_id)
    db.session.commit()

    # A different key means that a concurrent request inserted photo_id first.
    if photo.storage_key != storage_key:
        photo_storage.delete_variants(storage_key)
    return photo


def upload_photo(owner: User, client_id: UUID, data: bytes) -> Photo:
    """Store an unattached photo, or return the existing photo with `client_id`."""
    photo = db.session.get(Photo, client_id)
    if photo is None:
        consume_rate_limit(UPLOAD_LIMIT, owner.id)
        # Committing here counts invalid files too, and releases the lock before decoding.
        db.session.commit()
        photo = store_photo(owner, client_id, data)

    if photo.owner_id != owner.id:
        raise ClientIdConflictError(client_id)
    return photo


def is_photo_visible_to(viewer: User | None) -> ColumnElement[bool]:
    is_in_visible_step = exists().where(
        Step.id == Photo.step_id, Project.id == Step.project_id, is_project_visible_to(viewer)
    )
    is_in_published_article = exists().where(Article.id == Photo.article_id, Article.published)
    condition = Photo.avatar_user_id.is_not(None) | is_in_visible_step | is_in_published_article
    if viewer is None:
        return condition

    condition |= (Photo.owner_id == viewer.id) & Photo.article_id.is_(None)
    if viewer.role == Role.EDITOR:
        condition |= Photo.article_id.is_not(None)
    return condition


def get_photo_path(viewer: User | None, photo_id: UUID, width: int | None) -> Path:
    storage_key = db.session.scalar(
        select(Photo.storage_key).where(Photo.id == photo_id, is_photo_visible_to(viewer))
    )
    if storage_key is None:
        raise NotFoundError("photo", photo_id)
    return get_dependencies().photo_storage.get_path(storage_key, width)
