"""Rate limits. Each service declares its own RateLimit values."""

import logging
import math
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass

from limits import parse_many
from limits.errors import StorageError
from limits.strategies import RateLimiter

from snapline.services.codes import hash_code
from snapline.services.context import Context
from snapline.services.errors import DomainError, RateLimitError, UnavailableError

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class RateLimit:
    name: str
    # In the notation of the `limits` library: "5/hour; 20/day".
    rates: str
    # Whether requests are refused, instead of counted per process, while Redis is unreachable.
    is_fail_closed: bool = False


def consume_rate_limit(context: Context, limit: RateLimit, key: object) -> None:
    """Counts one use by `key`, or raises RateLimitError. A rollback does not undo the count."""
    _apply_limit(context, limit, key, is_counted=True)


@contextmanager
def limit_failures(context: Context, limit: RateLimit, key: object) -> Iterator[None]:
    """Counts each DomainError of the block, and raises RateLimitError before the block once `key` is at the limit."""
    _apply_limit(context, limit, key, is_counted=False)
    try:
        yield
    except RateLimitError:
        raise
    except DomainError:
        with suppress(RateLimitError):
            consume_rate_limit(context, limit, key)
        raise


def _apply_limit(context: Context, limit: RateLimit, key: object, *, is_counted: bool) -> None:
    limiters = context.adapters.rate_limiters
    # Keys are email and IP addresses, which Redis does not need in the clear.
    key_hash = hash_code(context.settings, str(key))
    try:
        _check_rates(limiters.shared, limit, key_hash, is_counted=is_counted)
    except StorageError as error:
        logger.warning("Redis unreachable for rate limit: name=%s, error=%s", limit.name, error.storage_error)
        if limit.is_fail_closed:
            raise UnavailableError("rate_limiter_unavailable", f"rate limit unavailable: name={limit.name}") from error
        _check_rates(limiters.local, limit, key_hash, is_counted=is_counted)


def _check_rates(limiter: RateLimiter, limit: RateLimit, key_hash: str, *, is_counted: bool) -> None:
    is_allowed = limiter.hit if is_counted else limiter.test
    for rate in parse_many(limit.rates):
        if not is_allowed(rate, limit.name, key_hash):
            reset_time = limiter.get_window_stats(rate, limit.name, key_hash).reset_time
            raise RateLimitError(limit.name, max(1, math.ceil(reset_time - time.time())))
