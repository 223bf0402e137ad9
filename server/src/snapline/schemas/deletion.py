from datetime import datetime
from uuid import UUID

from pydantic import Field

from snapline.models.membership import Role
from snapline.schemas.base import Schema


class DeletedProject(Schema):
    id: UUID
    name: str
    photo_count: int
    purge_at: datetime = Field(description="The project can be restored until this time.")


class Teammate(Schema):
    membership_id: UUID
    email: str
    display_name: str
    role: Role


class OwnedProject(Schema):
    id: UUID
    name: str
    photo_count: int
    teammates: list[Teammate] = Field(description="The other active members.")


class AccountDeletionPreview(Schema):
    shared_projects: list[OwnedProject] = Field(description="Each must be transferred or deleted first.")
    unshared_projects: list[OwnedProject] = Field(description="These are deleted with the account.")
    has_renewing_subscription: bool = Field(description="Deleting the account does not stop the store's billing.")
    assigned_seat_count: int
