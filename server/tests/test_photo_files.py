import pytest
from PIL import ExifTags, Image, ImageCms

from tests.support.members import remove_member
from tests.support.photos import create_jpeg, download_rendition, encode_image, upload_photo
from tests.support.projects import add_member, create_project
from tests.support.responses import get_error

RED = (255, 0, 0)
BLUE = (0, 0, 255)
# For each EXIF orientation, the transposition that turns an upright image into the stored pixels.
STORED_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def create_swapped_profile():
    """Returns an ICC profile whose red and blue primaries are exchanged."""
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    return profile.replace(b"rXYZ", b"####").replace(b"bXYZ", b"rXYZ").replace(b"####", b"bXYZ")


def test_file_is_the_uploaded_bytes(owner, project):
    content = create_jpeg((2560, 1920))
    photo = upload_photo(owner, project, content)

    assert owner.get(f"/photos/{photo['id']}/file").content == content


def test_outsider_cannot_read_the_file(outsider, photo):
    assert get_error(outsider.get(f"/photos/{photo['id']}/file")) == (404, "photo_not_found")


def test_removed_member_cannot_read_the_file_again(app, owner, project, photo):
    viewer = add_member(app, project, "viewer")
    viewer.get(f"/photos/{photo['id']}/file").raise_for_status()

    remove_member(owner, project, viewer)

    assert get_error(viewer.get(f"/photos/{photo['id']}/file")) == (404, "photo_not_found")


def test_file_returns_401_after_logout(owner, photo):
    owner.get(f"/photos/{photo['id']}/file").raise_for_status()

    owner.post("/auth/logout", json={"refreshToken": owner.refresh_token})

    assert get_error(owner.get(f"/photos/{photo['id']}/file")) == (401, "invalid_token")


def test_version_of_another_photo_returns_404(outsider, photo):
    own_photo = upload_photo(outsider, create_project(outsider))

    response = outsider.get(f"/photos/{own_photo['id']}/file", params={"versionId": photo["currentVersionId"]})

    assert get_error(response) == (404, "version_not_found")


def test_file_of_a_named_version_is_privately_cacheable(owner, photo):
    response = owner.get(f"/photos/{photo['id']}/file", params={"versionId": photo["currentVersionId"]})

    assert response.headers["Cache-Control"] == "private, max-age=31536000, immutable"


def test_matching_etag_returns_304(owner, photo):
    etag = owner.get(f"/photos/{photo['id']}/file").headers["ETag"]

    assert owner.get(f"/photos/{photo['id']}/file", headers={"If-None-Match": etag}).status_code == 304


@pytest.mark.parametrize(
    ("size", "rendition", "expected_size"),
    [
        ((2560, 1920), "preview", (1280, 960)),
        ((1920, 2560), "thumbnail", (360, 480)),
        ((300, 200), "preview", (300, 200)),
        ((4000, 1), "thumbnail", (480, 1)),
        ((1, 5000), "preview", (1, 1280)),
        ((1, 1), "thumbnail", (1, 1)),
    ],
)
def test_rendition_is_created_on_demand_at_its_size(owner, project, size, rendition, expected_size):
    photo = upload_photo(owner, project, create_jpeg(size))

    assert download_rendition(owner, photo, rendition).size == expected_size


@pytest.mark.parametrize("orientation", STORED_TRANSPOSITIONS)
def test_rendition_is_upright(owner, project, orientation):
    upright_image = Image.new("RGB", (80, 40), BLUE)
    upright_image.paste(RED, (0, 0, 40, 20))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    content = encode_image(upright_image.transpose(STORED_TRANSPOSITIONS[orientation]), exif=exif)
    photo = upload_photo(owner, project, content)

    thumbnail = download_rendition(owner, photo, "thumbnail")

    assert thumbnail.size == (photo["width"], photo["height"]) == (80, 40)
    assert thumbnail.getpixel((10, 5)) == pytest.approx(RED, abs=8)


def create_rotated_jpeg(size=(80, 40)):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Camera"})
    return encode_image(Image.new("RGB", size), exif=exif, dpi=(72, 72))


def test_resized_rendition_is_upright(owner, project):
    photo = upload_photo(owner, project, create_rotated_jpeg((2000, 1000)))

    assert download_rendition(owner, photo, "preview").size == (640, 1280)


def test_rendition_has_no_exif(owner, project):
    photo = upload_photo(owner, project, create_rotated_jpeg())

    assert dict(download_rendition(owner, photo, "preview").getexif()) == {}


def test_unreadable_exif_is_ignored(owner, project):
    tiff_header = b"MM\x00*"
    photo = upload_photo(owner, project, create_rotated_jpeg().replace(tiff_header, b"????", 1))

    assert download_rendition(owner, photo, "thumbnail").size == (80, 40)


def test_rendition_is_upright_when_another_exif_tag_has_the_wrong_type(owner, project):
    make_tag, rational_tag = (tag.to_bytes(2) for tag in (ExifTags.Base.Make, ExifTags.Base.XResolution))
    photo = upload_photo(owner, project, create_rotated_jpeg().replace(make_tag, rational_tag, 1))

    assert download_rendition(owner, photo, "thumbnail").size == (40, 80)


@pytest.mark.parametrize(
    ("mode", "color", "options", "expected_color"),
    [
        pytest.param("L", 128, {}, (128, 128, 128), id="grayscale"),
        pytest.param("CMYK", (0, 255, 255, 0), {}, RED, id="CMYK"),
        pytest.param("RGB", RED, {"progressive": True}, RED, id="progressive"),
        pytest.param("RGB", RED, {"icc_profile": create_swapped_profile()}, BLUE, id="ICC profile"),
        pytest.param("RGB", RED, {"icc_profile": b"invalid"}, RED, id="invalid ICC profile"),
    ],
)
@pytest.mark.parametrize("size", [(32, 32), (1500, 32)], ids=["original size", "resized"])
def test_rendition_has_the_displayed_color_in_srgb(owner, project, size, mode, color, options, expected_color):
    photo = upload_photo(owner, project, encode_image(Image.new(mode, size, color), **options))

    assert download_rendition(owner, photo, "preview").getpixel((16, 16)) == pytest.approx(expected_color, abs=8)
