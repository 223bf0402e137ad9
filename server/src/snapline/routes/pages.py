"""Responses for the public HTML pages."""

from fastapi.responses import HTMLResponse

from snapline.services.templates import render_template

# The URL of a public page can contain a secret, so it must not reach caches, search engines or other sites.
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; img-src 'self' data:; style-src 'unsafe-inline'; "
        "base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex",
}


def render_page(template_name: str, status_code: int = 200, **variables: object) -> HTMLResponse:
    return HTMLResponse(render_template(template_name, **variables), status_code, PAGE_HEADERS)
