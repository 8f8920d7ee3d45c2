from http import HTTPStatus
from itertools import chain

from flask import Blueprint, Response

from purlbook.account import deletion
from purlbook.account.archive import generate_archive
from purlbook.api.authentication import Auth, get_current_user
from purlbook.api.operations import define_operation

ZIP_MEDIA_TYPE = "application/zip"

blueprint = Blueprint("account", __name__)


@blueprint.delete("/me")
@define_operation(auth=Auth.REQUIRED, status_code=HTTPStatus.NO_CONTENT)
def delete_account() -> None:
    """Delete the caller with all their records, photo files and sessions."""
    deletion.delete_account(get_current_user())


@blueprint.get("/me/export")
@define_operation(auth=Auth.REQUIRED, file_media_type=ZIP_MEDIA_TYPE)
def export_diary() -> Response:
    """Stream a ZIP archive of the caller's records and photos."""
    chunks = generate_archive(get_current_user())
    # Reading the first chunk here turns a database or storage outage into an error response.
    response = Response(chain([next(chunks)], chunks), mimetype=ZIP_MEDIA_TYPE)
    response.call_on_close(chunks.close)
    response.headers["Cache-Control"] = "no-store"
    response.headers["Content-Disposition"] = 'attachment; filename="purlbook-diary.zip"'
    return response
