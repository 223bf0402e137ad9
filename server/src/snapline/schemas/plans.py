from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from snapline.config.tiers import MAX_SEAT_COUNT, Tier
from snapline.schemas.base import Schema
from snapline.schemas.fields import SINGLE_LINE, Email

SeatCount = Annotated[int, Field(ge=1, le=MAX_SEAT_COUNT)]


class PlanSource(StrEnum):
    DEFAULT = "default"
    TRIAL = "trial"
    STORE = "store"
    OPERATOR = "operator"
    SEAT = "seat"


class Limits(Schema):
    """Null means unlimited."""

    project_count: int | None
    storage_bytes: int | None
    monthly_report_count: int | None
    has_search: bool


class Usage(Schema):
    project_count: int
    storage_bytes: int
    monthly_report_count: int = Field(description="In the current calendar month (UTC).")


class Entitlements(Schema):
    has_search: bool
    has_reports: bool
    remaining_report_count: int | None = Field(description="This month. Null means unlimited.")
    remaining_storage_bytes: int | None = Field(description="Of the project's owner. Null means unlimited.")


class SubscriptionResponse(Schema):
    tier: Tier
    seat_count: int = Field(description="Includes the payer's own seat.")
    will_renew: bool
    is_from_store: bool


class PlanResponse(Schema):
    tier: Tier
    source: PlanSource
    ends_at: datetime | None = Field(description="When the tier ends or renews.")
    payer_name: str | None = Field(description="Who pays, when the source is a seat.")
    trial_ends_at: datetime | None
    is_trial_available: bool
    subscription: SubscriptionResponse | None = Field(description="The active subscription that the caller pays for.")
    limits: Limits
    usage: Usage


class PriceListQuery(Schema):
    seat_count: SeatCount = 1


class TierOffer(Schema):
    """Prices are US cents a month, after any team discount."""

    tier: Tier
    limits: Limits
    seat_price_cents: int
    total_price_cents: int


class PriceList(Schema):
    seat_count: SeatCount
    offers: list[TierOffer] = Field(description="In ascending order of tier.")
    team_discount_percent: int
    team_discount_min_seat_count: int
    trial_tier: Tier
    trial_day_count: int
    is_purchase_available: bool = Field(description="Whether the server can verify a purchase.")


class PurchaseRequest(Schema):
    purchase_token: Annotated[str, Field(min_length=1, max_length=20_000), SINGLE_LINE]


class SeatAssignment(Schema):
    email: Email


class SeatResponse(Schema):
    id: UUID
    email: str
    is_active: bool = Field(description="Whether an account has verified the address.")
