"""The append-only record of what happened to a photo."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from snapline.models.photo import Photo
from snapline.models.photo_event import PhotoEvent, PhotoEventKind
from snapline.schemas.permissions import Permission
from snapline.schemas.photo_history import PhotoEventResponse
from snapline.services.access import require_photo_access
from snapline.services.context import Context, UserContext


def record_photo_event(
    context: UserContext, photo_id: UUID, kind: PhotoEventKind, detail: str | None = None
) -> PhotoEvent:
    """Records that the caller did `kind` now. `PhotoEvent.detail` says what `detail` holds for each kind."""
    event = PhotoEvent(photo_id=photo_id, kind=kind, actor_id=context.user.id, occurred_at=context.now, detail=detail)
    context.session.add(event)
    return event


def record_upload_events(context: UserContext, photo: Photo) -> None:
    record_photo_event(context, photo.id, PhotoEventKind.TAKEN).occurred_at = photo.captured_at
    record_photo_event(context, photo.id, PhotoEventKind.RECEIVED)
    record_metadata_events(context, photo, previous_caption=None, previous_tags=[])


def record_metadata_events(
    context: UserContext, photo: Photo, *, previous_caption: str | None, previous_tags: list[str]
) -> None:
    """Records the caption and the tags of `photo`, each only if it differs from its previous value."""
    if photo.caption != previous_caption:
        record_photo_event(context, photo.id, PhotoEventKind.CAPTIONED, photo.caption)
    if photo.tags != previous_tags:
        record_tag_event(context, photo.id, photo.tags)


def record_tag_event(context: UserContext, photo_id: UUID, tags: list[str]) -> None:
    record_photo_event(context, photo_id, PhotoEventKind.TAGGED, ", ".join(tags) or None)


def get_photo_history(context: UserContext, photo_id: UUID) -> list[PhotoEventResponse]:
    require_photo_access(context, photo_id, Permission.VIEW)
    return list_events_by_photo(context, [photo_id])[photo_id]


def list_events_by_photo(context: Context, photo_ids: Collection[UUID]) -> dict[UUID, list[PhotoEventResponse]]:
    """Returns each photo's events, oldest first, without an access check."""
    events = context.session.scalars(
        select(PhotoEvent)
        .options(joinedload(PhotoEvent.actor))
        .where(PhotoEvent.photo_id.in_(photo_ids))
        .order_by(PhotoEvent.sequence_number)
    )
    events_by_photo: dict[UUID, list[PhotoEventResponse]] = defaultdict(list)
    for event in events:
        events_by_photo[event.photo_id].append(
            PhotoEventResponse(
                id=event.id,
                kind=event.kind,
                actor_name=event.actor.display_name,
                occurred_at=event.occurred_at,
                detail=event.detail,
            )
        )
    return events_by_photo
