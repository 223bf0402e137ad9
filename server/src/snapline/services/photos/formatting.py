"""A photo's metadata as text for reports and public pages. The values are rounded as in the stamp."""

import math
from datetime import UTC, date, datetime

from snapline.models.photo import Photo
from snapline.services.photos.clock_skew import is_clock_wrong

COMPASS_POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"]


def format_photo_metadata(photo: Photo) -> dict[str, str]:
    """Returns the values by label. A heading or an elevation that the phone did not report is omitted."""
    values_by_label = {
        "Taken": format_timestamp(photo.local_captured_at),
        "Location": _format_position(photo),
        "Heading": None if photo.heading_deg is None else _format_heading(photo.heading_deg),
        "Elevation": None if photo.altitude_m is None else f"{_round_half_up(photo.altitude_m)} m",
        "Taken by": photo.uploader.display_name,
        "Note": _format_warnings(photo),
    }
    return {label: value for label, value in values_by_label.items() if value}


def format_timestamp(timestamp: datetime) -> str:
    """Returns "2027-01-08 09:41 -08:00"."""
    text = timestamp.isoformat(sep=" ", timespec="minutes")
    return f"{text[:16]} {text[16:]}"


def format_date(day: date) -> str:
    return f"{day.day} {day:%B %Y}"


def format_date_range(first_day: date, last_day: date) -> str:
    if first_day == last_day:
        return format_date(last_day)
    if first_day.year == last_day.year:
        return f"{first_day.day} {first_day:%B} – {format_date(last_day)}"
    return f"{format_date(first_day)} – {format_date(last_day)}"


def _format_position(photo: Photo) -> str:
    if photo.lat is None:
        return "Unavailable"
    coordinates = f"{photo.lat:.5f}, {photo.lng:.5f}"
    return coordinates if photo.accuracy_m is None else f"{coordinates} (±{math.ceil(photo.accuracy_m)} m)"


def _format_warnings(photo: Photo) -> str:
    warnings = []
    if is_clock_wrong(photo.clock_skew_seconds):
        warnings.append(f"The phone’s clock was wrong. Received {format_timestamp(photo.created_at.astimezone(UTC))}.")
    if photo.is_location_mocked:
        warnings.append("The position came from a mock location app.")
    return " ".join(warnings)


def _format_heading(heading_deg: float) -> str:
    degrees = _round_half_up(heading_deg) % 360
    return f"{degrees}° {COMPASS_POINTS[_round_half_up(degrees / 45) % len(COMPASS_POINTS)]}"


def _round_half_up(value: float) -> int:
    return math.floor(value + 0.5)
