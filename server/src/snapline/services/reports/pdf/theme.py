"""The colors, text styles and page geometry. Lengths are in points, and y grows upward."""

from dataclasses import dataclass

from reportlab.lib.colors import HexColor
from reportlab.pdfgen.canvas import Canvas

from snapline.services.reports.pdf.fonts import FontWeight
from snapline.services.reports.pdf.text import TextStyle

# A Color object would also set the opacity for each block of text.
HEADING_COLOR = HexColor("#0f172a").rgb()
BODY_COLOR = HexColor("#334155").rgb()
MUTED_COLOR = HexColor("#64748b").rgb()
BORDER_COLOR = HexColor("#dbe2ea").rgb()
ACCENT_COLOR = HexColor("#f97316").rgb()
ACCENT_TEXT_COLOR = HexColor("#c2410c").rgb()

REPORT_TITLE_STYLE = TextStyle(21, HEADING_COLOR, FontWeight.SEMIBOLD)
REPORT_SUBTITLE_STYLE = TextStyle(9.5, MUTED_COLOR)
HEADER_NAME_STYLE = TextStyle(11.5, HEADING_COLOR, FontWeight.SEMIBOLD)
HEADER_DETAIL_STYLE = TextStyle(8.5, MUTED_COLOR)
FOOTER_STYLE = TextStyle(7.5, MUTED_COLOR)
ITEM_NUMBER_STYLE = TextStyle(8, ACCENT_TEXT_COLOR, FontWeight.SEMIBOLD)
ITEM_TITLE_STYLE = TextStyle(12.5, HEADING_COLOR, FontWeight.SEMIBOLD)
DESCRIPTION_STYLE = TextStyle(9.5, BODY_COLOR)
METADATA_LABEL_STYLE = TextStyle(7.5, MUTED_COLOR)
METADATA_VALUE_STYLE = TextStyle(7.5, HEADING_COLOR)
HASH_STYLE = TextStyle(7, MUTED_COLOR)


@dataclass(frozen=True)
class Box:
    left: float
    top: float
    width: float
    height: float

    @property
    def right(self) -> float:
        return self.left + self.width

    @property
    def bottom(self) -> float:
        return self.top - self.height


def draw_rule(canvas: Canvas, left: float, right: float, y: float, *, is_accented: bool = False) -> None:
    canvas.setStrokeColor(ACCENT_COLOR if is_accented else BORDER_COLOR)
    canvas.setLineWidth(1.5 if is_accented else 0.6)
    canvas.line(left, y, right, y)
