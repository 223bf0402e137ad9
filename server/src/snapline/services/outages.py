"""The errors of a temporary outage, after which the same work can succeed."""

from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from snapline.adapters.object_store import StorageUnavailableError

OUTAGE_ERRORS = (OperationalError, PoolTimeoutError, StorageUnavailableError)
