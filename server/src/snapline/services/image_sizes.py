"""Fitting an image into a box. Pillow's thumbnail() fails when the short side of a thin image rounds to 0."""

from PIL import Image


def fit_size(size_px: tuple[int, int], max_size_px: tuple[int, int]) -> tuple[int, int]:
    """Keeps the aspect ratio and never enlarges. Each side of the result is at least 1."""
    width, height = size_px
    scale = min(1, max_size_px[0] / width, max_size_px[1] / height)
    return max(1, round(width * scale)), max(1, round(height * scale))


def shrink_image(
    image: Image.Image, max_size_px: tuple[int, int], resampling: Image.Resampling = Image.Resampling.BICUBIC
) -> Image.Image:
    size_px = fit_size(image.size, max_size_px)
    return image if size_px == image.size else image.resize(size_px, resampling, reducing_gap=2)
