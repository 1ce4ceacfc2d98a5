"""One-time codes that prove control of an email address or a phone number."""

import asyncio
import secrets
from datetime import timedelta

from passlib.hash import pbkdf2_sha256
from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert

from fairlead.auth.errors import (
    ChannelUnavailableError,
    CodeAttemptsExceededError,
    CodeExpiredError,
    CodeIncorrectError,
)
from fairlead.auth.models import SignInCode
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


async def send_code(uow: UnitOfWork, request: CodeRequest, *, client_address: str) -> CodeReceipt:
    """Replace the recipient's code with a new one and deliver it."""
    recipient = normalize_recipient(request.channel, request.recipient)
    await uow.enforce_rate_limit(CLIENT_RATE_LIMIT, client_address)
    await uow.enforce_rate_limit(RECIPIENT_RATE_LIMIT, recipient)

    code = f"{secrets.randbelow(1_000_000):06d}"
    expires_at = uow.now + timedelta(minutes=CODE_TTL_MINUTES)
    code_hash = await asyncio.to_thread(pbkdf2_sha256.hash, code)
    values = {"code_hash": code_hash, "attempt_count": 0, "expires_at": expires_at}
    # The code is committed before delivery, and a delivery failure still reaches the caller.
    async with begin_unit_of_work(uow.runtime) as code_uow:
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


async def consume_code(uow: UnitOfWork, *, recipient: str, code: str) -> None:
    """Delete the code of the normalized `recipient` if it equals `code`; raise otherwise."""
    # The attempt is counted in its own transaction, because a refusal rolls `uow` back.
    async with begin_unit_of_work(uow.runtime) as attempt_uow:
        stored_code = await attempt_uow.session.scalar(
            update(SignInCode)
            .where(SignInCode.recipient == recipient, SignInCode.expires_at > uow.now)
            .values(attempt_count=SignInCode.attempt_count + 1)
            .returning(SignInCode)
        )
    if stored_code is None:
        raise CodeExpiredError("recipient has no unexpired code", field="code")
    if stored_code.attempt_count > MAX_CODE_ATTEMPTS:
        raise CodeAttemptsExceededError(
            f"code allows {MAX_CODE_ATTEMPTS} attempts", field="code", limit=MAX_CODE_ATTEMPTS
        )
    if not await asyncio.to_thread(pbkdf2_sha256.verify, code, stored_code.code_hash):
        raise CodeIncorrectError("code does not match", field="code")

    deleted_recipient = await uow.session.scalar(
        delete(SignInCode)
        .where(SignInCode.recipient == recipient, SignInCode.code_hash == stored_code.code_hash)
        .returning(SignInCode.recipient)
    )
    if deleted_recipient is None:
        raise CodeExpiredError("code was used or replaced by a concurrent request", field="code")
