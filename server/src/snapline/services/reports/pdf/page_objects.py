"""Turning the typeset pages into PDF objects that are numbered after the photos and refer to them."""

from pikepdf import Dictionary, Object, Pdf, Stream

from snapline.services.reports.pdf.content import ITEMS_PER_PAGE, ReportContent
from snapline.services.reports.pdf.file_structure import serialize_stream
from snapline.services.reports.pdf.navigation import add_bookmarks, add_link_to_each_page
from snapline.services.reports.pdf.pages import TypesetPages
from snapline.services.reports.pdf.photos import get_photo_resource_name
from snapline.services.reports.pdf.typesetter import SerializedPages


def serialize_pages(content: ReportContent, pages: TypesetPages) -> SerializedPages:
    with Pdf.open(pages.pdf_file) as source, Pdf.new() as document:
        # As the first objects that are added to the document, they are numbered from FIRST_PHOTO_OBJECT_NUMBER.
        photo_placeholders = [document.make_indirect(Dictionary()) for _ in content.items]
        _copy_document(source, document)
        _add_photo_resources(document, photo_placeholders)
        add_bookmarks(document, content.items, pages.item_tops)
        add_link_to_each_page(document, content.verify_url, pages.verify_link_area)

        objects_by_number = {pdf_object.objgen[0]: _serialize_object(pdf_object) for pdf_object in document.objects}
        document.trailer.Size = max(objects_by_number) + 1
        for placeholder in photo_placeholders:
            del objects_by_number[placeholder.objgen[0]]
        return SerializedPages(objects_by_number, document.trailer.unparse())


def _copy_document(source: Pdf, destination: Pdf) -> None:
    destination.pages.extend(source.pages)
    destination.trailer.Info = destination.copy_foreign(source.docinfo)
    destination.Root.ViewerPreferences = Dictionary(DisplayDocTitle=True)
    destination.trailer.ID = [bytes(identifier) for identifier in source.trailer.ID]


def _add_photo_resources(document: Pdf, photos: list[Dictionary]) -> None:
    pages = list(document.pages)
    for index, photo in enumerate(photos):
        pages[index // ITEMS_PER_PAGE].obj.Resources.XObject[get_photo_resource_name(index + 1)] = photo


def _serialize_object(pdf_object: Object) -> bytes:
    if isinstance(pdf_object, Stream):
        return serialize_stream(pdf_object.stream_dict.unparse(), pdf_object.read_raw_bytes())
    return pdf_object.unparse(resolved=True)
