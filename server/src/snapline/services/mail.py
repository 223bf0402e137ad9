"""Outgoing mail. A message is a row in the caller's transaction, and a job sends it after the commit."""

import logging
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete

from snapline.adapters.mailer import MailMessage, RecipientRefusedError
from snapline.models.outgoing_mail import OutgoingMail
from snapline.services.context import Context, Runtime
from snapline.services.job_outbox import JobType, enqueue_job
from snapline.services.templates import render_template

MAX_DELIVERY_DELAY = timedelta(days=3)

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class MailAction:
    label: str
    url: str


@dataclass(frozen=True)
class MailContent:
    """Plain text, which the templates in `templates/mail` lay out as the text part and the HTML part."""

    subject: str
    heading: str
    paragraphs: Sequence[str]
    code: str | None = None
    action: MailAction | None = None
    footnote: str | None = None


def queue_mail(context: Context, to: str, content: MailContent) -> None:
    mail = OutgoingMail(
        id=uuid4(),
        recipient=to,
        subject=" ".join(content.subject.split()),
        text=render_template("mail/message.txt", content=content),
        html=render_template("mail/message.html", content=content),
    )
    context.session.add(mail)
    enqueue_job(context, SEND_MAIL_JOB, mail.id)


def send_queued_mail(runtime: Runtime, mail_id: UUID) -> None:
    with runtime.begin_transaction() as context:
        mail = context.session.get(OutgoingMail, mail_id)
    if mail is None:
        return
    if context.now - mail.created_at > MAX_DELIVERY_DELAY:
        logger.error("mail dropped after MAX_DELIVERY_DELAY: id=%s", mail_id)
    else:
        try:
            runtime.adapters.mailer.send_mail(MailMessage(mail.recipient, mail.subject, mail.text, mail.html))
        except RecipientRefusedError as error:
            logger.warning("mail dropped: id=%s, error=%s", mail_id, error)
    with runtime.begin_transaction() as context:
        context.session.execute(delete(OutgoingMail).where(OutgoingMail.id == mail_id))


SEND_MAIL_JOB = JobType("send_mail", send_queued_mail, lease_duration=timedelta(minutes=3))
