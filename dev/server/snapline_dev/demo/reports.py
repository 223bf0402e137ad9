"""The demo reports. The worker generates their PDFs when it starts."""

from uuid import UUID

from snapline.schemas.photo_filters import GalleryQuery
from snapline.schemas.reports import ReportCreate, ReportItemInput
from snapline.services.context import UserContext
from snapline.services.photos.listing import list_photos
from snapline.services.reports.editing import create_report
from snapline.services.reports.generation import request_pdf

# The slice of the project's photos, newest first, that each report has.
PHOTO_SLICES_BY_TITLE = {"Weekly progress update": slice(0, 6), "Site inspection": slice(20, 24)}
DESCRIPTIONS = [
    "Checked against the drawings with the superintendent. No corrections needed.",
    "On schedule. The crew expects to finish this area by Friday.",
    "Ready for inspection.\nPlease confirm a time with the site office.",
]


def seed_reports(context: UserContext, project_id: UUID) -> None:
    photos = list_photos(context, project_id, GalleryQuery()).items
    for title, photo_slice in PHOTO_SLICES_BY_TITLE.items():
        items = [
            ReportItemInput(
                photo_id=photo.id, title=photo.caption or "", description=DESCRIPTIONS[index % len(DESCRIPTIONS)]
            )
            for index, photo in enumerate(reversed(photos[photo_slice]))
        ]
        report, _ = create_report(context, project_id, ReportCreate(title=title, items=items))
        request_pdf(context, report.id)
