"""Errors that become `{error: {code, message, fields}}` responses.

The app translates `code`. A message never contains a token, sign-in code or email address.
"""

from http import HTTPStatus
from uuid import UUID


class ApiError(Exception):
    status_code: HTTPStatus

    def __init__(self, code: str, message: str, field: str | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields: dict[str, str] = {field: message} if field else {}
        self.headers: dict[str, str] = {}


class InvalidRequestError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class InvalidFieldsError(InvalidRequestError):
    """`fields` maps the dotted path of each invalid field to the rule that it violates."""

    def __init__(self, fields: dict[str, str], code: str = "invalid_request") -> None:
        super().__init__(code, "; ".join(f"{path}: {rule}" for path, rule in fields.items()))
        self.fields = fields


class UnauthorizedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    """The record does not exist, or the caller may not see it."""

    status_code = HTTPStatus.NOT_FOUND

    def __init__(self, record_name: str, record_id: object) -> None:
        super().__init__(f"{record_name}_not_found", f"{record_name} {record_id} was not found")


class ConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT


class ClientIdConflictError(ConflictError):
    def __init__(self, client_id: UUID) -> None:
        message = f"clientId {client_id} belongs to another record"
        super().__init__("client_id_conflict", message, field="clientId")


class RateLimitError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, message: str, retry_after_seconds: int) -> None:
        super().__init__("rate_limited", message)
        self.headers = {"Retry-After": str(retry_after_seconds)}


class ServiceUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE


class PhotoUnreadableError(ServiceUnavailableError):
    def __init__(self, photo_id: UUID, cause: OSError) -> None:
        message = f"photo {photo_id} is not readable in MEDIA_DIRECTORY: {cause.strerror}"
        super().__init__("storage_unavailable", message)
