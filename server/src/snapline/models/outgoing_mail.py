from sqlalchemy.orm import Mapped

from snapline.models.base import Base


class OutgoingMail(Base):
    """A message that has not been sent. The row is deleted after delivery, because its text can contain a code."""

    __tablename__ = "outgoing_mails"

    recipient: Mapped[str]
    subject: Mapped[str]
    text: Mapped[str]
    html: Mapped[str]
