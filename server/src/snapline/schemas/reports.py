from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import BeforeValidator, Field

from snapline.models.report import PageSize, ReportStatus
from snapline.schemas.base import Schema
from snapline.schemas.fields import MULTILINE, SINGLE_LINE

MAX_ITEM_COUNT = 200

CaseInsensitivePageSize = Annotated[PageSize, BeforeValidator(lambda value: str(value).lower())]


class ReportItemInput(Schema):
    photo_id: UUID
    version_id: UUID | None = Field(None, description="Defaults to the photo's current version.")
    title: Annotated[str, Field(max_length=120), SINGLE_LINE] = ""
    description: Annotated[str, Field(max_length=1000), MULTILINE] = ""


class ReportUpdate(Schema):
    title: Annotated[str, Field(min_length=1, max_length=120), SINGLE_LINE]
    page_size: CaseInsensitivePageSize = PageSize.LETTER
    items: list[ReportItemInput] = Field(min_length=1, max_length=MAX_ITEM_COUNT)


class ReportCreate(ReportUpdate):
    id: UUID = Field(default_factory=uuid4, description="A client-generated id makes the request safe to repeat.")


class ReportListQuery(Schema):
    cursor: str | None = Field(None, max_length=200)
    limit: int = Field(30, ge=1, le=200)


class ReportItemResponse(Schema):
    photo_id: UUID
    version_id: UUID
    title: str
    description: str
    order: int


class ReportPdfResponse(Schema):
    id: UUID
    sha256: str
    size_bytes: int
    page_count: int
    created_at: datetime


class ReportCover(Schema):
    photo_id: UUID
    version_id: UUID


class ReportSummary(Schema):
    id: UUID
    project_id: UUID
    title: str
    page_size: PageSize
    status: ReportStatus
    item_count: int
    rendered_item_count: int = Field(description="The progress while the status is generating.")
    cover: ReportCover | None = Field(description="The first item whose photo is still in the project.")
    pdf: ReportPdfResponse | None = Field(description="The latest PDF, which stays available after an edit.")
    is_shared: bool
    share_url: str | None = Field(description="The live link, if the caller may manage the report.")
    can_manage: bool = Field(description="Whether the caller may change, share and delete the report.")
    created_by: UUID | None
    author_name: str
    created_at: datetime


class ReportResponse(ReportSummary):
    items: list[ReportItemResponse]


class ReportShareResponse(Schema):
    share_token: str
    share_url: str


class ReportPhotoCheckQuery(Schema):
    # More ids would exceed the URL length that proxies accept.
    photo_ids: list[UUID] = Field(max_length=100)


class ReportPhotoCheckResponse(Schema):
    unavailable_photo_ids: list[UUID] = Field(description="The ids that are not those of live photos of the project.")


class ReportBrandingResponse(Schema):
    company_name: str | None
    logo_data_uri: str | None = Field(description="A small copy of the logo.")
    is_editable: bool = Field(description="Whether the caller's own company settings decide the branding.")


class ReportPageResponse(Schema):
    image_path: str = Field(description="The path and query of the page's image. It needs no Authorization header.")
    width_pt: float
    height_pt: float
    text: str
