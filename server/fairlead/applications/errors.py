from fairlead.core.errors import ConflictError, ForbiddenError


class OwnJobError(ForbiddenError):
    code = "own_job"


class ApplicationDeclinedError(ConflictError):
    code = "application_declined"


class ApplicationWithdrawnError(ConflictError):
    code = "application_withdrawn"


class ApplicationHasContractError(ConflictError):
    code = "application_has_contract"
