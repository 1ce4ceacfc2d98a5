from fairlead.core.errors import ConflictError, ForbiddenError, InvalidInputError


class SiteOwnerRequiredError(ForbiddenError):
    code = "site_owner_required"


class SiteOwnerRemovalError(ConflictError):
    code = "site_owner_removal"


class UnknownSiteRoleError(InvalidInputError):
    code = "unknown_site_role"


class RulesNotAcknowledgedError(InvalidInputError):
    code = "rules_not_acknowledged"


class SiteRulesChangedError(ConflictError):
    code = "site_rules_changed"


class AlreadyCheckedInError(ConflictError):
    code = "already_checked_in"


class VisitorOnSiteError(ConflictError):
    code = "visitor_on_site"


class VisitorArchivedError(ConflictError):
    code = "visitor_archived"


class VisitorNotExpectedError(ConflictError):
    code = "visitor_not_expected"


class InvalidLogRangeError(InvalidInputError):
    code = "invalid_log_range"
