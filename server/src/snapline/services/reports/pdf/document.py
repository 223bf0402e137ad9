"""Combining the typeset pages and the photos."""

from collections.abc import Iterable

from pikepdf import Pdf

from snapline.services.reports.pdf.content import ReportContent
from snapline.services.reports.pdf.pages import ITEMS_PER_PAGE, typeset_pages
from snapline.services.reports.pdf.photos import embed_photo


def render_report_pdf(content: ReportContent, jpegs: Iterable[bytes]) -> Pdf:
    """`jpegs` has the photo of each of `content.items`. The caller closes the result."""
    document = Pdf.open(typeset_pages(content))
    pages = list(document.pages)
    for index, jpeg in enumerate(jpegs):
        embed_photo(document, pages[index // ITEMS_PER_PAGE], index + 1, jpeg)
    return document
