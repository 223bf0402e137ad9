from snapline.services.reports.images import RECOMPRESSION_BATCH_SIZE, limit_total_size
from tests.support.photos import create_jpeg


def test_images_within_the_size_limit_are_unchanged():
    original_images = [create_jpeg(), create_jpeg()]
    images = list(original_images)

    limit_total_size(images, sum(map(len, images)))

    assert images == original_images


def test_only_the_largest_images_are_recompressed_for_a_small_excess():
    small_image = create_jpeg()
    original_images = [small_image, *[create_jpeg((400, 300))] * RECOMPRESSION_BATCH_SIZE]
    images = list(original_images)

    limit_total_size(images, sum(map(len, images)) - 1)

    assert [image for image in images if image in original_images] == [small_image]


def test_images_of_pure_noise_are_recompressed_to_their_share_of_the_size_limit():
    images = [create_jpeg((1280, 1280))] * 2

    limit_total_size(images, max_total_bytes=420_000)

    assert sum(map(len, images)) <= 420_000
