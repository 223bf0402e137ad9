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
