from datetime import UTC, datetime, timedelta

from sqlalchemy import update

from snapline.config.tiers import TIER_LIMITS, Tier
from snapline.models.project import Project

FREE_STORAGE_BYTES = TIER_LIMITS[Tier.FREE].storage_bytes


def set_plan(user, tier, **fields):
    """`fields` can have seatCount, expiresAt and trialEndsAt."""
    user.put("/dev/plan", json={"tier": tier} | fields).raise_for_status()


def set_storage_bytes(runtime, project, storage_bytes=FREE_STORAGE_BYTES):
    """By default, fills the storage of an owner on the Free tier."""
    with runtime.begin_transaction() as context:
        context.session.execute(update(Project).where(Project.id == project["id"]).values(storage_bytes=storage_bytes))


def get_plan(user):
    return user.get("/billing/plan").raise_for_status().json()


def get_entitlements(user, project):
    return user.get(f"/projects/{project['id']}/entitlements").raise_for_status().json()


def create_purchase_token(user, tier="pro", **fields):
    return user.post("/dev/store/purchases", json={"tier": tier} | fields).raise_for_status().json()["purchaseToken"]


def post_purchase(user, purchase_token):
    return user.post("/billing/purchases", json={"purchaseToken": purchase_token})


def post_seat(payer, email):
    return payer.post("/billing/seats", json={"email": email})


def assign_seat(payer, email):
    return post_seat(payer, email).raise_for_status().json()


def format_time_from_now(**duration):
    return (datetime.now(UTC) + timedelta(**duration)).isoformat()
