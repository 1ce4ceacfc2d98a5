"""One-time codes that prove control of an email address or a phone number.

A recipient has one code. It has one set of rate limits for known devices, which have signed in to its
account, and another for all other clients. A client that exhausts the second set cannot lock the first out.
"""

import asyncio
import secrets
from datetime import datetime, timedelta
from uuid import UUID

from passlib.hash import pbkdf2_sha256
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from fairlead.auth.errors import (
    ChannelUnavailableError,
    CodeAttemptsExceededError,
    CodeExpiredError,
    CodeIncorrectError,
)
from fairlead.auth.models import SignInCode, User
from fairlead.auth.recipients import normalize_recipient
from fairlead.auth.schemas import Channel, CodeReceipt, CodeRequest
from fairlead.core.rate_limits import RateLimit
from fairlead.core.runtime import Runtime
from fairlead.core.unit_of_work import UnitOfWork, begin_unit_of_work

CODE_TTL_MINUTES = 10
MAX_CODE_ATTEMPTS = 5
RESEND_DELAY = timedelta(seconds=45)
RECIPIENT_RATE_LIMIT = RateLimit("codes per recipient", max_count=10, window_minutes=60)
# A whole marina can share one address.
CLIENT_RATE_LIMIT = RateLimit("codes per client address", max_count=300, window_minutes=60)
# Each new code allows more attempts, so without this limit a recipient would have 1,200 a day.
ATTEMPT_RATE_LIMIT = RateLimit("code attempts per recipient", max_count=30, window_minutes=24 * 60)


async def is_recipient_of(uow: UnitOfWork, recipient: str, user_id: UUID | None) -> bool:
    user = await uow.session.get(User, user_id) if user_id else None
    return user is not None and recipient in (user.email, user.phone)


def build_rate_limit_key(recipient: str, *, is_known_device: bool) -> str:
    return f"{'known' if is_known_device else 'unknown'}:{recipient}"


async def send_code(
    uow: UnitOfWork, request: CodeRequest, *, client_address: str, device_user_id: UUID | None
) -> CodeReceipt:
    """Replace the recipient's code with a new one and deliver it. `uow` must not hold a connection."""
    recipient = normalize_recipient(request.channel, request.recipient)
    await uow.enforce_rate_limit(CLIENT_RATE_LIMIT, client_address)

    code = f"{secrets.randbelow(1_000_000):06d}"
    expires_at = uow.now + timedelta(minutes=CODE_TTL_MINUTES)
    code_hash = await asyncio.to_thread(pbkdf2_sha256.hash, code)
    # The code is committed before delivery, and a delivery failure still reaches the caller.
    async with begin_unit_of_work(uow.runtime) as code_uow:
        is_known_device = await is_recipient_of(code_uow, recipient, device_user_id)
        await code_uow.enforce_rate_limit(
            RECIPIENT_RATE_LIMIT, build_rate_limit_key(recipient, is_known_device=is_known_device)
        )
        values = {
            "code_hash": code_hash,
            "attempt_count": 0,
            "expires_at": expires_at,
            "is_known_device": is_known_device,
        }
        await code_uow.session.execute(
            insert(SignInCode)
            .values(recipient=recipient, **values)
            .on_conflict_do_update(index_elements=[SignInCode.recipient], set_=values)
        )
    await deliver_code(uow.runtime, request.channel, recipient, code)
    return CodeReceipt(recipient=recipient, expires_at=expires_at, resend_at=uow.now + RESEND_DELAY)


async def deliver_code(runtime: Runtime, channel: Channel, recipient: str, code: str) -> None:
    subject = f"{code} is your Fairlead code"
    body = f"{subject}. It works once and expires in {CODE_TTL_MINUTES} minutes. Never share it."
    if channel is Channel.EMAIL:
        await runtime.providers.mail.send(address=recipient, subject=subject, body=body)
    elif runtime.providers.sms is not None:
        await runtime.providers.sms.send(phone=recipient, body=body)
    else:
        raise ChannelUnavailableError("channel=phone needs SMS_GATEWAY_DOMAIN", field="channel")


def is_code_usable(stored_code: SignInCode, now: datetime, *, is_known_device: bool) -> bool:
    """Only known devices can try the code of a known device, so other clients cannot use its attempts."""
    return now < stored_code.expires_at and (is_known_device or not stored_code.is_known_device)


async def verify_code(
    uow: UnitOfWork, *, recipient: str, code: str, device_user_id: UUID | None
) -> SignInCode:
    """Lock and return the code of the normalized `recipient`, or raise unless it equals `code`.

    Call this before any other write: an incorrect code commits `uow`, so that the attempt stays counted.
    """
    is_known_device = await is_recipient_of(uow, recipient, device_user_id)
    stored_code = await uow.session.get(SignInCode, recipient, with_for_update=True)
    if stored_code is None or not is_code_usable(stored_code, uow.now, is_known_device=is_known_device):
        raise CodeExpiredError("recipient has no unexpired code", field="code")
    if stored_code.attempt_count >= MAX_CODE_ATTEMPTS:
        raise CodeAttemptsExceededError(
            f"code allows {MAX_CODE_ATTEMPTS} attempts", field="code", limit=MAX_CODE_ATTEMPTS
        )
    await uow.enforce_rate_limit(
        ATTEMPT_RATE_LIMIT, build_rate_limit_key(recipient, is_known_device=is_known_device)
    )
    if not await asyncio.to_thread(pbkdf2_sha256.verify, code, stored_code.code_hash):
        stored_code.attempt_count += 1
        await uow.session.commit()
        raise CodeIncorrectError("code does not match", field="code")
    return stored_code


async def consume_code(uow: UnitOfWork, *, recipient: str, code: str, device_user_id: UUID | None) -> None:
    """Call `verify_code`, whose precondition applies, and delete the code."""
    stored_code = await verify_code(uow, recipient=recipient, code=code, device_user_id=device_user_id)
    await uow.session.delete(stored_code)


async def consume_primary_code(uow: UnitOfWork, user: User, code: str) -> None:
    """Consume the code that the signed-in `user` requested for their email address, or else their phone."""
    await consume_code(uow, recipient=user.email or user.phone or "", code=code, device_user_id=user.id)


async def delete_code(uow: UnitOfWork, recipient: str) -> None:
    await uow.session.execute(delete(SignInCode).where(SignInCode.recipient == recipient))
