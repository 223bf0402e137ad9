"""JPEG validation and resizing."""

import struct
from collections.abc import Iterator
from contextlib import contextmanager
from functools import lru_cache
from io import BytesIO

import pic_scale
from PIL import ExifTags, Image, ImageCms, UnidentifiedImageError

from snapline.config.limits import MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS
from snapline.schemas.photos import Rendition
from snapline.services.errors import InvalidInputError, TooLargeError
from snapline.services.image_sizes import fit_size

PREVIEW_LONG_EDGE_PX = 1280
THUMBNAIL_LONG_EDGE_PX = 480
RENDITION_JPEG_QUALITY = 80
TRANSPOSED_ORIENTATIONS = {5, 6, 7, 8}
TRANSPOSITIONS_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


def validate_jpeg(content: bytes) -> tuple[int, int]:
    """Returns the upright width and height of a complete JPEG that is within the limits; raises otherwise."""
    if len(content) > MAX_PHOTO_BYTES:
        raise TooLargeError("file_too_large", f"file too large: size_bytes={len(content)}, limit={MAX_PHOTO_BYTES}")
    with _open_jpeg(content) as image:
        width, height = image.size
        if width * height > MAX_PHOTO_PIXELS:
            raise Image.DecompressionBombError
        # Decoding at one eighth of the size still reads all of the compressed data.
        image.draft("L", (1, 1))
        image.load()
        orientation = _read_orientation(image)
    return (height, width) if orientation in TRANSPOSED_ORIENTATIONS else (width, height)


def render_renditions(content: bytes) -> dict[Rendition, bytes]:
    """Returns upright sRGB JPEGs without metadata. An image is never enlarged."""
    with _open_jpeg(content) as image:
        preview_size = fit_size(image.size, (PREVIEW_LONG_EDGE_PX, PREVIEW_LONG_EDGE_PX))
        image.draft(None, preview_size)
        image.load()
    preview = convert_to_srgb(apply_orientation(_resize_image(image, preview_size)))
    thumbnail = _resize_image(preview, fit_size(preview.size, (THUMBNAIL_LONG_EDGE_PX, THUMBNAIL_LONG_EDGE_PX)))
    return {Rendition.PREVIEW: _encode_jpeg(preview), Rendition.THUMBNAIL: _encode_jpeg(thumbnail)}


def apply_orientation(image: Image.Image) -> Image.Image:
    """Returns `image` upright. ImageOps.exif_transpose also rewrites the EXIF, which fails on any malformed tag."""
    transposition = TRANSPOSITIONS_BY_ORIENTATION.get(_read_orientation(image))
    return image if transposition is None else image.transpose(transposition)


@contextmanager
def _open_jpeg(content: bytes) -> Iterator[Image.Image]:
    """Converts Pillow's errors. Most of them are OSErrors, which a caller would take for a storage outage."""
    try:
        with Image.open(BytesIO(content), formats=["JPEG"]) as image:
            yield image
    except Image.DecompressionBombError as error:
        raise TooLargeError("image_too_large", f"image has too many pixels: limit={MAX_PHOTO_PIXELS}") from error
    except UnidentifiedImageError as error:
        raise InvalidInputError("unsupported_image", "file is not a JPEG image") from error
    except OSError as error:
        raise InvalidInputError("corrupt_image", f"JPEG is truncated or corrupt: {error}") from error


def _read_orientation(image: Image.Image) -> int:
    """Returns 1 (upright) when the EXIF is unreadable, as image viewers do."""
    try:
        orientation: int = image.getexif().get(ExifTags.Base.Orientation, 1)
    except (IndexError, SyntaxError, struct.error):
        return 1
    return orientation


def _resize_image(image: Image.Image, size: tuple[int, int]) -> Image.Image:
    """pic-scale uses SIMD instructions, which Pillow does not. It does not support CMYK."""
    if image.size == size:
        return image
    if image.mode == "CMYK":
        return image.resize(size, Image.Resampling.BICUBIC)
    resized_image: Image.Image = pic_scale.resize(image, size, pic_scale.Resampling.CATMULL_ROM)
    # It holds the EXIF and the ICC profile.
    resized_image.info = image.info
    return resized_image


def convert_to_srgb(image: Image.Image) -> Image.Image:
    icc_profile = image.info.get("icc_profile")
    transform = _build_srgb_transform(icc_profile, image.mode) if icc_profile else None
    if transform:
        return transform.apply(image)
    return image if image.mode == "RGB" else image.convert("RGB")


@lru_cache(maxsize=8)
def _build_srgb_transform(icc_profile: bytes, mode: str) -> ImageCms.ImageCmsTransform | None:
    """Returns None for an sRGB profile, and for an invalid one, which image viewers also ignore."""
    try:
        profile = ImageCms.ImageCmsProfile(BytesIO(icc_profile))
        if ImageCms.getProfileDescription(profile).strip() in {"sRGB", "sRGB IEC61966-2.1"}:
            return None
        # NOCACHE makes the transform safe to share between threads.
        return ImageCms.buildTransform(
            profile, ImageCms.createProfile("sRGB"), mode, "RGB", flags=ImageCms.Flags.NOCACHE
        )
    except (OSError, ImageCms.PyCMSError):
        return None


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=RENDITION_JPEG_QUALITY, comment=b"")
    return output.getvalue()
