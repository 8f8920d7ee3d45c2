import os
import shutil
from collections.abc import Iterator, Mapping
from contextlib import suppress
from datetime import datetime
from pathlib import Path

from purlbook.errors import ServiceUnavailableError

# Matches only this class's directories, so cleanup spares other contents of the volume.
KEY_DIRECTORY_PATTERN = "[0-9a-f]" * 2 + "/" + "[0-9a-f]" * 32


class DiskPhotoStorage:
    """Stores variants as `<media_directory>/<key prefix>/<storage key>/<width>.jpg`."""

    def __init__(self, media_directory: Path) -> None:
        self.media_directory = media_directory.resolve()

    def get_directory(self, storage_key: str) -> Path:
        return self.media_directory / storage_key[:2] / storage_key

    def get_path(self, storage_key: str, width: int | None) -> Path:
        return self.get_directory(storage_key) / f"{width or 'full'}.jpg"

    def save_variants(self, storage_key: str, variants: Mapping[int | None, bytes]) -> None:
        try:
            self.get_directory(storage_key).mkdir(parents=True)
            for width, data in variants.items():
                with self.get_path(storage_key, width).open("wb") as file:
                    file.write(data)
                    file.flush()
                    # The device deletes its copy after the response, so the data must be durable.
                    os.fsync(file.fileno())
        except OSError as error:
            self.delete_variants(storage_key)
            message = f"MEDIA_DIRECTORY is not writable: {error.strerror}"
            raise ServiceUnavailableError("storage_unavailable", message) from error

    def delete_variants(self, storage_key: str) -> None:
        # The record is already deleted; `delete_orphaned_files` retries a failed removal.
        shutil.rmtree(self.get_directory(storage_key), ignore_errors=True)

    def list_keys(self, saved_before: datetime) -> Iterator[str]:
        for directory in self.media_directory.glob(KEY_DIRECTORY_PATTERN):
            # A request can delete the photo during the scan.
            with suppress(FileNotFoundError):
                if directory.stat().st_mtime < saved_before.timestamp():
                    yield directory.name
