"""Moving-window counters in Redis, shared by all API processes."""

from limits.storage import RedisStorage
from limits.strategies import MovingWindowRateLimiter, RateLimiter


def create_rate_limiter(redis_url: str, key_prefix: str) -> RateLimiter:
    """The limiter's methods raise limits.errors.StorageError when Redis is unreachable."""
    storage = RedisStorage(redis_url, key_prefix=f"{key_prefix}rate-limits", wrap_exceptions=True, socket_timeout=2)
    return MovingWindowRateLimiter(storage)
