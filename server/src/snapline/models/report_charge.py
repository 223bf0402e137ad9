from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from snapline.models.base import Base


class ReportCharge(Base):
    """One report counted against the quota of `user_id` for the month of `created_at`."""

    __tablename__ = "report_charges"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Not a foreign key, because deleting a report refunds nothing.
    report_id: Mapped[UUID] = mapped_column(unique=True)
