from collections.abc import Collection
from typing import Protocol
from uuid import UUID

from fairlead.core.realtime import Realtime


class PushService(Protocol):
    async def send(self, user_id: UUID, title: str, body: str, data: dict[str, str | None]) -> None:
        """Show a notice on the devices of `user_id`. `data` tells the app what a tap opens."""

    async def register_token(self, user_id: UUID, token: str, *, session_id: UUID) -> None:
        """Deliver to the device with `token`, replacing any earlier registration of that token."""

    async def unregister_tokens(self, session_ids: Collection[UUID]) -> None:
        """Stop delivering to the tokens that `session_ids` registered."""


class SocketPushService:
    """Delivers to the user's connected devices, which show a local notification where permitted."""

    def __init__(self, realtime: Realtime) -> None:
        self.realtime = realtime

    async def send(self, user_id: UUID, title: str, body: str, data: dict[str, str | None]) -> None:
        await self.realtime.emit_event([user_id], "push:notice", {"title": title, "body": body, "data": data})

    async def register_token(self, user_id: UUID, token: str, *, session_id: UUID) -> None:
        """Discard `token`: this service addresses a device by its socket and stores no identifier."""

    async def unregister_tokens(self, session_ids: Collection[UUID]) -> None:
        """There is nothing to delete, and a revoked session's sockets are disconnected."""
