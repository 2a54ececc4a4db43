import smtplib
import ssl
from collections.abc import Sequence

from flask import current_app
from flask_mail import Attachment, Connection, Message

from fanlight.core.settings import get_settings

SMTP_TIMEOUT_SECONDS = 10


class SmtpConnection(Connection):
    """Adds the timeout and certificate verification that Flask-Mail omits."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        host = smtplib.SMTP(settings.smtp_host, settings.smtp_port, timeout=SMTP_TIMEOUT_SECONDS)
        if settings.smtp_use_tls:
            host.starttls(context=ssl.create_default_context())
        if settings.smtp_username:
            host.login(settings.smtp_username, settings.smtp_password)
        return host


def send_mail(
    recipient: str, subject: str, body: str, attachments: Sequence[Attachment] = ()
) -> None:
    """Send a plain-text message. Raises OSError, the base class of SMTP errors, on failure."""
    message = Message(
        subject=subject,
        recipients=[recipient],
        body=body,
        sender=("Fanlight", get_settings().mail_sender),
        attachments=list(attachments),
    )
    with SmtpConnection(current_app.extensions["mail"]) as connection:
        connection.send(message)
