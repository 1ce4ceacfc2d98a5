from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from fairlead.chat.models import MessageKind
from fairlead.contracts.models import CancelReason, ContractState
from fairlead.core.money import Currency, RateUnit
from fairlead.core.schemas import ApiModel, RequiredLongText, RequiredShortText
from fairlead.profiles.schemas import UserSummary

MAX_SEQUENCE = 2**31 - 1


class ConversationFilter(StrEnum):
    ALL = "all"
    UNREAD = "unread"
    OFFERS = "offers"
    CONTRACTS = "contracts"


class MessageInput(ApiModel):
    recipient_id: UUID
    client_id: RequiredShortText
    body: RequiredLongText


class ReadMark(ApiModel):
    sequence: Annotated[int, Field(ge=0, le=MAX_SEQUENCE)]


class ChatMessage(ApiModel):
    id: UUID
    sequence: int
    sender_id: UUID | None
    kind: MessageKind
    body: str
    client_id: str | None
    contract_id: UUID | None
    offer_version: int | None
    system_code: str | None
    sent_at: datetime
    removed: bool


class MessageEvent(ApiModel):
    """The payload of `message:new` and `message:update`."""

    conversation_id: UUID
    participant_ids: list[UUID]
    message: ChatMessage


class ReadEvent(ApiModel):
    """The payload of `conversation:read`, which goes to the reader's own devices."""

    conversation_id: UUID


class ConversationContract(ApiModel):
    id: UUID
    state: ContractState
    cancel_reason: CancelReason | None
    version: int
    rate_minor: int
    rate_unit: RateUnit
    currency: Currency
    start_date: date
    end_date: date
    organization_name: str | None


class ConversationSummary(ApiModel):
    id: UUID
    peer: UserSummary
    last_message: ChatMessage
    unread_count: int
    contract: ConversationContract | None


class ConversationDetail(ApiModel):
    peer: UserSummary
    peer_port_name: str
    peer_is_employer: bool
    contract_id: UUID | None
    organization_name: str | None


class ConversationPeer(ApiModel):
    peer_id: UUID
