from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from fairlead.auth.errors import OnboardingRequiredError, StaffRequiredError
from fairlead.auth.sessions import Viewer, authenticate_token
from fairlead.auth.tokens import decode_user_id
from fairlead.core.dependencies import UnitOfWorkDep
from fairlead.core.errors import UnauthenticatedError

read_bearer_token = HTTPBearer(auto_error=False)
BearerDep = Annotated[HTTPAuthorizationCredentials | None, Depends(read_bearer_token)]


async def get_device_user_id(uow: UnitOfWorkDep, bearer: BearerDep) -> UUID | None:
    return decode_user_id(uow.runtime.settings.token_secret, bearer.credentials) if bearer else None


# The user as whom the requesting device is or was signed in. It authorizes nothing.
DeviceUserIdDep = Annotated[UUID | None, Depends(get_device_user_id)]


async def require_account(uow: UnitOfWorkDep, bearer: BearerDep) -> Viewer:
    if bearer is None:
        raise UnauthenticatedError("the Authorization header has no bearer token")
    return await authenticate_token(uow, bearer.credentials)


# A signed-in user, before or after onboarding.
AccountDep = Annotated[Viewer, Depends(require_account)]


async def require_profile(viewer: AccountDep) -> Viewer:
    if not viewer.has_profile:
        raise OnboardingRequiredError(f"user_id={viewer.id} has no profile")
    return viewer


async def require_staff(viewer: AccountDep) -> Viewer:
    if not viewer.is_staff:
        raise StaffRequiredError(f"user_id={viewer.id} is not staff")
    return viewer


ViewerDep = Annotated[Viewer, Depends(require_profile)]
StaffDep = Annotated[Viewer, Depends(require_staff)]
