"""The interface to a store's billing server. Snapline ships no implementation; a deployment passes in its own."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from snapline.config.tiers import Tier


@dataclass(frozen=True)
class StoreSubscription:
    # Stays the same across renewals.
    id: str
    tier: Tier
    seat_count: int
    expires_at: datetime
    will_renew: bool


class PurchaseVerifier(Protocol):
    def verify_purchase(self, purchase_token: str) -> StoreSubscription | None:
        """Returns the current state, or None for an unknown or refunded purchase. Raises when the store fails."""
