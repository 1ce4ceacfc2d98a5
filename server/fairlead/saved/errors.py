from fairlead.core.errors import ConflictError, ForbiddenError


class AlertLimitError(ConflictError):
    code = "alert_limit"


class BookmarkLimitError(ConflictError):
    code = "bookmark_limit"


class SelfShortlistError(ForbiddenError):
    code = "self_shortlist"
