from datetime import datetime

from sqlalchemy import BigInteger, CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from snapline.models.base import Base


class Project(Base):
    """A job. Its owner is the user of the membership with the owner role."""

    __tablename__ = "projects"
    __table_args__ = (CheckConstraint("(center_lat IS NULL) = (center_lng IS NULL)", name="center_complete"),)

    name: Mapped[str]
    address: Mapped[str | None]
    center_lat: Mapped[float | None]
    center_lng: Mapped[float | None]
    radius_m: Mapped[int]
    # Totals that `services.projects.update_project_totals` maintains, so that no request counts photos.
    photo_count: Mapped[int] = mapped_column(default=0)
    storage_bytes: Mapped[int] = mapped_column(BigInteger, default=0)
    last_activity_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
