"""Company settings, which brand reports."""

from uuid import UUID, uuid4

from sqlalchemy import func, or_, select
from sqlalchemy.dialects.postgresql import insert

from snapline.models.company import Company
from snapline.models.membership import Membership, Role
from snapline.schemas.companies import CompanyResponse, CompanyUpdate
from snapline.services.context import Context, UserContext
from snapline.services.errors import NotFoundError
from snapline.services.live_events import publish_user_change
from snapline.services.logo_images import normalize_logo
from snapline.services.media_deletion import schedule_media_deletion

LOGO_KEY_PREFIX = "logos/"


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


def get_company(context: Context, user_id: UUID) -> CompanyResponse:
    company = _find_company(context, user_id) or Company()
    return CompanyResponse(
        name=company.name,
        contact_line=company.contact_line,
        logo_version=company.logo_key.removeprefix(LOGO_KEY_PREFIX) if company.logo_key else None,
    )


def update_company(context: UserContext, request: CompanyUpdate) -> CompanyResponse:
    company = _lock_company(context, context.user.id)
    company.name = request.name
    company.contact_line = request.contact_line
    publish_user_change(context, context.user.id)
    return get_company(context, context.user.id)


def save_logo(context: UserContext, content: bytes) -> CompanyResponse:
    logo = normalize_logo(content)
    logo_key = f"{LOGO_KEY_PREFIX}{uuid4()}"
    _replace_logo_key(context, context.user.id, logo_key)
    context.adapters.media_storage.write_bytes(logo_key, logo)
    return get_company(context, context.user.id)


def delete_logo(context: Context, user_id: UUID) -> CompanyResponse:
    _replace_logo_key(context, user_id, None)
    return get_company(context, user_id)


def read_logo(context: Context, user_id: UUID) -> bytes:
    company = _find_company(context, user_id)
    if company is None or company.logo_key is None:
        raise NotFoundError("logo_not_found", "the company has no logo")
    return context.adapters.media_storage.read_bytes(company.logo_key)


def _replace_logo_key(context: Context, user_id: UUID, logo_key: str | None) -> None:
    company = _lock_company(context, user_id)
    schedule_media_deletion(context, [company.logo_key])
    company.logo_key = logo_key
    publish_user_change(context, user_id)


def _find_company(context: Context, user_id: UUID) -> Company | None:
    return context.session.scalar(select(Company).where(Company.user_id == user_id))


def _lock_company(context: Context, user_id: UUID) -> Company:
    """Creates the row when the user has none."""
    context.session.execute(insert(Company).values(user_id=user_id).on_conflict_do_nothing())
    return context.session.scalars(select(Company).where(Company.user_id == user_id).with_for_update()).one()
