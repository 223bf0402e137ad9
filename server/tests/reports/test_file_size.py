import random

import pytest
from PIL import Image

from snapline.services.reports import images
from snapline.services.reports.pdf import file_size
from snapline.services.reports.pdf.document import typesetter
from snapline.services.reports.pdf.file_size import MAX_PDF_BYTES, compute_photo_budget_bytes
from tests.support.photos import create_jpeg, encode_image, upload_photo
from tests.support.report_content import build_item, build_report_content
from tests.support.reports import generate_report

ALPHABETS = {
    "Cyrillic": range(0x0410, 0x0450),
    "2,000 Chinese characters": range(0x4E00, 0x9C20, 10),
    "all Chinese characters": range(0x4E00, 0x9FA6),
}


def measure_pages_bytes(content):
    return sum(map(len, typesetter.submit_content(content).result().objects_by_number.values()))


@pytest.mark.parametrize("code_points", ALPHABETS.values(), ids=ALPHABETS)
def test_photo_budget_leaves_space_for_text_that_compresses_poorly(code_points):
    generator = random.Random(0)
    descriptions = ["".join(map(chr, generator.choices(code_points, k=1000))) for _ in range(200)]
    logo_png = encode_image(Image.frombytes("RGBA", (660, 240), generator.randbytes(660 * 240 * 4)), "PNG")
    content = build_report_content([build_item(description=description) for description in descriptions], logo_png)

    assert measure_pages_bytes(content) + compute_photo_budget_bytes(content) < MAX_PDF_BYTES


def test_pdf_of_several_batches_of_large_photos_is_within_the_size_limit(owner, project, monkeypatch):
    monkeypatch.setattr(file_size, "MAX_PDF_BYTES", 2_000_000)
    monkeypatch.setattr(images, "IMAGES_PER_BATCH", 1)
    photos = [upload_photo(owner, project, create_jpeg((1280, 1280))) for _ in range(3)]

    assert generate_report(owner, project, photos)["pdf"]["sizeBytes"] < 2_000_000
