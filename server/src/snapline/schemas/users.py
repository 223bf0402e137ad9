from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from snapline.models.platform_identity import PlatformProvider
from snapline.schemas.base import Schema
from snapline.schemas.fields import SINGLE_LINE

DisplayName = Annotated[str, Field(min_length=1, max_length=80), SINGLE_LINE]


class UserResponse(Schema):
    id: UUID
    email: str
    display_name: str
    created_at: datetime
    is_email_verified: bool
    has_password: bool
    platform_providers: list[PlatformProvider]


class UserUpdate(Schema):
    display_name: DisplayName
