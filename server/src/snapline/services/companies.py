"""Company settings, which brand reports."""

from uuid import UUID

from sqlalchemy import func, or_, select

from snapline.models.company import Company
from snapline.models.membership import Membership, Role
from snapline.services.context import Context


def get_branding(context: Context, project_id: UUID, author_id: UUID) -> Company | None:
    """Returns the company of the project's owner, else that of `author_id`. A company without any value is skipped."""
    is_owner = Company.user_id.in_(
        select(Membership.user_id).where(Membership.project_id == project_id, Membership.role == Role.OWNER)
    )
    return context.session.scalar(
        select(Company)
        .where(or_(is_owner, Company.user_id == author_id))
        .where(func.num_nonnulls(Company.name, Company.contact_line, Company.logo_key) > 0)
        .order_by(is_owner.desc())
        .limit(1)
    )
