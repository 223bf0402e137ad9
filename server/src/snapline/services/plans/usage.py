"""What an account has used of its limits."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, func, select

from snapline.models.membership import Membership, Role
from snapline.models.project import Project
from snapline.models.report_charge import ReportCharge
from snapline.models.user import User
from snapline.schemas.plans import Usage
from snapline.services.context import Context


def build_ownership_condition(user_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Keeps the projects that `user_id` owns, including deleted ones."""
    return Project.id.in_(
        select(Membership.project_id).where(Membership.user_id == user_id, Membership.role == Role.OWNER)
    )


_COUNT_MONTHLY_REPORTS = select(func.count()).where(
    ReportCharge.user_id == bindparam("user_id"), ReportCharge.created_at >= bindparam("month_start")
)
_SELECT_USAGE = select(
    func.count().label("project_count"),
    func.coalesce(func.sum(Project.storage_bytes), 0).label("storage_bytes"),
    _COUNT_MONTHLY_REPORTS.scalar_subquery().label("monthly_report_count"),
).where(build_ownership_condition(bindparam("user_id")), Project.deleted_at.is_(None))
_LOCK_USERS = (
    select(User.id).where(User.id.in_(bindparam("user_ids"))).order_by(User.id).with_for_update(key_share=True)
)


def get_usage(context: Context, user_id: UUID) -> Usage:
    """A deleted project counts toward neither the project count nor storage."""
    month_start = context.now.replace(day=1, hour=0, minute=0, second=0, microsecond=0)
    row = context.session.execute(_SELECT_USAGE, {"user_id": user_id, "month_start": month_start}).one()
    return Usage.model_validate(row)


def lock_accounts(context: Context, *user_ids: UUID) -> None:
    """Serializes the transactions that change the usage or plan of these accounts, until the commit."""
    context.session.execute(_LOCK_USERS, {"user_ids": user_ids})
