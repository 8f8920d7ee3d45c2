"""Keyset pagination. A cursor is the encoded sort key of the last row of a page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from typing import TypeVar
from uuid import UUID

from pydantic import TypeAdapter
from pydantic_core import to_json

from purlbook.api.schemas import ApiModel, UtcTimestamp
from purlbook.errors import InvalidRequestError

RowT = TypeVar("RowT")
SortKeyT = TypeVar("SortKeyT")

TIMESTAMP_SORT_KEY = TypeAdapter(tuple[UtcTimestamp, UUID])


class PageQuery(ApiModel):
    cursor: str | None = None


def encode_cursor(sort_key: tuple[object, ...]) -> str:
    return urlsafe_b64encode(to_json(sort_key)).decode()


def decode_cursor(cursor: str, sort_key_type: TypeAdapter[SortKeyT]) -> SortKeyT:
    try:
        return sort_key_type.validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        message = "cursor must be the nextCursor of a previous page"
        raise InvalidRequestError("invalid_cursor", message, field="cursor") from None


def split_page(
    rows: Sequence[RowT], page_size: int, get_sort_key: Callable[[RowT], tuple[object, ...]]
) -> tuple[list[RowT], str | None]:
    """Split `rows`, selected with LIMIT `page_size` + 1, into the page and the next cursor."""
    page_rows = list(rows[:page_size])
    next_cursor = encode_cursor(get_sort_key(page_rows[-1])) if len(rows) > page_size else None
    return page_rows, next_cursor
