from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from fairlead.auth.codes import consume_code
from fairlead.auth.errors import AccountSuspendedError
from fairlead.auth.models import Mode, User
from fairlead.auth.recipients import normalize_email, normalize_recipient
from fairlead.auth.referral_codes import generate_referral_code, get_referrer
from fairlead.auth.schemas import Channel, PublicConfig, SessionToken, SignInRequest
from fairlead.auth.sessions import create_session, revoke_sessions
from fairlead.core.runtime import Runtime
from fairlead.core.unit_of_work import UnitOfWork


def get_public_config(runtime: Runtime) -> PublicConfig:
    return PublicConfig(
        sign_in_channels=list(Channel) if runtime.providers.sms else [Channel.EMAIL],
        terms_url=str(runtime.settings.terms_url),
        privacy_url=str(runtime.settings.privacy_url),
        support_email=runtime.settings.support_email,
    )


async def get_or_create_user(uow: UnitOfWork, channel: Channel, recipient: str) -> User:
    column = User.email if channel is Channel.EMAIL else User.phone
    await uow.session.execute(
        insert(User).values({column: recipient, User.created_at: uow.now}).on_conflict_do_nothing()
    )
    return (await uow.session.scalars(select(User).where(column == recipient))).one()


async def sign_in(uow: UnitOfWork, request: SignInRequest, *, device_user_id: UUID | None) -> SessionToken:
    recipient = normalize_recipient(request.channel, request.recipient)
    await consume_code(uow, recipient=recipient, code=request.code, device_user_id=device_user_id)
    user = await get_or_create_user(uow, request.channel, recipient)
    if user.suspended_at is not None:
        raise AccountSuspendedError(f"user_id={user.id} is suspended")
    return await create_session(uow, user_id=user.id, device_name=request.device_name)


async def register_user(
    uow: UnitOfWork, user: User, *, name: str, mode: Mode, referral_code: str | None
) -> None:
    """Record the account's part of onboarding. `referral_code` is the referrer's code."""
    if referral_code:
        user.referred_by_id = (await get_referrer(uow, referral_code)).id
    user.referral_code = await generate_referral_code(uow, name)
    user.mode = mode
    user.terms_accepted_at = uow.now


async def set_mode(uow: UnitOfWork, *, user_id: UUID, mode: Mode) -> None:
    await uow.session.execute(update(User).where(User.id == user_id).values(mode=mode))


async def set_suspended(uow: UnitOfWork, *, user_id: UUID, suspended: bool) -> None:
    await uow.session.execute(
        update(User).where(User.id == user_id).values(suspended_at=uow.now if suspended else None)
    )
    if suspended:
        await revoke_sessions(uow, user_id=user_id)


async def create_staff(uow: UnitOfWork, email: str, name: str) -> User:
    user = await get_or_create_user(uow, Channel.EMAIL, normalize_email(email, field="email"))
    user.is_staff = True
    user.staff_name = name
    return user
