from uuid import UUID

from fairlead.contracts.models import Contract
from fairlead.core.money import format_money
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.escrow.models import EscrowTransaction, TransactionKind
from fairlead.escrow.queries import get_account_holder_id
from fairlead.notifications.models import NotificationSubject
from fairlead.notifications.service import notify_user
from fairlead.providers.escrow import FailureReason, TransferState

# The title and body for each result. A succeeded hold is announced by the contract's transition.
RESULT_NOTICES = {
    (TransactionKind.HOLD, TransferState.FAILED): (
        "Your payment didn’t go through",
        "The {amount} for {title} is not in escrow. Open the contract to see what to do next.",
    ),
    (TransactionKind.RELEASE, TransferState.SUCCEEDED): (
        "You’ve been paid {amount}",
        "Your pay for {title} was sent to your bank account.",
    ),
    (TransactionKind.RELEASE, TransferState.FAILED): (
        "Your payout is delayed",
        "The bank didn’t accept your {amount} for {title}. Check your payout account; we’ll try again.",
    ),
    (TransactionKind.REFUND, TransferState.SUCCEEDED): (
        "{amount} refunded",
        "The money for {title} was sent back to the account you paid from.",
    ),
    (TransactionKind.REFUND, TransferState.FAILED): (
        "Your refund is delayed",
        "The bank didn’t accept the {amount} refund for {title}. The money is safe and we’ll try again.",
    ),
}
# These replace the notice of a failure, and are sent for every attempt.
FAILURE_NOTICES: dict[tuple[TransactionKind, FailureReason | None], tuple[str, str]] = {
    (TransactionKind.HOLD, FailureReason.CANCELLED): (
        "Don’t send the {amount}",
        "{title} was cancelled, so its payment is closed. If you’ve already paid, we’ll send the money back.",
    ),
    (TransactionKind.RELEASE, FailureReason.RETURNED): (
        "Your bank sent your payout back",
        "Your {amount} for {title} is safe. Add your bank details again and we’ll send it.",
    ),
    (TransactionKind.REFUND, FailureReason.RETURNED): (
        "Your bank sent your refund back",
        "The {amount} for {title} is safe and we’ll try again. If your account has changed, contact support.",
    ),
}


def select_notice(transaction: EscrowTransaction) -> tuple[str, str] | None:
    if notice := FAILURE_NOTICES.get((transaction.kind, transaction.failure_reason)):
        return notice
    is_repeated_failure = transaction.state is TransferState.FAILED and transaction.attempt_number > 1
    return None if is_repeated_failure else RESULT_NOTICES.get((transaction.kind, transaction.state))


async def notify_result(uow: UnitOfWork, contract: Contract, transaction: EscrowTransaction) -> None:
    notice = select_notice(transaction)
    if notice is None:
        return
    amount = format_money(transaction.amount_minor, transaction.currency)
    title, body = (template.format(amount=amount, title=contract.title) for template in notice)
    await notify_user(
        uow,
        user_id=get_account_holder_id(contract, transaction),
        subject=NotificationSubject.CONTRACT,
        subject_id=contract.id,
        title=title,
        body=body,
        by_email_or_sms=transaction.state is TransferState.FAILED,
    )


async def notify_returned_payment(uow: UnitOfWork, *, hold_id: UUID, amount: str) -> None:
    """Tell the employer that the formatted `amount`, which they sent for `hold_id`, is being returned."""
    hold = await uow.session.get_one(EscrowTransaction, hold_id)
    contract = await uow.session.get_one(Contract, hold.contract_id)
    await notify_user(
        uow,
        user_id=contract.employer_id,
        subject=NotificationSubject.CONTRACT,
        subject_id=contract.id,
        title=f"We’re sending {amount} back to you",
        body=f"Your transfer for {contract.title} arrived late, twice or with a different amount.",
        by_email_or_sms=True,
    )
