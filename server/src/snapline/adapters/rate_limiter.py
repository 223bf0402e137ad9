"""Moving-window counters."""

from dataclasses import dataclass

from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import MovingWindowRateLimiter, RateLimiter


@dataclass(frozen=True)
class RateLimiters:
    # In Redis, for all API processes. Its methods raise limits.errors.StorageError when Redis is unreachable.
    shared: RateLimiter
    # In the memory of this process.
    local: RateLimiter


def create_rate_limiters(redis_url: str, key_prefix: str) -> RateLimiters:
    storage = RedisStorage(redis_url, key_prefix=f"{key_prefix}rate-limits", wrap_exceptions=True, socket_timeout=2)
    return RateLimiters(shared=MovingWindowRateLimiter(storage), local=MovingWindowRateLimiter(MemoryStorage()))
