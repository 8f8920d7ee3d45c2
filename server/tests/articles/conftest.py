from uuid import uuid4

import pytest


@pytest.fixture
def post_article(editor_client):
    def post_fields(**fields):
        payload = {"clientId": str(uuid4()), "kind": "interview", **fields}
        return editor_client.post("/articles", json=payload)

    return post_fields


@pytest.fixture
def patch_article(editor_client):
    def patch_fields(article, **fields):
        payload = {"expectedRevision": 1, **fields}
        return editor_client.patch(f"/articles/{article.id}", json=payload)

    return patch_fields
