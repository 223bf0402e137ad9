"""The size limit of a PDF, and the part of it that the photos can use."""

from snapline.services.reports.pdf.content import ReportContent

MAX_PDF_BYTES = 45_000_000
# Upper estimates, after compression. DOCUMENT_OVERHEAD_BYTES covers the logo and 100 pages without their captions.
DOCUMENT_OVERHEAD_BYTES = 1_000_000
BYTES_PER_CHARACTER = 5
BYTES_PER_GLYPH = 200


def compute_photo_budget_bytes(content: ReportContent) -> int:
    text = "".join(item.title + item.description for item in content.items)
    text_bytes = BYTES_PER_CHARACTER * len(text) + BYTES_PER_GLYPH * len(set(text))
    return MAX_PDF_BYTES - DOCUMENT_OVERHEAD_BYTES - text_bytes
