"""The server's interfaces to external systems. An entry point creates them and passes them in."""

from dataclasses import dataclass

from snapline.adapters.directory_object_store import DirectoryObjectStore
from snapline.adapters.drives import Drives
from snapline.adapters.event_bus import EventBus
from snapline.adapters.identity import IdentityProviders, create_identity_providers
from snapline.adapters.job_queue import JobQueue
from snapline.adapters.mailer import Mailer, SmtpMailer
from snapline.adapters.media_storage import MediaStorage
from snapline.adapters.object_store import ObjectStore
from snapline.adapters.purchase_verifier import PurchaseVerifier
from snapline.adapters.rate_limiter import RateLimiters, create_rate_limiters
from snapline.adapters.s3_object_store import S3ObjectStore
from snapline.config.settings import Settings


@dataclass(frozen=True)
class Adapters:
    media_storage: MediaStorage
    job_queue: JobQueue
    drives: Drives
    event_bus: EventBus
    mailer: Mailer
    identity_providers: IdentityProviders
    rate_limiters: RateLimiters
    # None refuses every purchase.
    purchase_verifier: PurchaseVerifier | None


def create_object_store(settings: Settings) -> ObjectStore:
    return DirectoryObjectStore(settings.media_directory) if settings.media_directory else S3ObjectStore(settings)


def create_adapters(settings: Settings) -> Adapters:
    return Adapters(
        media_storage=MediaStorage(create_object_store(settings), settings.media_keyset.get_secret_value()),
        job_queue=JobQueue(settings.redis_url, settings.redis_key_prefix),
        drives=Drives(settings),
        event_bus=EventBus(settings.redis_url, settings.redis_key_prefix),
        purchase_verifier=None,
        mailer=SmtpMailer(settings),
        identity_providers=create_identity_providers(settings),
        rate_limiters=create_rate_limiters(settings.redis_url, settings.redis_key_prefix),
    )
