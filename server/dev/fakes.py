"""Providers that record what they would send, and a clock that can be moved."""

import re
from collections.abc import Collection
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID


@dataclass(frozen=True)
class SentMessage:
    recipient: str
    subject: str
    body: str


class MessageRecorder:
    def __init__(self) -> None:
        self.messages: list[SentMessage] = []
        self.prints_messages = True

    def record_message(self, message: SentMessage) -> None:
        self.messages.append(message)
        if self.prints_messages:
            print(f"To {message.recipient}: {message.subject or message.body}", flush=True)

    def find_latest_code(self, recipient: str) -> str | None:
        for message in reversed(self.messages):
            if message.recipient == recipient and (match := re.match(r"(\d{6}) is your", message.body)):
                return match.group(1)
        return None


class FakeMailSender(MessageRecorder):
    async def send(self, *, address: str, subject: str, body: str) -> None:
        self.record_message(SentMessage(recipient=address, subject=subject, body=body))


class FakeSmsSender(MessageRecorder):
    async def send(self, *, phone: str, body: str) -> None:
        self.record_message(SentMessage(recipient=phone, subject="", body=body))


@dataclass(frozen=True)
class PushNotice:
    user_id: UUID
    title: str
    body: str


class FakePushService:
    def __init__(self) -> None:
        self.notices: list[PushNotice] = []
        self.session_ids_by_token: dict[str, UUID] = {}

    async def send(self, user_id: UUID, title: str, body: str, data: dict[str, str | None]) -> None:
        self.notices.append(PushNotice(user_id=user_id, title=title, body=body))

    async def register_token(self, user_id: UUID, token: str, *, session_id: UUID) -> None:
        self.session_ids_by_token[token] = session_id

    async def unregister_tokens(self, session_ids: Collection[UUID]) -> None:
        self.session_ids_by_token = {
            token: session_id
            for token, session_id in self.session_ids_by_token.items()
            if session_id not in session_ids
        }


class OffsetClock:
    """The system time plus `offset`."""

    def __init__(self) -> None:
        self.offset = timedelta()

    def now(self) -> datetime:
        return datetime.now(UTC) + self.offset
