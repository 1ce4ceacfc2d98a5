import asyncio
import logging
from collections.abc import Iterable
from typing import Any
from uuid import UUID

import socketio

from fairlead.core.socket_relay import RedisSocketRelay

MAX_PACKET_BYTES = 256 * 1024
SUBSCRIPTION_TIMEOUT_SECONDS = 3


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


class Realtime:
    """The Socket.IO server. With `redis_url`, events and disconnections reach every process."""

    def __init__(self, redis_url: str | None = None) -> None:
        # The authenticated sockets of this process.
        self.socket_ids: set[str] = set()
        self._relay = (
            RedisSocketRelay(redis_url, on_message_loss=self.disconnect_local_sockets) if redis_url else None
        )
        self.server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=self._relay,
            # Handle one client's events in order.
            async_handlers=False,
            transports=["websocket"],
            # React Native sends the server's own address as Origin. A token authenticates, never a cookie.
            cors_allowed_origins="*",
            max_http_buffer_size=MAX_PACKET_BYTES,
            # By default each library adds a handler of its own, which ignores the logging configuration.
            logger=logging.getLogger("socketio"),
            engineio_logger=logging.getLogger("engineio"),
        )

    async def add_socket(self, socket_id: str, user_id: UUID) -> None:
        """Send the events of `user_id` to the socket. Raise TimeoutError while the relay is down."""
        if self._relay:
            async with asyncio.timeout(SUBSCRIPTION_TIMEOUT_SECONDS):
                await self._relay.subscribed.wait()
        self.socket_ids.add(socket_id)
        await self.server.enter_room(socket_id, get_user_room(user_id))

    async def emit_event(self, user_ids: Iterable[UUID], event: str, payload: dict[str, Any]) -> None:
        rooms = [get_user_room(user_id) for user_id in user_ids]
        # python-socketio broadcasts to every client when `to` is empty.
        if rooms:
            await self.server.emit(event, payload, to=rooms)

    async def disconnect_sockets(self, socket_ids: Iterable[str]) -> None:
        await asyncio.gather(*(self.server.disconnect(socket_id) for socket_id in socket_ids))

    async def disconnect_local_sockets(self) -> None:
        await asyncio.gather(
            *(self.server.disconnect(socket_id, ignore_queue=True) for socket_id in self.socket_ids)
        )
