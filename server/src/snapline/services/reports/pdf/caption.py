"""Fitting an item's title and description into the column beside its photo."""

import re
from dataclasses import dataclass
from math import ceil

from reportlab.pdfgen.canvas import Canvas

from snapline.services.reports.pdf import theme
from snapline.services.reports.pdf.text import SHRINK_FACTOR, TextBlock, draw_text, wrap_text

NUMBER_HEIGHT = 12
TITLE_GAP = 4
COLUMN_GAP = 10
MAX_COLUMN_COUNT = 3
# The last factor gives a description of 7 points.
LEGIBLE_SCALES = [1, 0.95, 0.9, 0.85, 0.8, 0.75]
BLANK_LINES_PATTERN = re.compile(r"\n\s*\n")


@dataclass(frozen=True)
class Caption:
    title: TextBlock
    # The description. The first column is the tallest.
    columns: list[TextBlock]
    column_width: float

    @property
    def height(self) -> float:
        return NUMBER_HEIGHT + self.title.height + TITLE_GAP + self.columns[0].height


def build_caption(title: str, description: str, width: float, scale: float = 1, column_count: int = 1) -> Caption:
    column_width = (width - COLUMN_GAP * (column_count - 1)) / column_count
    style = theme.DESCRIPTION_STYLE.scale_size(scale)
    lines = wrap_text(BLANK_LINES_PATTERN.sub("\n\n", description), style, column_width).lines
    row_count = ceil(len(lines) / column_count)
    return Caption(
        title=wrap_text(title, theme.ITEM_TITLE_STYLE.scale_size(scale), width),
        columns=[TextBlock(lines[index * row_count : (index + 1) * row_count], style) for index in range(column_count)],
        column_width=column_width,
    )


def fit_caption(title: str, description: str, width: float, height: float) -> Caption:
    """Omits no text. It tries smaller type, then columns, and finally prints each line break as a pilcrow."""
    # Columns save height only where line breaks leave lines short.
    max_column_count = MAX_COLUMN_COUNT if len(description.splitlines()) > 1 else 1
    for column_count in range(1, max_column_count + 1):
        for scale in LEGIBLE_SCALES:
            caption = build_caption(title, description, width, scale, column_count)
            if caption.height <= height:
                return caption

    single_paragraph = " ¶ ".join(line for line in description.splitlines() if line.strip())
    scale = 1
    while (caption := build_caption(title, single_paragraph, width, scale)).height > height:
        scale *= SHRINK_FACTOR
    return caption


def draw_caption(canvas: Canvas, caption: Caption, number: int, left: float, top: float) -> None:
    draw_text(canvas, TextBlock([f"PHOTO {number}"], theme.ITEM_NUMBER_STYLE), left, top + 2)
    draw_text(canvas, caption.title, left, top - NUMBER_HEIGHT)
    description_top = top - NUMBER_HEIGHT - caption.title.height - TITLE_GAP
    for index, column in enumerate(caption.columns):
        draw_text(canvas, column, left + index * (caption.column_width + COLUMN_GAP), description_top)
