"""Production entry point of the API: `gunicorn purlbook.wsgi:app`."""

from purlbook.app import create_app
from purlbook.auth.smtp_mailer import SmtpMailer
from purlbook.notifications.gateway import DatabasePushGateway
from purlbook.photos.storage import DiskPhotoStorage
from purlbook.request_logging import configure_logging
from purlbook.settings import Settings

configure_logging()
settings = Settings()
app = create_app(
    settings,
    SmtpMailer(settings),
    DatabasePushGateway(),
    DiskPhotoStorage(settings.media_directory),
)
