"""Mail delivery over SMTP."""

import asyncio
from dataclasses import dataclass
from typing import Protocol

from aiosmtplib import SMTPRecipientsRefused
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType, MultipartSubtypeEnum
from pydantic import NameEmail

from snapline.config.mail_settings import MailSettings

SMTP_TIMEOUT_SECONDS = 20


@dataclass(frozen=True)
class MailMessage:
    to: str
    subject: str
    text: str
    html: str


class RecipientRefusedError(Exception):
    """The SMTP server refused the recipient permanently, so a retry cannot succeed."""


class Mailer(Protocol):
    def send_mail(self, message: MailMessage) -> None: ...


class SmtpMailer:
    def __init__(self, settings: MailSettings) -> None:
        self._client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=settings.smtp_host,
                MAIL_PORT=settings.smtp_port,
                MAIL_STARTTLS=settings.smtp_security == "starttls",
                MAIL_SSL_TLS=settings.smtp_security == "tls",
                USE_CREDENTIALS=bool(settings.smtp_username),
                MAIL_USERNAME=settings.smtp_username,
                MAIL_PASSWORD=settings.smtp_password,
                MAIL_FROM=settings.mail_from,
                MAIL_FROM_NAME="Snapline",
                TIMEOUT=SMTP_TIMEOUT_SECONDS,
            )
        )

    def send_mail(self, message: MailMessage) -> None:
        # Mail clients prefer the last alternative, so the HTML follows the text.
        schema = MessageSchema(
            recipients=[NameEmail("", message.to)],
            subject=message.subject,
            body=message.text,
            subtype=MessageType.plain,
            alternative_body=message.html,
            multipart_subtype=MultipartSubtypeEnum.alternative,
        )
        try:
            asyncio.run(self._client.send_message(schema))
        except SMTPRecipientsRefused as error:
            smtp_code = error.recipients[0].code
            if smtp_code < 500:
                raise
            raise RecipientRefusedError(f"recipient refused: smtp_code={smtp_code}") from error
