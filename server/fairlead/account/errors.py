from fairlead.core.errors import ConflictError, ForbiddenError


class CurrentCodeRequiredError(ForbiddenError):
    code = "current_code_required"


class RecipientTakenError(ConflictError):
    code = "recipient_taken"


class EscrowUnsettledError(ConflictError):
    code = "escrow_unsettled"
