import re
import unicodedata

from sqlalchemy.exc import IntegrityError

from purlbook.database import db
from purlbook.errors import ConflictError
from purlbook.models import Photo, User
from purlbook.photos.attachments import replace_attached_photos
from purlbook.user_locks import lock_user
from purlbook.users.schemas import UserUpdateRequest

# Joiners and variation selectors, which would let two nicknames look the same.
INVISIBLE_CHARACTERS = re.compile("[\u034f\u200d\ufe00-\ufe0f\U000e0100-\U000e01ef]")


def build_nickname_key(nickname: str) -> str:
    """Return the value on which nicknames are unique, regardless of case and Unicode form."""
    folded = unicodedata.normalize("NFKC", INVISIBLE_CHARACTERS.sub("", nickname)).casefold()
    return unicodedata.normalize("NFKC", folded)


def set_nickname(user: User, nickname: str) -> None:
    user.nickname = nickname
    user.nickname_key = build_nickname_key(nickname)
    try:
        db.session.flush()
    except IntegrityError:
        message = "nickname belongs to another user"
        raise ConflictError("nickname_taken", message, field="nickname") from None


def update_user(user: User, body: UserUpdateRequest) -> User:
    lock_user(user)
    if "nickname" in body.model_fields_set:
        set_nickname(user, body.nickname)
    if "avatar_photo_id" in body.model_fields_set:
        photo_ids = [body.avatar_photo_id] if body.avatar_photo_id else []
        replace_attached_photos(user, Photo.avatar_user_id, user.id, photo_ids, "avatarPhotoId")

    preferences = body.model_dump(exclude_unset=True, exclude={"nickname", "avatar_photo_id"})
    for name, value in preferences.items():
        setattr(user, name, value)

    db.session.flush()
    db.session.refresh(user)
    db.session.commit()
    return user
