"""A fake app store. A purchase token is a signed description of the subscription, so API and worker share no state."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

import jwt
from fastapi import APIRouter, Request
from pydantic import Field

from snapline.adapters.purchase_verifier import StoreSubscription
from snapline.config.settings import Settings
from snapline.config.tiers import Tier
from snapline.routes.dependencies import get_runtime
from snapline.schemas.base import Schema

ALGORITHM = "HS256"
AUDIENCE = "fake-store"
BILLING_PERIOD = timedelta(days=30)

router = APIRouter(prefix="/dev/store", include_in_schema=False)


class FakePurchase(Schema):
    id: str = Field(default_factory=lambda: uuid4().hex)
    tier: Tier
    seat_count: int = 1
    expires_at: datetime = Field(default_factory=lambda: datetime.now(UTC) + BILLING_PERIOD)
    will_renew: bool = True


class FakeStore:
    def __init__(self, settings: Settings) -> None:
        self._signing_key = jwt.Key.load(settings.token_secret.get_secret_value(), ALGORITHM)

    def create_token(self, purchase: FakePurchase) -> str:
        return jwt.encode(purchase.model_dump(mode="json") | {"aud": AUDIENCE}, self._signing_key, ALGORITHM)

    def verify_purchase(self, purchase_token: str) -> StoreSubscription | None:
        try:
            payload = jwt.decode(purchase_token, self._signing_key, algorithms=[ALGORITHM], audience=AUDIENCE)
        except jwt.InvalidTokenError:
            return None
        return StoreSubscription(**FakePurchase.model_validate(payload).model_dump())


@router.post("/purchases")
def create_purchase(body: FakePurchase, request: Request) -> dict[str, str]:
    return {"purchaseToken": FakeStore(get_runtime(request).settings).create_token(body)}
