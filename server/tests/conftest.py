import shutil
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Barrier

import hypothesis
import pytest
from flask.testing import FlaskClient

from dev.databases import create_temporary_database, delete_all_rows
from dev.factories import create_user
from dev.settings import build_settings
from dev.stand_ins import FakeMailer, FakePushGateway
from purlbook.app import create_app
from purlbook.auth.service import create_session
from purlbook.auth.smtp_mailer import SmtpMailer
from purlbook.clock import get_utc_now
from purlbook.database import db
from purlbook.dependencies import get_dependencies
from purlbook.photos.storage import DiskPhotoStorage
from tests.support.smtp_server import FakeSmtpServer

# Every run generates the same examples, and none fails because the machine is slow.
hypothesis.settings.register_profile(
    "deterministic",
    derandomize=True,
    deadline=None,
    suppress_health_check=[
        hypothesis.HealthCheck.too_slow,
        hypothesis.HealthCheck.function_scoped_fixture,
    ],
)
hypothesis.settings.load_profile("deterministic")


class IsolatedClient(FlaskClient):
    """Gives each request its own app context, and so its own database session, as in production."""

    def open(self, *args, **kwargs):
        with self.application.app_context():
            return super().open(*args, **{"buffered": True, **kwargs})


@pytest.fixture(scope="session")
def app(tmp_path_factory):
    with create_temporary_database() as database_url:
        settings = build_settings(database_url, tmp_path_factory.mktemp("server") / "media")
        photo_storage = DiskPhotoStorage(settings.media_directory)
        app = create_app(settings, FakeMailer(), FakePushGateway(), photo_storage)
        app.test_client_class = IsolatedClient
        yield app


@pytest.fixture(autouse=True)
def dependencies(app):
    """Run each test in an app context, with no rows, files, mails or pushes."""
    with app.app_context():
        dependencies = get_dependencies()
        yield dependencies

        db.session.rollback()
        delete_all_rows()
        shutil.rmtree(dependencies.settings.media_directory, ignore_errors=True)
        dependencies.mailer.sent_mails.clear()
        dependencies.push_gateway.sent_pushes.clear()


@pytest.fixture
def create_configured_app(dependencies):
    """Create a second app with changed settings. Its default `mailer` is the SmtpMailer."""
    apps = []

    def create_app_with_settings(mailer=None, **changes):
        settings = dependencies.settings.model_copy(update=changes)
        photo_storage = DiskPhotoStorage(settings.media_directory)
        app = create_app(settings, mailer or SmtpMailer(settings), FakePushGateway(), photo_storage)
        apps.append(app)
        return app

    yield create_app_with_settings

    for app in apps:
        with app.app_context():
            db.engine.dispose()


@pytest.fixture
def smtp_server():
    with FakeSmtpServer() as server:
        yield server


@pytest.fixture
def advance_time(time_machine):
    return lambda **duration: time_machine.move_to(get_utc_now() + timedelta(**duration))


@pytest.fixture
def list_media_files(dependencies):
    return lambda: sorted(dependencies.settings.media_directory.rglob("*.jpg"))


@pytest.fixture
def create_client(app):
    def create_signed_in_client(user, app=app):
        client = app.test_client()
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {create_session(user)}"
        return client

    return create_signed_in_client


@pytest.fixture
def run_concurrently():
    def run_functions(*functions):
        barrier = Barrier(len(functions))

        def run_after_barrier(function):
            barrier.wait()
            return function()

        with ThreadPoolExecutor(len(functions)) as executor:
            return list(executor.map(run_after_barrier, functions))

    return run_functions


@pytest.fixture
def visitor_client(app):
    return app.test_client()


@pytest.fixture
def owner():
    return create_user()


@pytest.fixture
def owner_client(create_client, owner):
    return create_client(owner)


@pytest.fixture
def other_user():
    return create_user()


@pytest.fixture
def other_client(create_client, other_user):
    return create_client(other_user)


@pytest.fixture
def editor():
    return create_user(role="editor")


@pytest.fixture
def editor_client(create_client, editor):
    return create_client(editor)
