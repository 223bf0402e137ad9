"""Writing a report's PDF: first the photos, then the pages that the typesetter has produced meanwhile."""

from collections.abc import Iterable
from typing import BinaryIO, NamedTuple

from snapline.services.reports.pdf.content import ReportContent
from snapline.services.reports.pdf.file_structure import PdfFileWriter
from snapline.services.reports.pdf.photos import FIRST_PHOTO_OBJECT_NUMBER, serialize_photo
from snapline.services.reports.pdf.typesetter import Typesetter

typesetter = Typesetter()


class PdfSummary(NamedTuple):
    sha256: str
    size_bytes: int
    page_count: int


def write_report_pdf(content: ReportContent, jpegs: Iterable[bytes], output: BinaryIO) -> PdfSummary:
    """`jpegs` has the photo of each of `content.items`."""
    pages_future = typesetter.submit_content(content)
    writer = PdfFileWriter(output)
    object_numbers = range(FIRST_PHOTO_OBJECT_NUMBER, FIRST_PHOTO_OBJECT_NUMBER + len(content.items))
    for object_number, jpeg in zip(object_numbers, jpegs, strict=True):
        writer.write_objects({object_number: serialize_photo(jpeg)})
    pages = pages_future.result()
    writer.write_objects(pages.objects_by_number)
    writer.write_trailer(pages.trailer_dictionary)
    return PdfSummary(writer.compute_sha256(), writer.size_bytes, content.page_count)
