from uuid import UUID

from fairlead.core.errors import NotFoundError


class ConversationUnavailableError(NotFoundError):
    """The peer is unknown, suspended, deleted or in a block. The response does not say which."""

    code = "conversation_unavailable"

    def __init__(self, peer_id: UUID) -> None:
        super().__init__(f"no conversation with user_id={peer_id} is available")
