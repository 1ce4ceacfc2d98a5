from fairlead.core.errors import ConflictError, ForbiddenError, InvalidInputError


class ExpiryInPastError(InvalidInputError):
    code = "expiry_in_past"


class TooManyCredentialsError(ConflictError):
    code = "too_many_credentials"


class CredentialNotPendingError(ConflictError):
    code = "credential_not_pending"


class CredentialChangedError(ConflictError):
    code = "credential_changed"


class OwnCredentialError(ForbiddenError):
    code = "own_credential"


class PinningLockedError(ForbiddenError):
    code = "pinning_locked"


class CredentialNotPinnableError(ConflictError):
    code = "credential_not_pinnable"


class TooManyPinsError(ConflictError):
    code = "too_many_pins"
