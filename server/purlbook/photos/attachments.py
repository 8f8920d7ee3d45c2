"""Attaches photos to their parent records, and deletes photos together with their files."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, event, update
from sqlalchemy.orm import InstrumentedAttribute, Session

from purlbook.database import db
from purlbook.dependencies import get_dependencies
from purlbook.errors import InvalidRequestError
from purlbook.models import Photo, User

# The `Session.info` key of the storage keys whose records the current transaction deletes.
DELETED_STORAGE_KEYS = "deleted_storage_keys"


def delete_photos(condition: ColumnElement[bool]) -> None:
    """Delete the matching photo records. Their files are deleted after the transaction commits."""
    storage_keys = db.session.scalars(delete(Photo).where(condition).returning(Photo.storage_key))
    db.session.info.setdefault(DELETED_STORAGE_KEYS, []).extend(storage_keys)


@event.listens_for(db.session, "after_commit")
def delete_files_of_deleted_photos(session: Session) -> None:
    for storage_key in session.info.pop(DELETED_STORAGE_KEYS, []):
        get_dependencies().photo_storage.delete_variants(storage_key)


@event.listens_for(db.session, "after_rollback")
def cancel_file_deletion(session: Session) -> None:
    session.info.pop(DELETED_STORAGE_KEYS, None)


def replace_attached_photos(
    owner: User,
    parent_column: InstrumentedAttribute[UUID | None],
    parent_id: UUID,
    photo_ids: Sequence[UUID],
    field: str,
) -> None:
    """Make `photo_ids`, in order, the only photos whose `parent_column` is `parent_id`.

    A new id must be an unattached upload of `owner`; otherwise the error names `field`.
    """
    is_attached_to_parent = parent_column == parent_id
    is_attachable = (Photo.owner_id == owner.id) & Photo.is_unattached()

    delete_photos(is_attached_to_parent & Photo.id.not_in(photo_ids))
    for position, photo_id in enumerate(photo_ids):
        attached_id = db.session.scalar(
            update(Photo)
            .where(Photo.id == photo_id, is_attached_to_parent | is_attachable)
            .values({parent_column: parent_id, Photo.position: position})
            .returning(Photo.id)
        )
        if attached_id is None:
            message = f"photo {photo_id} must be an unattached upload of the caller"
            raise InvalidRequestError("invalid_photo_id", message, field)
