from fairlead.core.errors import ConflictError, ForbiddenError, InvalidInputError


class SelfBlockError(InvalidInputError):
    code = "self_block"


class OwnContentError(InvalidInputError):
    code = "own_content"


class DetailsRequiredError(InvalidInputError):
    code = "details_required"


class OwnReportError(ForbiddenError):
    code = "own_report"


class ReportResolvedError(ConflictError):
    code = "report_resolved"


class SelfSuspensionError(ForbiddenError):
    code = "self_suspension"
