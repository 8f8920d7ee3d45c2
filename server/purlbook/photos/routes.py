from http import HTTPStatus
from uuid import UUID

from flask import Blueprint, Response, send_file

from purlbook.api.authentication import Auth, get_current_user, get_viewer
from purlbook.api.operations import define_operation
from purlbook.errors import PhotoUnreadableError
from purlbook.photos import service
from purlbook.photos.images import MAX_FILE_BYTES
from purlbook.photos.schemas import PhotoQuery, PhotoResponse, PhotoUploadRequest

MULTIPART_OVERHEAD_BYTES = 4096

blueprint = Blueprint("photos", __name__)


@blueprint.post("/photos")
@define_operation(
    auth=Auth.REQUIRED,
    status_code=HTTPStatus.CREATED,
    max_body_bytes=MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES,
)
def upload_photo(form: PhotoUploadRequest) -> PhotoResponse:
    photo = service.upload_photo(get_current_user(), form.client_id, form.file.read())
    return PhotoResponse.model_validate(photo)


@blueprint.get("/photos/<uuid:photo_id>")
@define_operation(auth=Auth.OPTIONAL, file_media_type="image/jpeg")
def get_photo(photo_id: UUID, query: PhotoQuery) -> Response:
    path = service.get_photo_path(get_viewer(), photo_id, query.width)
    try:
        response = send_file(path, "image/jpeg")
    except OSError as error:
        raise PhotoUnreadableError(photo_id, error) from error

    response.headers["Cache-Control"] = "private, max-age=86400"
    response.headers["Vary"] = "Authorization"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
