"""Creating and reading projects."""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, select, true, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from snapline.models.membership import Membership, MembershipStatus, Role
from snapline.models.photo import Photo
from snapline.models.project import Project
from snapline.schemas.permissions import Permission
from snapline.schemas.projects import CoverPhoto, ProjectCreate, ProjectResponse
from snapline.services.access import (
    ROLE_PERMISSIONS,
    build_membership_condition,
    find_project_access,
    require_project_access,
)
from snapline.services.context import Context, UserContext
from snapline.services.errors import ConflictError
from snapline.services.live_events import publish_project_change
from snapline.services.plans.entitlements import require_project_capacity

_UPDATE_TOTALS = (
    update(Project)
    .where(Project.id == bindparam("project_id"))
    .values(
        photo_count=Project.photo_count + bindparam("photo_count_delta"),
        storage_bytes=Project.storage_bytes + bindparam("bytes_delta"),
        last_activity_at=func.greatest(Project.last_activity_at, bindparam("now")),
    )
    # The returned row refreshes the Project that the session has loaded.
    .returning(Project)
    .execution_options(synchronize_session=False, populate_existing=True)
)


def create_project(context: UserContext, request: ProjectCreate) -> tuple[ProjectResponse, bool]:
    """Returns the project and whether this call created it. Repeating a request with the same id changes nothing."""
    inserted_id = context.session.scalar(
        insert(Project)
        .values(**request.model_dump(), created_at=context.now, last_activity_at=context.now)
        .on_conflict_do_nothing()
        .returning(Project.id)
    )
    if inserted_id:
        require_project_capacity(context, request.id, context.user.id)
        context.session.add(
            Membership(project_id=request.id, user_id=context.user.id, role=Role.OWNER, status=MembershipStatus.ACTIVE)
        )
        publish_project_change(context, request.id)
    elif find_project_access(context, request.id) is None:
        raise ConflictError("project_id_conflict", f"project id is already in use: id={request.id}")
    return get_project(context, request.id), inserted_id is not None


def get_project(context: UserContext, project_id: UUID) -> ProjectResponse:
    require_project_access(context, project_id, Permission.VIEW)
    return list_projects(context, Project.id == project_id)[0]


def list_projects(context: UserContext, *conditions: ColumnElement[bool]) -> list[ProjectResponse]:
    """Returns the caller's projects that match `conditions`, most recently active first, with one query."""
    owner = aliased(Membership)
    cover = (
        select(Photo.id, Photo.current_version_id)
        .where(Photo.project_id == Project.id, Photo.deleted_at.is_(None))
        .order_by(Photo.captured_at.desc(), Photo.id.desc())
        .limit(1)
        .lateral()
    )
    rows = context.session.execute(
        select(Project, Membership.role, owner.user_id, cover.c.id, cover.c.current_version_id)
        .select_from(Project)
        .join(Membership, build_membership_condition(context.user.id))
        .join(owner, (owner.project_id == Project.id) & (owner.role == Role.OWNER))
        .outerjoin(cover, true())
        .where(*conditions)
        .order_by(Project.last_activity_at.desc(), Project.id)
    )
    return [
        ProjectResponse(
            id=project.id,
            name=project.name,
            address=project.address,
            center_lat=project.center_lat,
            center_lng=project.center_lng,
            radius_m=project.radius_m,
            owner_id=owner_id,
            created_at=project.created_at,
            photo_count=project.photo_count,
            last_activity_at=project.last_activity_at,
            cover_photo=CoverPhoto(id=cover_id, current_version_id=cover_version_id) if cover_id else None,
            role=role,
            permissions=ROLE_PERMISSIONS[role],
        )
        for project, role, owner_id, cover_id, cover_version_id in rows
    ]


def update_project_totals(context: Context, project_id: UUID, *, photo_count_delta: int, bytes_delta: int) -> None:
    """Locks the project's row until the commit, so call it after any slow work in the transaction."""
    deltas = {"photo_count_delta": photo_count_delta, "bytes_delta": bytes_delta}
    context.session.scalars(_UPDATE_TOTALS, {"project_id": project_id, "now": context.now, **deltas}).one()
