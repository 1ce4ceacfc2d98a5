from fairlead.core.errors import ConflictError, ForbiddenError, InvalidInputError


class ActionNotAllowedError(ConflictError):
    code = "contract_action_not_allowed"


class OfferSupersededError(ConflictError):
    code = "offer_superseded"


class OfferExpiredError(ConflictError):
    code = "offer_expired"


class OfferAlreadyOpenError(ConflictError):
    code = "offer_already_open"


class PartyUnavailableError(ForbiddenError):
    code = "offer_party_unavailable"


class SelfOfferError(InvalidInputError):
    code = "offer_to_self"


class TitleRequiredError(InvalidInputError):
    code = "offer_title_required"


class QuantityRequiredError(InvalidInputError):
    code = "offer_quantity_required"


class StartDatePassedError(InvalidInputError):
    code = "offer_start_date_passed"


class MonthTooLongError(InvalidInputError):
    code = "offer_month_too_long"


class AmountTooLargeError(InvalidInputError):
    code = "offer_amount_too_large"


class NotRenewableError(ConflictError):
    code = "contract_not_renewable"


class StatementExistsError(ConflictError):
    code = "dispute_statement_exists"


class OwnDisputeError(ForbiddenError):
    code = "own_dispute"


class EndBeforeStartError(InvalidInputError):
    code = "offer_end_before_start"
