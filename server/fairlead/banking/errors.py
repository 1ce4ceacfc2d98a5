from fairlead.core.errors import ConflictError, ForbiddenError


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


class TransferNotPaidError(ConflictError):
    code = "transfer_not_paid"


class TransferNotInReviewError(ConflictError):
    code = "transfer_not_in_review"


class SecondReviewerRequiredError(ForbiddenError):
    code = "second_reviewer_required"


class ExportAlreadyProcessedError(ConflictError):
    code = "export_already_processed"
