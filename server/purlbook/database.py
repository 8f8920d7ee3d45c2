"""The SQLAlchemy extension and the declarative base of all models."""

from contextlib import suppress
from datetime import datetime
from enum import StrEnum

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import URL, DateTime, Enum, MetaData, Text, make_url
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import DeclarativeBase, registry

CONSTRAINT_NAMING_CONVENTION = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "pk": "pk_%(table_name)s",
}

ENUM_COLUMN_TYPE = Enum(
    StrEnum,
    native_enum=False,
    create_constraint=True,
    length=24,
    values_callable=lambda members: [member.value for member in members],
)


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=CONSTRAINT_NAMING_CONVENTION),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            StrEnum: ENUM_COLUMN_TYPE,
        },
    )


db = SQLAlchemy(
    metadata=Base.metadata,
    session_options={"expire_on_commit": False},
    engine_options={
        # Replaces pooled connections that a PostgreSQL restart closed.
        "pool_pre_ping": True,
        # Keeps email addresses and hashes out of logged exceptions.
        "hide_parameters": True,
        # JIT compilation takes longer than any statement of this API.
        "connect_args": {"connect_timeout": 5, "options": "-c timezone=UTC -c jit=off"},
    },
)


def build_engine_url(database_url: str) -> URL:
    """Select psycopg2, because SQLAlchemy resolves `postgresql://` to psycopg 3."""
    return make_url(database_url).set(drivername="postgresql+psycopg2")


def close_session(_error: BaseException | None) -> None:
    """End the last transaction. A connection lost here must not discard a finished response."""
    with suppress(DBAPIError):
        db.session.close()
