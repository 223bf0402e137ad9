from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from snapline.models.membership import MembershipStatus, Role
from snapline.schemas.base import Schema
from snapline.schemas.fields import Email

# The owner role changes hands only through a transfer.
AssignableRole = Literal[Role.ADMIN, Role.EDITOR, Role.VIEWER]


class InvitationCreate(Schema):
    email: Email
    role: AssignableRole


class MembershipUpdate(Schema):
    role: AssignableRole


class OwnershipTransfer(Schema):
    membership_id: UUID = Field(description="The active membership of the new owner.")


class MembershipResponse(Schema):
    id: UUID
    project_id: UUID
    user_id: UUID | None
    display_name: str | None
    email: str | None = Field(description="The user's address, or inviteEmail while the status is invited.")
    invite_email: str | None
    role: Role
    status: MembershipStatus
    invited_at: datetime | None
    expires_at: datetime | None = Field(description="Null unless the status is invited.")


class MemberListItem(MembershipResponse):
    photo_count: int
    can_manage: bool = Field(description="Whether the caller may change or remove this membership.")


class InvitationResponse(Schema):
    """What the recipient of an invitation sees before accepting it."""

    id: UUID
    project_name: str
    inviter_name: str
    invite_email: str | None
    role: Role


class UnconfirmedProject(Schema):
    """A shared project that the account was on before the owner of its email claimed it."""

    id: UUID
    name: str
    photo_count: int
    role: Role
    owner_name: str
    member_emails: list[str] = Field(description="The other members and invitees. Empty unless role manages members.")
    has_share_link: bool
