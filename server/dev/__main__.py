"""Development entry point: `python -m dev prepare|api|worker`."""

import logging
import os
from pathlib import Path

import click
from flask import Flask
from flask_cors import CORS
from sqlalchemy import make_url, select

from dev.databases import get_database_url, prepare_database
from dev.seed import seed_database
from dev.seed.logins import TEST_LOGINS
from dev.settings import build_settings
from dev.stand_ins import FakeMailer
from purlbook.app import create_app
from purlbook.database import db
from purlbook.models import User
from purlbook.notifications.gateway import DatabasePushGateway
from purlbook.photos.storage import DiskPhotoStorage
from purlbook.request_logging import configure_logging
from purlbook.scheduler import create_scheduler


def get_media_directory() -> Path:
    """Return a directory outside the checkout, because the database outlives the checkout too."""
    url = make_url(get_database_url())
    return Path(click.get_app_dir("purlbook")) / f"{url.host}-{url.port or 5432}-{url.database}"


def create_development_app() -> Flask:
    settings = build_settings(get_database_url(), get_media_directory())
    mailer = FakeMailer()
    photo_storage = DiskPhotoStorage(settings.media_directory)
    app = create_app(settings, mailer, DatabasePushGateway(), photo_storage)
    CORS(app, origins=[r"http://(localhost|127\.0\.0\.1):\d+$"], expose_headers=["Retry-After"])

    @app.get("/dev/inbox")
    def get_inbox() -> dict[str, object]:
        return {"logins": TEST_LOGINS, "mails": mailer.sent_mails[-1:]}

    return app


@click.group()
def main() -> None:
    configure_logging(logging.WARNING)
    logging.getLogger("werkzeug").setLevel(logging.WARNING)


@main.command("prepare")
def prepare_development_database() -> None:
    """Create and migrate the database, and seed it if it has no users."""
    prepare_database(get_database_url())
    with create_development_app().app_context():
        if db.session.scalar(select(User.id).limit(1)) is None:
            print("Seeding the development database...", flush=True)
            seed_database()

    print(f"Photos are stored in {get_media_directory()}")
    print("Test logins (the code appears in this terminal and beside the preview):")
    for login in TEST_LOGINS:
        print(f"  {login.email:<22}{login.description}")


@main.command("api")
def run_api() -> None:
    port = int(os.environ.get("API_PORT", "8310"))
    create_development_app().run(os.environ.get("API_HOST"), port, use_reloader=True)


@main.command("worker")
def run_worker() -> None:
    create_scheduler(create_development_app()).start()


main()
