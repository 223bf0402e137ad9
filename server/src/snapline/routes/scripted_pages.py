"""Responses for the public HTML pages that run a script."""

import secrets

from fastapi.responses import HTMLResponse

from snapline.routes.pages import render_page


def render_scripted_page(template_name: str, **variables: object) -> HTMLResponse:
    """Only a <script> element with the template's `nonce` variable runs, and it can call only this server."""
    nonce = secrets.token_urlsafe()
    response = render_page(template_name, 200, nonce=nonce, **variables)
    response.headers["Content-Security-Policy"] += f"; script-src 'nonce-{nonce}'; connect-src 'self'"
    return response
