"""Looking up a file by its hash. The answer is public, so it names no project, person or place."""

from sqlalchemy import select

from snapline.models.photo import Photo
from snapline.models.photo_version import PhotoVersion, VersionKind
from snapline.models.report import ReportPdf
from snapline.schemas.verification import VerificationResponse, VerifiedFile, VerifiedFileKind
from snapline.services.context import Context
from snapline.services.photos.clock_skew import is_clock_wrong
from snapline.services.rate_limits import RateLimit, consume_rate_limit

VERIFICATION_LIMIT = RateLimit("verification", "300/minute")


def verify_sha256(context: Context, sha256: str, client_address: str) -> VerificationResponse:
    consume_rate_limit(context, VERIFICATION_LIMIT, client_address)
    return VerificationResponse(match=_find_photo_version(context, sha256) or _find_report_pdf(context, sha256))


def _find_photo_version(context: Context, sha256: str) -> VerifiedFile | None:
    """The first upload decides, so uploading a copy with another capture time does not change the answer."""
    row = context.session.execute(
        select(PhotoVersion, Photo)
        .join(Photo, Photo.id == PhotoVersion.photo_id)
        .where(PhotoVersion.sha256 == sha256)
        .order_by(PhotoVersion.created_at)
        .limit(1)
    ).one_or_none()
    if row is None:
        return None
    version, photo = row
    kind = VerifiedFileKind.ORIGINAL if version.kind == VersionKind.ORIGINAL else VerifiedFileKind.EDITED
    return VerifiedFile(
        kind=kind,
        received_at=version.created_at,
        captured_at=photo.local_captured_at,
        is_clock_wrong=is_clock_wrong(photo.clock_skew_seconds),
    )


def _find_report_pdf(context: Context, sha256: str) -> VerifiedFile | None:
    pdf = context.session.scalar(
        select(ReportPdf).where(ReportPdf.sha256 == sha256).order_by(ReportPdf.superseded_at.desc()).limit(1)
    )
    if pdf is None:
        return None
    kind = VerifiedFileKind.SUPERSEDED_REPORT if pdf.superseded_at else VerifiedFileKind.REPORT
    return VerifiedFile(kind=kind, received_at=pdf.created_at)
