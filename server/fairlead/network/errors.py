from fairlead.core.errors import ConflictError, InvalidInputError


class SelfConnectionError(InvalidInputError):
    code = "self_connection"


class RequestWithdrawnError(ConflictError):
    code = "connection_request_withdrawn"
