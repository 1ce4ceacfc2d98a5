from collections.abc import Iterable
from typing import Any
from uuid import UUID

from fairlead.core.realtime import Realtime


class RecordingRealtime(Realtime):
    """The real socket server, which also records what it emits."""

    def __init__(self) -> None:
        super().__init__()
        self.events: list[tuple[UUID, str, dict[str, Any]]] = []

    async def emit_event(self, user_ids: Iterable[UUID], event: str, payload: dict[str, Any]) -> None:
        user_ids = list(user_ids)
        self.events += [(user_id, event, payload) for user_id in user_ids]
        await super().emit_event(user_ids, event, payload)

    def list_payloads(self, user_id: UUID, event: str) -> list[dict[str, Any]]:
        return [payload for *key, payload in self.events if key == [user_id, event]]
