"""The parts of a page around the items: the letterhead, the title block and the footer."""

from dataclasses import replace
from io import BytesIO

from PIL import Image
from reportlab.lib.utils import ImageReader
from reportlab.pdfgen.canvas import Canvas

from snapline.services.image_sizes import shrink_image
from snapline.services.reports.pdf import theme
from snapline.services.reports.pdf.content import Letterhead, ReportContent
from snapline.services.reports.pdf.text import SHRINK_FACTOR, TextBlock, draw_text, fit_text, measure_width, wrap_text
from snapline.services.reports.pdf.theme import Box, draw_rule

LETTERHEAD_HEIGHT = 46
LETTERHEAD_PADDING = 8
MAX_LOGO_WIDTH = 110
# Over 400 dpi at the logo's largest printed size.
MAX_LOGO_SIZE_PX = (660, 240)
LOGO_GAP = 10
COLUMN_GAP = 20
MAX_TITLE_HEIGHT = 40
FOOTER_HEIGHT = 26
FOOTER_TEXT_HEIGHT = 20
PAGE_NUMBER_WIDTH = 70


def draw_letterhead(canvas: Canvas, letterhead: Letterhead, page: Box) -> None:
    """The company is on the left and the project on the right. Without a company, the project is on the left."""
    area = replace(page, height=LETTERHEAD_HEIGHT - LETTERHEAD_PADDING)
    if letterhead.company_name or letterhead.logo_png:
        logo_width = _draw_logo(canvas, letterhead.logo_png, area) + LOGO_GAP if letterhead.logo_png else 0
        column = replace(area, left=area.left + logo_width, width=(area.width - logo_width - COLUMN_GAP) / 2)
        _draw_name_and_detail(canvas, letterhead.company_name, letterhead.contact_line, column)
        column = replace(column, left=area.right - column.width)
        _draw_name_and_detail(
            canvas, letterhead.project_name, letterhead.project_address, column, is_right_aligned=True
        )
    else:
        _draw_name_and_detail(canvas, letterhead.project_name, letterhead.project_address, area)
    draw_rule(canvas, page.left, page.right, page.top - LETTERHEAD_HEIGHT, is_accented=True)


def draw_title_block(canvas: Canvas, content: ReportContent, area: Box) -> float:
    """Draws at the top of `area`, and returns the height that it used."""
    photo_count = f"{len(content.items)} photo{'' if len(content.items) == 1 else 's'}"
    subtitle_text = f"{content.date_range} · {photo_count} · Prepared by {content.author_name}"
    title = fit_text(content.title, theme.REPORT_TITLE_STYLE, area.width, MAX_TITLE_HEIGHT)
    subtitle = wrap_text(subtitle_text, theme.REPORT_SUBTITLE_STYLE, area.width)
    draw_text(canvas, title, area.left, area.top)
    draw_text(canvas, subtitle, area.left, area.top - title.height)
    return title.height + subtitle.height


def draw_footer(canvas: Canvas, content: ReportContent, page: Box) -> Box:
    """Returns the area of the line that names the verification page."""
    style = theme.FOOTER_STYLE
    draw_rule(canvas, page.left, page.right, page.bottom + FOOTER_HEIGHT)
    top = page.bottom + FOOTER_TEXT_HEIGHT
    draw_text(canvas, _shorten_line(content.title, page.width - PAGE_NUMBER_WIDTH), page.left, top)

    top -= style.line_height
    notice = f"Made with Snapline. Check that this report or a photo file is unchanged at {content.verify_url}"
    draw_text(canvas, fit_text(notice, style, page.width, style.line_height), page.left, top)
    return Box(page.left, top, measure_width(notice, style), style.line_height)


def draw_page_number(canvas: Canvas, page: Box, page_number: int, page_count: int) -> None:
    block = TextBlock([f"Page {page_number} of {page_count}"], theme.FOOTER_STYLE)
    draw_text(canvas, block, page.right, page.bottom + FOOTER_TEXT_HEIGHT, is_right_aligned=True)


def _shorten_line(text: str, width: float) -> TextBlock:
    first_line, *other_lines = wrap_text(text, theme.FOOTER_STYLE, width).lines
    return TextBlock([f"{first_line}…" if other_lines else first_line], theme.FOOTER_STYLE)


def _draw_logo(canvas: Canvas, logo_png: bytes, area: Box) -> float:
    """Returns the width of the logo as drawn."""
    image = shrink_image(Image.open(BytesIO(logo_png), formats=["PNG"]), MAX_LOGO_SIZE_PX)
    logo = ImageReader(image)
    width = min(MAX_LOGO_WIDTH, area.height * image.width / image.height)
    canvas.drawImage(logo, area.left, area.bottom, width, area.height, mask="auto", preserveAspectRatio=True)
    return width


def _draw_name_and_detail(canvas: Canvas, name: str, detail: str, area: Box, *, is_right_aligned: bool = False) -> None:
    """Centers the two texts vertically in `area`, and shrinks them together until they fit."""
    scale = 1.0
    while True:
        name_block = wrap_text(name, theme.HEADER_NAME_STYLE.scale_size(scale), area.width)
        detail_block = wrap_text(detail, theme.HEADER_DETAIL_STYLE.scale_size(scale), area.width)
        free_height = area.height - name_block.height - detail_block.height
        if free_height >= 0:
            break
        scale *= SHRINK_FACTOR
    x = area.right if is_right_aligned else area.left
    top = area.top - free_height / 2
    draw_text(canvas, name_block, x, top, is_right_aligned=is_right_aligned)
    draw_text(canvas, detail_block, x, top - name_block.height, is_right_aligned=is_right_aligned)
