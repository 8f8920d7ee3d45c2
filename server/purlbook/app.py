from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from purlbook.api.error_responses import register_error_handlers
from purlbook.blueprints import BLUEPRINTS
from purlbook.database import build_engine_url, close_session, db
from purlbook.dependencies import Dependencies, Mailer, PhotoStorage, PushGateway
from purlbook.request_logging import register_request_logging
from purlbook.settings import Settings


def create_app(
    settings: Settings, mailer: Mailer, push_gateway: PushGateway, photo_storage: PhotoStorage
) -> Flask:
    app = Flask("purlbook", static_folder=None)
    app.config["SQLALCHEMY_DATABASE_URI"] = build_engine_url(settings.database_url)
    app.extensions["purlbook"] = Dependencies(settings, mailer, push_gateway, photo_storage)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0
    )

    db.init_app(app)
    # Teardown functions run in reverse order, so this one precedes the extension's.
    app.teardown_appcontext(close_session)
    register_request_logging(app)
    register_error_handlers(app)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    return app
