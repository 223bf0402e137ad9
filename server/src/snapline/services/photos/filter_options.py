"""The tags and uploaders that a project's photos have. The time taken does not depend on the number of photos."""

from typing import Any
from uuid import UUID

from sqlalchemy import CTE, ColumnElement, func, select, true

from snapline.models.photo import Photo
from snapline.models.photo_tag import photo_tags
from snapline.models.user import User
from snapline.schemas.permissions import Permission
from snapline.schemas.photo_filters import UploaderResponse
from snapline.services.access import require_project_access
from snapline.services.context import UserContext
from snapline.services.photos.filters import build_photo_condition


def list_project_tags(context: UserContext, project_id: UUID) -> list[str]:
    """Orders the tags by their newest photo, and spells each as that photo does."""
    require_project_access(context, project_id, Permission.VIEW)
    is_in_project = photo_tags.c.project_id == project_id
    tag_keys = _select_distinct_values(photo_tags.c.tag_key, is_in_project)
    newest_use = (
        select(photo_tags.c.tag, photo_tags.c.captured_at)
        .where(is_in_project, photo_tags.c.tag_key == tag_keys.c.value)
        .order_by(photo_tags.c.captured_at.desc())
        .limit(1)
        .lateral()
    )
    statement = select(newest_use.c.tag).select_from(tag_keys).join(newest_use, true())
    return list(context.session.scalars(statement.order_by(newest_use.c.captured_at.desc(), tag_keys.c.value)))


def list_project_uploaders(context: UserContext, project_id: UUID) -> list[UploaderResponse]:
    """Includes people who have left the project."""
    require_project_access(context, project_id, Permission.VIEW)
    uploader_ids = _select_distinct_values(Photo.uploader_id.expression, build_photo_condition([project_id]))
    users = context.session.scalars(
        select(User)
        .join(uploader_ids, uploader_ids.c.value == User.id)
        .order_by(func.lower(User.display_name), User.id)
    )
    return [UploaderResponse.model_validate(user) for user in users]


def _select_distinct_values(column: ColumnElement[Any], condition: ColumnElement[bool]) -> CTE:
    """A loose index scan: one index lookup for each `value`, where DISTINCT would read every row. The last is NULL."""
    first_value = select(column.label("value")).where(condition).order_by(column).limit(1)
    values = select(first_value.scalar_subquery().label("value")).cte(recursive=True)
    next_value = first_value.where(column > values.c.value).correlate(values).scalar_subquery()
    return values.union_all(select(next_value).where(values.c.value.is_not(None)))
