"""Combining the photos and the typeset pages into one file."""

from collections.abc import Callable, Sequence

from pikepdf import Pdf

from snapline.services.reports.pdf.content import ReportContent
from snapline.services.reports.pdf.object_writer import ObjectWriter
from snapline.services.reports.pdf.pages import ITEMS_PER_PAGE, typeset_pages
from snapline.services.reports.pdf.photos import add_photo_resource, create_photo_stream


def write_report_pdf(content: ReportContent, jpegs: Sequence[bytes], write_chunk: Callable[[bytes], object]) -> int:
    """Returns the page count. `jpegs` has the photo of each of `content.items`.

    The photos are nearly all of the file. They come first, so that storage syncs them while the pages are typeset.
    """
    with Pdf.new() as document:
        writer = ObjectWriter(document, write_chunk)
        photos = [create_photo_stream(document, jpeg) for jpeg in jpegs]
        for photo, jpeg in zip(photos, jpegs, strict=True):
            writer.write_stream(photo, jpeg)

        with Pdf.open(typeset_pages(content)) as typeset_document:
            _copy_document(typeset_document, document)
            pages = list(document.pages)
            for index, photo in enumerate(photos):
                add_photo_resource(pages[index // ITEMS_PER_PAGE], index + 1, photo)
            writer.write_remaining_objects()
    return len(pages)


def _copy_document(source: Pdf, target: Pdf) -> None:
    target.pages.extend(source.pages)
    for name in ["/Outlines", "/ViewerPreferences"]:
        target.Root[name] = target.copy_foreign(source.make_indirect(source.Root[name]))
    for name in ["/ID", "/Info"]:
        target.trailer[name] = target.copy_foreign(source.make_indirect(source.trailer[name]))
