"""The Report Builder's preview of the company that will head the PDF."""

from base64 import b64encode
from uuid import UUID

from snapline.schemas.permissions import Permission
from snapline.schemas.reports import ReportBrandingResponse
from snapline.services.access import require_project_access
from snapline.services.companies import get_branding
from snapline.services.context import UserContext
from snapline.services.logo_images import resize_logo

LOGO_PREVIEW_SIZE_PX = (144, 144)


def get_report_branding(context: UserContext, project_id: UUID) -> ReportBrandingResponse:
    require_project_access(context, project_id, Permission.BUILD_REPORTS)
    company = get_branding(context, project_id, context.user.id)
    if company is None:
        return ReportBrandingResponse(company_name=None, logo_data_uri=None, is_editable=True)
    return ReportBrandingResponse(
        company_name=company.name,
        logo_data_uri=_build_logo_data_uri(context, company.logo_key) if company.logo_key else None,
        is_editable=company.user_id == context.user.id,
    )


def _build_logo_data_uri(context: UserContext, logo_key: str) -> str:
    logo_png = resize_logo(context.adapters.media_storage.read_bytes(logo_key), LOGO_PREVIEW_SIZE_PX)
    return f"data:image/png;base64,{b64encode(logo_png).decode()}"
