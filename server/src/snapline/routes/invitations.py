from typing import Annotated

from fastapi import APIRouter, Path
from fastapi.responses import HTMLResponse

from snapline.routes.dependencies import AnonymousTransaction, ClientAddress, PathId, UserTransaction
from snapline.routes.error_handlers import PAGE_ERROR_RESPONSES
from snapline.routes.pages import render_page
from snapline.routes.route_classes import JsonRoute
from snapline.schemas.base import Page
from snapline.schemas.members import InvitationResponse, MembershipResponse
from snapline.services.codes import normalize_code
from snapline.services.errors import NotFoundError
from snapline.services.members import inviting, joining

router = APIRouter(tags=["invitations"], route_class=JsonRoute)

InvitationCode = Annotated[str, Path(alias="invitationCode", max_length=100)]


@router.get("/invitations/{invitationCode}", response_class=HTMLResponse, responses=PAGE_ERROR_RESPONSES)
def get_invitation_page(
    code: InvitationCode, client_address: ClientAddress, transaction: AnonymousTransaction
) -> HTMLResponse:
    """The target of the mailed link. It does not accept the invitation, because mail scanners open links."""
    try:
        with transaction as context:
            invitation = joining.preview_invitation(context, code, client_address)
    except NotFoundError as error:
        return render_page(
            "pages/invitation_unavailable.html", 404, reason=error.code, app_url=context.settings.app_link_prefix
        )
    formatted_code = inviting.format_invitation_code(normalize_code(code))
    return render_page(
        "pages/invitation.html",
        invitation=invitation,
        role_description=inviting.ROLE_DESCRIPTIONS[invitation.role],
        code=formatted_code,
        app_url=f"{context.settings.app_link_prefix}invitations/{formatted_code}",
        app_store_url=context.settings.app_store_url,
        play_store_url=context.settings.play_store_url,
    )


@router.get("/invitations/{invitationCode}/preview")
def preview_invitation(
    code: InvitationCode, client_address: ClientAddress, transaction: AnonymousTransaction
) -> InvitationResponse:
    with transaction as context:
        return joining.preview_invitation(context, code, client_address)


@router.post("/invitations/{invitationCode}/accept")
def accept_invitation_code(
    code: InvitationCode, client_address: ClientAddress, transaction: UserTransaction
) -> MembershipResponse:
    with transaction as context:
        return joining.accept_invitation_code(context, code, client_address)


@router.get("/me/invitations")
def list_own_invitations(transaction: UserTransaction) -> Page[InvitationResponse]:
    """The open invitations to the caller's email. The list is empty until that email is verified."""
    with transaction as context:
        return Page(items=joining.list_own_invitations(context))


@router.post("/me/invitations/{id}/accept")
def accept_own_invitation(membership_id: PathId, transaction: UserTransaction) -> MembershipResponse:
    with transaction as context:
        return joining.accept_own_invitation(context, membership_id)


@router.delete("/me/invitations/{id}", status_code=204)
def decline_own_invitation(membership_id: PathId, transaction: UserTransaction) -> None:
    with transaction as context:
        joining.decline_own_invitation(context, membership_id)
