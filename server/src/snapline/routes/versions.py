from typing import Annotated

from fastapi import APIRouter, File, Response, UploadFile

from snapline.routes.dependencies import PathId, UserTransaction
from snapline.routes.route_classes import JsonRoute, UploadRoute
from snapline.schemas.photos import PhotoResponse
from snapline.schemas.versions import CurrentVersionUpdate, VersionCreate, VersionPage, VersionResponse
from snapline.services.photos import versions

router = APIRouter(tags=["versions"], route_class=JsonRoute)
upload_router = APIRouter(tags=["versions"], route_class=UploadRoute)


class VersionUploadForm(VersionCreate):
    file: UploadFile


@upload_router.post(
    "/photos/{id}/versions", status_code=201, responses={200: {"model": VersionResponse, "description": "A replay."}}
)
def upload_version(
    photo_id: PathId, form: Annotated[VersionUploadForm, File()], transaction: UserTransaction, response: Response
) -> VersionResponse:
    with transaction as context:
        version, is_created = versions.create_version(context, photo_id, form, form.file.file.read())
    response.status_code = 201 if is_created else 200
    return version


@router.get("/photos/{id}/versions")
def list_versions(photo_id: PathId, transaction: UserTransaction) -> VersionPage:
    with transaction as context:
        return versions.list_versions(context, photo_id)


@router.put("/photos/{id}/current-version")
def set_current_version(photo_id: PathId, body: CurrentVersionUpdate, transaction: UserTransaction) -> PhotoResponse:
    with transaction as context:
        return versions.set_current_version(context, photo_id, body.version_id)
