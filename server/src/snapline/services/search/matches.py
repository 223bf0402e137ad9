"""Finds the photos that meet criteria, at a cost that does not grow with the project."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Subquery, Uuid, and_, any_, cast, intersect, select, true, tuple_
from sqlalchemy.dialects.postgresql import ARRAY

from snapline.models.photo import Photo
from snapline.models.project_term import ANY_PHOTO_TERM, project_terms
from snapline.schemas.photos import PhotoListQuery
from snapline.services.context import Context
from snapline.services.photos.cursors import decode_cursor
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
    condition = _build_condition(scope, criteria)
    # A materialized CTE is planned without the limit. With it, the planner expects early matches and skips the index.
    matches = select(Photo.id).where(condition).cte().prefix_with("MATERIALIZED")
    photo_ids = context.session.scalars(select(matches.c.id).limit(MAX_COUNTED_PHOTOS + 1)).all()
    if len(photo_ids) > MAX_COUNTED_PHOTOS:
        return Matches(MAX_COUNTED_PHOTOS, is_capped=True, condition=condition)
    return Matches(len(photo_ids), is_capped=False, condition=_build_id_condition(photo_ids))


def find_page_matches(
    context: Context, scope: SearchScope, criteria: Sequence[Criterion], query: PhotoListQuery
) -> ColumnElement[bool]:
    """Returns a condition that is true of the matches on the page of `query`, and of the one after them.

    It reads one week of one project at a time, newest first. A single scan in gallery order would read every later
    photo to reach a word of the first months, and across projects would have no index to follow.
    """
    weeks = _select_candidate_weeks(scope, criteria)
    week_matches = (
        select(Photo.id, Photo.captured_at)
        .where(
            _build_condition(scope, criteria),
            Photo.project_id == weeks.c.project_id,
            Photo.captured_at >= weeks.c.week_start,
            Photo.captured_at < weeks.c.week_start + timedelta(weeks=1),
            tuple_(Photo.captured_at, Photo.id) < decode_cursor(query.cursor) if query.cursor else true(),
        )
        .order_by(Photo.captured_at.desc(), Photo.id.desc())
        .limit(query.limit + 1)
        .lateral()
    )
    statement = (
        select(week_matches.c.id)
        .select_from(weeks.join(week_matches, true()))
        .order_by(weeks.c.week_start.desc(), week_matches.c.captured_at.desc(), week_matches.c.id.desc())
        .limit(query.limit + 1)
    )
    return _build_id_condition(context.session.scalars(statement).all())


def _select_candidate_weeks(scope: SearchScope, criteria: Sequence[Criterion]) -> Subquery:
    weeks = select(project_terms.c.project_id, project_terms.c.week_start).distinct()
    weeks = weeks.where(project_terms.c.project_id.in_(scope.project_ids))
    conditions = [condition for criterion in criteria for condition in criterion.week_conditions]
    candidates = intersect(*map(weeks.where, conditions or [project_terms.c.term == ANY_PHOTO_TERM]))
    return candidates.order_by(candidates.selected_columns.week_start.desc()).subquery()


def _build_condition(scope: SearchScope, criteria: Sequence[Criterion]) -> ColumnElement[bool]:
    return and_(build_photo_condition(scope.project_ids), *(criterion.condition for criterion in criteria))


def _build_id_condition(photo_ids: Sequence[UUID]) -> ColumnElement[bool]:
    return Photo.id == any_(cast(photo_ids, ARRAY(Uuid)))
