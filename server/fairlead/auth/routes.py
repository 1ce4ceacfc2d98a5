from fastapi import APIRouter

from fairlead.auth import codes, referral_codes, service, sessions
from fairlead.auth.dependencies import AccountDep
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
async def send_code(uow: UnitOfWorkDep, client_address: ClientAddressDep, body: CodeRequest) -> CodeReceipt:
    return await codes.send_code(uow, body, client_address=client_address)


@router.post("/auth/sessions")
async def sign_in(uow: UnitOfWorkDep, body: SignInRequest) -> SessionToken:
    return await service.sign_in(uow, body)


@router.delete("/auth/sessions/current", status_code=204)
async def sign_out(uow: UnitOfWorkDep, viewer: AccountDep) -> None:
    await sessions.revoke_sessions(uow, user_id=viewer.id, session_id=viewer.session_id)


@router.get("/referral-codes/{code}")
async def check_referral_code(
    uow: UnitOfWorkDep, viewer: AccountDep, code: RequiredShortText
) -> ReferralCode:
    return await referral_codes.check_referral_code(uow, code)
