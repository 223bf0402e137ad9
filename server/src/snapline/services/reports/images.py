"""The images that a PDF embeds: each version's preview, recompressed only when the file would be too large."""

from collections.abc import Callable, Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from io import BytesIO

from PIL import Image

from snapline.adapters.media_storage import MediaStorage
from snapline.models.photo_version import PhotoVersion
from snapline.schemas.photos import Rendition
from snapline.services.image_sizes import shrink_image
from snapline.services.photos.renditions import read_rendition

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
    image_count = 0
    for images in _iter_preview_batches(storage, versions):
        equal_share_bytes = remaining_bytes * len(images) // (len(versions) - image_count)
        image_count += len(images)
        if sum(map(len, images)) > equal_share_bytes:
            # The batch can also use what the later previews do not need. No row has their sizes, so all are read.
            preview_sizes = preview_sizes or _read_preview_sizes(storage, versions)
            limit_total_size(images, max(equal_share_bytes, remaining_bytes - sum(preview_sizes[image_count:])))
        remaining_bytes -= sum(map(len, images))
        on_progress(image_count)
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


def _iter_preview_batches(storage: MediaStorage, versions: Sequence[PhotoVersion]) -> Iterator[list[bytes]]:
    read_preview = partial(read_rendition, storage, rendition=Rendition.PREVIEW)
    for start_index in range(0, len(versions), IMAGES_PER_BATCH):
        batch = versions[start_index : start_index + IMAGES_PER_BATCH]
        if storage.object_store.is_remote:
            yield list(_executor.map(read_preview, batch))
        else:
            # With no requests to wait for, threads would only compete for the GIL.
            yield list(map(read_preview, batch))


def _read_preview_sizes(storage: MediaStorage, versions: Sequence[PhotoVersion]) -> list[int]:
    return [len(image) for images in _iter_preview_batches(storage, versions) for image in images]


def _recompress_jpeg(content: bytes, long_edge_px: int, quality: int) -> bytes:
    output = BytesIO()
    with Image.open(BytesIO(content), formats=["JPEG"]) as image:
        resized_image = shrink_image(image, (long_edge_px, long_edge_px), Image.Resampling.HAMMING)
        resized_image.save(output, "JPEG", quality=quality)
    return output.getvalue()
