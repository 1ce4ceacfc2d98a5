from fairlead.core.errors import ConflictError, ForbiddenError


class CommunityNameTakenError(ConflictError):
    code = "community_name_taken"


class MembershipRequiredError(ForbiddenError):
    code = "membership_required"
