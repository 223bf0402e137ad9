"""The photos as PDF objects. They are written before the pages exist, so their object numbers are fixed."""

from io import BytesIO

from PIL import Image

from snapline.services.reports.pdf.file_structure import serialize_stream

# Objects 1 and 2 are the catalog and the page tree.
FIRST_PHOTO_OBJECT_NUMBER = 3


def get_photo_resource_name(number: int) -> str:
    """Returns the name by which a page draws the photo of item `number`."""
    return f"/Photo{number}"


def serialize_photo(jpeg: bytes) -> bytes:
    """`jpeg` is an upright RGB JPEG. It is embedded without decoding."""
    with Image.open(BytesIO(jpeg), formats=["JPEG"]) as image:
        width_px, height_px = image.size
    dictionary = (
        f"<< /Type /XObject /Subtype /Image /Width {width_px} /Height {height_px} /ColorSpace /DeviceRGB"
        f" /BitsPerComponent 8 /Filter /DCTDecode /Length {len(jpeg)} >>"
    )
    return serialize_stream(dictionary.encode(), jpeg)
