"""The server of the browser tests: `python -m dev.e2e_server PORT SMTP_PORT PREVIEW_DIRECTORY`.

It runs the production mailer, push gateway and photo storage on a temporary database, and adds
the exported preview and the routes that arrange test data.
"""

import logging
import signal
from pathlib import Path
from tempfile import TemporaryDirectory

import click
from flask import Blueprint, Response, send_from_directory

from dev import e2e_routes
from dev.databases import create_temporary_database
from dev.settings import build_settings
from purlbook.app import create_app
from purlbook.auth.smtp_mailer import SmtpMailer
from purlbook.notifications.gateway import DatabasePushGateway
from purlbook.photos.storage import DiskPhotoStorage
from purlbook.request_logging import configure_logging


def build_preview_blueprint(preview_directory: Path) -> Blueprint:
    blueprint = Blueprint("preview", __name__)

    @blueprint.get("/<any(_expo, assets):directory>/<path:name>")
    def get_preview_asset(directory: str, name: str) -> Response:
        return send_from_directory(preview_directory / directory, name)

    @blueprint.get("/")
    @blueprint.get("/<path:_screen_path>")
    def get_preview_page(_screen_path: str = "") -> Response:
        return send_from_directory(preview_directory, "index.html")

    return blueprint


@click.command()
@click.argument("port", type=int)
@click.argument("smtp_port", type=int)
@click.argument("preview_directory", type=click.Path(path_type=Path, resolve_path=True))
def main(port: int, smtp_port: int, preview_directory: Path) -> None:
    configure_logging(logging.WARNING)
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    # SIGTERM raises KeyboardInterrupt, so the temporary database is dropped.
    signal.signal(signal.SIGTERM, signal.default_int_handler)

    with create_temporary_database() as database_url, TemporaryDirectory() as media_directory:
        settings = build_settings(database_url, Path(media_directory), smtp_port)
        photo_storage = DiskPhotoStorage(settings.media_directory)
        app = create_app(settings, SmtpMailer(settings), DatabasePushGateway(), photo_storage)
        app.register_blueprint(e2e_routes.blueprint)
        app.register_blueprint(build_preview_blueprint(preview_directory))
        app.run(port=port)


if __name__ == "__main__":
    main()
