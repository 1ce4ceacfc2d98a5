from fairlead.core.errors import InvalidInputError, RateLimitedError


class UrgentJobLimitError(RateLimitedError):
    code = "urgent_job_limit"


class CoordinatesRequiredError(InvalidInputError):
    code = "coordinates_required"


class StartTimePassedError(InvalidInputError):
    code = "start_time_passed"
