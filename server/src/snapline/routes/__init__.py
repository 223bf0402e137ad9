"""The HTTP layer. A route validates its input, begins a transaction, calls a service and returns a schema."""

from snapline.routes import (
    auth,
    deleted_photos,
    gallery,
    health,
    invitations,
    live_events,
    members,
    photo_batches,
    photo_history,
    photos,
    plans,
    projects,
    users,
    versions,
)

ROUTERS = [
    health.router,
    auth.router,
    users.router,
    projects.router,
    members.router,
    invitations.router,
    live_events.router,
    plans.router,
    gallery.router,
    photo_batches.router,
    deleted_photos.router,
    photos.router,
    photos.upload_router,
    photo_history.router,
    versions.router,
    versions.upload_router,
]
