from typing import Annotated

from fastapi import APIRouter, File, Header, Query, Request, Response, UploadFile

from snapline.routes.dependencies import AccessTokenClaims, PathId, UserTransaction, get_runtime
from snapline.routes.route_classes import JsonRoute, UploadRoute
from snapline.schemas.photos import PhotoCreate, PhotoFileQuery, PhotoResponse, PhotoUpdate
from snapline.services.photos import files, metadata, upload

router = APIRouter(tags=["photos"], route_class=JsonRoute)
upload_router = APIRouter(tags=["photos"], route_class=UploadRoute)


class PhotoUploadForm(PhotoCreate):
    file: UploadFile


@upload_router.post("/photos", status_code=201, responses={200: {"model": PhotoResponse, "description": "A replay."}})
def upload_photo(
    form: Annotated[PhotoUploadForm, File()], transaction: UserTransaction, response: Response
) -> PhotoResponse:
    with transaction as context:
        photo, is_created = upload.create_photo(context, form, form.file.file.read())
    response.status_code = 201 if is_created else 200
    return photo


@router.get("/photos/{id}")
def get_photo(photo_id: PathId, transaction: UserTransaction) -> PhotoResponse:
    with transaction as context:
        return metadata.get_photo(context, photo_id)


@router.patch("/photos/{id}")
def update_photo(photo_id: PathId, body: PhotoUpdate, transaction: UserTransaction) -> PhotoResponse:
    with transaction as context:
        return metadata.update_photo(context, photo_id, body)


@router.get(
    "/photos/{id}/file",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {}}}, 304: {"description": "The cached copy is current."}},
)
def get_photo_file(
    photo_id: PathId,
    query: Annotated[PhotoFileQuery, Query()],
    claims: AccessTokenClaims,
    request: Request,
    if_none_match: Annotated[str, Header()] = "",
) -> Response:
    photo_file = files.get_photo_file(get_runtime(request), claims, photo_id, query)
    headers = {
        "ETag": f'"{photo_file.version.sha256}-{query.rendition or "full"}"',
        # A version never changes, but which version is current does.
        "Cache-Control": "private, max-age=31536000, immutable" if query.version_id else "private, no-cache",
        "Vary": "Authorization",
    }
    if headers["ETag"] in if_none_match:
        return Response(status_code=304, headers=headers)
    return Response(photo_file.read_bytes(), media_type="image/jpeg", headers=headers)
