import asyncio
from contextlib import suppress
from dataclasses import replace
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP
from anyio.from_thread import start_blocking_portal

from snapline.adapters.mailer import SmtpMailer
from snapline.services.context import Runtime
from snapline.services.mail import MailContent, queue_mail
from tests.support.accounts import generate_email
from tests.support.jobs import run_jobs
from tests.support.mail import list_queued_mail_ids, read_mail

CONTENT = MailContent(subject="Łódź 東京\r\nBcc: other@example.com", heading="Heading", paragraphs=["Gap <⅝″ & dry"])


class RecordingHandler:
    def __init__(self):
        self.recipient_reply = "250 OK"
        self.envelopes = []

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return "250 OK"


@pytest.fixture
def smtp_handler():
    return RecordingHandler()


@pytest.fixture
def smtp_runtime(settings, runtime, smtp_handler):
    """A runtime with the production mailer, connected to an SMTP server on loopback."""

    async def start_server():
        loop = asyncio.get_running_loop()
        return await loop.create_server(
            lambda: SMTP(smtp_handler, hostname="localhost", enable_SMTPUTF8=True), "127.0.0.1", 0
        )

    with start_blocking_portal() as portal:
        server = portal.call(start_server)
        host, port = server.sockets[0].getsockname()
        mailer = SmtpMailer(settings.model_copy(update={"smtp_host": host, "smtp_port": port, "smtp_security": "none"}))
        yield Runtime(settings, replace(runtime.adapters, mailer=mailer))
        portal.call(server.close)


def send_mail(runtime, to):
    with runtime.begin_transaction() as context:
        queue_mail(context, to, CONTENT)
    [mail_id] = list_queued_mail_ids(runtime, to)
    run_jobs(runtime, mail_id)


def test_message_has_a_text_part_and_an_escaped_html_part(smtp_runtime, smtp_handler):
    send_mail(smtp_runtime, generate_email())

    message = message_from_bytes(smtp_handler.envelopes[0].content, policy=policy.default)
    assert "Gap <⅝″ & dry" in message.get_body(["plain"]).get_content()
    assert "Gap &lt;⅝″ &amp; dry" in message.get_body(["html"]).get_content()


def test_subject_stays_one_header(smtp_runtime, smtp_handler):
    send_mail(smtp_runtime, generate_email())

    message = message_from_bytes(smtp_handler.envelopes[0].content, policy=policy.default)
    assert (message["Subject"], message["Bcc"]) == ("Łódź 東京 Bcc: other@example.com", None)


@pytest.mark.parametrize("prefix", ["dan", "o'brien+site", "josé"])
def test_envelope_has_the_exact_recipient(smtp_runtime, smtp_handler, prefix):
    to = prefix + generate_email()

    send_mail(smtp_runtime, to)

    assert [envelope.rcpt_tos for envelope in smtp_handler.envelopes] == [[to]]


@pytest.mark.parametrize(
    ("reply", "expected_count"), [("250 OK", 0), ("451 Try again later", 1), ("550 No such user", 0)]
)
def test_mail_stays_queued_only_after_a_temporary_failure(smtp_runtime, smtp_handler, reply, expected_count):
    smtp_handler.recipient_reply = reply
    to = generate_email()

    send_mail(smtp_runtime, to)

    assert len(list_queued_mail_ids(smtp_runtime, to)) == expected_count


def test_rolled_back_transaction_sends_nothing(app, runtime):
    to = generate_email()

    with suppress(RuntimeError), runtime.begin_transaction() as context:
        queue_mail(context, to, CONTENT)
        raise RuntimeError

    assert read_mail(app, to) == []
