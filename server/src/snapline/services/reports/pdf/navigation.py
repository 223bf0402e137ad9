"""The bookmarks and the footer's link. pikepdf adds them in a quarter of the time that ReportLab takes."""

from pikepdf import Array, Dictionary, Name, OutlineItem, Pdf

from snapline.services.reports.pdf.content import ITEMS_PER_PAGE, ItemContent
from snapline.services.reports.pdf.theme import Box


def add_bookmarks(document: Pdf, items: list[ItemContent], item_tops: list[float]) -> None:
    pages = list(document.pages)
    with document.open_outline() as outline:
        for index, (item, top) in enumerate(zip(items, item_tops, strict=True)):
            title = f"{index + 1}. {item.title}" if item.title else f"Photo {index + 1}"
            outline.root.append(OutlineItem(title, Array([pages[index // ITEMS_PER_PAGE].obj, Name.FitH, top])))


def add_link_to_each_page(document: Pdf, url: str, area: Box) -> None:
    link = Dictionary(
        Type=Name.Annot,
        Subtype=Name.Link,
        Rect=[area.left, area.bottom, area.right, area.top],
        Border=[0, 0, 0],
        A=Dictionary(S=Name.URI, URI=url),
    )
    for page in document.pages:
        # An annotation can belong to only one page.
        page.obj.Annots = [document.make_indirect(link.copy())]
