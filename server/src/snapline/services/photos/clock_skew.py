"""Measures how far a phone's clock is from the server's."""

from datetime import datetime

from snapline.schemas.photos import PhotoCreate

MAX_CLOCK_SKEW_SECONDS = 300
# 50 kbit/s.
SLOWEST_UPLOAD_BYTES_PER_SECOND = 6250


def measure_clock_skew_seconds(request: PhotoCreate, received_at: datetime, size_bytes: int) -> int | None:
    """Returns the smallest difference that the request proves, positive when the phone is ahead; None when unknown."""
    # A capture time in the future shows a wrong clock even when the clock was corrected before the upload.
    capture_lead_seconds = (request.captured_at - received_at).total_seconds()
    skew_seconds = None
    if request.sent_at is not None:
        skew_seconds = (request.sent_at - received_at).total_seconds()
        if skew_seconds < 0:
            # The time that the upload took looks like a clock that is behind.
            skew_seconds = min(0, skew_seconds + size_bytes / SLOWEST_UPLOAD_BYTES_PER_SECOND)
    if capture_lead_seconds > abs(skew_seconds or 0):
        skew_seconds = capture_lead_seconds
    return None if skew_seconds is None else round(skew_seconds)


def is_clock_wrong(clock_skew_seconds: int | None) -> bool:
    return abs(clock_skew_seconds or 0) > MAX_CLOCK_SKEW_SECONDS
