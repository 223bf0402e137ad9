from uuid import uuid4

from snapline.models.photo_version import PhotoVersion
from snapline.schemas.photos import Rendition
from snapline.services.photos.renditions import get_rendition_key
from snapline.services.reports.images import IMAGES_PER_BATCH, THREAD_COUNT, iter_report_images, limit_total_size
from tests.support.photos import create_jpeg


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


def test_images_within_the_size_limit_are_unchanged():
    original_images = [create_jpeg(), create_jpeg()]
    images = list(original_images)

    limit_total_size(images, sum(map(len, images)))

    assert images == original_images


def test_only_the_largest_images_are_recompressed_for_a_small_excess():
    small_image = create_jpeg()
    original_images = [small_image, *[create_jpeg((400, 300))] * THREAD_COUNT]
    images = list(original_images)

    limit_total_size(images, sum(map(len, images)) - 1)

    assert [image for image in images if image in original_images] == [small_image]


def test_images_of_pure_noise_are_recompressed_to_their_share_of_the_size_limit():
    images = [create_jpeg((1280, 1280))] * 2

    limit_total_size(images, max_total_bytes=420_000)

    assert sum(map(len, images)) <= 420_000
