"""Keyset pagination. A cursor is the encoded sort key of the last row of a page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from datetime import datetime
from types import GenericAlias
from typing import Any, TypeVar, TypeVarTuple

from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Row, Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from purlbook.api.schemas import ApiModel, UtcTimestamp
from purlbook.database import db
from purlbook.errors import InvalidRequestError

RowT = TypeVar("RowT")
ColumnTs = TypeVarTuple("ColumnTs")
SortColumn = InstrumentedAttribute[Any] | ColumnElement[Any]


class PageQuery(ApiModel):
    cursor: str | None = None


def encode_cursor(sort_key: tuple[object, ...]) -> str:
    return urlsafe_b64encode(to_json(sort_key)).decode()


def decode_cursor(cursor: str, adapter: TypeAdapter[tuple[object, ...]]) -> tuple[object, ...]:
    try:
        return adapter.validate_json(urlsafe_b64decode(cursor))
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


def get_value_type(column: SortColumn) -> object:
    return UtcTimestamp if column.type.python_type is datetime else column.type.python_type


class Keyset:
    """The order of a list: by each of `columns`, descending. Together they must be unique."""

    def __init__(self, *columns: SortColumn) -> None:
        self.columns = columns
        self.order = tuple(column.desc() for column in columns)
        sort_key_type = GenericAlias(tuple, tuple(map(get_value_type, columns)))
        self.sort_key_adapter: TypeAdapter[tuple[object, ...]] = TypeAdapter(sort_key_type)

    def filter_after_cursor(
        self, query: Select[*ColumnTs], cursor: str | None
    ) -> Select[*ColumnTs]:
        if not cursor:
            return query
        return query.where(tuple_(*self.columns) < decode_cursor(cursor, self.sort_key_adapter))

    def get_sort_key(self, row: Row[*ColumnTs]) -> tuple[object, ...]:
        return tuple(getattr(row, str(column.key)) for column in self.columns)

    def load_page(
        self, query: Select[*ColumnTs], cursor: str | None, page_size: int
    ) -> tuple[list[Row[*ColumnTs]], str | None]:
        """Return the rows after `cursor` and the next cursor. `query` must select `columns`."""
        query = self.filter_after_cursor(query, cursor).order_by(*self.order).limit(page_size + 1)
        return split_page(db.session.execute(query).all(), page_size, self.get_sort_key)
