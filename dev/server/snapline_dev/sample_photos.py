"""The images that the demo data and the fake camera use."""

import os
from functools import cache
from pathlib import Path

from pydantic import BaseModel, TypeAdapter

DEFAULT_DIRECTORY = Path(__file__).parents[2] / "scenes"
IMAGE_SUFFIXES = {".jpg", ".jpeg", ".png"}


class SamplePhoto(BaseModel):
    file: str
    caption: str | None = None
    tags: list[str] = []
    suggested_project: str | None = None

    @property
    def path(self) -> Path:
        return get_sample_directory() / self.file


def get_sample_directory() -> Path:
    return Path(os.environ.get("SAMPLE_PHOTO_DIRECTORY") or DEFAULT_DIRECTORY).resolve()


@cache
def list_sample_photos() -> list[SamplePhoto]:
    """Returns the entries of the directory's manifest.json, or its images without captions when it has none."""
    directory = get_sample_directory()
    manifest_path = directory / "manifest.json"
    if manifest_path.exists():
        return TypeAdapter(list[SamplePhoto]).validate_json(manifest_path.read_bytes())
    return [
        SamplePhoto(file=path.name) for path in sorted(directory.glob("*")) if path.suffix.lower() in IMAGE_SUFFIXES
    ]
