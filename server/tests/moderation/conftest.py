import pytest

from dev.factories import create_public_project, create_user, save_record
from purlbook.models import Flag


@pytest.fixture
def project(owner):
    return create_public_project(owner, title="Beanies for sale")


@pytest.fixture
def create_flag():
    def create_flag_of_new_user(project, reason="spam", **columns):
        flag = Flag(project_id=project.id, reporter_id=create_user().id, reason=reason)
        save_record(flag, **columns)

    return create_flag_of_new_user


@pytest.fixture
def list_queue(editor_client):
    return lambda: editor_client.get("/flags").json["items"]
