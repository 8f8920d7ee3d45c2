import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

from email_validator import validate_email

from purlbook.dependencies import Mail
from purlbook.errors import InvalidRequestError, ServiceUnavailableError
from purlbook.settings import Settings

SMTP_TIMEOUT_SECONDS = 10
MIN_PERMANENT_FAILURE_CODE = 500


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.tls_context = ssl.create_default_context()

    def build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self.settings.mail_from
        # An international domain is sent as Punycode, which needs no SMTPUTF8 support.
        message["To"] = validate_email(mail.recipient, check_deliverability=False).ascii_email
        message["Subject"] = mail.subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(mail.text, cte="quoted-printable")
        return message

    def open_connection(self) -> smtplib.SMTP:
        address = (self.settings.smtp_host, self.settings.smtp_port)
        if self.settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                *address, timeout=SMTP_TIMEOUT_SECONDS, context=self.tls_context
            )
        return smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)

    def send(self, mail: Mail) -> None:
        # SMTP replies can quote the recipient, so errors carry only a code or an exception type.
        try:
            with self.open_connection() as connection:
                if self.settings.smtp_security == "starttls":
                    connection.starttls(context=self.tls_context)
                if self.settings.smtp_username:
                    password = self.settings.smtp_password.get_secret_value()
                    connection.login(self.settings.smtp_username, password)
                connection.send_message(self.build_message(mail))
        except smtplib.SMTPRecipientsRefused as error:
            ((reply_code, _reply_text),) = error.recipients.values()
            message = f"the SMTP server refused the recipient with code {reply_code}"
            if reply_code < MIN_PERMANENT_FAILURE_CODE:
                raise ServiceUnavailableError("mail_unavailable", message) from None
            raise InvalidRequestError("email_refused", message, field="email") from None
        except OSError as error:
            message = f"the SMTP server is unavailable ({type(error).__name__})"
            raise ServiceUnavailableError("mail_unavailable", message) from None
