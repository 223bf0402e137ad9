"""A development route that fills a project with generated photos, for benchmarks.

The photos follow a job through its trades, so that a word can be frequent and yet absent from every recent photo.
They all use the stored file of one real photo, so deleting one of them for good breaks the images of the others.
"""

from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, date, datetime, time, timedelta
from functools import partial
from random import Random
from typing import Any
from uuid import UUID, uuid4

from fastapi import APIRouter, Request
from pydantic import Field
from sqlalchemy import insert, select, text

from snapline.models.membership import Membership, MembershipStatus
from snapline.models.photo import Photo
from snapline.models.photo_version import PhotoVersion
from snapline.routes.dependencies import UserTransaction, get_runtime
from snapline.schemas.base import Schema
from snapline.schemas.permissions import Permission
from snapline.services.access import require_photo_access
from snapline.services.context import Runtime
from snapline.services.projects import update_project_totals

# In the order of the work.
SUBJECTS_BY_TRADE = {
    "sitework": ["Trench dug", "Gravel compacted", "Silt fence repaired"],
    "foundation": ["Footings formed", "Rebar tied, before pour", "Slab poured"],
    "framing": ["2x6 walls up", "Joists hung", "Trusses braced"],
    "roofing": ["Underlayment down", "Flashing lapped", "Shingles on"],
    "plumbing": ["Rough-in, before drywall", "3/4 copper run", "Drain tested"],
    "electrical": ["Boxes set", "Panel wired", "Can lights in"],
    "drywall": ["Board hung", "First coat taped", "Corners sanded"],
    "finishes": ["Trim painted", "Tile grouted", "Cabinets set"],
}
ROOMS = ["kitchen", "bathroom", "bedroom", "hall", "stair", "garage", "lobby", "balcony"]
# The caption of about RARE_CAPTION_COUNT photos, spread over the whole job.
RARE_CAPTION = "Honeycomb to patch"
RARE_CAPTION_COUNT = 20
WORKDAY_START = time(7, tzinfo=UTC)
WORKDAY_LENGTH = timedelta(hours=9)
VERSION_FILE_COLUMNS = ["kind", "remote_key", "sha256", "size_bytes", "width", "height"]
INSERT_BATCH_SIZE = 2500
INSERT_THREAD_COUNT = 4

router = APIRouter(prefix="/dev", include_in_schema=False)


class BulkPhotosRequest(Schema):
    template_photo_id: UUID
    photo_count: int = Field(ge=RARE_CAPTION_COUNT)
    photos_per_day: int = Field(50, ge=1)


@router.post("/bulk-photos", status_code=204)
def create_bulk_photos(body: BulkPhotosRequest, transaction: UserTransaction, request: Request) -> None:
    """The photos go in the template's project, are by its members, and end on the day before the template."""
    with transaction as context:
        template = require_photo_access(context, body.template_photo_id, Permission.CAPTURE).photo
        member_ids = context.session.scalars(
            select(Membership.user_id).filter_by(project_id=template.project_id, status=MembershipStatus.ACTIVE)
        )
        photo_rows = _generate_photo_rows(body, template, list(filter(None, member_ids)))
        file_values = {name: getattr(template.current_version, name) for name in VERSION_FILE_COLUMNS}
        update_project_totals(context, template.project_id, photo_count_delta=body.photo_count, bytes_delta=0)
    # PostgreSQL's time to index the rows dominates, and one connection uses one core.
    batches = [photo_rows[start : start + INSERT_BATCH_SIZE] for start in range(0, len(photo_rows), INSERT_BATCH_SIZE)]
    with ThreadPoolExecutor(INSERT_THREAD_COUNT) as executor:
        list(executor.map(partial(_insert_photos, get_runtime(request), file_values), batches))


@router.post("/vacuum", status_code=204)
def vacuum_database(request: Request) -> None:
    """A production database reaches its size slowly, with autovacuum keeping up."""
    with get_runtime(request).engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.execute(text("VACUUM ANALYZE"))


def _insert_photos(runtime: Runtime, file_values: dict[str, Any], photo_rows: list[dict[str, Any]]) -> None:
    version_rows = [
        {"id": row["id"], "photo_id": row["id"], "created_by": row["uploader_id"], **file_values} for row in photo_rows
    ]
    with runtime.begin_transaction() as context:
        context.session.execute(insert(Photo).execution_options(render_nulls=True), photo_rows)
        context.session.execute(insert(PhotoVersion), version_rows)


def _generate_photo_rows(body: BulkPhotosRequest, template: Photo, member_ids: Sequence[UUID]) -> list[dict[str, Any]]:
    random = Random(0)
    first_date = template.local_date - timedelta(days=1 + (body.photo_count - 1) // body.photos_per_day)
    rows = []
    for index in range(body.photo_count):
        photo_id = uuid4()
        captured_at = _get_capture_time(first_date, index, body.photos_per_day)
        caption, tags = _generate_text(random, progress=index / body.photo_count)
        rows.append(
            {
                "id": photo_id,
                "current_version_id": photo_id,
                "project_id": template.project_id,
                "uploader_id": random.choice(member_ids),
                "captured_at": captured_at,
                "created_at": captured_at,
                "utc_offset_minutes": 0,
                "local_date": captured_at.date(),
                "lat": random.gauss(template.lat or 0, 0.0005),
                "lng": random.gauss(template.lng or 0, 0.0005),
                "accuracy_m": random.uniform(3, 20),
                "heading_deg": random.uniform(0, 360),
                "stamp_text": template.stamp_text,
                "caption": RARE_CAPTION if index % (body.photo_count // RARE_CAPTION_COUNT) == 0 else caption,
                "tags": tags,
                "sha256": template.sha256,
            }
        )
    return rows


def _get_capture_time(first_date: date, photo_index: int, photos_per_day: int) -> datetime:
    day_index, index_in_day = divmod(photo_index, photos_per_day)
    day_start = datetime.combine(first_date + timedelta(days=day_index), WORKDAY_START)
    return day_start + WORKDAY_LENGTH * index_in_day / photos_per_day


def _generate_text(random: Random, progress: float) -> tuple[str | None, list[str]]:
    """`progress` goes from 0 to 1 over the job. Every photo has tags, and half of them have a caption."""
    trade = list(SUBJECTS_BY_TRADE)[int(progress * len(SUBJECTS_BY_TRADE))]
    caption = f"{random.choice(SUBJECTS_BY_TRADE[trade])} in unit {random.randint(1, 40)}"
    return caption if random.random() < 0.5 else None, [trade, random.choice(ROOMS), f"Level {random.randint(1, 5)}"]
