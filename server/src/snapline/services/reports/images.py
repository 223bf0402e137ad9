"""The images that a PDF embeds: each version's preview, recompressed only when the file would be too large."""

from collections.abc import Callable, Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from io import BytesIO
from typing import TypeVar

from PIL import Image

from snapline.adapters.media_storage import MediaStorage
from snapline.models.photo_version import PhotoVersion
from snapline.schemas.photos import Rendition
from snapline.services.image_sizes import shrink_image
from snapline.services.photos.renditions import get_rendition_size_bytes, read_rendition

ResultT = TypeVar("ResultT")

# The long edge in pixels and the JPEG quality of each round. The first keeps the size of a preview.
COMPRESSION_LEVELS = [(1280, 50), (900, 45), (640, 35)]
IMAGES_PER_BATCH = 20
CONCURRENT_IMAGE_COUNT = 4

# Reports share these threads. New ones would use more memory, because glibc keeps each thread's freed pixel buffers.
_executor = ThreadPoolExecutor(CONCURRENT_IMAGE_COUNT)


def iter_report_images(
    storage: MediaStorage, versions: Sequence[PhotoVersion], max_total_bytes: int, on_progress: Callable[[int], None]
) -> Iterator[bytes]:
    """Holds one batch at a time, to limit memory. `on_progress` receives the number of images that have been read."""
    remaining_bytes = max_total_bytes
    preview_sizes: list[int] = []
    for start_index in range(0, len(versions), IMAGES_PER_BATCH):
        images = _map_previews(read_rendition, storage, versions[start_index : start_index + IMAGES_PER_BATCH])
        end_index = start_index + len(images)
        equal_share_bytes = remaining_bytes * len(images) // (len(versions) - start_index)
        if sum(map(len, images)) > equal_share_bytes:
            # The batch can also use the bytes that the later previews do not need.
            preview_sizes = preview_sizes or _map_previews(get_rendition_size_bytes, storage, versions)
            limit_total_size(images, max(equal_share_bytes, remaining_bytes - sum(preview_sizes[end_index:])))
        remaining_bytes -= sum(map(len, images))
        on_progress(end_index)
        yield from images


def limit_total_size(images: list[bytes], max_total_bytes: int) -> None:
    """Recompresses `images` in place, the largest first, until their total is within `max_total_bytes`."""
    for long_edge_px, quality in COMPRESSION_LEVELS:
        recompress_jpeg = partial(_recompress_jpeg, long_edge_px=long_edge_px, quality=quality)
        indices = sorted(range(len(images)), key=lambda index: len(images[index]), reverse=True)
        while indices and sum(map(len, images)) > max_total_bytes:
            largest_indices, indices = indices[:CONCURRENT_IMAGE_COUNT], indices[CONCURRENT_IMAGE_COUNT:]
            results = _executor.map(recompress_jpeg, [images[index] for index in largest_indices])
            for index, image in zip(largest_indices, results, strict=True):
                images[index] = image


def _map_previews(
    function: Callable[[MediaStorage, PhotoVersion, Rendition], ResultT],
    storage: MediaStorage,
    versions: Sequence[PhotoVersion],
) -> list[ResultT]:
    if storage.object_store.is_remote:
        return list(_executor.map(lambda version: function(storage, version, Rendition.PREVIEW), versions))
    # With no requests to wait for, threads would only compete for the GIL.
    return [function(storage, version, Rendition.PREVIEW) for version in versions]


def _recompress_jpeg(content: bytes, long_edge_px: int, quality: int) -> bytes:
    output = BytesIO()
    with Image.open(BytesIO(content), formats=["JPEG"]) as image:
        resized_image = shrink_image(image, (long_edge_px, long_edge_px), Image.Resampling.HAMMING)
        resized_image.save(output, "JPEG", quality=quality)
    return output.getvalue()
