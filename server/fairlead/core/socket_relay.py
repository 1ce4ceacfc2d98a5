"""Relays socket events between processes.

Redis delivers a message at most once, and a client fetches what it missed only after a reconnection.
Sockets are therefore disconnected whenever a message may have been lost. python-socketio's
AsyncRedisManager does not report such a loss, so this manager replaces it.
"""

import asyncio
import json
from collections.abc import AsyncIterator, Awaitable, Callable
from typing import Any

import structlog
from redis.asyncio import Redis, RedisError
from redis.asyncio.client import PubSub
from socketio.async_pubsub_manager import AsyncPubSubManager

from fairlead.core.redis import create_redis_pool

logger = structlog.get_logger()

CHANNEL = "fairlead:socket-events"
LOSS_NOTICE = b"message-lost"
RETRY_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 5


async def receive_message(subscription: PubSub) -> dict[str, Any]:
    """Return the next message, which is a pong while the channel is idle."""
    message: dict[str, Any] | None = await subscription.get_message(timeout=PING_INTERVAL_SECONDS)
    if message is None:
        await subscription.ping()
        message = await subscription.get_message(timeout=PING_INTERVAL_SECONDS)
    if message is None:
        raise RedisError(f"no reply to a ping within {PING_INTERVAL_SECONDS} seconds")
    return message


class RedisSocketRelay(AsyncPubSubManager):  # type: ignore[misc]
    """`_publish` and `_listen` are the methods that python-socketio requires of a message queue."""

    def __init__(self, redis_url: str, *, on_message_loss: Callable[[], Awaitable[None]]) -> None:
        super().__init__(channel=CHANNEL)
        self.subscribed = asyncio.Event()
        self._redis = Redis.from_pool(create_redis_pool(redis_url))
        self._on_message_loss = on_message_loss
        self._has_unannounced_loss = False
        self._loss_notice_task: asyncio.Task[None] | None = None

    async def _publish(self, data: dict[str, Any]) -> None:
        try:
            await self._redis.publish(CHANNEL, json.dumps(data))
        except RedisError as error:
            logger.warning("socket event not relayed", error_type=type(error).__name__)
            self._has_unannounced_loss = True
            if self._loss_notice_task is None or self._loss_notice_task.done():
                self._loss_notice_task = asyncio.create_task(self._publish_loss_notice())

    async def _publish_loss_notice(self) -> None:
        """Repeat until a notice follows the latest loss, for processes whose subscription never failed."""
        while self._has_unannounced_loss:
            self._has_unannounced_loss = False
            try:
                await self._redis.publish(CHANNEL, LOSS_NOTICE)
            except RedisError:
                self._has_unannounced_loss = True
                await asyncio.sleep(RETRY_DELAY_SECONDS)
        logger.info("socket event loss announced")

    async def _listen(self) -> AsyncIterator[bytes]:
        while True:
            try:
                async with self._redis.pubsub() as subscription:
                    await subscription.subscribe(CHANNEL)
                    while True:
                        message = await receive_message(subscription)
                        if message["type"] == "subscribe":
                            logger.info("socket relay subscribed")
                            self.subscribed.set()
                        elif message["data"] == LOSS_NOTICE:
                            await self._on_message_loss()
                        elif message["type"] == "message":
                            yield message["data"]
            except RedisError as error:
                logger.warning("socket relay disconnected", error_type=type(error).__name__)
                self.subscribed.clear()
                await self._on_message_loss()
                await asyncio.sleep(RETRY_DELAY_SECONDS)
