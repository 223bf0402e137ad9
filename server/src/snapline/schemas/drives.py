from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from snapline.config.drive_providers import ROOT_FOLDER_REF, DriveFolderKind, DriveProvider
from snapline.models.drive import DriveErrorCode, DriveExportStatus
from snapline.schemas.base import Page, Schema
from snapline.schemas.fields import SINGLE_LINE

# Printable ASCII that a provider or the server issued, and that the app passes back unchanged.
OpaqueValue = Annotated[str, Field(pattern="^[ -~]{1,4096}$")]


class DriveProviderResponse(Schema):
    id: DriveProvider
    name: str


class DriveResponse(Schema):
    id: UUID
    provider: DriveProvider
    provider_name: str
    account_email: str
    needs_reconnect: bool
    project_count: int = Field(description="The number of projects that have sync to this drive switched on.")


class DrivePage(Page[DriveResponse]):
    providers: list[DriveProviderResponse] = Field(description="The providers that this server can connect.")


class DriveAuthorizationCreate(Schema):
    provider: DriveProvider
    drive_id: UUID | None = Field(None, description="The drive to reconnect.")


class DriveAuthorizationResponse(Schema):
    authorization_url: str


class DriveCreate(Schema):
    state: OpaqueValue
    code: OpaqueValue


class DriveCallbackQuery(Schema):
    state: OpaqueValue | None = None
    code: OpaqueValue | None = None
    error: OpaqueValue | None = None


class DriveFolderQuery(Schema):
    parent_ref: OpaqueValue = ROOT_FOLDER_REF
    cursor: OpaqueValue | None = None
    site_search: Annotated[str | None, Field(max_length=200), SINGLE_LINE] = None


class DriveFolderCreate(Schema):
    parent_ref: OpaqueValue
    name: Annotated[str, Field(min_length=1, max_length=80), SINGLE_LINE]


class DriveFolderResponse(Schema):
    ref: str
    name: str
    kind: DriveFolderKind


class DriveDestination(Schema):
    drive_id: UUID
    folder_ref: OpaqueValue


class DriveLinkUpdate(Schema):
    enabled: bool


class DriveLinkResponse(Schema):
    id: UUID
    project_id: UUID
    user_id: UUID
    user_name: str
    drive_id: UUID
    is_own_drive: bool = Field(description="Whether the caller may reconnect the drive and change the folder.")
    provider: DriveProvider
    provider_name: str
    account_email: str
    folder_ref: str
    folder_name: str
    project_folder_name: str
    enabled: bool
    pending_count: int
    synced_count: int
    last_sync_at: datetime | None
    last_error: DriveErrorCode | None


class DriveExportResponse(Schema):
    id: UUID
    file_name: str
    status: DriveExportStatus
    error_code: DriveErrorCode | None
