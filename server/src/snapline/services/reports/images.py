"""The images that a PDF embeds: each version's preview, recompressed only when the file would be too large."""

from collections.abc import Callable, Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from io import BytesIO

from PIL import Image

from snapline.adapters.media_storage import MediaStorage
from snapline.models.photo_version import PhotoVersion
from snapline.schemas.photos import Rendition
from snapline.services.photos.renditions import read_rendition

# With the text, the fonts and the logo, a PDF stays under 45 MB.
MAX_TOTAL_IMAGE_BYTES = 42_000_000
# The long edge in pixels and the JPEG quality of each round. The first keeps the size of a preview.
COMPRESSION_LEVELS = [(1280, 50), (900, 45), (640, 35)]
RECOMPRESSION_BATCH_SIZE = 4


def iter_report_images(
    storage: MediaStorage, versions: Sequence[PhotoVersion], on_progress: Callable[[int], None]
) -> Iterator[bytes]:
    """`on_progress` receives the number of images that have been read."""
    images = []
    for version in versions:
        images.append(read_rendition(storage, version, Rendition.PREVIEW))
        on_progress(len(images))
    limit_total_size(images, MAX_TOTAL_IMAGE_BYTES)
    # The PDF copies each image, so the list releases it.
    while images:
        yield images.pop(0)


def limit_total_size(images: list[bytes], max_total_bytes: int) -> None:
    """Recompresses `images` in place, the largest first, until their total is within `max_total_bytes`."""
    with ThreadPoolExecutor(RECOMPRESSION_BATCH_SIZE) as executor:
        for long_edge_px, quality in COMPRESSION_LEVELS:
            recompress_jpeg = partial(_recompress_jpeg, long_edge_px=long_edge_px, quality=quality)
            indices = sorted(range(len(images)), key=lambda index: len(images[index]), reverse=True)
            while indices and sum(map(len, images)) > max_total_bytes:
                batch, indices = indices[:RECOMPRESSION_BATCH_SIZE], indices[RECOMPRESSION_BATCH_SIZE:]
                results = executor.map(recompress_jpeg, [images[index] for index in batch])
                for index, image in zip(batch, results, strict=True):
                    images[index] = image


def resize_logo(logo_png: bytes, max_size_px: tuple[int, int]) -> bytes:
    output = BytesIO()
    with Image.open(BytesIO(logo_png), formats=["PNG"]) as logo:
        logo.thumbnail(max_size_px)
        logo.save(output, "PNG")
    return output.getvalue()


def _recompress_jpeg(content: bytes, long_edge_px: int, quality: int) -> bytes:
    output = BytesIO()
    with Image.open(BytesIO(content), formats=["JPEG"]) as image:
        image.thumbnail((long_edge_px, long_edge_px), Image.Resampling.HAMMING)
        image.save(output, "JPEG", quality=quality)
    return output.getvalue()
