"""The server's interfaces to external systems. An entry point creates them and passes them in."""

from dataclasses import dataclass

from snapline.adapters.job_queue import JobQueue
from snapline.adapters.media_storage import MediaStorage
from snapline.adapters.object_store import DirectoryObjectStore
from snapline.config.settings import Settings


@dataclass(frozen=True)
class Adapters:
    media_storage: MediaStorage
    job_queue: JobQueue


def create_adapters(settings: Settings) -> Adapters:
    object_store = DirectoryObjectStore(settings.media_directory)
    return Adapters(
        media_storage=MediaStorage(object_store, settings.media_keyset.get_secret_value()),
        job_queue=JobQueue(settings.redis_url, settings.redis_key_prefix),
    )
