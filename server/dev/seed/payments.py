"""Contracts on the bank-transfer provider, one or more for each view of the admin's Payments page."""

from functools import partial
from uuid import UUID

from dev.escrow import BANK_TRANSFER_CURRENCY
from dev.seed.context import SeedContext
from dev.seed.contract_steps import SeedContract, advance_contract, seed_contract
from dev.seed.wallet import build_example_iban
from fairlead.admin.payments import service as payments
from fairlead.banking.schemas import IncomingTransferInput
from fairlead.contracts.disputes import dispute_contract, resolve_dispute
from fairlead.contracts.models import ContractAction, ContractState
from fairlead.contracts.tasks import reconcile_pending_transactions
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.escrow.models import EscrowTransaction, TransactionKind
from fairlead.escrow.service import find_active_transaction
from fairlead.escrow.tasks import check_money_invariant, retry_failed_settlements
from fairlead.providers.bank_details import BankDetails

# FUNDED only requests the hold: it stays pending until staff confirm the transfer.
build_seed = partial(SeedContract, state=ContractState.FUNDED, currency=BANK_TRANSFER_CURRENCY)

COMPLETED_CONTRACTS = {
    "payout_paid": build_seed("freya", "tern", "callum", "Engine room survey", -24, -22, 30000),
    "payout_returned": build_seed("margaux", "yard", "sean", "Generator service", -14, -12, 24000),
    "payout_failed": build_seed("freya", "tern", "kiri", "Hull inspection dive", -6, -5, 26000),
    "payout_exported": build_seed("margaux", "yard", "elodie", "Topcoat repairs", -5, -3, 19000),
    "payout_queued": build_seed("freya", "tern", "marta", "Passage cook", -5, -2, 21000),
}
UNPAID_CONTRACTS = {
    "transfer_expected": build_seed("freya", "tern", "amara", "Delivery to Falmouth", 26, 33, 19000),
    "second_transfer_expected": build_seed("hugo", "corvina", "luca", "Charter chef", 30, 36, 34000),
    "transfer_short": build_seed("margaux", "yard", "kiri", "Propeller polish", 28, 29, 24000),
}
REFUNDED_CONTRACT = build_seed("margaux", "yard", "wes", "Yard daywork", -19, -17, 15000)
SENDERS = {
    "tern": BankDetails(holder_name="Tern of Skye Ltd", iban=build_example_iban(101)),
    "yard": BankDetails(holder_name="Calanque Refit Yard SAS", iban=build_example_iban(102)),
}


async def get_transaction(
    context: SeedContext, uow: UnitOfWork, key: str, kind: TransactionKind
) -> EscrowTransaction:
    transaction = await find_active_transaction(uow, context.contracts[key], kind)
    if transaction is None:
        raise LookupError(f"seed contract key={key} has no {kind}")
    return transaction


async def record_credit(
    context: SeedContext, key: str, seed: SeedContract, *, shortfall_minor: int = 0
) -> None:
    context.set_local_time(seed.offer_day, 15, 30)
    async with context.begin_unit_of_work() as uow:
        hold = await get_transaction(context, uow, key, TransactionKind.HOLD)
        details = IncomingTransferInput(
            hold_id=hold.id,
            bank_transaction_id=f"FP{hold.id.hex[-10:]}",
            amount_minor=hold.amount_minor - shortfall_minor,
            currency=hold.currency,
            sender=SENDERS[seed.organization],
            return_to_sender=shortfall_minor > 0,
        )
        await payments.record_incoming_transfer(uow, staff_id=context.users["rosa"], details=details)


async def export_payout(context: SeedContext, key: str) -> UUID:
    context.set_local_time(COMPLETED_CONTRACTS[key].end_day + 1, 14, 5)
    async with context.begin_unit_of_work() as uow:
        release = await get_transaction(context, uow, key, TransactionKind.RELEASE)
        await payments.export_transfers(uow, staff_id=context.users["rosa"], transfer_ids=[release.id])
    return release.id


async def complete_payout(context: SeedContext, key: str) -> UUID:
    transfer_id = await export_payout(context, key)
    async with context.begin_unit_of_work() as uow:
        await payments.mark_transfer_paid(
            uow,
            staff_id=context.users["rosa"],
            transfer_id=transfer_id,
            bank_transaction_id=f"DB{transfer_id.hex[-10:].upper()}",
        )
    return transfer_id


async def seed_refunded_dispute(context: SeedContext) -> None:
    seed = REFUNDED_CONTRACT
    contract_id = context.contracts["dispute_refunded"] = await seed_contract(context, seed)
    await record_credit(context, "dispute_refunded", seed)
    await advance_contract(context, seed, contract_id, ContractState.IN_PROGRESS)
    context.set_local_time(seed.start_day, 11, 40)
    async with context.begin_unit_of_work() as uow:
        await dispute_contract(
            uow,
            user_id=context.users[seed.employer],
            contract_id=contract_id,
            statement="Wes’s flight was cancelled and he can’t reach the yard this week.",
        )
    context.set_local_time(-1, 9, 25)
    async with context.begin_unit_of_work() as uow:
        await resolve_dispute(
            uow,
            staff_id=context.users["rosa"],
            contract_id=contract_id,
            resolution=ContractAction.REFUND,
            note="No work was done, so the yard gets its money back.",
        )


async def seed_payments(context: SeedContext) -> None:
    staff_id = context.users["rosa"]
    for key, seed in COMPLETED_CONTRACTS.items():
        context.contracts[key] = await seed_contract(context, seed)
        await record_credit(context, key, seed)
        for state in (ContractState.IN_PROGRESS, ContractState.SUBMITTED, ContractState.COMPLETED):
            await advance_contract(context, seed, context.contracts[key], state)

    await complete_payout(context, "payout_paid")
    returned_id = await complete_payout(context, "payout_returned")
    context.set_local_time(-7, 10, 20)
    async with context.begin_unit_of_work() as uow:
        await payments.mark_transfer_returned(
            uow,
            staff_id=staff_id,
            transfer_id=returned_id,
            bank_transaction_id="RT4471902",
            note="Account closed",
        )
    failed_id = await export_payout(context, "payout_failed")
    async with context.begin_unit_of_work() as uow:
        await payments.mark_transfer_failed(
            uow, staff_id=staff_id, transfer_id=failed_id, note="Name does not match the account"
        )
    await export_payout(context, "payout_exported")
    await seed_refunded_dispute(context)

    for key, seed in UNPAID_CONTRACTS.items():
        context.contracts[key] = await seed_contract(context, seed)
    await record_credit(context, "transfer_short", UNPAID_CONTRACTS["transfer_short"], shortfall_minor=1500)
    context.set_time_ago()
    await retry_failed_settlements(context.environment.runtime)
    await reconcile_pending_transactions(context.environment.runtime)
    await check_money_invariant(context.environment.runtime)
