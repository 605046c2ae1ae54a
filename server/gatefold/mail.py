"""Outgoing e-mail: the interface and its SMTP adapter."""

import smtplib
import ssl
from contextlib import suppress
from dataclasses import dataclass
from email.utils import make_msgid, parseaddr
from typing import Any, Protocol

import flask_mail
from email_validator import validate_email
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

    def __exit__(self, *exception: Any) -> None:
        # The server has already taken or refused the message, so a failed QUIT changes nothing.
        with suppress(OSError):
            super().__exit__(*exception)

    def list_mail_options(self) -> list[str]:
        """Flask-Mail writes an 8-bit body, and does not declare it."""
        if self.host is None:
            return []
        self.host.ehlo_or_helo_if_needed()
        return ["BODY=8BITMIME"] if self.host.has_extn("8bitmime") else []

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


def _encode_recipient(address: str) -> str:
    """Encode the domain by IDNA 2008. Flask-Mail's IDNA 2003 sends straße.de to strasse.de."""
    validated = validate_email(address, check_deliverability=False)
    return f"{validated.local_part}@{validated.ascii_domain}"


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    def send(self, message: MailMessage) -> None:
        mail_message = flask_mail.Message(
            # A subject may quote users' text, and a header cannot contain a line break.
            subject=" ".join(message.subject.split()),
            recipients=[_encode_recipient(message.recipient)],
            body=message.body,
            sender=self._settings.smtp_sender,
        )
        # The default names this host, often "localhost", which spam filters penalize.
        sender_domain = parseaddr(self._settings.smtp_sender)[1].rpartition("@")[2]
        mail_message.msgId = make_msgid(domain=sender_domain)
        try:
            with VerifiedConnection(self._settings) as connection:
                mail_message.mail_options = connection.list_mail_options()
                connection.send(mail_message)
        except OSError as error:
            # SMTP replies quote the recipient, so only the exception type is kept.
            raise MailDeliveryError(f"SMTP delivery failed: {type(error).__name__}") from None
