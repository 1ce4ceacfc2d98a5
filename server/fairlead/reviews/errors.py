from fairlead.core.errors import ConflictError


class ContractNotCompletedError(ConflictError):
    code = "contract_not_completed"


class ReviewWindowClosedError(ConflictError):
    code = "review_window_closed"


class AlreadyReviewedError(ConflictError):
    code = "already_reviewed"
