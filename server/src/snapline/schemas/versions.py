from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import from_json

from snapline.models.photo_version import VersionKind
from snapline.schemas.base import Page, Schema
from snapline.schemas.fields import Sha256


def validate_json_text(text: str) -> str:
    from_json(text, allow_inf_nan=False)
    return text


MarkupJson = Annotated[str, Field(max_length=200_000), AfterValidator(validate_json_text)]


class VersionCreate(Schema):
    id: UUID
    kind: Literal["markup", "edit"]
    sha256: Sha256
    markup_json: MarkupJson | None = Field(
        None, description="The shapes and the transform. The app defines its format."
    )


class CurrentVersionUpdate(Schema):
    version_id: UUID


class VersionResponse(Schema):
    id: UUID
    photo_id: UUID
    kind: VersionKind
    sha256: str
    width: int
    height: int
    size_bytes: int
    markup_json: str | None
    created_by: UUID
    author_name: str
    created_at: datetime = Field(description="When the server received the version.")


class VersionPage(Page[VersionResponse]):
    """Every version of a photo, oldest first."""
