from snapline.config.settings import Settings
from snapline.config.tiers import (
    TEAM_DISCOUNT_MIN_SEAT_COUNT,
    TEAM_DISCOUNT_PERCENT,
    TIER_LIMITS,
    TRIAL_DURATION,
    TRIAL_TIER,
    Tier,
)
from snapline.schemas.plans import Limits, PriceList, TierOffer
from snapline.services.context import Context


def get_price_list(context: Context, seat_count: int) -> PriceList:
    return PriceList(
        seat_count=seat_count,
        offers=[_build_offer(context.settings, tier, seat_count) for tier in Tier],
        team_discount_percent=TEAM_DISCOUNT_PERCENT,
        team_discount_min_seat_count=TEAM_DISCOUNT_MIN_SEAT_COUNT,
        trial_tier=TRIAL_TIER,
        trial_day_count=TRIAL_DURATION.days,
        is_purchase_available=context.adapters.purchase_verifier is not None,
    )


def _build_offer(settings: Settings, tier: Tier, seat_count: int) -> TierOffer:
    """The discounted price of a seat is rounded down to a cent."""
    list_price_cents = {
        Tier.FREE: 0,
        Tier.ESSENTIAL: settings.essential_price_cents,
        Tier.PRO: settings.pro_price_cents,
    }[tier]
    discount_percent = TEAM_DISCOUNT_PERCENT if seat_count >= TEAM_DISCOUNT_MIN_SEAT_COUNT else 0
    seat_price_cents = list_price_cents * (100 - discount_percent) // 100
    return TierOffer(
        tier=tier,
        limits=Limits.model_validate(TIER_LIMITS[tier]),
        seat_price_cents=seat_price_cents,
        total_price_cents=seat_price_cents * seat_count,
    )
