"""Embedding the photos with pikepdf. ReportLab would hold three copies of each one in memory while it writes."""

from io import BytesIO

from pikepdf import Name, Page, Pdf
from PIL import Image
from reportlab.pdfgen.canvas import Canvas

from snapline.services.reports.pdf.theme import Box


def draw_photo_reference(canvas: Canvas, number: int, area: Box) -> None:
    """Fills `area` with the image that embed_photo later adds for `number`."""
    canvas.saveState()
    canvas.transform(area.width, 0, 0, area.height, area.left, area.bottom)
    canvas.addLiteral(f"{_get_resource_name(number)} Do")
    canvas.restoreState()


def embed_photo(document: Pdf, page: Page, number: int, jpeg: bytes) -> None:
    """`jpeg` is an upright RGB JPEG. It is embedded without decoding."""
    with Image.open(BytesIO(jpeg), formats=["JPEG"]) as image:
        width_px, height_px = image.size
    stream = document.make_stream(
        jpeg,
        Type=Name.XObject,
        Subtype=Name.Image,
        Width=width_px,
        Height=height_px,
        ColorSpace=Name.DeviceRGB,
        BitsPerComponent=8,
        Filter=Name.DCTDecode,
    )
    page.add_resource(stream, Name.XObject, Name(_get_resource_name(number)))


def _get_resource_name(number: int) -> str:
    return f"/Photo{number}"
