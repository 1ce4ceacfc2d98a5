from fairlead.core.errors import ConflictError, InvalidInputError


class JobFilledError(ConflictError):
    code = "job_filled"


class JobClosedError(ConflictError):
    code = "job_closed"


class JobEndedError(ConflictError):
    code = "job_ended"


class JobPublishedError(ConflictError):
    code = "job_published"


class JobNotPublishedError(ConflictError):
    code = "job_not_published"


class JobStartInPastError(InvalidInputError):
    code = "job_start_in_past"


class PositionsBelowFilledError(InvalidInputError):
    code = "positions_below_filled"
