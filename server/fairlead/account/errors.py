from fairlead.core.errors import ConflictError


class RecipientTakenError(ConflictError):
    code = "recipient_taken"


class EscrowUnsettledError(ConflictError):
    code = "escrow_unsettled"
