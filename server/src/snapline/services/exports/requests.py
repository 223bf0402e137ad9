"""Starting, listing, downloading and deleting exports. A user has one export of the account, and one per project."""

from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, func, select

from snapline.models.data_export import EXPORT_LIFETIME, DataExport, DataExportStatus
from snapline.models.membership import Membership, MembershipStatus
from snapline.models.project import Project
from snapline.schemas.exports import DataExportResponse
from snapline.schemas.permissions import Permission
from snapline.services.access import require_project_access
from snapline.services.context import Context, UserContext
from snapline.services.errors import ConflictError, NotFoundError
from snapline.services.exports.generation import GENERATE_EXPORT_JOB
from snapline.services.file_names import sanitize_file_name
from snapline.services.job_outbox import enqueue_job
from snapline.services.media_deletion import schedule_media_deletion
from snapline.services.plans.usage import lock_accounts
from snapline.services.rate_limits import RateLimit, consume_rate_limit

EXPORT_RATE_LIMIT = RateLimit("export", "10/hour")


def start_export(context: UserContext, project_id: UUID | None) -> DataExportResponse:
    """Returns the pending export of the same scope if there is one, and otherwise replaces the previous export."""
    if project_id:
        require_project_access(context, project_id, Permission.EXPORT_PROJECT)
    lock_accounts(context, context.user.id)
    is_same_scope = (DataExport.user_id == context.user.id) & DataExport.project_id.is_not_distinct_from(project_id)
    export = context.session.scalar(
        select(DataExport).where(
            is_same_scope, _build_visibility_condition(context), DataExport.status == DataExportStatus.PENDING
        )
    )
    if export is None:
        consume_rate_limit(context, EXPORT_RATE_LIMIT, (context.user.id, project_id))
        delete_exports(context, is_same_scope)
        export = DataExport(
            user_id=context.user.id,
            project_id=project_id,
            status=DataExportStatus.PENDING,
            expires_at=context.now + EXPORT_LIFETIME,
        )
        context.session.add(export)
        context.session.flush()
        enqueue_job(context, GENERATE_EXPORT_JOB, export.id)
    return _build_response(context, export)


def list_exports(context: UserContext) -> list[DataExportResponse]:
    exports = context.session.scalars(
        select(DataExport).where(_build_visibility_condition(context)).order_by(DataExport.created_at.desc())
    )
    return [_build_response(context, export) for export in exports]


def open_export_file(context: UserContext, export_id: UUID) -> tuple[DataExportResponse, Iterator[bytes]]:
    """Reading the chunks needs no database connection."""
    export = context.session.scalar(
        select(DataExport).where(DataExport.id == export_id, _build_visibility_condition(context))
    )
    if export is None:
        raise NotFoundError("export_not_found", f"export not found or expired: id={export_id}")
    if export.project_id:
        require_project_access(context, export.project_id, Permission.EXPORT_PROJECT)
    if export.status != DataExportStatus.READY:
        raise ConflictError("export_not_ready", f"export has no file: status={export.status}")
    return _build_response(context, export), context.adapters.media_storage.iter_chunks(export.file_key)


def delete_exports(context: Context, condition: ColumnElement[bool]) -> None:
    exports = context.session.scalars(delete(DataExport).where(condition).returning(DataExport))
    schedule_media_deletion(context, [export.file_key for export in exports])


def _build_visibility_condition(context: UserContext) -> ColumnElement[bool]:
    """Removal from a project also takes away every export that has data from it."""
    member_project_ids = select(Membership.project_id).where(
        Membership.user_id == context.user.id, Membership.status == MembershipStatus.ACTIVE
    )
    return and_(
        DataExport.user_id == context.user.id,
        DataExport.expires_at > context.now,
        DataExport.included_project_ids.contained_by(func.array(member_project_ids.scalar_subquery())),
    )


def _build_response(context: Context, export: DataExport) -> DataExportResponse:
    title = context.session.get_one(Project, export.project_id).name if export.project_id else "Snapline"
    return DataExportResponse(
        id=export.id,
        project_id=export.project_id,
        status=export.status,
        file_name=f"{sanitize_file_name(title, 'Project')} export {export.created_at:%Y-%m-%d}.zip",
        photo_count=export.photo_count,
        exported_photo_count=export.exported_photo_count,
        size_bytes=export.size_bytes,
        created_at=export.created_at,
        expires_at=export.expires_at,
    )
