"""Pagination: two items on each page."""

from dataclasses import replace
from io import BytesIO
from math import ceil
from threading import Lock

from reportlab import rl_config
from reportlab.lib import pagesizes
from reportlab.pdfgen.canvas import Canvas

from snapline.models.report import PageSize
from snapline.services.reports.pdf import page_frame
from snapline.services.reports.pdf.content import ItemContent, ReportContent
from snapline.services.reports.pdf.fonts import FontWeight, load_font
from snapline.services.reports.pdf.item import draw_item
from snapline.services.reports.pdf.theme import Box, draw_rule

ITEMS_PER_PAGE = 2
PAGE_DIMENSIONS = {PageSize.LETTER: pagesizes.LETTER, PageSize.A4: pagesizes.A4}
HORIZONTAL_MARGIN = 40
VERTICAL_MARGIN = 28
SECTION_GAP = 12
SLOT_GAP = 20
LETTERHEAD_FORM_NAME = "letterhead"
FOOTER_FORM_NAME = "footer"

# ASCII85 would make every stream a quarter larger.
rl_config.useA85 = 0
# ReportLab's fonts are process-wide objects that are not thread-safe.
_render_lock = Lock()


def typeset_pages(content: ReportContent) -> BytesIO:
    """Returns a PDF that has everything but the photos."""
    output = BytesIO()
    width, height = PAGE_DIMENSIONS[content.page_size]
    page = Box(HORIZONTAL_MARGIN, height - VERTICAL_MARGIN, width - 2 * HORIZONTAL_MARGIN, height - 2 * VERTICAL_MARGIN)
    page_count = ceil(len(content.items) / ITEMS_PER_PAGE)
    with _render_lock:
        canvas = _create_canvas(content, output)
        canvas.beginForm(LETTERHEAD_FORM_NAME)
        page_frame.draw_letterhead(canvas, content.letterhead, page)
        canvas.endForm()
        canvas.beginForm(FOOTER_FORM_NAME)
        link_area = page_frame.draw_footer(canvas, content, page)
        canvas.endForm()
        for page_index in range(page_count):
            canvas.doForm(LETTERHEAD_FORM_NAME)
            _draw_page_body(canvas, content, page, page_index)
            canvas.doForm(FOOTER_FORM_NAME)
            canvas.linkURL(content.verify_url, (link_area.left, link_area.bottom, link_area.right, link_area.top))
            page_frame.draw_page_number(canvas, page, page_index + 1, page_count)
            canvas.showPage()
        canvas.save()
    return output


def _create_canvas(content: ReportContent, output: BytesIO) -> Canvas:
    canvas = Canvas(
        output,
        pagesize=PAGE_DIMENSIONS[content.page_size],
        # The default, Helvetica, would be listed as a font that is not embedded.
        initialFontName=load_font(FontWeight.REGULAR.value).fontName,  # type: ignore[arg-type]
    )
    canvas.setTitle(content.title)
    canvas.setAuthor(content.author_name)
    canvas.setSubject(content.letterhead.project_name)
    canvas.setCreator("Snapline")
    canvas.setViewerPreference("DisplayDocTitle", "true")
    return canvas


def _draw_page_body(canvas: Canvas, content: ReportContent, page: Box, page_index: int) -> None:
    top = page.top - page_frame.LETTERHEAD_HEIGHT - SECTION_GAP
    if page_index == 0:
        top -= page_frame.draw_title_block(canvas, content, replace(page, top=top))
    top -= SECTION_GAP
    bottom = page.bottom + page_frame.FOOTER_HEIGHT + SLOT_GAP / 2
    slot = replace(page, top=top, height=(top - bottom - SLOT_GAP) / ITEMS_PER_PAGE)

    first_index = page_index * ITEMS_PER_PAGE
    for slot_index, item in enumerate(content.items[first_index : first_index + ITEMS_PER_PAGE]):
        if slot_index > 0:
            draw_rule(canvas, page.left, page.right, slot.top + SECTION_GAP)
        number = first_index + slot_index + 1
        draw_item(canvas, item, number, slot)
        _add_bookmark(canvas, item, number, slot)
        slot = replace(slot, top=slot.bottom - SLOT_GAP)


def _add_bookmark(canvas: Canvas, item: ItemContent, number: int, slot: Box) -> None:
    key = f"item-{number}"
    canvas.bookmarkPage(key, fit="FitH", top=slot.top + SECTION_GAP)
    canvas.addOutlineEntry(f"{number}. {item.title}" if item.title else f"Photo {number}", key)
