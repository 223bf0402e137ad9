from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from snapline.routes.dependencies import AnonymousTransaction, ClientAddress
from snapline.routes.route_classes import JsonRoute
from snapline.routes.scripted_pages import render_scripted_page
from snapline.schemas.fields import Sha256
from snapline.schemas.verification import VerificationResponse
from snapline.services import verification

router = APIRouter(tags=["verification"], route_class=JsonRoute)


@router.get("/verify", response_class=HTMLResponse)
def get_verification_page() -> HTMLResponse:
    return render_scripted_page("pages/verify/page.html")


@router.get("/verify/{sha256}")
def verify_file(
    sha256: Sha256, client_address: ClientAddress, transaction: AnonymousTransaction
) -> VerificationResponse:
    with transaction as context:
        return verification.verify_sha256(context, sha256, client_address)
