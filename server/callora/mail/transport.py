import smtplib
import ssl
from email import charset
from typing import Protocol, cast

from flask import current_app
from flask_mail import Connection, Message

SMTP_TIMEOUT_SECONDS = 20

# Flask-Mail registers UTF-8 without a body encoding, and SMTP servers refuse lines above 998 bytes.
charset.add_charset("utf-8", header_enc=charset.SHORTEST, body_enc=charset.QP)


class MailTransport(Protocol):
    def send_message(self, message: Message) -> None: ...


class VerifiedConnection(Connection):
    """Adds a timeout and certificate verification, for which Flask-Mail has no settings."""

    def configure_host(self) -> smtplib.SMTP:
        mail = self.mail
        context = ssl.create_default_context()
        host = (
            smtplib.SMTP_SSL(mail.server, mail.port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
            if mail.use_ssl
            else smtplib.SMTP(mail.server, mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        )
        if mail.use_tls:
            host.starttls(context=context)
        if mail.username and mail.password:
            host.login(mail.username, mail.password)
        return host


class SmtpTransport:
    def send_message(self, message: Message) -> None:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)


def get_mail_transport() -> MailTransport:
    return cast(MailTransport, current_app.extensions["mail_transport"])
