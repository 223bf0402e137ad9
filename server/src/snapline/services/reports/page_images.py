"""The pages of a PDF as images, for the Report Viewer. Android's WebView cannot display a PDF."""

from collections.abc import Iterator
from contextlib import closing, contextmanager
from dataclasses import dataclass
from datetime import timedelta
from functools import lru_cache
from io import BytesIO
from threading import Lock
from uuid import UUID

from pypdfium2 import PdfDocument

from snapline.adapters.media_storage import MediaStorage
from snapline.schemas.permissions import Permission
from snapline.schemas.reports import ReportPageResponse
from snapline.services.context import UserContext
from snapline.services.errors import NotFoundError
from snapline.services.reports.access import require_pdf, require_report_access
from snapline.services.tokens import TokenAudience, TokenClaims, encode_token

PAGE_TOKEN_TTL = timedelta(hours=12)
# Small print stays sharp when a phone zooms in.
PAGE_WIDTH_PX = 1600
PAGE_JPEG_QUALITY = 80

# PDFium is not thread-safe, even across documents.
_pdfium_lock = Lock()


@dataclass(frozen=True)
class PageSource:
    """An authorized PDF. Reading its pages needs no database connection."""

    storage: MediaStorage
    report_id: UUID
    remote_key: str


def get_page_source(context: UserContext, report_id: UUID) -> PageSource:
    pdf = require_pdf(require_report_access(context, report_id, Permission.VIEW).report)
    return PageSource(context.adapters.media_storage, report_id, pdf.remote_key)


def create_page_token(context: UserContext) -> str:
    """An <img> element cannot send a header, so its URL has a token of the caller's session that reads only pages."""
    claims = TokenClaims(context.user.id, context.auth_session_id, generation=0)
    return encode_token(context.settings, claims, TokenAudience.REPORT_PAGES, PAGE_TOKEN_TTL)


def list_pages(source: PageSource, page_token: str) -> list[ReportPageResponse]:
    with _open_document(source) as document:
        return [
            _describe_page(document, index, f"/reports/{source.report_id}/pages/{index + 1}?token={page_token}")
            for index in range(len(document))
        ]


def render_page_image(source: PageSource, page_number: int) -> bytes:
    with _open_document(source) as document:
        if not 1 <= page_number <= len(document):
            raise NotFoundError("page_not_found", f"page not found: number={page_number}, page_count={len(document)}")
        with (
            closing(document[page_number - 1]) as page,
            closing(page.render(scale=PAGE_WIDTH_PX / page.get_width())) as bitmap,
        ):
            image = bitmap.to_pil().convert("RGB")
    output = BytesIO()
    image.save(output, "JPEG", quality=PAGE_JPEG_QUALITY)
    return output.getvalue()


def _describe_page(document: PdfDocument, page_index: int, image_path: str) -> ReportPageResponse:
    with closing(document[page_index]) as page, closing(page.get_textpage()) as text_page:
        text = " ".join(text_page.get_text_bounded().split())
        return ReportPageResponse(
            image_path=image_path, width_pt=page.get_width(), height_pt=page.get_height(), text=text
        )


@contextmanager
def _open_document(source: PageSource) -> Iterator[PdfDocument]:
    with _pdfium_lock, closing(PdfDocument(_read_pdf(source))) as document:
        yield document


@lru_cache(maxsize=2)
def _read_pdf(source: PageSource) -> bytes:
    """A reader requests many pages in a row, and an encrypted file can only be read from its start."""
    return source.storage.read_bytes(source.remote_key)
