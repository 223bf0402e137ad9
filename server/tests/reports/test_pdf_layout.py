from dataclasses import replace
from io import BytesIO
from itertools import combinations

import pytest
from pikepdf import Pdf
from PIL import Image
from pypdfium2 import PdfDocument, PdfImage

from snapline.models.report import PageSize
from snapline.services.reports.pdf.content import Letterhead
from snapline.services.reports.pdf.document import write_report_pdf
from snapline.services.reports.pdf.pages import SECTION_GAP
from snapline.services.reports.snapshot import PAGE_SIZES_PT
from tests.support.photos import create_jpeg, encode_image
from tests.support.report_content import LANDSCAPE, PORTRAIT, build_item, build_report_content
from tests.support.reports import extract_text, parse_pdf

PRINTABLE_MARGIN_PT = 24
LOGO_PNG = encode_image(Image.new("RGBA", (600, 200), "navy"), "PNG")
LONGEST_DESCRIPTIONS = {
    "prose": ("Rebar is tied at twelve inches on center.\n" + "Chairs are in place. " * 50)[:1000],
    "one word": "W" * 1000,
    "cjk": "基础钢筋" * 250,
    "list": "\n".join(f"- Fix item {index}" for index in range(70)),
    "one character a line": "x\n" * 500,
}


def render_items(items, jpegs=None, page_size=PageSize.LETTER, **fields):
    content = build_report_content(items, page_size_pt=PAGE_SIZES_PT[page_size], **fields)
    jpegs = jpegs or [create_jpeg((round(120 * item.aspect_ratio), 120)) for item in items]
    output = BytesIO()
    write_report_pdf(content, jpegs, output)
    return output.getvalue()


def render_longest_texts(description, size, page_size):
    item = build_item("W" * 120, description, size)
    item = replace(item, metadata_by_label=item.metadata_by_label | {"Photographer": "Wm " * 26})
    letterhead = Letterhead("Wm " * 26, "Wm " * 66, LOGO_PNG, "Wm " * 26, "Wm " * 66)
    return render_items([item, item], title="W" * 120, author_name="W" * 80, letterhead=letterhead, page_size=page_size)


def list_bounds(content):
    """Returns the (left, bottom, right, top) of each photo and each run of text on the first page."""
    page = PdfDocument(content)[0]
    text_page = page.get_textpage()
    photos = [item.get_bounds() for item in page.get_objects(max_depth=1) if isinstance(item, PdfImage)]
    return photos + [text_page.get_rect(index) for index in range(text_page.count_rects())]


def is_overlapping(first, second):
    overlap_width = min(first[2], second[2]) - max(first[0], second[0])
    overlap_height = min(first[3], second[3]) - max(first[1], second[1])
    return overlap_width > 0.5 and overlap_height > 0.5


def remove_separators(text):
    return "".join(text.split()).replace("¶", "")


@pytest.mark.parametrize(("page_size", "expected_size"), [(PageSize.LETTER, (612, 792)), (PageSize.A4, (595, 842))])
def test_page_has_the_chosen_size(page_size, expected_size):
    box = parse_pdf(render_items([build_item()], page_size=page_size)).pages[0].mediabox

    assert (round(box.width), round(box.height)) == expected_size


def test_each_page_has_two_photos():
    pages = parse_pdf(render_items([build_item() for _ in range(5)])).pages

    assert [len(page.images) for page in pages] == [2, 2, 1]


def test_photos_are_embedded_unchanged_and_in_order():
    jpegs = [create_jpeg() for _ in range(3)]

    pages = PdfDocument(render_items([build_item()] * 3, jpegs))

    photos = [item for page in pages for item in page.get_objects(max_depth=1) if isinstance(item, PdfImage)]
    assert [bytes(photo.get_data()) for photo in photos] == jpegs


def test_file_structure_needs_no_repair():
    content = render_longest_texts(LONGEST_DESCRIPTIONS["cjk"], LANDSCAPE, PageSize.A4)

    with Pdf.open(BytesIO(content), attempt_recovery=False) as document:
        assert document.check_pdf_syntax() == []


def test_document_properties_have_the_title_and_the_author():
    metadata = parse_pdf(render_items([build_item()], title="Фундамент (1)")).metadata

    assert (metadata.title, metadata.author) == ("Фундамент (1)", "Maria Reyes")


def test_viewers_show_the_title_instead_of_the_file_name():
    assert parse_pdf(render_items([build_item()])).viewer_preferences["/DisplayDocTitle"].value is True


def test_missing_photo_raises_an_error():
    with pytest.raises(ValueError, match="shorter"):
        render_items([build_item()] * 2, [create_jpeg()])


