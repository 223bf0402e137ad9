"""Logos whose short side rounds to 0 pixels at one of the sizes to which they are reduced."""

import pytest
from PIL import Image

from tests.support.companies import put_logo
from tests.support.photos import encode_image
from tests.support.reports import download_pdf, generate_report, parse_pdf


@pytest.fixture(params=[(5000, 1), (1, 3000), (1024, 4)], ids=str, autouse=True)
def upload_thin_logo(request, owner):
    put_logo(owner, encode_image(Image.new("RGBA", request.param, "navy"), "PNG")).raise_for_status()


def test_report_builder_shows_the_logo(owner, project):
    branding = owner.get(f"/projects/{project['id']}/report-branding").json()

    assert branding["logoDataUri"].startswith("data:image/png")


def test_pdf_has_the_logo_and_the_photo(owner, project, photo):
    report = generate_report(owner, project, [photo])

    assert len(parse_pdf(download_pdf(owner, report)).pages[0].images) == 2
