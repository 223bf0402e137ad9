"""Redis publish/subscribe with one channel per user, which carries live events between processes."""

import logging
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from functools import partial
from uuid import UUID

import redis
import redis.asyncio

from snapline.adapters.background_publisher import BackgroundPublisher

REDIS_TIMEOUT_SECONDS = 2

logger = logging.getLogger(__name__)


class EventBusError(Exception):
    """The subscription failed, and may have missed messages."""


class Subscription:
    def __init__(self, pubsub: redis.asyncio.client.PubSub) -> None:
        self._pubsub = pubsub

    async def receive_message(self, timeout_seconds: float) -> str | None:
        """Returns None when no message arrives within `timeout_seconds`."""
        message = await self._pubsub.get_message(timeout=timeout_seconds)
        return message["data"].decode() if message else None


class EventBus:
    def __init__(self, redis_url: str, key_prefix: str) -> None:
        self._redis_url = redis_url
        self._key_prefix = key_prefix
        self._redis = redis.Redis.from_url(redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS)
        self._publisher = BackgroundPublisher("event-publish")

    def publish_message(self, user_ids: Sequence[UUID], message: str) -> None:
        self._publisher.submit_call(partial(self._publish_to_channels, user_ids, message))

    @asynccontextmanager
    async def open_subscription(self, user_id: UUID) -> AsyncIterator[Subscription]:
        """Yields after Redis has confirmed the subscription. Raises EventBusError when the connection fails."""
        client = redis.asyncio.Redis.from_url(self._redis_url, socket_connect_timeout=REDIS_TIMEOUT_SECONDS)
        try:
            async with client, client.pubsub() as pubsub:
                await pubsub.subscribe(self._get_channel(user_id))
                await pubsub.get_message(timeout=None)
                yield Subscription(pubsub)
        except redis.RedisError as error:
            raise EventBusError(f"subscription failed: user_id={user_id}, error={error}") from error

    def _get_channel(self, user_id: UUID) -> str:
        return f"{self._key_prefix}events:{user_id}"

    def _publish_to_channels(self, user_ids: Sequence[UUID], message: str) -> None:
        pipeline = self._redis.pipeline(transaction=False)
        for user_id in user_ids:
            pipeline.publish(self._get_channel(user_id), message)
        try:
            pipeline.execute()
        except redis.RedisError as error:
            logger.warning("Redis unreachable, live event dropped: error=%s", error)
