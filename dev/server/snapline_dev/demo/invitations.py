"""An open invitation, to the account that the fake Apple and Google sign-in use by default."""

from uuid import UUID

from snapline.models.membership import Role
from snapline.schemas.members import InvitationCreate
from snapline.services.context import UserContext
from snapline.services.members.inviting import invite_member


def seed_invitation(context: UserContext, project_id: UUID) -> None:
    invite_member(context, project_id, InvitationCreate(email="sam.ortiz@example.com", role=Role.EDITOR))
