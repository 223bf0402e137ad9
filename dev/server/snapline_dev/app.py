"""The development API entry point: the real application, plus what the browser preview needs."""

from dataclasses import replace

from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.responses import FileResponse

from snapline.adapters import Adapters, create_adapters
from snapline.app import create_app
from snapline.config.settings import Settings
from snapline_dev import bulk_photos, fake_store, identity_providers, mailbox, plans, sample_logo
from snapline_dev.drives import FakeDrives, mount_fake_drives
from snapline_dev.sample_photos import list_sample_photos

LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"

router = APIRouter(prefix="/dev", include_in_schema=False)


@router.get("/camera-frames/{index}")
def get_camera_frame(index: int) -> FileResponse:
    sample_photos = list_sample_photos()
    return FileResponse(sample_photos[index % len(sample_photos)].path, headers={"Cache-Control": "no-store"})


def create_dev_adapters(settings: Settings) -> Adapters:
    return replace(
        create_adapters(settings),
        drives=FakeDrives(settings),
        identity_providers=identity_providers.create_fake_identity_providers(),
        mailer=mailbox.FakeMailer(settings),
        purchase_verifier=fake_store.FakeStore(settings),
    )


def create_dev_app(settings: Settings) -> FastAPI:
    app = create_app(settings, create_dev_adapters(settings))
    app.include_router(router)
    app.include_router(identity_providers.router)
    app.include_router(bulk_photos.router)
    app.include_router(mailbox.router)
    app.include_router(plans.router)
    mount_fake_drives(app)
    app.include_router(fake_store.router)
    app.include_router(sample_logo.router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
