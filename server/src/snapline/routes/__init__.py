"""The HTTP layer. A route validates its input, begins a transaction, calls a service and returns a schema."""

from snapline.routes import (
    auth,
    gallery,
    health,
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
    plans.router,
    gallery.router,
    photos.router,
    photos.upload_router,
    photo_history.router,
    versions.router,
    versions.upload_router,
]
