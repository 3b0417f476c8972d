import logging
import smtplib
import ssl
from dataclasses import dataclass
from typing import Protocol

import flask_mail
from email_validator import validate_email
from flask import current_app

from crisper.errors import ServiceUnavailableError, ValidationFailedError
from crisper.settings import Settings

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class MailMessage:
    recipient: str
    subject: str
    text: str


class Mailer(Protocol):
    def send(self, message: MailMessage) -> None:
        """Deliver message, or raise an ApiError."""


def require_mail_setting(name: str, value: str | None) -> str:
    if value is None:
        logger.error("Cannot send mail: %s is not set", name)
        raise ServiceUnavailableError("mail_unavailable", f"{name} is not set")
    return value


def encode_address(address: str) -> str:
    """Return address in ASCII. Flask-Mail's IDNA 2003 would turn "straße" into "strasse"."""
    ascii_address = validate_email(address, check_deliverability=False).ascii_email
    if ascii_address is None:
        raise ValidationFailedError({"email": ["The local part must be ASCII to receive mail"]})
    return ascii_address


class VerifiedConnection(flask_mail.Connection):
    """Adds the certificate verification and the timeout that Flask-Mail omits."""

    def __init__(self, settings: Settings) -> None:
        super().__init__(current_app.extensions["mail"])
        self.settings = settings

    def configure_host(self) -> smtplib.SMTP:
        settings = self.settings
        address = (require_mail_setting("MAIL_SERVER", settings.mail_server), settings.mail_port)
        timeout = settings.mail_timeout_seconds
        context = ssl.create_default_context()
        host: smtplib.SMTP
        if settings.mail_use_ssl:
            host = smtplib.SMTP_SSL(*address, timeout=timeout, context=context)
        else:
            host = smtplib.SMTP(*address, timeout=timeout)
            if settings.mail_use_tls:
                host.starttls(context=context)
        if settings.mail_username and settings.mail_password:
            host.login(settings.mail_username, settings.mail_password.get_secret_value())
        return host


@dataclass(frozen=True)
class SmtpMailer:
    settings: Settings

    def send(self, message: MailMessage) -> None:
        sender = require_mail_setting("MAIL_DEFAULT_SENDER", self.settings.mail_default_sender)
        recipient = encode_address(message.recipient)
        try:
            with VerifiedConnection(self.settings) as connection:
                connection.send_message(
                    subject=message.subject,
                    recipients=[recipient],
                    body=message.text,
                    sender=sender,
                )
        except OSError as error:  # Includes SMTP, TLS and timeout errors.
            logger.error("SMTP delivery failed: %r", error)
            raise ServiceUnavailableError("mail_unavailable", "SMTP delivery failed") from error


def get_mailer() -> Mailer:
    mailer: Mailer = current_app.extensions["mailer"]
    return mailer
