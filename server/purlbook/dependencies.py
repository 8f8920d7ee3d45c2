"""Interfaces to external systems. An entry point passes implementations to `create_app`."""

from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from datetime import date, datetime
from pathlib import Path
from typing import Protocol
from uuid import UUID

from flask import current_app

from purlbook.settings import Settings


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str


class Mailer(Protocol):
    def send(self, mail: Mail) -> None: ...


@dataclass(frozen=True)
class PushPayload:
    week_start: date


class PushGateway(Protocol):
    def send(self, user_id: UUID, payload: PushPayload) -> None: ...


class PhotoStorage(Protocol):
    """Stores the JPEG variants of each photo. A `width` of None names the full-size variant."""

    def save_variants(self, storage_key: str, variants: Mapping[int | None, bytes]) -> None: ...

    def get_path(self, storage_key: str, width: int | None) -> Path: ...

    def delete_variants(self, storage_key: str) -> None: ...

    def list_keys(self, saved_before: datetime) -> Iterator[str]: ...


@dataclass(frozen=True)
class Dependencies:
    settings: Settings
    mailer: Mailer
    push_gateway: PushGateway
    photo_storage: PhotoStorage


def get_dependencies() -> Dependencies:
    dependencies: Dependencies = current_app.extensions["purlbook"]
    return dependencies
