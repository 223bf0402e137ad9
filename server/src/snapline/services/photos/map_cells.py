"""The photos of a map, grouped into square cells so that a response does not grow with the project."""

from math import floor
from typing import cast
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, true

from snapline.models.photo import Photo
from snapline.schemas.permissions import Permission
from snapline.schemas.photo_filters import PhotoFilter
from snapline.schemas.photo_map import MapCell, PhotoMapResponse
from snapline.services.access import require_project_access
from snapline.services.context import Context, UserContext
from snapline.services.photos.filters import build_photo_condition

# About 3 m. Dividing by a power of two is exact, so the edges of a cell, used as a filter, select exactly its photos.
MIN_CELL_SIZE_DEG = 2.0**-15
MAX_CELL_COUNT = 1500


def get_photo_map(context: UserContext, project_id: UUID, photo_filter: PhotoFilter) -> PhotoMapResponse:
    require_project_access(context, project_id, Permission.VIEW)
    condition = build_photo_condition([project_id], photo_filter)
    photo_count, located_count, *extent = context.session.execute(
        select(
            func.count(),
            func.count(Photo.lat),
            func.min(Photo.lat),
            func.max(Photo.lat),
            func.min(Photo.lng),
            func.max(Photo.lng),
        ).where(condition)
    ).one()
    cell_size_deg = MIN_CELL_SIZE_DEG
    if located_count > MAX_CELL_COUNT:
        cell_size_deg = _choose_cell_size_deg(*cast(list[float], extent))
    return PhotoMapResponse(
        cell_size_deg=cell_size_deg,
        cells=_list_cells(context, condition, cell_size_deg),
        unlocated_count=photo_count - located_count,
    )


def _choose_cell_size_deg(south: float, north: float, west: float, east: float) -> float:
    """Returns the smallest size with which MAX_CELL_COUNT cells cover the area."""
    size_deg = MIN_CELL_SIZE_DEG
    while _count_cells(south, north, size_deg) * _count_cells(west, east, size_deg) > MAX_CELL_COUNT:
        size_deg *= 2
    return size_deg


def _count_cells(start_deg: float, end_deg: float, size_deg: float) -> int:
    return floor(end_deg / size_deg) - floor(start_deg / size_deg) + 1


def _list_cells(context: Context, condition: ColumnElement[bool], size_deg: float) -> list[MapCell]:
    row, column = func.floor(Photo.lat / size_deg), func.floor(Photo.lng / size_deg)
    cells = (
        select(
            row.label("row"),
            column.label("column"),
            func.count().label("photo_count"),
            func.max(Photo.captured_at).label("captured_at"),
        )
        .where(condition, Photo.lat.is_not(None))
        .group_by("row", "column")
        .subquery()
    )
    newest_photo = (
        select(
            Photo.id.label("photo_id"),
            Photo.current_version_id.label("version_id"),
            Photo.lat,
            Photo.lng,
            Photo.heading_deg,
        )
        .where(condition, Photo.captured_at == cells.c.captured_at, row == cells.c.row, column == cells.c.column)
        .order_by(Photo.id.desc())
        .limit(1)
        .lateral()
    )
    rows = context.session.execute(select(cells, newest_photo).join_from(cells, newest_photo, true()))
    return [MapCell(**cell) for cell in rows.mappings()]
