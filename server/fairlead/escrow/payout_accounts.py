from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import delete, exists, func, or_, select

from fairlead.auth.codes import consume_primary_code
from fairlead.auth.models import User
from fairlead.contracts.models import FUNDED_STATES, Contract, ContractAction, ContractEvent, ContractState
from fairlead.core.errors import ForbiddenError
from fairlead.core.rate_limits import RateLimit
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.escrow.models import EscrowTransaction, PayoutAccount, TransactionKind
from fairlead.escrow.polling import prioritize_pending_releases
from fairlead.escrow.queries import is_awaiting_bank_details
from fairlead.escrow.schemas import PayoutAccountInput, PayoutAccountSummary
from fairlead.notifications.models import NotificationSubject
from fairlead.notifications.service import notify_user
from fairlead.providers.bank_details import validate_bank_details
from fairlead.providers.escrow import FailureReason

SAVE_RATE_LIMIT = RateLimit("payout account changes per user", max_count=30, window_minutes=60)
REMINDER_INTERVAL = timedelta(days=7)


class CodeRequiredError(ForbiddenError):
    code = "code_required"


async def get_payout_account(uow: UnitOfWork, user_id: UUID) -> PayoutAccountSummary | None:
    account = await uow.session.get(PayoutAccount, user_id)
    return PayoutAccountSummary.model_validate(account) if account else None


async def delete_payout_account(uow: UnitOfWork, user_id: UUID) -> None:
    provider_ref = await uow.session.scalar(
        delete(PayoutAccount).filter_by(user_id=user_id).returning(PayoutAccount.provider_ref)
    )
    if provider_ref is not None:
        uow.run_after_commit(partial(uow.runtime.providers.escrow.delete_payout_account, provider_ref))


async def has_had_payout_account(uow: UnitOfWork, user_id: UUID) -> bool:
    """An account is deleted when a payout to it is returned, so that payout also counts."""
    has_account = exists().where(PayoutAccount.user_id == user_id)
    has_returned_payout = exists().where(
        Contract.crew_id == user_id,
        EscrowTransaction.contract_id == Contract.id,
        EscrowTransaction.kind == TransactionKind.RELEASE,
        EscrowTransaction.failure_reason == FailureReason.RETURNED,
    )
    return (await uow.session.scalars(select(or_(has_account, has_returned_payout)))).one()


async def save_payout_account(
    uow: UnitOfWork, *, user_id: UUID, details: PayoutAccountInput
) -> PayoutAccountSummary:
    await uow.enforce_rate_limit(SAVE_RATE_LIMIT, user_id)
    # Validation comes first, so that a mistyped number does not cost a code.
    bank_details = validate_bank_details(details)
    # The lock keeps two concurrent first saves from both skipping the code.
    user = await uow.session.get_one(User, user_id, with_for_update={"key_share": True})
    if await has_had_payout_account(uow, user_id):
        if details.code is None:
            raise CodeRequiredError(f"replacing the payout account of user_id={user_id} needs a code")
        await consume_primary_code(uow, user, details.code)
        await delete_payout_account(uow, user_id)

    result = await uow.runtime.providers.escrow.create_payout_account(bank_details)
    account = PayoutAccount(
        user_id=user_id,
        provider_ref=result.provider_ref,
        last4=result.last4,
        is_iban=bank_details.iban is not None,
        updated_at=uow.now,
    )
    uow.session.add(account)
    # A queued payout learns of the new account when it is polled, which must precede its export.
    await prioritize_pending_releases(uow, user_id)
    await notify_user(
        uow,
        user_id=user_id,
        subject=NotificationSubject.PAYOUT_ACCOUNT,
        title="Payout account saved",
        body=f"Your pay now goes to the account ending {result.last4}. If this wasn’t you, contact support.",
        by_email_or_sms=True,
        is_security_alert=True,
    )
    return PayoutAccountSummary.model_validate(account)


async def remind_users_without_payout_account(uow: UnitOfWork) -> None:
    """Notify each crew member who expects pay once per REMINDER_INTERVAL, counted from acceptance."""
    unpaid_contract_ids = (
        select(EscrowTransaction.contract_id).join(Contract).where(is_awaiting_bank_details()).correlate(None)
    )
    rows = await uow.session.execute(
        select(Contract.crew_id, func.min(ContractEvent.created_at))
        .join(ContractEvent)
        .where(
            ContractEvent.action == ContractAction.ACCEPT,
            or_(
                Contract.state.in_([ContractState.ACCEPTED, *FUNDED_STATES]),
                Contract.id.in_(unpaid_contract_ids),
            ),
            ~exists().where(PayoutAccount.user_id == Contract.crew_id),
        )
        .group_by(Contract.crew_id)
        .order_by(Contract.crew_id)
    )
    for crew_id, accepted_at in rows:
        interval_count = (uow.now - accepted_at) // REMINDER_INTERVAL
        if interval_count > 0:
            await notify_user(
                uow,
                user_id=crew_id,
                subject=NotificationSubject.PAYOUT_ACCOUNT,
                title="Add your bank details to get paid",
                body="We can’t send your pay until you add a payout account. It takes a minute.",
                by_email_or_sms=True,
                idempotency_key=f"payout-account:{accepted_at.date()}:{interval_count}",
            )
