from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Request
from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from snapline.routes.dependencies import AnonymousTransaction, ClientAddress, UserTransaction, get_runtime
from snapline.routes.error_handlers import PAGE_ERROR_RESPONSES
from snapline.routes.pages import render_page
from snapline.routes.route_classes import JsonRoute
from snapline.schemas.auth import IdentityProof
from snapline.schemas.deletion import AccountDeletionPreview
from snapline.schemas.fields import EMAIL_ADAPTER
from snapline.services.account_deletion import deletion, links, preview
from snapline.services.errors import ConflictError, NotFoundError, PlanLimitError, RateLimitError
from snapline.services.identity_confirmation import confirm_identity

REQUEST_TEMPLATE = "pages/deletion_request.html"

router = APIRouter(tags=["account deletion"], route_class=JsonRoute)


@router.get("/me/deletion")
def get_deletion_preview(transaction: UserTransaction) -> AccountDeletionPreview:
    with transaction as context:
        return preview.get_deletion_preview(context)


@router.post("/me/deletion", status_code=204)
def delete_account(body: IdentityProof, transaction: UserTransaction) -> None:
    with transaction as context:
        confirm_identity(context, body)
        deletion.delete_account(context)


@router.get("/delete-account", response_class=HTMLResponse)
def get_deletion_request_page() -> HTMLResponse:
    return render_page(REQUEST_TEMPLATE, email="", error_code=None)


@router.post("/delete-account", response_class=HTMLResponse, responses=PAGE_ERROR_RESPONSES)
def request_deletion_link(
    client_address: ClientAddress, transaction: AnonymousTransaction, email: Annotated[str, Form()] = ""
) -> HTMLResponse:
    try:
        with transaction as context:
            links.send_deletion_link(context, EMAIL_ADAPTER.validate_python(email), client_address)
    except ValidationError:
        return render_page(REQUEST_TEMPLATE, 422, email=email, error_code="invalid_email")
    except RateLimitError as error:
        return render_page(REQUEST_TEMPLATE, 429, email=email, error_code=error.code)
    message = f"If {email} has a Snapline account, we’ve sent it a link to confirm. The link works for one hour."
    return render_page("pages/message.html", heading="Check your email", message=message)


@router.get("/delete-account/{token}", response_class=HTMLResponse, responses=PAGE_ERROR_RESPONSES)
def get_deletion_confirmation_page(token: str, request: Request) -> HTMLResponse:
    """The target of the mailed link. It deletes nothing, because mail scanners open links."""
    return _render_confirmation_page(request, token, choices=[], error_code=None)


@router.post("/delete-account/{token}", response_class=HTMLResponse, responses=PAGE_ERROR_RESPONSES)
def confirm_deletion(
    token: str,
    request: Request,
    transaction: AnonymousTransaction,
    choices: Annotated[list[UUID], Form(default_factory=list)],
) -> HTMLResponse:
    try:
        with transaction as context:
            links.delete_account_with_choices(links.authenticate_deletion_link(context, token), choices)
    except (ConflictError, NotFoundError, PlanLimitError) as error:
        return _render_confirmation_page(request, token, choices, error.code)
    message = "You’re signed out everywhere. We’ll erase your data within 30 days, and email you when it’s done."
    return render_page("pages/message.html", heading="Your account was deleted", message=message)


def _render_confirmation_page(
    request: Request, token: str, choices: list[UUID], error_code: str | None
) -> HTMLResponse:
    try:
        with get_runtime(request).begin_transaction() as anonymous_context:
            context = links.authenticate_deletion_link(anonymous_context, token)
            deletion_preview = preview.get_deletion_preview(context)
    except NotFoundError:
        return render_page("pages/deletion_link_expired.html", 404)
    return render_page(
        "pages/deletion_confirmation.html",
        409 if error_code else 200,
        email=context.user.email,
        preview=deletion_preview,
        choices=choices,
        error_code=error_code,
    )
