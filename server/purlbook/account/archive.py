"""Streams an export as a ZIP archive, with one photo in memory at a time."""

import json
from collections.abc import Generator, Iterator
from importlib.resources import files
from io import RawIOBase
from tempfile import TemporaryFile
from typing import IO, Any
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from purlbook.account.diary_document import (
    iterate_rows,
    select_exported_photos,
    write_diary_document,
)
from purlbook.account.schemas import DiaryDocument
from purlbook.clock import get_utc_now
from purlbook.database import db
from purlbook.dependencies import get_dependencies
from purlbook.errors import PhotoUnreadableError
from purlbook.models import User

CHUNK_BYTES = 256 * 1024
README = files("purlbook.account").joinpath("export_readme.txt").read_bytes()
DIARY_SCHEMA = json.dumps(DiaryDocument.model_json_schema(mode="serialization"), indent=2)


class ChunkBuffer(RawIOBase):
    """An unseekable file that holds what was written since the last `pop_chunk`."""

    def __init__(self) -> None:
        self.data = bytearray()

    def write(self, data: Any, /) -> int:  # noqa: ANN401
        self.data += data
        return len(data)

    def pop_chunk(self) -> bytes:
        chunk = bytes(self.data)
        self.data.clear()
        return chunk


def write_photo_manifest(file: IO[str], user: User) -> None:
    """Write the path and the entry name of each photo as one line of JSON."""
    for (photo,) in iterate_rows(select_exported_photos(user)):
        path = get_dependencies().photo_storage.get_path(photo.storage_key, None)
        try:
            path.open("rb").close()
        except OSError as error:
            raise PhotoUnreadableError(photo.id, error) from error
        file.write(json.dumps([str(path), f"photos/{photo.id}.jpg"]) + "\n")


def generate_zip_chunks(document: IO[bytes], photo_manifest: IO[str]) -> Iterator[bytes]:
    buffer = ChunkBuffer()
    document_info = ZipInfo("diary.json", get_utc_now().timetuple()[:6])
    document_info.compress_type = ZIP_DEFLATED

    with ZipFile(buffer, "w", ZIP_DEFLATED, strict_timestamps=False) as archive:
        archive.writestr("README.txt", README)
        archive.writestr("diary.schema.json", DIARY_SCHEMA)
        with archive.open(document_info, "w") as entry:
            while data := document.read(CHUNK_BYTES):
                entry.write(data)
                yield buffer.pop_chunk()

        for path, entry_name in map(json.loads, photo_manifest):
            # JPEG does not compress, but Java's ZipInputStream rejects a streamed ZIP_STORED entry.
            archive.write(path, entry_name, compresslevel=0)
            yield buffer.pop_chunk()
    yield buffer.pop_chunk()


def generate_archive(user: User) -> Generator[bytes, None, None]:
    """Yield the archive of `user`. Only the first chunk needs the database and the app context.

    Records are spooled to temporary files, so a slow download holds no database connection.
    """
    with TemporaryFile() as document, TemporaryFile("w+") as photo_manifest:
        # One snapshot keeps projects, steps and photos consistent during concurrent writes.
        db.session.commit()
        db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        write_diary_document(document, user)
        write_photo_manifest(photo_manifest, user)
        db.session.commit()

        document.seek(0)
        photo_manifest.seek(0)
        yield from generate_zip_chunks(document, photo_manifest)
