"""The in-memory accounts and files of the fake drive providers."""

import hashlib
import time
from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass, field
from enum import StrEnum
from random import Random
from typing import Annotated, Any
from uuid import uuid4

from fastapi import Depends, Request

from snapline.config.drive_providers import DriveProvider
from snapline.schemas.base import Schema

SAMPLE_FOLDER_PATHS = ["Accounting", "Jobs/Active", "Jobs/Bids", "Jobs/Closed", "Safety", "Subcontractors"]
SAMPLE_SITE_PATHS = ["Field Operations/Documents/Jobs", "Field Operations/Site Photos", "Head Office/Documents"]
# A Google account starts empty, because the drive.file scope sees only the items that the client created. The first
# two levels of a SharePoint account are its sites and their libraries.
INITIAL_FOLDER_PATHS = {
    DriveProvider.GOOGLE_DRIVE: [],
    DriveProvider.DROPBOX: SAMPLE_FOLDER_PATHS,
    DriveProvider.ONEDRIVE: SAMPLE_FOLDER_PATHS,
    DriveProvider.SHAREPOINT: SAMPLE_SITE_PATHS,
}


class Fault(StrEnum):
    RATE_LIMIT = "rateLimit"
    SERVER_ERROR = "serverError"
    # The request is carried out, and the client receives a network error.
    LOST_RESPONSE = "lostResponse"


class FakeBehavior(Schema):
    is_full: bool = False
    is_read_only: bool = False
    page_size: int = 200
    # While true, a request that has created an item gets no response.
    is_stalling_writes: bool = False
    # The probability that a request meets one of `faults`.
    fault_rate: float = 0
    faults: tuple[Fault, ...] = tuple(Fault)
    retry_after_seconds: int = 0
    # The responses to this many of the next requests that create an item are lost.
    lost_write_count: int = 0
    # Google only: the age below which a search does not find an item.
    index_delay_seconds: float = 0


@dataclass(eq=False)
class FakeItem:
    id: str
    name: str
    parent: "FakeItem | None" = None
    # None for a folder.
    content: bytes | None = None
    children: list["FakeItem"] = field(default_factory=list)
    app_properties: dict[str, str] = field(default_factory=dict)
    created_at: float = field(default_factory=time.monotonic)

    @property
    def path(self) -> str:
        return f"{self.parent.path}/{self.name}" if self.parent else ""

    @property
    def is_trashed(self) -> bool:
        return self.parent is not None and (self not in self.parent.children or self.parent.is_trashed)

    def move_to(self, folder: "FakeItem") -> None:
        if self.parent:
            self.parent.children.remove(self)
        self.parent = folder
        folder.children.append(self)

    def find_child(self, name: str) -> "FakeItem | None":
        return next((child for child in self.children if child.name.lower() == name.lower()), None)

    def iter_descendants(self) -> Iterator["FakeItem"]:
        for child in self.children:
            yield child
            yield from child.iter_descendants()


class FakeAccount:
    def __init__(self, provider: DriveProvider, email: str) -> None:
        self.provider = provider
        self.email = email
        # Derived from the email, so that a drive can be reconnected after a restart has emptied the store.
        self.id = hashlib.sha256(email.encode()).hexdigest()[:20]
        self.root = FakeItem(f"root-{self.id}", "root")
        self.items_by_id = {self.root.id: self.root}
        self.behavior = FakeBehavior()
        self.random = Random(provider)
        self.fault_counts: Counter[Fault] = Counter()
        self.stalled_write_count = 0
        for path in INITIAL_FOLDER_PATHS[provider]:
            self.create_folders(path)

    def add_item(
        self, parent: FakeItem, name: str, content: bytes | None = None, item_id: str | None = None
    ) -> FakeItem:
        item = FakeItem(item_id or uuid4().hex, name, parent, content)
        self.items_by_id[item.id] = item
        parent.children.append(item)
        return item

    def create_folders(self, path: str) -> FakeItem:
        folder = self.root
        for name in filter(None, path.split("/")):
            folder = folder.find_child(name) or self.add_item(folder, name)
        return folder

    def find_by_id(self, item_id: str) -> FakeItem | None:
        item = self.items_by_id.get(item_id)
        return item if item and not item.is_trashed else None

    def find_by_path(self, path: str) -> FakeItem | None:
        item: FakeItem | None = self.root
        for name in filter(None, path.split("/")):
            item = item.find_child(name) if item else None
        return item

    def trash_item(self, path: str) -> None:
        item = self.find_by_path(path)
        if item is None or item.parent is None:
            raise KeyError(f"item not found: path={path}")
        item.parent.children.remove(item)

    def count_files(self) -> int:
        return sum(item.content is not None for item in self.root.iter_descendants())

    def list_file_paths(self) -> list[str]:
        return sorted(item.path for item in self.root.iter_descendants() if item.content is not None)

    def slice_page(self, items: list[FakeItem], offset: int) -> tuple[list[FakeItem], int | None]:
        """Returns the page, and the offset of the next one if there is one."""
        end_offset = offset + self.behavior.page_size
        return items[offset:end_offset], end_offset if end_offset < len(items) else None


@dataclass
class FakeDriveStore:
    accounts: dict[tuple[DriveProvider, str], FakeAccount] = field(default_factory=dict)
    # Each code maps to its account and the parameters of its authorization request.
    authorization_codes: dict[str, tuple[FakeAccount, dict[str, str]]] = field(default_factory=dict)
    refresh_tokens: dict[str, FakeAccount] = field(default_factory=dict)
    # Each access token maps to the refresh token that it was issued with.
    access_tokens: dict[str, str] = field(default_factory=dict)
    upload_sessions: dict[str, dict[str, Any]] = field(default_factory=dict)

    def get_account(self, provider: DriveProvider, email: str) -> FakeAccount:
        """Every email has an account with every provider."""
        return self.accounts.setdefault((provider, email), FakeAccount(provider, email))

    def find_token_account(self, access_token: str) -> FakeAccount | None:
        return self.refresh_tokens.get(self.access_tokens.get(access_token, ""))

    def expire_access_tokens(self, account: FakeAccount) -> None:
        for token in [token for token in self.access_tokens.copy() if self.find_token_account(token) is account]:
            del self.access_tokens[token]

    def revoke_grants(self, account: FakeAccount) -> None:
        for token in [token for token, owner in self.refresh_tokens.copy().items() if owner is account]:
            del self.refresh_tokens[token]


async def get_store(request: Request) -> FakeDriveStore:
    store: FakeDriveStore = request.app.state.store
    return store


Store = Annotated[FakeDriveStore, Depends(get_store)]
