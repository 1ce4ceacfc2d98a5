from functools import partial
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from fairlead.account.errors import CurrentCodeRequiredError, RecipientTakenError
from fairlead.account.schemas import AccountSettings, SignedInDevice, SignInAddressInput
from fairlead.auth.codes import consume_primary_code, delete_code, verify_code
from fairlead.auth.models import AuthSession, User
from fairlead.auth.recipients import normalize_recipient
from fairlead.auth.schemas import Channel
from fairlead.auth.sessions import Viewer
from fairlead.core.pagination import Page, PageRequest, fetch_page
from fairlead.core.runtime import Runtime
from fairlead.core.unit_of_work import UnitOfWork


async def get_settings(uow: UnitOfWork, *, user_id: UUID) -> AccountSettings:
    return AccountSettings.model_validate(await uow.session.get_one(User, user_id))


async def update_settings(uow: UnitOfWork, *, user_id: UUID, settings: AccountSettings) -> AccountSettings:
    user = await uow.session.get_one(User, user_id)
    user.email_notices = settings.email_notices
    return AccountSettings.model_validate(user)


async def send_address_alert(
    runtime: Runtime, *, email: str | None, phone: str | None, new_recipient: str
) -> None:
    body = (
        f"{new_recipient} can now sign in to your Fairlead account. "
        f"If this wasn't you, write to {runtime.settings.support_email}."
    )
    if email is not None:
        await runtime.providers.mail.send(
            address=email, subject="Your Fairlead sign-in has changed", body=body
        )
    elif phone is not None and runtime.providers.sms is not None:
        await runtime.providers.sms.send(phone=phone, body=body)


async def set_sign_in_address(uow: UnitOfWork, *, user_id: UUID, address: SignInAddressInput) -> None:
    """Add or replace the email address or phone number of `user_id`, and alert the earlier address."""
    recipient = normalize_recipient(address.channel, address.recipient)
    # The code is checked first, so that only the owner of `recipient` learns that it has an account.
    await verify_code(uow, recipient=recipient, code=address.code, device_user_id=user_id)

    user = await uow.session.get_one(User, user_id)
    # The primary address confirms a new payout account, so a stolen session alone must not displace it.
    if address.channel is Channel.EMAIL or user.email is None:
        if address.current_code is None:
            raise CurrentCodeRequiredError(
                f"changing the primary address of user_id={user_id} needs currentCode"
            )
        await consume_primary_code(uow, user, address.current_code)
    await delete_code(uow, recipient)

    uow.run_after_commit(
        partial(send_address_alert, uow.runtime, email=user.email, phone=user.phone, new_recipient=recipient)
    )
    if address.channel is Channel.EMAIL:
        user.email = recipient
    else:
        user.phone = recipient
    try:
        await uow.session.flush()
    except IntegrityError as error:
        raise RecipientTakenError("recipient belongs to another account", field="recipient") from error


async def list_devices(uow: UnitOfWork, *, viewer: Viewer, page: PageRequest) -> Page[SignedInDevice]:
    statement = select(
        AuthSession.id,
        AuthSession.device_name,
        AuthSession.created_at,
        AuthSession.last_used_at,
        (AuthSession.id == viewer.session_id).label("is_current"),
    ).where(AuthSession.user_id == viewer.id)
    rows, next_cursor = await fetch_page(uow.session, statement, page, sort_keys=[AuthSession.id])
    return Page(items=[SignedInDevice.model_validate(row) for row in rows], next_cursor=next_cursor)
