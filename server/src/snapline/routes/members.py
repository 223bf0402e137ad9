from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from snapline.routes.dependencies import PathId, UserTransaction
from snapline.routes.route_classes import JsonRoute
from snapline.schemas.base import Page
from snapline.schemas.members import (
    InvitationCreate,
    MemberListItem,
    MembershipResponse,
    MembershipUpdate,
    OwnershipTransfer,
    UnconfirmedProject,
)
from snapline.schemas.projects import ProjectResponse
from snapline.services.members import confirmation, inviting, management

router = APIRouter(tags=["members"], route_class=JsonRoute)

MembershipId = Annotated[UUID, Path(alias="membershipId")]


@router.get("/projects/{id}/members")
def list_members(project_id: PathId, transaction: UserTransaction) -> Page[MemberListItem]:
    with transaction as context:
        return Page(items=management.list_members(context, project_id))


@router.post("/projects/{id}/members", status_code=201)
def invite_member(project_id: PathId, body: InvitationCreate, transaction: UserTransaction) -> MembershipResponse:
    with transaction as context:
        return inviting.invite_member(context, project_id, body)


@router.post("/projects/{id}/members/{membershipId}/resend")
def resend_invitation(
    project_id: PathId, membership_id: MembershipId, transaction: UserTransaction
) -> MembershipResponse:
    with transaction as context:
        return inviting.resend_invitation(context, project_id, membership_id)


@router.patch("/projects/{id}/members/{membershipId}")
def change_role(
    project_id: PathId, membership_id: MembershipId, body: MembershipUpdate, transaction: UserTransaction
) -> MembershipResponse:
    with transaction as context:
        return management.change_role(context, project_id, membership_id, body.role)


@router.delete("/projects/{id}/members/{membershipId}", status_code=204)
def remove_member(project_id: PathId, membership_id: MembershipId, transaction: UserTransaction) -> None:
    """Removes a member or cancels an invitation."""
    with transaction as context:
        management.remove_member(context, project_id, membership_id)


@router.post("/projects/{id}/leave", status_code=204)
def leave_project(project_id: PathId, transaction: UserTransaction) -> None:
    with transaction as context:
        management.leave_project(context, project_id)


@router.post("/projects/{id}/transfer")
def transfer_ownership(project_id: PathId, body: OwnershipTransfer, transaction: UserTransaction) -> ProjectResponse:
    with transaction as context:
        return management.transfer_ownership(context, project_id, body.membership_id)


@router.get("/me/unconfirmed-projects")
def list_unconfirmed_projects(transaction: UserTransaction) -> Page[UnconfirmedProject]:
    with transaction as context:
        return Page(items=confirmation.list_unconfirmed_projects(context))


@router.post("/me/unconfirmed-projects/{id}/confirm", status_code=204)
def confirm_project(project_id: PathId, transaction: UserTransaction) -> None:
    with transaction as context:
        confirmation.confirm_project(context, project_id)


@router.delete("/me/unconfirmed-projects/{id}", status_code=204)
def reject_project(project_id: PathId, transaction: UserTransaction) -> None:
    """Deletes the project if the caller owns it, and otherwise leaves it."""
    with transaction as context:
        confirmation.reject_project(context, project_id)
