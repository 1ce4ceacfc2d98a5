from datetime import datetime
from enum import StrEnum

from fairlead.core.schemas import ApiModel
from fairlead.profiles.schemas import UserSummary


class ConnectionStatus(StrEnum):
    """A connection as one of its two users sees it."""

    NONE = "none"
    SENT = "sent"
    RECEIVED = "received"
    CONNECTED = "connected"


class Relationship(ApiModel):
    status: ConnectionStatus


class ConnectedUser(UserSummary):
    status: ConnectionStatus
    since: datetime


class NetworkCounts(ApiModel):
    connection_count: int
    received_count: int


class SuggestionReason(StrEnum):
    WORKED_TOGETHER = "worked_together"
    MUTUAL_CONNECTIONS = "mutual_connections"
    SAME_PORT = "same_port"


class SuggestedUser(UserSummary):
    reason: SuggestionReason
