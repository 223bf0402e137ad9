"""The rows of capture time, position, heading and photographer."""

from dataclasses import dataclass

from reportlab.pdfgen.canvas import Canvas

from snapline.services.reports.pdf import theme
from snapline.services.reports.pdf.text import TextBlock, draw_text, wrap_text

LABEL_WIDTH = 56
TOP_PADDING = 6


@dataclass(frozen=True)
class MetadataTable:
    labels: TextBlock
    values: TextBlock
    width: float

    @property
    def height(self) -> float:
        return TOP_PADDING + self.values.height


def build_metadata_table(metadata_by_label: dict[str, str], width: float) -> MetadataTable:
    label_lines: list[str] = []
    value_lines: list[str] = []
    for label, value in metadata_by_label.items():
        lines = wrap_text(value, theme.METADATA_VALUE_STYLE, width - LABEL_WIDTH).lines
        label_lines += [label] + [""] * (len(lines) - 1)
        value_lines += lines
    return MetadataTable(
        TextBlock(label_lines, theme.METADATA_LABEL_STYLE), TextBlock(value_lines, theme.METADATA_VALUE_STYLE), width
    )


def draw_metadata_table(canvas: Canvas, table: MetadataTable, left: float, top: float) -> None:
    theme.draw_rule(canvas, left, left + table.width, top)
    draw_text(canvas, table.labels, left, top - TOP_PADDING)
    draw_text(canvas, table.values, left + LABEL_WIDTH, top - TOP_PADDING)
