from enum import StrEnum

from pydantic import Field

from snapline.schemas.base import Schema


class PlanSource(StrEnum):
    DEFAULT = "default"
    TRIAL = "trial"
    STORE = "store"
    OPERATOR = "operator"
    SEAT = "seat"


class Usage(Schema):
    project_count: int
    storage_bytes: int
    monthly_report_count: int = Field(description="In the current calendar month (UTC).")


class Entitlements(Schema):
    has_search: bool
    has_reports: bool
    remaining_report_count: int | None = Field(description="This month. Null means unlimited.")
    remaining_storage_bytes: int | None = Field(description="Of the project's owner. Null means unlimited.")
