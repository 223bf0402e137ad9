from typing import Annotated

from pydantic import Field

from snapline.schemas.base import Schema
from snapline.schemas.fields import EMPTY_AS_NONE, SINGLE_LINE


class CompanyUpdate(Schema):
    name: Annotated[str | None, Field(max_length=80), SINGLE_LINE, EMPTY_AS_NONE] = None
    contact_line: Annotated[str | None, Field(max_length=120), SINGLE_LINE, EMPTY_AS_NONE] = None


class CompanyResponse(Schema):
    name: str | None
    contact_line: str | None
    logo_version: str | None = Field(description="Changes with each upload. Null when there is no logo.")
