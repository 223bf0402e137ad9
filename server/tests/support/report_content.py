"""The input of the PDF package, for tests that need no database."""

from dataclasses import replace

from reportlab.lib import pagesizes

from snapline.services.reports.pdf.content import ItemContent, Letterhead, ReportContent

LANDSCAPE = (400, 300)
PORTRAIT = (300, 400)


def build_item(title="Footing forms", description="Checked for level.", size=LANDSCAPE):
    metadata = {"Taken": "2026-11-23 09:41 -08:00", "Position": "Location unavailable", "Photographer": "Maria Reyes"}
    return ItemContent(title, description, size[0] / size[1], metadata, {"SHA-256": "0" * 64})


def build_report_content(items, logo_png=None, **fields):
    content = ReportContent(
        title="Foundation inspection",
        date_range="23 November 2026",
        author_name="Maria Reyes",
        letterhead=Letterhead("", "", logo_png, "Alder Street Residence", "418 Alder St"),
        page_size_pt=pagesizes.LETTER,
        verify_url="https://snapline.example/verify",
        items=items,
    )
    return replace(content, **fields)
