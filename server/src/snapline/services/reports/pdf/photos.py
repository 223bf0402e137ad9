"""The photos, which ReportLab's pages refer to only by name."""

from io import BytesIO

from pikepdf import Name, Page, Pdf, Stream
from PIL import Image
from reportlab.pdfgen.canvas import Canvas

from snapline.services.reports.pdf.theme import Box


def draw_photo_reference(canvas: Canvas, number: int, area: Box) -> None:
    """Fills `area` with the image that add_photo_resource later adds for `number`."""
    canvas.saveState()
    canvas.transform(area.width, 0, 0, area.height, area.left, area.bottom)
    canvas.addLiteral(f"{_get_resource_name(number)} Do")
    canvas.restoreState()


def create_photo_stream(document: Pdf, jpeg: bytes) -> Stream:
    """Returns an empty stream whose dictionary describes `jpeg`, an upright RGB JPEG."""
    with Image.open(BytesIO(jpeg), formats=["JPEG"]) as image:
        width_px, height_px = image.size
    return document.make_stream(
        b"",
        Type=Name.XObject,
        Subtype=Name.Image,
        Width=width_px,
        Height=height_px,
        ColorSpace=Name.DeviceRGB,
        BitsPerComponent=8,
        Filter=Name.DCTDecode,
    )


def add_photo_resource(page: Page, number: int, photo: Stream) -> None:
    page.Resources.XObject[_get_resource_name(number)] = photo


def _get_resource_name(number: int) -> str:
    return f"/Photo{number}"
