"""Converts an uploaded logo to the one format that reports and the app read."""

from io import BytesIO

from PIL import Image, UnidentifiedImageError

from snapline.config.limits import MAX_LOGO_BYTES, MAX_PHOTO_PIXELS
from snapline.services.errors import InvalidInputError, TooLargeError
from snapline.services.image_sizes import shrink_image
from snapline.services.images import apply_orientation, convert_to_srgb

LOGO_FORMATS = ["PNG", "JPEG", "WEBP", "GIF", "BMP"]
MAX_LOGO_SIZE_PX = (1024, 1024)
SAMPLE_VALUES_16_BIT = range(2**16)


def normalize_logo(content: bytes) -> bytes:
    """Returns an upright 8-bit sRGB PNG with an alpha channel and without metadata."""
    if len(content) > MAX_LOGO_BYTES:
        raise TooLargeError("file_too_large", f"logo too large: size_bytes={len(content)}, limit={MAX_LOGO_BYTES}")
    logo = shrink_image(_convert_to_rgba(_decode_image(content)), MAX_LOGO_SIZE_PX, Image.Resampling.LANCZOS)
    logo.info.clear()
    output = BytesIO()
    logo.save(output, "PNG")
    return output.getvalue()


def resize_logo(logo_png: bytes, max_size_px: tuple[int, int]) -> bytes:
    output = BytesIO()
    with Image.open(BytesIO(logo_png), formats=["PNG"]) as logo:
        shrink_image(logo, max_size_px).save(output, "PNG")
    return output.getvalue()


def _decode_image(content: bytes) -> Image.Image:
    try:
        image = Image.open(BytesIO(content), formats=LOGO_FORMATS)
        if image.width * image.height > MAX_PHOTO_PIXELS:
            raise Image.DecompressionBombError
        image.load()
        return apply_orientation(image)
    except Image.DecompressionBombError as error:
        raise TooLargeError("image_too_large", f"logo has too many pixels: limit={MAX_PHOTO_PIXELS}") from error
    except UnidentifiedImageError as error:
        raise InvalidInputError("unsupported_image", f"logo format must be one of {LOGO_FORMATS}") from error
    # Pillow's PNG decoder raises SyntaxError and ValueError for a damaged chunk.
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError("corrupt_image", f"logo is truncated or corrupt: {error}") from error


def _convert_to_rgba(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        image = _reduce_16_bit_grayscale(image)
    if image.mode in {"RGB", "CMYK", "L"} and not image.has_transparency_data:
        return convert_to_srgb(image).convert("RGBA")
    rgba_image = image.convert("RGBA")
    srgb_image = convert_to_srgb(rgba_image.convert("RGB"))
    srgb_image.putalpha(rgba_image.getchannel("A"))
    return srgb_image


def _reduce_16_bit_grayscale(image: Image.Image) -> Image.Image:
    """Image.convert clips 16-bit samples at 255 instead of scaling them."""
    samples = image.convert("I")
    transparent_value = image.info.get("transparency")
    luminance = samples.point([value >> 8 for value in SAMPLE_VALUES_16_BIT], "L")
    alpha = samples.point([0 if value == transparent_value else 255 for value in SAMPLE_VALUES_16_BIT], "L")
    return Image.merge("LA", [luminance, alpha])
