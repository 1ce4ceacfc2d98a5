from typing import Protocol


class EscrowProvider(Protocol):
    """Holds, releases and refunds the money of contracts."""
