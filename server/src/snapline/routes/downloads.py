"""Responses that carry a named file."""

from typing import Any, Literal
from urllib.parse import quote

from fastapi.responses import StreamingResponse

from snapline.routes.pages import PAGE_HEADERS
from snapline.services.reports.files import PdfFile

# A Content-Security-Policy would block the browser's built-in PDF viewer.
PRIVATE_FILE_HEADERS = {name: value for name, value in PAGE_HEADERS.items() if name != "Content-Security-Policy"}
PDF_RESPONSES: dict[int | str, dict[str, Any]] = {200: {"content": {"application/pdf": {}}}}
JPEG_RESPONSES: dict[int | str, dict[str, Any]] = {200: {"content": {"image/jpeg": {}}}}


def build_file_headers(disposition: Literal["inline", "attachment"], file_name: str) -> dict[str, str]:
    return PRIVATE_FILE_HEADERS | {
        "Content-Disposition": f"{disposition}; filename*=UTF-8''{quote(file_name, safe='')}"
    }


def build_pdf_response(pdf: PdfFile) -> StreamingResponse:
    headers = build_file_headers("inline", pdf.file_name) | {"Content-Length": str(pdf.size_bytes)}
    return StreamingResponse(pdf.chunks, media_type="application/pdf", headers=headers)
