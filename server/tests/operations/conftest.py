import pytest

from tests.operations.records import create_records


@pytest.fixture
def records(owner, editor):
    return create_records(owner, editor)


@pytest.fixture
def user_by_caller(other_user, owner, editor):
    return {"other": other_user, "owner": owner, "editor": editor}
