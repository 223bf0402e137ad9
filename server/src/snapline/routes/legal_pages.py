from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from snapline.config import tiers
from snapline.routes.dependencies import get_runtime
from snapline.routes.pages import render_page
from snapline.routes.route_classes import JsonRoute

router = APIRouter(tags=["legal"], route_class=JsonRoute, default_response_class=HTMLResponse)


@router.get("/terms")
def get_terms_page(request: Request) -> HTMLResponse:
    return render_page("pages/terms.html", contact_email=get_runtime(request).settings.mail_from, tiers=tiers)


@router.get("/privacy")
def get_privacy_page(request: Request) -> HTMLResponse:
    return render_page("pages/privacy.html", contact_email=get_runtime(request).settings.mail_from)
