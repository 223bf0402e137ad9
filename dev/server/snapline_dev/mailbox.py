"""The fake mailer, which keeps messages in Redis, and the routes that show them."""

import json
from dataclasses import asdict
from pathlib import Path
from typing import cast

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse
from redis import Redis

from snapline.adapters.mailer import MailMessage
from snapline.config.settings import Settings
from snapline.routes.dependencies import get_runtime
from snapline.services.templates import TEMPLATE_ENVIRONMENT

MAX_MESSAGE_COUNT = 100
ALL_RECIPIENTS = ""

router = APIRouter(prefix="/dev", include_in_schema=False)


class FakeMailer:
    def __init__(self, settings: Settings) -> None:
        self._redis = Redis.from_url(settings.redis_url)
        self._key_prefix = f"{settings.redis_key_prefix}mailbox:"

    def send_mail(self, message: MailMessage) -> None:
        for recipient in (message.to, ALL_RECIPIENTS):
            self._redis.lpush(self._key_prefix + recipient, json.dumps(asdict(message)))
            self._redis.ltrim(self._key_prefix + recipient, 0, MAX_MESSAGE_COUNT - 1)

    def list_messages(self, recipient: str) -> list[MailMessage]:
        """Returns the newest message first."""
        entries = self._redis.lrange(self._key_prefix + recipient.strip().lower(), 0, -1)
        return [MailMessage(**json.loads(entry)) for entry in entries]


@router.get("/mail")
def list_mail(request: Request, to: str = ALL_RECIPIENTS) -> dict[str, list[MailMessage]]:
    return {"items": cast(FakeMailer, get_runtime(request).adapters.mailer).list_messages(to)}


@router.get("/mailbox")
def get_mailbox_page(request: Request, to: str = ALL_RECIPIENTS) -> HTMLResponse:
    template = TEMPLATE_ENVIRONMENT.from_string(Path(__file__).with_suffix(".html").read_text())
    return HTMLResponse(template.render(messages=list_mail(request, to)["items"]))
