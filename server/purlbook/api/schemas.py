"""Base classes and field types of the request and response schemas."""

import unicodedata
from datetime import UTC, date, datetime
from typing import Annotated, Any, Generic, TypeVar

from pydantic import AfterValidator, AwareDatetime, BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel

MAX_SHORT_TEXT_LENGTH = 200
MAX_QUERY_LENGTH = 100

ItemT = TypeVar("ItemT")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        extra="forbid",
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def define_omittable_field() -> Any:  # noqa: ANN401
    """Declare a field that a request may omit, but may set to null only if its type allows None.

    Read such fields with `model_dump(exclude_unset=True)` or `model_fields_set`.
    """
    return Field(default_factory=lambda: None)


def clean_text(value: object) -> object:
    """Trim a string, compose it to NFC and remove NUL, which PostgreSQL cannot store."""
    if not isinstance(value, str):
        return value
    return unicodedata.normalize("NFC", value.replace("\x00", "")).strip()


def clean_single_line(value: object) -> object:
    text = clean_text(value)
    return " ".join(text.split()) if isinstance(text, str) else text


MULTILINE = BeforeValidator(clean_text)
SINGLE_LINE = BeforeValidator(clean_single_line)
EMPTY_AS_NONE = AfterValidator(lambda text: text or None)

ShortText = Annotated[str, Field(min_length=1, max_length=MAX_SHORT_TEXT_LENGTH), SINGLE_LINE]
OptionalShortText = Annotated[
    str | None, Field(max_length=MAX_SHORT_TEXT_LENGTH), SINGLE_LINE, EMPTY_AS_NONE
]
QueryText = Annotated[str, Field(max_length=MAX_QUERY_LENGTH), SINGLE_LINE]
CalendarDate = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2100, 12, 31))]
UtcTimestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1900, 1, 1, tzinfo=UTC), le=datetime(9000, 1, 1, tzinfo=UTC)),
    # PostgreSQL rejects UTC offsets of 16 hours or more.
    AfterValidator(lambda timestamp: timestamp.astimezone(UTC)),
]
