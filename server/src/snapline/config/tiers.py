"""The tier table. A limit of None means unlimited."""

from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum


class Tier(StrEnum):
    """In ascending order."""

    FREE = "free"
    ESSENTIAL = "essential"
    PRO = "pro"

    @property
    def rank(self) -> int:
        return list(Tier).index(self)


@dataclass(frozen=True)
class TierLimits:
    project_count: int | None
    storage_bytes: int | None
    monthly_report_count: int | None
    has_search: bool

    @property
    def has_reports(self) -> bool:
        return self.monthly_report_count != 0


TIER_LIMITS = {
    Tier.FREE: TierLimits(project_count=2, storage_bytes=200 * 10**6, monthly_report_count=0, has_search=False),
    Tier.ESSENTIAL: TierLimits(project_count=3, storage_bytes=10 * 10**9, monthly_report_count=10, has_search=True),
    Tier.PRO: TierLimits(project_count=None, storage_bytes=None, monthly_report_count=None, has_search=True),
}

TRIAL_TIER = Tier.ESSENTIAL
TRIAL_DURATION = timedelta(days=14)

MAX_SEAT_COUNT = 100
TEAM_DISCOUNT_MIN_SEAT_COUNT = 3
TEAM_DISCOUNT_PERCENT = 15