def test_each_page_has_the_letterhead_and_its_number():
    last_page_text = parse_pdf(render_items([build_item()] * 3)).pages[-1].extract_text()

    assert "Alder Street Residence" in last_page_text
    assert "Page 2 of 2" in last_page_text


def test_each_footer_links_to_the_verification_page():
    pages = parse_pdf(render_items([build_item()] * 3)).pages

    urls = [annotation.get_object()["/A"]["/URI"] for page in pages for annotation in page["/Annots"]]
    assert urls == ["https://snapline.example/verify"] * 2


def test_large_logo_is_reduced_to_print_resolution():
    logo_png = encode_image(Image.new("RGBA", (1024, 1024), "navy"), "PNG")

    page = parse_pdf(render_items([build_item()], logo_png=logo_png)).pages[0]

    assert (240, 240) in [image.image.size for image in page.images]


def test_each_item_has_a_bookmark_to_its_page():
    pdf = parse_pdf(render_items([build_item("Forms"), build_item(""), build_item("Фундамент 基础")]))

    bookmarks = [(entry.title, pdf.get_destination_page_number(entry)) for entry in pdf.outline]
    assert bookmarks == [("1. Forms", 0), ("Photo 2", 0), ("3. Фундамент 基础", 1)]


def test_bookmark_scrolls_to_just_above_its_photo():
    content = render_items([build_item()] * 2)

    photo_tops = [top for *_, top in list_bounds(content)[:2]]
    assert [entry.top - SECTION_GAP for entry in parse_pdf(content).outline] == pytest.approx(photo_tops)


@pytest.mark.parametrize("size", [LANDSCAPE, PORTRAIT, (1200, 100), (100, 1200)])
def test_photo_keeps_its_aspect_ratio(size):
    left, bottom, right, top = list_bounds(render_items([build_item(size=size)]))[0]

    assert (right - left) / (top - bottom) == pytest.approx(size[0] / size[1], rel=0.001)


@pytest.mark.parametrize(
    "text",
    [
        "Łukasz, Nguyễn, ⅝″",
        "Θεμέλιο Фундамент",
        "基础 基礎工事 기초",
        "T&M gap <a quarter inch",
        '<grid B> <img src="logo.png"/> &amp; (\\) {0} %s',
    ],
)
def test_text_is_printed_literally(text):
    assert extract_text(render_items([build_item(text, text)])).count(text) == 2


def test_character_without_a_glyph_is_printed_as_missing():
    assert "Done \ufffd today" in extract_text(render_items([build_item(description="Done 🧱 today")]))


def test_format_character_is_invisible():
    assert "waterproof" in extract_text(render_items([build_item(description="water\u00adproof\u200d")]))


def test_line_breaks_are_kept():
    page = parse_pdf(render_items([build_item(description="North wall\nSouth wall")])).pages[0]

    assert "North wall\nSouth wall" in page.extract_text()


def test_long_list_keeps_its_line_breaks_in_columns():
    page = parse_pdf(render_items([build_item(description=LONGEST_DESCRIPTIONS["list"])])).pages[0]

    assert "- Fix item 68\n- Fix item 69" in page.extract_text()


def test_every_font_is_embedded():
    fonts = parse_pdf(render_items([build_item("基础 ⅝″")])).pages[0]["/Resources"]["/Font"].values()

    assert {"/FontFile2" in font.get_object()["/FontDescriptor"] for font in fonts} == {True}


@pytest.mark.parametrize("description", LONGEST_DESCRIPTIONS.values(), ids=LONGEST_DESCRIPTIONS)
def test_longest_description_is_printed_whole(description):
    text = extract_text(render_longest_texts(description, LANDSCAPE, PageSize.LETTER))

    assert remove_separators(text).count("W" * 120 + remove_separators(description)) == 2


@pytest.mark.parametrize("page_size", PageSize)
@pytest.mark.parametrize("size", [LANDSCAPE, PORTRAIT])
@pytest.mark.parametrize("description", LONGEST_DESCRIPTIONS.values(), ids=LONGEST_DESCRIPTIONS)
class TestLongestTexts:
    def test_nothing_overlaps(self, description, size, page_size):
        bounds = list_bounds(render_longest_texts(description, size, page_size))

        assert [pair for pair in combinations(bounds, 2) if is_overlapping(*pair)] == []

    def test_everything_is_inside_the_printable_area(self, description, size, page_size):
        content = render_longest_texts(description, size, page_size)

        width, height = PdfDocument(content).get_page_size(0)
        margins = [min(left, bottom, width - right, height - top) for left, bottom, right, top in list_bounds(content)]
        assert min(margins) >= PRINTABLE_MARGIN_PT
