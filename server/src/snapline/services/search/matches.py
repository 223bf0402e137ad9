"""Finds the photos that meet criteria, up to a cap, so that the cost does not grow with the project."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import ColumnElement, Uuid, and_, any_, cast, select
from sqlalchemy.dialects.postgresql import ARRAY

from snapline.models.photo import Photo
from snapline.services.context import Context
from snapline.services.photos.filters import build_photo_condition
from snapline.services.search.criteria import Criterion
from snapline.services.search.scope import SearchScope

MAX_COUNTED_PHOTOS = 200


@dataclass(frozen=True)
class Matches:
    photo_count: int
    # Whether more than `photo_count` photos match.
    is_capped: bool
    # True of every match, also of those beyond the cap.
    condition: ColumnElement[bool]


def find_matches(context: Context, scope: SearchScope, criteria: Sequence[Criterion]) -> Matches:
    condition = and_(build_photo_condition(scope.project_ids), *(criterion.condition for criterion in criteria))
    # A materialized CTE is planned without the limit. With it, the planner expects early matches and skips the index.
    matches = select(Photo.id).where(condition).cte().prefix_with("MATERIALIZED")
    photo_ids = context.session.scalars(select(matches.c.id).limit(MAX_COUNTED_PHOTOS + 1)).all()
    if len(photo_ids) > MAX_COUNTED_PHOTOS:
        return Matches(MAX_COUNTED_PHOTOS, is_capped=True, condition=condition)
    return Matches(len(photo_ids), is_capped=False, condition=Photo.id == any_(cast(photo_ids, ARRAY(Uuid))))
