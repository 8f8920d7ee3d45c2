"""The decorator that authenticates, validates and serialises for a view function."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import wraps
from http import HTTPStatus
from typing import get_type_hints

from flask import Response, request
from pydantic import BaseModel, ValidationError

from purlbook.api.authentication import Auth, authenticate_request
from purlbook.errors import InvalidFieldsError

MAX_JSON_BYTES = 1024 * 1024
MAX_REPORTED_FIELD_COUNT = 50
INPUT_SOURCES = ("query", "body", "form")

ViewResult = BaseModel | Response | None
View = Callable[..., ViewResult]


@dataclass(frozen=True)
class Operation:
    auth: Auth
    status_code: HTTPStatus
    # The schema of each of the view's `query`, `body` and `form` parameters.
    input_schemas: dict[str, type[BaseModel]]
    response_schema: type[BaseModel] | None
    # The media type of a view that returns a file instead of a schema.
    file_media_type: str | None


OPERATION_BY_VIEW: dict[Callable[..., object], Operation] = {}


def parse_input(source: str, schema: type[BaseModel]) -> BaseModel:
    try:
        if source == "body":
            return schema.model_validate_json(request.get_data(), strict=True)
        if source == "form":
            return schema.model_validate({**request.form.to_dict(), **request.files.to_dict()})
        return schema.model_validate({name: text for name, text in request.args.items() if text})
    except ValidationError as error:
        fields = {
            ".".join(map(str, detail["loc"])) or source: detail["msg"]
            for detail in error.errors()[:MAX_REPORTED_FIELD_COUNT]
        }
        raise InvalidFieldsError(fields) from None


def build_response(result: ViewResult, status_code: int) -> Response:
    if isinstance(result, Response):
        return result
    body = None if result is None else result.model_dump_json(by_alias=True)
    return Response(body, status_code, {"Cache-Control": "no-store"}, mimetype="application/json")


def define_operation(
    *,
    auth: Auth,
    status_code: HTTPStatus = HTTPStatus.OK,
    max_body_bytes: int = MAX_JSON_BYTES,
    file_media_type: str | None = None,
) -> Callable[[View], Callable[..., Response]]:
    """Derive request handling and the OpenAPI entry of a view from its type annotations."""

    def decorate_view(view: View) -> Callable[..., Response]:
        hints = get_type_hints(view)
        input_schemas = {source: hints[source] for source in INPUT_SOURCES if source in hints}
        response_schema = hints["return"] if issubclass(hints["return"], BaseModel) else None

        @wraps(view)
        def handle_request(**path_parameters: object) -> Response:
            request.max_content_length = max_body_bytes
            # A response to a partly read request can reset the connection, and so hide a 401.
            request.get_data()
            authenticate_request(auth)
            inputs = {name: parse_input(name, schema) for name, schema in input_schemas.items()}
            return build_response(view(**path_parameters, **inputs), status_code)

        OPERATION_BY_VIEW[handle_request] = Operation(
            auth, status_code, input_schemas, response_schema, file_media_type
        )
        return handle_request

    return decorate_view
