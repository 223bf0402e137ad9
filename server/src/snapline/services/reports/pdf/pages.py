"""Pagination: two items on each page."""

from dataclasses import dataclass, replace
from io import BytesIO

from reportlab import rl_config
from reportlab.pdfgen.canvas import Canvas

from snapline.services.reports.pdf import page_frame
from snapline.services.reports.pdf.content import ITEMS_PER_PAGE, ReportContent
from snapline.services.reports.pdf.fonts import FontWeight, load_font
from snapline.services.reports.pdf.item import draw_item
from snapline.services.reports.pdf.theme import Box, draw_rule

HORIZONTAL_MARGIN = 40
VERTICAL_MARGIN = 28
SECTION_GAP = 12
SLOT_GAP = 20
LETTERHEAD_FORM_NAME = "letterhead"
FOOTER_FORM_NAME = "footer"

# ASCII85 would make every stream a quarter larger.
rl_config.useA85 = 0


@dataclass(frozen=True)
class TypesetPages:
    # A PDF without photos, bookmarks or links.
    pdf_file: BytesIO
    # The y coordinate to which each item's bookmark scrolls.
    item_tops: list[float]
    verify_link_area: Box


def typeset_pages(content: ReportContent) -> TypesetPages:
    output = BytesIO()
    width, height = content.page_size_pt
    page = Box(HORIZONTAL_MARGIN, height - VERTICAL_MARGIN, width - 2 * HORIZONTAL_MARGIN, height - 2 * VERTICAL_MARGIN)
    canvas = _create_canvas(content, output)
    canvas.beginForm(LETTERHEAD_FORM_NAME)
    page_frame.draw_letterhead(canvas, content.letterhead, page)
    canvas.endForm()
    canvas.beginForm(FOOTER_FORM_NAME)
    verify_link_area = page_frame.draw_footer(canvas, content, page)
    canvas.endForm()
    item_tops = []
    for page_index in range(content.page_count):
        canvas.doForm(LETTERHEAD_FORM_NAME)
        item_tops += _draw_page_body(canvas, content, page, page_index)
        canvas.doForm(FOOTER_FORM_NAME)
        page_frame.draw_page_number(canvas, page, page_index + 1, content.page_count)
        canvas.showPage()
    canvas.save()
    return TypesetPages(output, item_tops, verify_link_area)


def _create_canvas(content: ReportContent, output: BytesIO) -> Canvas:
    canvas = Canvas(
        output,
        pagesize=content.page_size_pt,
        # The default, Helvetica, would be listed as a font that is not embedded.
        initialFontName=load_font(FontWeight.REGULAR.value).fontName,  # type: ignore[arg-type]
    )
    canvas.setTitle(content.title)
    canvas.setAuthor(content.author_name)
    canvas.setSubject(content.letterhead.project_name)
    canvas.setCreator("Snapline")
    return canvas


def _draw_page_body(canvas: Canvas, content: ReportContent, page: Box, page_index: int) -> list[float]:
    """Returns the y coordinate of the top of each item, including the gap above it."""
    top = page.top - page_frame.LETTERHEAD_HEIGHT - SECTION_GAP
    if page_index == 0:
        top -= page_frame.draw_title_block(canvas, content, replace(page, top=top))
    top -= SECTION_GAP
    bottom = page.bottom + page_frame.FOOTER_HEIGHT + SLOT_GAP / 2
    slot = replace(page, top=top, height=(top - bottom - SLOT_GAP) / ITEMS_PER_PAGE)

    item_tops = []
    first_index = page_index * ITEMS_PER_PAGE
    for slot_index, item in enumerate(content.items[first_index : first_index + ITEMS_PER_PAGE]):
        if slot_index > 0:
            draw_rule(canvas, page.left, page.right, slot.top + SECTION_GAP)
        draw_item(canvas, item, first_index + slot_index + 1, slot)
        item_tops.append(slot.top + SECTION_GAP)
        slot = replace(slot, top=slot.bottom - SLOT_GAP)
    return item_tops
