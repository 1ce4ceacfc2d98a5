from typing import Protocol
from uuid import UUID


class PushService(Protocol):
    async def send(self, user_id: UUID, title: str, body: str, data: dict[str, str | None]) -> None:
        """Show a notice on the devices of `user_id`. `data` tells the app what a tap opens."""

    async def register_token(self, user_id: UUID, token: str) -> None: ...
