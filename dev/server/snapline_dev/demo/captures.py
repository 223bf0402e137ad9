"""Plans the demo photos of a project, and stamps them with the app's own renderer."""

import json
import subprocess
from dataclasses import dataclass
from datetime import datetime, time, timedelta
from pathlib import Path
from random import Random

from snapline.models.membership import Role
from snapline_dev.demo.data import DemoProject, DemoUser
from snapline_dev.sample_photos import SamplePhoto, list_sample_photos

STAMP_SCRIPT = Path(__file__).parents[3] / "scripts" / "stampPhotos.mjs"
SATURDAY = 5


@dataclass(frozen=True)
class DemoCapture:
    project: DemoProject
    author: DemoUser
    sample: SamplePhoto
    captured_at: datetime
    # The sensor fields of POST /photos.
    readings: dict[str, float]


def plan_captures(project: DemoProject, now: datetime) -> list[DemoCapture]:
    """The samples appear roughly in their listed order, which follows the phases of a job."""
    random = Random(project.name)
    all_samples = list_sample_photos()
    samples = [sample for sample in all_samples if sample.suggested_project in project.sample_groups] or all_samples
    authors = [user for user, role in project.members.items() if role != Role.VIEWER]
    window_size = min(6, len(samples))
    days = _list_work_days(project, now)

    captures = []
    for day_index, day_start in enumerate(days):
        first_index = round(day_index / (len(days) - 1) * (len(samples) - window_size))
        photo_count = window_size if day_start == days[-1] else min(window_size, random.choice([2, 3, 3, 5]))
        day_end = min(now, day_start + timedelta(hours=16))
        shift_start = max(day_start, day_end - timedelta(hours=9))
        for sample in random.sample(samples[first_index : first_index + window_size], photo_count):
            captured_at = (shift_start + (day_end - shift_start) * random.random()).astimezone().replace(microsecond=0)
            readings = _generate_readings(project, random)
            captures.append(DemoCapture(project, random.choice(authors), sample, captured_at, readings))
    return captures


def stamp_captures(captures: list[DemoCapture], output_directory: Path) -> list[tuple[Path, str]]:
    """Returns the stamped file and the stamp text of each capture."""
    output_paths = [output_directory / f"{index}.jpg" for index in range(len(captures))]
    requests = [
        {
            "inputPath": str(capture.sample.path),
            "outputPath": str(output_path),
            "stamp": {"capturedAt": capture.captured_at.isoformat(), "projectName": capture.project.name}
            | capture.readings,
        }
        for capture, output_path in zip(captures, output_paths, strict=True)
    ]
    output = subprocess.check_output(["node", STAMP_SCRIPT], input=json.dumps(requests).encode())
    return list(zip(output_paths, json.loads(output), strict=True))


def _list_work_days(project: DemoProject, now: datetime) -> list[datetime]:
    """Returns local midnight of each weekday in the project's period, and of the period's last day."""
    today = now.astimezone().date()
    dates = [today - timedelta(days=count) for count in range(project.start_days_ago, project.end_days_ago - 1, -1)]
    work_dates = [day for day in dates if day.weekday() < SATURDAY or day == dates[-1]]
    return [datetime.combine(day, time()).astimezone() for day in work_dates]


def _generate_readings(project: DemoProject, random: Random) -> dict[str, float]:
    readings = {"headingDeg": float(random.randrange(360))}
    has_position = random.random() < 0.95
    if has_position:
        readings |= {
            "lat": round(project.center_lat + random.gauss(0, 0.0009), 6),
            "lng": round(project.center_lng + random.gauss(0, 0.0013), 6),
            "accuracyM": random.randint(3, 12),
            "altitudeM": project.altitude_m + random.randint(-1, 4),
        }
    return readings
