"""Line breaking and drawing of plain text. ReportLab's Paragraph parses markup and has no font fallback."""

import re
from dataclasses import dataclass, replace
from functools import lru_cache
from typing import NamedTuple, Self

from reportlab.pdfgen.canvas import Canvas

from snapline.services.reports.pdf.fonts import FontWeight, measure_width_em, split_font_runs

LINE_HEIGHT_EM = 1.32
BASELINE_OFFSET_EM = 1.0
SHRINK_FACTOR = 0.95

CJK_RANGES = "\u2e80-\u9fff\uf900-\ufaff\uff00-\uffef"
CJK_OPENING_PUNCTUATION = "「『（【《〈"
CJK_CLOSING_PUNCTUATION = "、。，．：；！？」』）】》〉ー"
# A line can break after a segment: one CJK character with its punctuation, or one word, and the spaces that follow.
SEGMENT_PATTERN = re.compile(
    f"[{CJK_OPENING_PUNCTUATION}]*[{CJK_RANGES}][{CJK_CLOSING_PUNCTUATION}]* *|[^ {CJK_RANGES}]+ *| +"
)
BREAKING_WHITESPACE_PATTERN = re.compile(r"[^\S \xa0]")


@dataclass(frozen=True)
class TextStyle:
    size: float
    color: tuple[float, float, float]
    weight: FontWeight = FontWeight.REGULAR

    @property
    def line_height(self) -> float:
        return self.size * LINE_HEIGHT_EM

    def scale_size(self, factor: float) -> Self:
        return replace(self, size=self.size * factor)


@dataclass(frozen=True)
class TextBlock:
    lines: list[str]
    style: TextStyle

    @property
    def height(self) -> float:
        return len(self.lines) * self.style.line_height


class Segment(NamedTuple):
    text: str
    width_em: float
    # Without the trailing spaces, which may extend past the end of a line.
    visible_width_em: float


def measure_width(text: str, style: TextStyle) -> float:
    return measure_width_em(text, style.weight) * style.size


def wrap_text(text: str, style: TextStyle, width: float) -> TextBlock:
    """Keeps the line breaks of `text`. A word that is wider than `width` is broken between characters."""
    width_em = width / style.size
    return TextBlock(
        [line for paragraph in text.splitlines() for line in _wrap_paragraph(paragraph, style.weight, width_em)], style
    )


def fit_text(text: str, style: TextStyle, width: float, height: float) -> TextBlock:
    """Wraps `text` at the largest size, up to that of `style`, at which all of it fits the box."""
    while (block := wrap_text(text, style, width)).height > height:
        style = style.scale_size(SHRINK_FACTOR)
    return block


def draw_text(canvas: Canvas, block: TextBlock, x: float, top: float, *, is_right_aligned: bool = False) -> None:
    """`x` is the block's left edge, or its right edge when `is_right_aligned`."""
    style = block.style
    text_object = canvas.beginText(x, top - style.size * BASELINE_OFFSET_EM)
    text_object.setFillColor(style.color)
    text_object.setLeading(style.line_height)
    current_font_name = None
    for line in block.lines:
        if is_right_aligned:
            text_object.setTextOrigin(x - measure_width(line, style), text_object.getY())
        runs = split_font_runs(line, style.weight)
        for run_number, (font_name, run) in enumerate(runs, start=1):
            if font_name != current_font_name:
                text_object.setFont(font_name, style.size, style.line_height)
                current_font_name = font_name
            if run_number < len(runs):
                text_object.textOut(run)
            else:
                text_object.textLine(run)
    canvas.drawText(text_object)


def _wrap_paragraph(paragraph: str, weight: FontWeight, width_em: float) -> list[str]:
    lines = [""]
    line_width_em = 0.0
    for segment in _split_segments(paragraph, weight, width_em):
        if lines[-1] and line_width_em + segment.visible_width_em > width_em:
            lines.append("")
            line_width_em = 0
        lines[-1] += segment.text
        line_width_em += segment.width_em
    return [line.rstrip(" ") for line in lines]


def _split_segments(paragraph: str, weight: FontWeight, max_width_em: float) -> list[Segment]:
    segments = []
    for segment in _measure_paragraph(paragraph, weight):
        if segment.visible_width_em <= max_width_em:
            segments.append(segment)
        else:
            segments.extend(_measure_segment(character, weight) for character in segment.text)
    return segments


@lru_cache(maxsize=256)
def _measure_paragraph(paragraph: str, weight: FontWeight) -> tuple[Segment, ...]:
    """Cached, because a long caption is wrapped at several widths and sizes before it fits."""
    texts = SEGMENT_PATTERN.findall(BREAKING_WHITESPACE_PATTERN.sub(" ", paragraph))
    return tuple(_measure_segment(text, weight) for text in texts)


@lru_cache(maxsize=4096)
def _measure_segment(text: str, weight: FontWeight) -> Segment:
    return Segment(text, measure_width_em(text, weight), measure_width_em(text.rstrip(" "), weight))
