import unicodedata
from datetime import datetime
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from purlbook.api.schemas import SINGLE_LINE, ApiModel, OptionalShortText, define_omittable_field
from purlbook.models.enums import Language, Role

TIME_ZONE_NAMES = frozenset(available_timezones() - {"Factory", "localtime"})
# Joins the parts of an emoji sequence, so it is the one format character that a nickname may hold.
ZERO_WIDTH_JOINER = "\u200d"
# Hangul fillers and the empty Braille cell are not format characters, but render as blanks.
BLANK_CHARACTERS = frozenset("\u115f\u1160\u3164\uffa0\u2800")


def validate_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError("timeZone must be an IANA time zone name, such as Asia/Seoul")
    return name


def validate_nickname(nickname: str) -> str:
    categories = {unicodedata.category(letter) for letter in set(nickname) - {ZERO_WIDTH_JOINER}}
    is_only_marks_and_spaces = categories <= {"Mn", "Zs"}
    if is_only_marks_and_spaces or categories & {"Cc", "Cf"} or BLANK_CHARACTERS & set(nickname):
        raise ValueError("nickname must not contain control or invisible characters")
    return nickname


TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]
Nickname = Annotated[
    str, Field(min_length=2, max_length=20), SINGLE_LINE, AfterValidator(validate_nickname)
]


class UserUpdateRequest(ApiModel):
    nickname: Nickname = define_omittable_field()
    avatar_photo_id: UUID | None = define_omittable_field()
    notify_reports: bool = define_omittable_field()
    push_token: OptionalShortText = define_omittable_field()
    locale: Language = define_omittable_field()
    time_zone: TimeZoneName = define_omittable_field()


class UserSummary(ApiModel):
    """The fields of a user that other people may see."""

    id: UUID
    nickname: str | None
    avatar_photo_id: UUID | None


class CurrentUser(UserSummary):
    email: str
    role: Role
    notify_reports: bool
    locale: Language
    time_zone: str
    created_at: datetime
