"""Writes an account and its projects into an export. docs/user-guide.md describes the layout."""

from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import select

from snapline.models.membership import Membership, MembershipStatus
from snapline.models.photo import Photo
from snapline.models.report import Report
from snapline.models.user import User
from snapline.schemas.export_contents import ExportedMember, ExportedProject, ExportedReport
from snapline.services.companies import get_company, read_logo
from snapline.services.context import Context, Runtime
from snapline.services.exports.archive import Archive
from snapline.services.exports.photos import write_photos
from snapline.services.exports.scope import ProjectScope
from snapline.services.file_names import sanitize_file_name
from snapline.services.plans.account_plans import get_account_plan
from snapline.services.user_names import get_display_name
from snapline.services.users import build_user_response

PHOTO_BATCH_SIZE = 50


def write_account(runtime: Runtime, archive: Archive, user_id: UUID) -> None:
    with runtime.begin_transaction() as context:
        user = context.session.get_one(User, user_id)
        company = get_company(context, user_id)
        archive.add_json(
            "account.json",
            {
                **build_user_response(context, user).model_dump(by_alias=True),
                "plan": get_account_plan(context, user).tier,
                "trialEndsAt": user.trial_ends_at,
                "company": company.model_dump(by_alias=True, exclude={"logo_version"}),
            },
        )
        if company.logo_version:
            archive.add_file("logo.png", [read_logo(context, user_id)])


def write_project(runtime: Runtime, archive: Archive, scope: ProjectScope) -> Iterator[int]:
    """Yields after each batch of photos and after each report, with the number of photos that it has added."""
    directory = archive.reserve_path(f"Projects/{sanitize_file_name(scope.project.name, 'Project')}")
    record = {**ExportedProject.model_validate(scope.project).model_dump(by_alias=True), "role": scope.role}
    with runtime.begin_transaction() as context:
        if scope.is_complete:
            record["members"] = _list_members(context, scope.project.id)
        report_ids = context.session.scalars(
            select(Report.id).where(Report.project_id == scope.project.id).order_by(Report.created_at)
        ).all()
        photo_ids = context.session.scalars(
            select(Photo.id).where(scope.photo_condition).order_by(Photo.captured_at, Photo.id)
        ).all()
    archive.add_json(f"{directory}/project.json", record)

    for start_index in range(0, len(photo_ids), PHOTO_BATCH_SIZE):
        batch_ids = photo_ids[start_index : start_index + PHOTO_BATCH_SIZE]
        write_photos(runtime, archive, directory, batch_ids)
        yield len(batch_ids)

    if scope.is_complete:
        for report_id in report_ids:
            _write_report(runtime, archive, directory, report_id)
            yield 0


def _list_members(context: Context, project_id: UUID) -> list[ExportedMember]:
    rows = context.session.execute(
        select(User.display_name, User.email, Membership.role)
        .join(Membership, Membership.user_id == User.id)
        .where(Membership.project_id == project_id, Membership.status == MembershipStatus.ACTIVE)
        .order_by(Membership.created_at)
    )
    return [ExportedMember.model_validate(row) for row in rows]


def _write_report(runtime: Runtime, archive: Archive, project_directory: str, report_id: UUID) -> None:
    with runtime.begin_transaction() as context:
        # The lock keeps the PDF from being replaced or deleted while it is read.
        report = context.session.get(Report, report_id, with_for_update={"read": True})
        if report is None:
            return
        path_stem = archive.reserve_path(f"{project_directory}/Reports/{sanitize_file_name(report.title, 'Report')}")
        record = ExportedReport.model_validate(report).model_dump(by_alias=True)
        archive.add_json(f"{path_stem}.json", {**record, "authorName": get_display_name(report.author)})
        if report.pdf:
            archive.add_file(f"{path_stem}.pdf", context.adapters.media_storage.iter_chunks(report.pdf.remote_key))
