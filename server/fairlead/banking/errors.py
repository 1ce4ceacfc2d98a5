from fairlead.core.errors import ConflictError


class BankTransfersUnavailableError(ConflictError):
    code = "bank_transfers_unavailable"


class TransferAlreadyRecordedError(ConflictError):
    code = "transfer_already_recorded"


class TransferOutcomeChangedError(ConflictError):
    code = "transfer_outcome_changed"


class TransferNotQueuedError(ConflictError):
    code = "transfer_not_queued"


class TransferNotExportedError(ConflictError):
    code = "transfer_not_exported"
