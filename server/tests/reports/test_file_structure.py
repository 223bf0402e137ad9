from io import BytesIO

import pytest

from snapline.services.reports.pdf.file_structure import PdfFileWriter


def test_duplicate_object_number_raises_an_error():
    writer = PdfFileWriter(BytesIO())
    writer.write_objects({1: b"null"})

    with pytest.raises(ValueError, match="object_number=1"):
        writer.write_objects({1: b"null"})


def test_gap_in_the_object_numbers_raises_an_error():
    writer = PdfFileWriter(BytesIO())
    writer.write_objects({1: b"null", 3: b"null"})

    with pytest.raises(KeyError):
        writer.write_trailer(b"<< >>")
