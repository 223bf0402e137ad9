"""The size limit of a PDF, and the part of it that the photos can use."""

from snapline.services.reports.pdf.content import ReportContent

MAX_PDF_BYTES = 45_000_000
# Upper estimates, after compression. The first is for the logo, the metadata and the structure of 100 pages.
FIXED_BYTES = 1_000_000
BYTES_PER_CHARACTER = 5
BYTES_PER_GLYPH = 200


def compute_photo_budget_bytes(content: ReportContent) -> int:
    text = "".join(item.title + item.description for item in content.items)
    return MAX_PDF_BYTES - FIXED_BYTES - BYTES_PER_CHARACTER * len(text) - BYTES_PER_GLYPH * len(set(text))
