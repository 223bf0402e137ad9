"""Concurrent clients that, like the app, repeat each upload until it is acknowledged."""

import random
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass
from threading import Event
from uuid import uuid4

import httpx

from tests.support.photos import create_jpeg, post_photo
from tests.support.projects import create_project

CLIENT_COUNT = 50
ACCOUNT_COUNT = 10
PHOTO_SIZE_PX = (400, 300)
RETRY_DELAY_SECONDS = 0.2
ACKNOWLEDGED = "acknowledged"


@dataclass(frozen=True)
class Account:
    project: dict
    # One for each API process.
    clients: list[httpx.Client]


@dataclass(frozen=True)
class Upload:
    photo_id: str
    account: Account
    content: bytes


@dataclass(frozen=True)
class Attempt:
    phase: str
    # ACKNOWLEDGED, "connection_error", or the `code` of an error response.
    outcome: str
    duration_seconds: float


class UploadLoad:
    def __init__(self, apis):
        self.accounts = [_create_account(apis) for _ in range(ACCOUNT_COUNT)]
        self.acknowledged_uploads = []
        self.attempts = []
        # The label of the attempts that end from now on.
        self.phase = "warm-up"
        self._stop_event = Event()

    @contextmanager
    def run_uploads(self, upload_count):
        with ThreadPoolExecutor(CLIENT_COUNT) as executor:
            results = executor.map(self._upload_photo, range(upload_count))
            try:
                yield
            finally:
                self._stop_event.set()
                # Raises the exception of a client that failed.
                list(results)

    def list_attempts(self, phase):
        return [attempt for attempt in self.attempts if attempt.phase == phase]

    def _upload_photo(self, index):
        upload = Upload(str(uuid4()), self.accounts[index % ACCOUNT_COUNT], create_jpeg(PHOTO_SIZE_PX))
        while not self._stop_event.is_set():
            started_at = time.monotonic()
            outcome = _send_upload(upload)
            self.attempts.append(Attempt(self.phase, outcome, time.monotonic() - started_at))
            if outcome == ACKNOWLEDGED:
                self.acknowledged_uploads.append(upload)
                return
            time.sleep(RETRY_DELAY_SECONDS)


def _create_account(apis):
    user = apis[0].create_user()
    return Account(create_project(user), [api.create_client(headers=user.headers) for api in apis])


def _send_upload(upload):
    account = upload.account
    try:
        response = post_photo(random.choice(account.clients), account.project, upload.content, id=upload.photo_id)
    except httpx.TransportError:
        return "connection_error"
    return ACKNOWLEDGED if response.is_success else response.json()["code"]
