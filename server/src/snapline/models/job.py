from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from snapline.models.base import Base


class Job(Base):
    """Background work that has not finished. The row is deleted when its handler succeeds."""

    __tablename__ = "jobs"

    name: Mapped[str]
    queue_name: Mapped[str]
    # The id of the row that the handler processes.
    subject_id: Mapped[UUID]
    # No worker starts the job before this time. It serves as both the lease of a running job and the retry delay.
    available_at: Mapped[datetime] = mapped_column(index=True)
    dispatched_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)
