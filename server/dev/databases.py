"""Creates, migrates and drops databases on the PostgreSQL server at DATABASE_URL."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, NullPool, create_engine, make_url, text
from sqlalchemy.exc import OperationalError, ProgrammingError

from purlbook.database import Base, build_engine_url, db

SERVER_DIRECTORY = Path(__file__).parent.parent
DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@localhost:5432/purlbook"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def connect_to_server(database_url: str) -> Connection:
    """Connect to the maintenance database, or exit with a one-line instruction."""
    url = build_engine_url(database_url).set(database="postgres")
    try:
        return create_engine(url, poolclass=NullPool, isolation_level="AUTOCOMMIT").connect()
    except OperationalError as error:
        # libpq reports no SQLSTATE for connection failures, so the message is the only signal.
        if any(word in str(error.orig) for word in ("password", "authentication", "role")):
            raise SystemExit(
                f"PostgreSQL refused the user or password of {url.username!r}: "
                "set DATABASE_URL=postgresql://USER:PASSWORD@HOST:PORT/purlbook."
            ) from None
        raise SystemExit(
            f"PostgreSQL is not reachable at {url.host}:{url.port or 5432}: "
            "start it, or set DATABASE_URL to its address."
        ) from None


def create_database_if_absent(database_url: str) -> None:
    url = make_url(database_url)
    with connect_to_server(database_url) as connection:
        query = text("SELECT true FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": url.database}):
            return
        name = connection.dialect.identifier_preparer.quote(str(url.database))
        try:
            connection.execute(text(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'"))
        except ProgrammingError:
            raise SystemExit(
                f"The PostgreSQL user {url.username!r} may not create databases: "
                f"run ALTER ROLE {url.username} CREATEDB as a superuser."
            ) from None


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    create_database_if_absent(database_url)
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database, and drop the database afterwards."""
    name = f"purlbook_temporary_{uuid4().hex[:12]}"
    url = make_url(get_database_url()).set(database=name).render_as_string(hide_password=False)
    try:
        prepare_database(url)
        yield url
    finally:
        with connect_to_server(url) as connection:
            connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))


def delete_all_rows() -> None:
    for table in reversed(Base.metadata.sorted_tables):
        db.session.execute(table.delete())
    db.session.commit()
