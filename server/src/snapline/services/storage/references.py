"""Every kind of row that refers to an object in media storage."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, func, null, select, true

from snapline.models.base import Base
from snapline.models.company import Company
from snapline.models.data_export import DataExport, DataExportStatus
from snapline.models.photo_version import PhotoVersion
from snapline.models.platform_identity import AppleGrant
from snapline.models.report import ReportPdf
from snapline.schemas.photos import Rendition
from snapline.services.context import Runtime

BATCH_SIZE = 1000


@dataclass(frozen=True, eq=False)
class MediaKind:
    name: str
    model: type[Base]
    key: SQLColumnExpression[str | None]
    # Keeps the rows that have an object.
    condition: SQLColumnExpression[bool] = field(default_factory=true)
    sha256: SQLColumnExpression[str | None] = field(default_factory=null)
    # A derived object can be absent, because it is created on demand.
    is_derived: bool = False

    def select_keys(self) -> Select[str | None]:
        return select(self.key).where(self.condition)


@dataclass(frozen=True)
class MediaReference:
    kind: MediaKind
    row_id: UUID
    key: str
    sha256: str | None


MEDIA_KINDS = [
    MediaKind("version", PhotoVersion, PhotoVersion.remote_key, sha256=PhotoVersion.sha256),
    *(MediaKind(name, PhotoVersion, PhotoVersion.remote_key + f".{name}", is_derived=True) for name in Rendition),
    MediaKind("pdf", ReportPdf, ReportPdf.remote_key, ReportPdf.superseded_at.is_(None), ReportPdf.sha256),
    MediaKind("logo", Company, Company.logo_key, Company.logo_key.is_not(None)),
    MediaKind(
        "export", DataExport, func.concat("exports/", DataExport.id), DataExport.status == DataExportStatus.READY
    ),
    MediaKind("apple_grant", AppleGrant, AppleGrant.remote_key),
]


def count_references(runtime: Runtime) -> int:
    with runtime.begin_transaction() as context:
        statements = [select(func.count()).select_from(kind.model).where(kind.condition) for kind in MEDIA_KINDS]
        return sum(context.session.scalars(statement).one() for statement in statements)


def iter_references(runtime: Runtime) -> Iterator[MediaReference]:
    """Holds no transaction between items, so a row can be deleted before its reference is processed."""
    for kind in MEDIA_KINDS:
        first_batch = select(kind.model.id, kind.key, kind.sha256).where(kind.condition)
        statement = first_batch = first_batch.order_by(kind.model.id).limit(BATCH_SIZE)
        while True:
            with runtime.begin_transaction() as context:
                rows = context.session.execute(statement).all()
            if not rows:
                break
            yield from (MediaReference(kind, row_id, str(key), sha256) for row_id, key, sha256 in rows)
            statement = first_batch.where(kind.model.id > rows[-1].id)


def is_reference_current(runtime: Runtime, reference: MediaReference) -> bool:
    kind = reference.kind
    with runtime.begin_transaction() as context:
        return context.session.scalar(kind.select_keys().where(kind.model.id == reference.row_id)) == reference.key


def is_object_required(runtime: Runtime, reference: MediaReference) -> bool:
    return not reference.kind.is_derived and is_reference_current(runtime, reference)
