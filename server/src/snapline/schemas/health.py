from pydantic import Field

from snapline.schemas.base import Schema


class Readiness(Schema):
    is_redis_reachable: bool = Field(description="Uploads and downloads work without Redis; jobs and live events wait.")
    job_delay_seconds: int = Field(description="How long the oldest due job has waited for a worker.")
