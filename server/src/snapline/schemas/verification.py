from datetime import datetime
from enum import StrEnum

from pydantic import Field

from snapline.schemas.base import Schema


class VerifiedFileKind(StrEnum):
    ORIGINAL = "original"
    EDITED = "edited"
    REPORT = "report"
    # A PDF that a newer one of the same report has replaced. Only its hash is kept.
    SUPERSEDED_REPORT = "supersededReport"


class VerifiedFile(Schema):
    kind: VerifiedFileKind
    received_at: datetime = Field(description="When the server received the photo or generated the report.")
    captured_at: datetime | None = Field(None, description="The capture time that the phone reported.")
    is_clock_wrong: bool = Field(False, description="Whether the phone's clock disagreed with the server's.")


class VerificationResponse(Schema):
    match: VerifiedFile | None
