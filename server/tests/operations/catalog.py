"""The operations of `openapi.json`, and a function that sends a request to any of them."""

import json
from dataclasses import dataclass
from io import BytesIO
from urllib.parse import quote, urlencode

from dev.databases import SERVER_DIRECTORY

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())


@dataclass(frozen=True)
class Operation:
    id: str
    method: str
    path: str
    media_type: str | None
    # The (source, name, schema) of each input. A source is "path", "query" or "body".
    inputs: list


def resolve_schema(schema):
    if "$ref" not in schema:
        return schema
    return DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]


def build_operation(path, method, entry):
    inputs = [(item["in"], item["name"], item["schema"]) for item in entry["parameters"]]
    media_type = None
    if "requestBody" in entry:
        ((media_type, content),) = entry["requestBody"]["content"].items()
        fields = resolve_schema(content["schema"])["properties"]
        inputs += [("body", name, schema) for name, schema in fields.items()]
    return Operation(entry["operationId"], method.upper(), path, media_type, inputs)


OPERATIONS = [
    build_operation(path, method, entry)
    for path, entry_by_method in DOCUMENT["paths"].items()
    for method, entry in entry_by_method.items()
]


def encode_url_value(value):
    return str(value).encode(errors="surrogatepass")


def encode_form_value(value):
    return (BytesIO(value), "photo.jpg") if isinstance(value, bytes) else encode_url_value(value)


def send_request(client, operation, inputs):
    """Send `inputs`, which maps each of "path", "query" and "body" to its named values."""
    path_values = {name: quote(encode_url_value(value)) for name, value in inputs["path"].items()}
    query = urlencode({name: encode_url_value(value) for name, value in inputs["query"].items()})

    data = None
    if operation.media_type == "application/json":
        data = json.dumps(inputs["body"], default=str)
    elif operation.media_type == "multipart/form-data":
        data = {name: encode_form_value(value) for name, value in inputs["body"].items()}

    return client.open(
        operation.path.format(**path_values),
        method=operation.method,
        query_string=query,
        content_type=operation.media_type,
        data=data,
    )
