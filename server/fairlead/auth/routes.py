from fastapi import APIRouter

from fairlead.auth import codes, referral_codes, service, sessions
from fairlead.auth.dependencies import AccountDep, DeviceUserIdDep
from fairlead.auth.schemas import (
    CodeReceipt,
    CodeRequest,
    PublicConfig,
    ReferralCode,
    SessionToken,
    SignInRequest,
)
from fairlead.core.dependencies import ClientAddressDep, UnitOfWorkDep
from fairlead.core.schemas import RequiredShortText

router = APIRouter(tags=["auth"])


@router.get("/config")
async def get_public_config(uow: UnitOfWorkDep) -> PublicConfig:
    return service.get_public_config(uow.runtime)


@router.post("/auth/codes")
async def send_code(
    uow: UnitOfWorkDep, client_address: ClientAddressDep, device_user_id: DeviceUserIdDep, body: CodeRequest
) -> CodeReceipt:
    return await codes.send_code(uow, body, client_address=client_address, device_user_id=device_user_id)


@router.post("/auth/sessions")
async def sign_in(uow: UnitOfWorkDep, device_user_id: DeviceUserIdDep, body: SignInRequest) -> SessionToken:
    return await service.sign_in(uow, body, device_user_id=device_user_id)


@router.delete("/auth/sessions/current", status_code=204)
async def sign_out(uow: UnitOfWorkDep, viewer: AccountDep) -> None:
    await sessions.revoke_sessions(uow, user_id=viewer.id, session_id=viewer.session_id)


@router.get("/referral-codes/{code}")
async def check_referral_code(
    uow: UnitOfWorkDep, viewer: AccountDep, code: RequiredShortText
) -> ReferralCode:
    return await referral_codes.check_referral_code(uow, code)
