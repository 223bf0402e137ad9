from typing import Self

from pydantic import Field, model_validator

from snapline.schemas.base import Schema
from snapline.schemas.fields import Latitude, Longitude
from snapline.schemas.projects import Address, ProjectName, RadiusM


class ProjectUpdate(Schema):
    """An omitted field keeps its value."""

    name: ProjectName = Field(default_factory=str)
    address: Address = None
    radius_m: RadiusM = Field(default_factory=int)
    center_lat: Latitude | None = None
    center_lng: Longitude | None = None

    @model_validator(mode="after")
    def validate_center(self) -> Self:
        is_one_omitted = len({"center_lat", "center_lng"} & self.model_fields_set) == 1
        if is_one_omitted or (self.center_lat is None) != (self.center_lng is None):
            raise ValueError("centerLat and centerLng must be set or cleared together")
        return self
