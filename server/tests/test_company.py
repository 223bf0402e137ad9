from uuid import UUID

import pytest
from PIL import ExifTags, Image

from snapline.config.limits import MAX_LOGO_BYTES
from snapline.services.companies import get_branding
from snapline_dev.sample_logo import draw_sample_logo
from tests.support.companies import put_logo, set_company
from tests.support.maintenance import run_jobs_by_name
from tests.support.photos import decode_image, encode_image, list_media_files
from tests.support.projects import add_member
from tests.support.responses import get_error


def convert_logo(user, content):
    put_logo(user, content).raise_for_status()
    return decode_image(user.get("/me/company/logo").content)


def get_branding_name(runtime, project, author):
    with runtime.begin_transaction() as context:
        return get_branding(context, UUID(project["id"]), UUID(author.user_id)).name


def test_company_text_is_saved_as_single_lines(owner):
    set_company(owner, name=" Reyes & Sons ", contactLine="555-0142\nCCB 1234")

    assert owner.get("/me/company").json() == {
        "name": "Reyes & Sons",
        "contactLine": "555-0142 CCB 1234",
        "logoVersion": None,
    }


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "options", "expected_pixel"),
    [
        ("RGBA", (200, 30, 40, 128), "PNG", {}, (200, 30, 40, 128)),
        ("RGB", (200, 30, 40), "PNG", {"transparency": (200, 30, 40)}, (200, 30, 40, 0)),
        ("P", (200, 30, 40), "PNG", {"transparency": b"\x55"}, (200, 30, 40, 85)),
        ("LA", (90, 128), "PNG", {}, (90, 90, 90, 128)),
        ("1", 1, "PNG", {}, (255, 255, 255, 255)),
        ("I;16", 0x5A00, "PNG", {}, (90, 90, 90, 255)),
        ("I;16", 0x5A00, "PNG", {"transparency": 0x5A00}, (90, 90, 90, 0)),
        ("RGBA", (200, 30, 40, 128), "WEBP", {"lossless": True}, (200, 30, 40, 128)),
        ("P", (200, 30, 40), "GIF", {}, (200, 30, 40, 255)),
        ("RGB", (200, 30, 40), "BMP", {}, (200, 30, 40, 255)),
        ("CMYK", (0, 255, 255, 0), "JPEG", {}, (255, 0, 0, 255)),
    ],
)
def test_logo_keeps_its_color_and_transparency(owner, mode, color, image_format, options, expected_pixel):
    content = encode_image(Image.new(mode, (8, 8), color), image_format, **options)

    assert convert_logo(owner, content).getpixel((4, 4)) == expected_pixel


def test_large_rotated_logo_becomes_upright_at_1024_px_without_metadata(owner):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    logo = convert_logo(owner, encode_image(Image.new("RGB", (2048, 1024)), exif=exif))

    assert (logo.size, logo.info) == ((512, 1024), {})


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param(b"", (422, "unsupported_image"), id="empty"),
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", (422, "unsupported_image"), id="svg"),
        pytest.param(draw_sample_logo()[:500], (422, "corrupt_image"), id="truncated"),
        pytest.param(bytes(MAX_LOGO_BYTES + 1), (413, "file_too_large"), id="too_many_bytes"),
        pytest.param(encode_image(Image.new("1", (8000, 8000)), "PNG"), (413, "image_too_large"), id="too_many_pixels"),
    ],
)
def test_unusable_logo_is_refused_with_its_cause(owner, content, expected_error):
    assert get_error(put_logo(owner, content)) == expected_error


def test_replaced_logo_file_is_deleted(runtime, settings, owner):
    logo_versions = [put_logo(owner).json()["logoVersion"] for _ in range(2)]

    run_jobs_by_name(runtime, "delete_media")

    assert [len(list_media_files(settings, version)) for version in logo_versions] == [0, 1]


def test_deleted_logo_returns_404(owner):
    put_logo(owner)

    owner.delete("/me/company/logo")

    assert get_error(owner.get("/me/company/logo")) == (404, "logo_not_found")


@pytest.mark.parametrize(
    ("owner_company", "expected_name"), [("Reyes Builders", "Reyes Builders"), (" ", "Nguyen Tile")]
)
def test_branding_is_the_owners_else_the_authors(app, runtime, owner, project, owner_company, expected_name):
    author = add_member(app, project, "editor")
    set_company(author, name="Nguyen Tile")
    set_company(owner, name=owner_company)

    assert get_branding_name(runtime, project, author) == expected_name
