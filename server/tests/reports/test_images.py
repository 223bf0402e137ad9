from threading import Barrier
from uuid import uuid4

from snapline.models.photo_version import PhotoVersion
from snapline.schemas.photos import Rendition
from snapline.services.photos.renditions import get_rendition_key
from snapline.services.reports.images import (
    CONCURRENT_IMAGE_COUNT,
    IMAGES_PER_BATCH,
    iter_report_images,
    limit_total_size,
)
from tests.support.photos import create_jpeg

ENCRYPTION_OVERHEAD_BYTES = 56


def read_report_images(runtime, previews, max_total_bytes):
    storage = runtime.adapters.media_storage
    versions = [PhotoVersion(remote_key=f"versions/ab/{uuid4()}") for _ in previews]
    for version, preview in zip(versions, previews, strict=True):
        storage.write_bytes(get_rendition_key(version, Rendition.PREVIEW), preview)
    return list(iter_report_images(storage, versions, max_total_bytes, on_progress=lambda _count: None))


def test_total_of_all_batches_is_within_the_size_limit(runtime):
    previews = [create_jpeg() for _ in range(2 * IMAGES_PER_BATCH + 1)]
    max_total_bytes = sum(map(len, previews)) * 9 // 10

    images = read_report_images(runtime, previews, max_total_bytes)

    assert len(images) == len(previews)
    assert sum(map(len, images)) <= max_total_bytes


def test_batch_can_use_the_bytes_that_earlier_batches_left(runtime):
    previews = [*[create_jpeg() for _ in range(IMAGES_PER_BATCH)], create_jpeg((400, 300))]

    assert read_report_images(runtime, previews, sum(map(len, previews))) == previews


def test_batch_can_use_the_bytes_that_later_batches_do_not_need(runtime):
    previews = [create_jpeg((400, 300)), *[create_jpeg() for _ in range(2 * IMAGES_PER_BATCH)]]
    max_total_bytes = sum(len(preview) + ENCRYPTION_OVERHEAD_BYTES for preview in previews)

    assert read_report_images(runtime, previews, max_total_bytes) == previews


def test_batch_keeps_its_equal_share_when_later_previews_are_larger(runtime):
    previews = [create_jpeg()] * IMAGES_PER_BATCH + [create_jpeg((80, 60))] * IMAGES_PER_BATCH
    first_batch_bytes = len(previews[0]) * IMAGES_PER_BATCH

    images = read_report_images(runtime, previews, max_total_bytes=2 * (first_batch_bytes - 1))

    assert images.count(previews[0]) == IMAGES_PER_BATCH - CONCURRENT_IMAGE_COUNT


def test_previews_in_a_remote_store_are_read_concurrently(runtime, monkeypatch):
    storage = runtime.adapters.media_storage
    read_bytes = storage.read_bytes
    barrier = Barrier(CONCURRENT_IMAGE_COUNT, timeout=30)

    def read_after_barrier(key):
        barrier.wait()
        return read_bytes(key)

    monkeypatch.setattr(storage, "read_bytes", read_after_barrier)
    monkeypatch.setattr(storage.object_store, "is_remote", True)
    previews = [create_jpeg() for _ in range(CONCURRENT_IMAGE_COUNT)]

    assert read_report_images(runtime, previews, sum(map(len, previews))) == previews


def test_images_within_the_size_limit_are_unchanged():
    original_images = [create_jpeg(), create_jpeg()]
    images = list(original_images)

    limit_total_size(images, sum(map(len, images)))

    assert images == original_images


def test_only_the_largest_images_are_recompressed_for_a_small_excess():
    small_image = create_jpeg()
    original_images = [small_image, *[create_jpeg((400, 300))] * CONCURRENT_IMAGE_COUNT]
    images = list(original_images)

    limit_total_size(images, sum(map(len, images)) - 1)

    assert [image for image in images if image in original_images] == [small_image]


def test_images_of_pure_noise_are_recompressed_to_their_share_of_the_size_limit():
    images = [create_jpeg((1280, 1280))] * 2

    limit_total_size(images, max_total_bytes=420_000)

    assert sum(map(len, images)) <= 420_000
