from fastapi import APIRouter, Response, UploadFile

from snapline.config.limits import MAX_LOGO_BODY_BYTES
from snapline.routes.dependencies import UserTransaction
from snapline.routes.route_classes import JsonRoute, UploadRoute
from snapline.schemas.companies import CompanyResponse, CompanyUpdate
from snapline.services import companies


class LogoUploadRoute(UploadRoute):
    max_body_bytes = MAX_LOGO_BODY_BYTES


router = APIRouter(tags=["company"], route_class=JsonRoute)
upload_router = APIRouter(tags=["company"], route_class=LogoUploadRoute)


@router.get("/me/company")
def get_company(transaction: UserTransaction) -> CompanyResponse:
    with transaction as context:
        return companies.get_company(context, context.user.id)


@router.put("/me/company")
def update_company(body: CompanyUpdate, transaction: UserTransaction) -> CompanyResponse:
    with transaction as context:
        return companies.update_company(context, body)


@upload_router.put("/me/company/logo")
def upload_logo(file: UploadFile, transaction: UserTransaction) -> CompanyResponse:
    with transaction as context:
        return companies.save_logo(context, file.file.read())


@router.delete("/me/company/logo")
def delete_logo(transaction: UserTransaction) -> CompanyResponse:
    with transaction as context:
        return companies.delete_logo(context, context.user.id)


@router.get("/me/company/logo", response_class=Response, responses={200: {"content": {"image/png": {}}}})
def get_logo(transaction: UserTransaction) -> Response:
    with transaction as context:
        content = companies.read_logo(context, context.user.id)
    return Response(content, media_type="image/png", headers={"Cache-Control": "no-store"})
