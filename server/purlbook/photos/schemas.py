from enum import IntEnum
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field, InstanceOf, WithJsonSchema
from werkzeug.datastructures import FileStorage

from purlbook.api.schemas import ApiModel

UploadedFile = Annotated[
    InstanceOf[FileStorage], WithJsonSchema({"type": "string", "format": "binary"})
]


class PhotoWidth(IntEnum):
    SMALL = 320
    # One column of a two-column grid on a phone with three pixels per point.
    GRID = 540
    MEDIUM = 720
    LARGE = 1440


class PhotoUploadRequest(ApiModel):
    client_id: UUID = Field(default_factory=uuid4)
    file: UploadedFile


class PhotoQuery(ApiModel):
    width: PhotoWidth | None = None


class PhotoResponse(ApiModel):
    id: UUID
    # "uploading" and "failed" are device states; the server stores only complete photos.
    status: Literal["ready"] = "ready"
    width: int
    height: int
