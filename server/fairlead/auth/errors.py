from fairlead.core.errors import ForbiddenError, InvalidInputError


class InvalidEmailError(InvalidInputError):
    code = "invalid_email"


class InvalidPhoneError(InvalidInputError):
    code = "invalid_phone"


class MissingCountryCodeError(InvalidInputError):
    code = "missing_country_code"


class ChannelUnavailableError(InvalidInputError):
    code = "channel_unavailable"


class CodeIncorrectError(InvalidInputError):
    code = "code_incorrect"


class CodeExpiredError(InvalidInputError):
    code = "code_expired"


class CodeAttemptsExceededError(InvalidInputError):
    code = "code_attempts_exceeded"


class ReferralCodeUnknownError(InvalidInputError):
    code = "referral_code_unknown"


class AccountSuspendedError(ForbiddenError):
    code = "account_suspended"


class OnboardingRequiredError(ForbiddenError):
    code = "onboarding_required"


class StaffRequiredError(ForbiddenError):
    code = "staff_required"
