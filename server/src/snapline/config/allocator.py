"""Memory allocation in a process that decodes images."""

# Below 32 MB, the largest size to which glibc adjusts its mmap threshold.
MMAP_THRESHOLD_BYTES = 30 * 1024 * 1024


def raise_malloc_thresholds() -> None:
    """Makes glibc reuse the pixel buffers of one image for the next, instead of returning them to the kernel.

    Freeing a large block raises the mmap threshold to its size and the trim threshold to twice that; see "dynamic mmap
    threshold" in mallopt(3). With another C library, it has no effect.
    """
    block = bytes(MMAP_THRESHOLD_BYTES)
    del block
