"""Builds the OpenAPI 3.1 document from the registered operations."""

import inspect
import re
from typing import Any

from flask import Flask
from openapi_pydantic import OpenAPI
from pydantic import BaseModel
from pydantic.alias_generators import to_camel
from pydantic.json_schema import JsonSchemaMode, models_json_schema
from werkzeug.routing import Rule

from purlbook.api.authentication import Auth
from purlbook.api.error_responses import ErrorResponse
from purlbook.api.operations import OPERATION_BY_VIEW, Operation

JsonObject = dict[str, Any]

REFERENCE_TEMPLATE = "#/components/schemas/{model}"
PATH_PARAMETER = re.compile(r"<(?:(\w+):)?(\w+)>")
MEDIA_TYPE_BY_SOURCE = {"body": "application/json", "form": "multipart/form-data"}
SECURITY_BY_AUTH: dict[Auth, list[dict[str, list[str]]]] = {
    Auth.NONE: [],
    Auth.OPTIONAL: [{}, {"bearer": []}],
    Auth.REQUIRED: [{"bearer": []}],
    Auth.EDITOR: [{"bearer": ["editor"]}],
}


def build_content(schema: type[BaseModel], media_type: str = "application/json") -> JsonObject:
    return {media_type: {"schema": {"$ref": REFERENCE_TEMPLATE.format(model=schema.__name__)}}}


def build_component_schemas(operations: list[Operation]) -> JsonObject:
    models: list[tuple[type[BaseModel], JsonSchemaMode]] = [(ErrorResponse, "serialization")]
    for operation in operations:
        models += [(schema, "validation") for schema in operation.input_schemas.values()]
        if operation.response_schema:
            models.append((operation.response_schema, "serialization"))
    schemas: JsonObject = models_json_schema(models, ref_template=REFERENCE_TEMPLATE)[1]["$defs"]
    return schemas


def build_parameters(rule: Rule, operation: Operation, schemas: JsonObject) -> list[JsonObject]:
    parameters = [
        {
            "name": to_camel(name),
            "in": "path",
            "required": True,
            "schema": {"type": "string", **({"format": converter} if converter else {})},
        }
        for converter, name in PATH_PARAMETER.findall(rule.rule)
    ]
    if "query" in operation.input_schemas:
        query_schema = schemas[operation.input_schemas["query"].__name__]
        required_names = query_schema.get("required", [])
        parameters += [
            {"name": name, "in": "query", "required": name in required_names, "schema": schema}
            for name, schema in query_schema["properties"].items()
        ]
    return parameters


def build_responses(operation: Operation) -> JsonObject:
    success: JsonObject = {"description": operation.status_code.phrase}
    if operation.response_schema:
        success["content"] = build_content(operation.response_schema)
    if operation.file_media_type:
        success["content"] = {operation.file_media_type: {}}
    failure = {"description": "Error", "content": build_content(ErrorResponse)}
    return {str(operation.status_code.value): success, "4XX": failure, "5XX": failure}


def build_operation_entry(app: Flask, rule: Rule, schemas: JsonObject) -> JsonObject:
    view = app.view_functions[rule.endpoint]
    operation = OPERATION_BY_VIEW[view]
    entry: JsonObject = {
        "operationId": to_camel(view.__name__),
        "description": inspect.getdoc(view) or "",
        "security": SECURITY_BY_AUTH[operation.auth],
        "parameters": build_parameters(rule, operation, schemas),
        "responses": build_responses(operation),
    }
    for source, media_type in MEDIA_TYPE_BY_SOURCE.items():
        if source in operation.input_schemas:
            content = build_content(operation.input_schemas[source], media_type)
            entry["requestBody"] = {"required": True, "content": content}
    return entry


def build_openapi_document(app: Flask) -> JsonObject:
    schemas = build_component_schemas(
        [OPERATION_BY_VIEW[view] for view in app.view_functions.values()]
    )

    paths: dict[str, JsonObject] = {}
    for rule in sorted(app.url_map.iter_rules(), key=lambda rule: (rule.rule, rule.endpoint)):
        path = PATH_PARAMETER.sub(lambda match: f"{{{to_camel(match[2])}}}", rule.rule)
        (method,) = set(rule.methods or ()) - {"HEAD", "OPTIONS"}
        paths.setdefault(path, {})[method.lower()] = build_operation_entry(app, rule, schemas)

    document = {
        "openapi": "3.1.0",
        "info": {"title": "Purlbook API", "version": "1.0.0"},
        "paths": paths,
        "components": {
            "schemas": schemas,
            "securitySchemes": {"bearer": {"type": "http", "scheme": "bearer"}},
        },
    }
    OpenAPI.model_validate(document)
    return document
