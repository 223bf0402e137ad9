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

# The long edge in pixels and the JPEG quality of each round. The first keeps the size of a preview.
COMPRESSION_LEVELS = [(1280, 50), (900, 45), (640, 35)]
IMAGES_PER_BATCH = 20
THREAD_COUNT = 4

# It is shared between reports, because glibc keeps a thread's freed pixel buffers and new threads would add to them.
_executor = ThreadPoolExecutor(THREAD_COUNT)


def iter_report_images(
    storage: MediaStorage, versions: Sequence[PhotoVersion], max_total_bytes: int, on_progress: Callable[[int], None]
) -> Iterator[bytes]:
    """Reads one batch at a time, to limit memory. `on_progress` receives the number of images that have been read."""
    total_bytes = 0
    for start_index in range(0, len(versions), IMAGES_PER_BATCH):
        images = _read_previews(storage, versions[start_index : start_index + IMAGES_PER_BATCH])
        image_count = start_index + len(images)
        # A batch can use its share of `max_total_bytes` and what the earlier batches have left unused.
        limit_total_size(images, max_total_bytes * image_count // len(versions) - total_bytes)
        total_bytes += sum(map(len, images))
        on_progress(image_count)
        yield from images


def limit_total_size(images: list[bytes], max_total_bytes: int) -> None:
    """Recompresses `images` in place, the largest first, until their total is within `max_total_bytes`."""
    for long_edge_px, quality in COMPRESSION_LEVELS:
        recompress_jpeg = partial(_recompress_jpeg, long_edge_px=long_edge_px, quality=quality)
        indices = sorted(range(len(images)), key=lambda index: len(images[index]), reverse=True)
        while indices and sum(map(len, images)) > max_total_bytes:
            largest_indices, indices = indices[:THREAD_COUNT], indices[THREAD_COUNT:]
            results = _executor.map(recompress_jpeg, [images[index] for index in largest_indices])
            for index, image in zip(largest_indices, results, strict=True):
                images[index] = image


def _read_previews(storage: MediaStorage, versions: Sequence[PhotoVersion]) -> list[bytes]:
    read_preview = partial(read_rendition, storage, rendition=Rendition.PREVIEW)
    if storage.object_store.is_remote:
        return list(_executor.map(read_preview, versions))
    # With no requests to wait for, threads would only compete for the GIL.
    return list(map(read_preview, versions))


def _recompress_jpeg(content: bytes, long_edge_px: int, quality: int) -> bytes:
    output = BytesIO()
    with Image.open(BytesIO(content), formats=["JPEG"]) as image:
        image.thumbnail((long_edge_px, long_edge_px), Image.Resampling.HAMMING)
        image.save(output, "JPEG", quality=quality)
    return output.getvalue()
