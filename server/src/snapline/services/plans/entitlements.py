"""The features and limits that apply to a user in a project, and the checks that raise PlanLimitError.

Storage and the project count are charged to the project's owner. Search and reports come from the owner's plan or the
caller's. Checks lock the project's row before the account's, which is the order that prevents a deadlock.
"""

from uuid import UUID

from sqlalchemy import bindparam, delete, exists, select

from snapline.models.membership import Membership, Role
from snapline.models.project import Project
from snapline.models.report_charge import ReportCharge
from snapline.models.user import User
from snapline.schemas.plans import Entitlements
from snapline.services.context import Context, UserContext
from snapline.services.errors import PlanLimitError
from snapline.services.plans.account_plans import get_account_plan
from snapline.services.plans.allowances import Allowance, compute_allowance, get_allowance
from snapline.services.plans.usage import lock_accounts

_SELECT_OWNER = (
    select(User)
    .join(Membership, Membership.user_id == User.id)
    .where(Membership.project_id == bindparam("project_id"), Membership.role == Role.OWNER)
)
# Uploads share this lock; a transfer of the project waits for it.
_LOCK_PROJECT_KEY = (
    select(Project.id).where(Project.id == bindparam("project_id")).with_for_update(read=True, key_share=True)
)


def get_entitlements(context: UserContext, project_id: UUID) -> Entitlements:
    """Does not check that the caller is a member of `project_id`."""
    allowances = _list_allowances(context, _get_owner(context, project_id))
    report_counts = [allowance.remaining_report_count for allowance in allowances]
    return Entitlements(
        has_search=any(allowance.limits.has_search for allowance in allowances),
        has_reports=any(allowance.limits.has_reports for allowance in allowances),
        remaining_report_count=None if None in report_counts else sum(filter(None, report_counts)),
        remaining_storage_bytes=allowances[0].remaining_storage_bytes,
    )


def has_search(context: UserContext, project_id: UUID) -> bool:
    """Unlike `get_entitlements`, it reads no usage."""
    users = _list_plan_holders(context, _get_owner(context, project_id))
    return any(get_account_plan(context, user).limits.has_search for user in users)


def require_search(context: UserContext, project_id: UUID) -> None:
    if not has_search(context, project_id):
        raise PlanLimitError("search_not_included", "neither the owner's plan nor the caller's includes search")


def require_reports(context: UserContext, project_id: UUID) -> None:
    if not get_entitlements(context, project_id).has_reports:
        raise PlanLimitError("reports_not_included", "neither the owner's plan nor the caller's includes reports")


def require_storage(context: UserContext, project_id: UUID, added_bytes: int) -> None:
    """Call it before `update_project_totals`. The uploads of an account with a storage limit are serialized."""
    context.session.execute(_LOCK_PROJECT_KEY, {"project_id": project_id})
    owner = _get_owner(context, project_id)
    limits = get_account_plan(context, owner).limits
    if limits.storage_bytes is None:
        return
    lock_accounts(context, owner.id)
    code = "storage_limit" if owner.id == context.user.id else "owner_storage_limit"
    _require_remaining_storage(compute_allowance(context, owner.id, limits), added_bytes, code)


def require_project_capacity(context: UserContext, project_id: UUID, owner_id: UUID) -> None:
    """Call it before the project counts toward `owner_id`: before it is created, transferred or restored."""
    storage_bytes = context.session.scalars(
        select(Project.storage_bytes).where(Project.id == project_id).with_for_update()
    ).one()
    lock_accounts(context, owner_id)
    allowance = get_allowance(context, context.session.get_one(User, owner_id))
    code_prefix = "" if owner_id == context.user.id else "new_owner_"
    if allowance.remaining_project_count == 0:
        raise PlanLimitError(
            f"{code_prefix}project_limit", f"project limit reached: limit={allowance.limits.project_count}"
        )
    _require_remaining_storage(allowance, storage_bytes, f"{code_prefix}storage_limit")


def reserve_report_quota(context: UserContext, project_id: UUID, report_id: UUID) -> None:
    """Charges `report_id` once: to the owner's monthly quota, else to the caller's."""
    require_reports(context, project_id)
    owner = _get_owner(context, project_id)
    lock_accounts(context, owner.id, context.user.id)
    if context.session.scalar(select(exists().where(ReportCharge.report_id == report_id))):
        return
    for allowance in _list_allowances(context, owner):
        if allowance.remaining_report_count != 0:
            context.session.add(ReportCharge(user_id=allowance.user_id, report_id=report_id, created_at=context.now))
            return
    raise PlanLimitError("report_limit", "monthly report limit reached by both the owner and the caller")


def release_report_quota(context: Context, report_id: UUID) -> None:
    """Refunds a report whose first PDF could not be rendered."""
    context.session.execute(delete(ReportCharge).where(ReportCharge.report_id == report_id))


def _get_owner(context: Context, project_id: UUID) -> User:
    return context.session.scalars(_SELECT_OWNER, {"project_id": project_id}).one()


def _list_plan_holders(context: UserContext, owner: User) -> list[User]:
    """The owner, then the caller if the caller is another user."""
    return [owner] if owner.id == context.user.id else [owner, context.user]


def _list_allowances(context: UserContext, owner: User) -> list[Allowance]:
    return [get_allowance(context, user) for user in _list_plan_holders(context, owner)]


def _require_remaining_storage(allowance: Allowance, added_bytes: int, code: str) -> None:
    remaining_bytes = allowance.remaining_storage_bytes
    if remaining_bytes is not None and added_bytes > remaining_bytes:
        raise PlanLimitError(
            code,
            f"storage limit reached: limit_bytes={allowance.limits.storage_bytes}, "
            f"remaining_bytes={remaining_bytes}, added_bytes={added_bytes}",
        )
