"""Requests that several test modules send. Keyword arguments use the API's camelCase names."""

from io import BytesIO
from uuid import uuid4

from dev.factories import build_jpeg


def post_project(client, **fields):
    return client.post("/projects", json={"clientId": uuid4(), "title": "Untitled", **fields})


def post_step(client, project, **fields):
    return client.post(f"/projects/{project.id}/steps", json={"clientId": uuid4(), **fields})


def post_photo(client, data=None, **fields):
    file = (BytesIO(build_jpeg() if data is None else data), "photo.jpg")
    return client.post("/photos", data={"clientId": uuid4(), "file": file, **fields})
