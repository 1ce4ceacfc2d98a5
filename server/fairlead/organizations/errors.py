from fairlead.core.errors import ConflictError, ForbiddenError


class OrganizationNotManagedError(ForbiddenError):
    code = "organization_not_managed"


class OwnerRequiredError(ForbiddenError):
    code = "organization_owner_required"


class OwnerRemovalError(ConflictError):
    code = "organization_owner_removal"


class TooManyManagersError(ConflictError):
    code = "too_many_managers"
