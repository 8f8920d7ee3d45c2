"""Converts every exception to the JSON error envelope."""

import logging
from http import HTTPStatus

from flask import Flask, Response, request
from sqlalchemy import exc as database_errors
from werkzeug.exceptions import HTTPException, MethodNotAllowed, RequestEntityTooLarge

from purlbook.api.operations import build_response
from purlbook.api.schemas import ApiModel
from purlbook.errors import ApiError, ConflictError, ServiceUnavailableError

logger = logging.getLogger(__name__)


class ErrorDetail(ApiModel):
    code: str
    message: str
    fields: dict[str, str]


class ErrorResponse(ApiModel):
    error: ErrorDetail


def build_error_response(
    status_code: int, code: str, message: str, fields: dict[str, str] | None = None
) -> Response:
    detail = ErrorDetail(code=code, message=message, fields=fields or {})
    return build_response(ErrorResponse(error=detail), status_code)


def handle_api_error(error: ApiError) -> Response:
    if isinstance(error, ServiceUnavailableError):
        logger.error("%s: %s", error.code, error.message)
    response = build_error_response(error.status_code, error.code, error.message, error.fields)
    response.headers.update(error.headers)
    return response


def handle_http_error(error: HTTPException) -> Response:
    """Handle routing errors, and the InternalServerError that wraps an unhandled exception."""
    status = HTTPStatus(error.code or HTTPStatus.INTERNAL_SERVER_ERROR)
    response = build_error_response(status, status.name.lower(), status.phrase)
    if isinstance(error, MethodNotAllowed):
        response.allow.update(error.valid_methods or [])
    return response


def handle_oversized_request(_error: RequestEntityTooLarge) -> Response:
    message = f"the request body must be at most {request.max_content_length} bytes"
    return build_error_response(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "request_too_large", message)


def handle_integrity_error(error: database_errors.IntegrityError) -> Response:
    # The driver's message quotes the conflicting values, so only its type is logged.
    logger.warning("constraint violation: %s", type(error.orig).__name__)
    return handle_api_error(ConflictError("conflict", "a concurrent request changed the record"))


def handle_database_outage(error: Exception) -> Response:
    message = f"the database is unavailable ({type(error).__name__})"
    return handle_api_error(ServiceUnavailableError("database_unavailable", message))


def handle_database_error(error: database_errors.DBAPIError) -> Response:
    # psycopg2 reports some lost connections as a plain DatabaseError.
    if error.connection_invalidated:
        return handle_database_outage(error)
    raise error


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(RequestEntityTooLarge, handle_oversized_request)
    app.register_error_handler(database_errors.DBAPIError, handle_database_error)
    app.register_error_handler(database_errors.IntegrityError, handle_integrity_error)
    app.register_error_handler(database_errors.OperationalError, handle_database_outage)
    app.register_error_handler(database_errors.TimeoutError, handle_database_outage)
