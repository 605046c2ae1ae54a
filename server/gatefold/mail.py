"""Outgoing e-mail: the interface and its SMTP adapter."""

import smtplib
import ssl
from dataclasses import dataclass
from typing import Protocol

import flask_mail
from flask import current_app

from gatefold.settings import SmtpSettings

SMTP_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class MailMessage:
    recipient: str
    subject: str
    body: str


class MailDeliveryError(Exception):
    """The mail server was unreachable or refused the message."""


class Mailer(Protocol):
    def send(self, message: MailMessage) -> None:
        """Hand `message` to the mail server, or raise MailDeliveryError."""


class VerifiedConnection(flask_mail.Connection):
    """Adds the timeout and certificate verification that Flask-Mail's connection lacks."""

    def __init__(self, settings: SmtpSettings) -> None:
        super().__init__(current_app.extensions["mail"])
        self.settings = settings

    def configure_host(self) -> smtplib.SMTP:
        settings = self.settings
        address = (settings.smtp_host, settings.smtp_port)
        context = ssl.create_default_context()
        host = (
            smtplib.SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SECONDS, context=context)
            if settings.smtp_security == "tls"
            else smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        )
        if settings.smtp_security == "starttls":
            host.starttls(context=context)
        if settings.smtp_username:
            host.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        return host


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    def send(self, message: MailMessage) -> None:
        mail_message = flask_mail.Message(
            # A subject may quote users' text, and a header cannot contain a line break.
            subject=" ".join(message.subject.split()),
            recipients=[message.recipient],
            body=message.body,
            sender=self._settings.smtp_sender,
        )
        try:
            with VerifiedConnection(self._settings) as connection:
                connection.send(mail_message)
        except OSError as error:
            # SMTP replies quote the recipient, so only the exception type is kept.
            raise MailDeliveryError(f"SMTP delivery failed: {type(error).__name__}") from None
