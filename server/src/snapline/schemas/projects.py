from datetime import datetime
from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import Field, model_validator

from snapline.models.membership import Role
from snapline.schemas.base import Schema
from snapline.schemas.fields import EMPTY_AS_NONE, SINGLE_LINE, Latitude, Longitude
from snapline.schemas.permissions import Permission

ProjectName = Annotated[str, Field(min_length=1, max_length=80), SINGLE_LINE]
Address = Annotated[str | None, Field(max_length=200), SINGLE_LINE, EMPTY_AS_NONE]
RadiusM = Annotated[int, Field(ge=10, le=50_000)]


class ProjectCreate(Schema):
    id: UUID = Field(default_factory=uuid4, description="A client-generated id makes the request safe to repeat.")
    name: ProjectName
    address: Address = None
    radius_m: RadiusM = 300
    center_lat: Latitude | None = None
    center_lng: Longitude | None = None

    @model_validator(mode="after")
    def validate_center(self) -> Self:
        if (self.center_lat is None) != (self.center_lng is None):
            raise ValueError("centerLat and centerLng must be given together")
        return self


class CoverPhoto(Schema):
    id: UUID
    current_version_id: UUID


class ProjectResponse(Schema):
    id: UUID
    name: str
    address: str | None
    center_lat: float | None
    center_lng: float | None
    radius_m: int
    owner_id: UUID
    created_at: datetime
    photo_count: int
    last_activity_at: datetime
    cover_photo: CoverPhoto | None = Field(description="The most recently captured photo.")
    role: Role = Field(description="The caller's role.")
    permissions: list[Permission] = Field(description="What the caller may do in the project.")
