"""One item in its half of a page: the photo on the left, its caption on the right and its hashes below."""

from dataclasses import dataclass, replace

from reportlab.pdfgen.canvas import Canvas

from snapline.services.reports.pdf.caption import Caption, build_caption, draw_caption, fit_caption
from snapline.services.reports.pdf.content import ItemContent
from snapline.services.reports.pdf.metadata_table import MetadataTable, build_metadata_table, draw_metadata_table
from snapline.services.reports.pdf.photos import get_photo_resource_name
from snapline.services.reports.pdf.text import TextBlock, draw_text
from snapline.services.reports.pdf.theme import HASH_STYLE, Box

GUTTER = 16
METADATA_GAP = 8
HASH_GAP = 5
MIN_METADATA_WIDTH = 180
# The photo's share of the slot's width. A long caption takes the first of the compact ratios at which it fits.
STANDARD_PHOTO_RATIO = 0.635
COMPACT_PHOTO_RATIOS = [0.56, 0.49, 0.42]


@dataclass(frozen=True)
class ItemLayout:
    photo: Box
    caption: Caption
    caption_left: float
    metadata: MetadataTable
    metadata_left: float
    metadata_top: float

    @property
    def bottom(self) -> float:
        return min(self.metadata_top - self.metadata.height, self.photo.top - self.caption.height)


def draw_item(canvas: Canvas, item: ItemContent, number: int, slot: Box) -> None:
    hashes = TextBlock([f"{label}  {sha256}" for label, sha256 in item.hashes_by_label.items()], HASH_STYLE)
    body = replace(slot, height=slot.height - HASH_GAP - hashes.height)
    layout = _build_standard_layout(item, body) or _build_compact_layout(item, body)

    _draw_photo(canvas, number, layout.photo)
    draw_caption(canvas, layout.caption, number, layout.caption_left, slot.top)
    draw_metadata_table(canvas, layout.metadata, layout.metadata_left, layout.metadata_top)
    draw_text(canvas, hashes, slot.left, layout.bottom - HASH_GAP)


def _draw_photo(canvas: Canvas, number: int, area: Box) -> None:
    """Fills `area` with an image resource that serialize_pages adds to the page."""
    canvas.saveState()
    canvas.transform(area.width, 0, 0, area.height, area.left, area.bottom)
    canvas.addLiteral(f"{get_photo_resource_name(number)} Do")
    canvas.restoreState()


def _build_standard_layout(item: ItemContent, body: Box) -> ItemLayout | None:
    """The largest photo, with the metadata below the caption. Returns None when the caption is too long for that."""
    photo = _fit_photo(item, replace(body, width=body.width * STANDARD_PHOTO_RATIO))
    caption_left = photo.right + GUTTER
    caption = build_caption(item.title, item.description, body.right - caption_left)
    metadata = build_metadata_table(item.metadata_by_label, body.right - caption_left)
    text_height = caption.height + METADATA_GAP + metadata.height
    if text_height > body.height:
        return None
    metadata_top = body.top - max(photo.height, text_height) + metadata.height
    return ItemLayout(photo, caption, caption_left, metadata, caption_left, metadata_top)


def _build_compact_layout(item: ItemContent, body: Box) -> ItemLayout:
    """A smaller photo with the metadata below it, which leaves the whole right column to the caption."""
    for photo_ratio in COMPACT_PHOTO_RATIOS:
        narrow_metadata = build_metadata_table(item.metadata_by_label, MIN_METADATA_WIDTH)
        photo_area_height = body.height - METADATA_GAP - narrow_metadata.height
        photo = _fit_photo(item, replace(body, width=body.width * photo_ratio, height=photo_area_height))
        metadata = build_metadata_table(item.metadata_by_label, max(photo.width, MIN_METADATA_WIDTH))
        caption_left = body.left + metadata.width + GUTTER
        if build_caption(item.title, item.description, body.right - caption_left).height <= body.height:
            break
    caption = fit_caption(item.title, item.description, body.right - caption_left, body.height)
    return ItemLayout(photo, caption, caption_left, metadata, body.left, photo.bottom - METADATA_GAP)


def _fit_photo(item: ItemContent, area: Box) -> Box:
    width = min(area.width, area.height * item.aspect_ratio)
    return replace(area, width=width, height=width / item.aspect_ratio)
