"""The process stops at each point of an escrow call, and the scheduler then moves the money once."""

from unittest.mock import patch

import pytest

from fairlead.contracts import payments
from fairlead.contracts.tasks import reconcile_pending_transactions
from tests.contracts.factories import (
    create_accepted_contract,
    create_funded_contract,
    create_submitted_contract,
    fetch_contract,
    list_transactions,
    perform_action,
)
from tests.escrow.factories import create_payout_account, fetch_ledger, settle_pending_transactions

HOLD = ("hold", "succeeded", 100000)
RELEASE = ("release", "succeeded", 90000)
FEE = ("fee", "succeeded", 10000)
REFUND = ("refund", "succeeded", 100000)


@pytest.mark.parametrize(
    "crashing_function",
    [
        pytest.param("call_provider", id="before_provider_call"),
        pytest.param("record_result", id="after_provider_call"),
        pytest.param("emit_contract_update", id="before_result_commit"),
    ],
)
@pytest.mark.parametrize(
    ("create_contract", "action", "transaction", "expected_state", "expected_ledger"),
    [
        pytest.param(create_accepted_contract, "fund", HOLD, "funded", [HOLD], id="hold"),
        pytest.param(
            create_submitted_contract, "confirm", RELEASE, "completed", [HOLD, RELEASE, FEE], id="release"
        ),
        pytest.param(create_funded_contract, "cancel", REFUND, "refunded", [HOLD, REFUND], id="refund"),
    ],
)
async def test_money_moves_once_after_a_crash(
    employer,
    crew,
    runtime,
    crashing_function,
    create_contract,
    action,
    transaction,
    expected_state,
    expected_ledger,
):
    kind, _, amount_minor = transaction
    await create_payout_account(crew)
    contract = await create_contract(employer, crew)
    with patch.object(payments, crashing_function, side_effect=RuntimeError("simulated crash")):
        await perform_action(employer, contract, action)
        await reconcile_pending_transactions(runtime)
    assert (await fetch_ledger(employer, contract))[-1] == (kind, "pending", amount_minor)

    await settle_pending_transactions(runtime)

    contract = await fetch_contract(employer, contract)
    assert (contract["state"], list_transactions(contract)) == (expected_state, expected_ledger)
    assert runtime.providers.escrow.list_moved_amounts(kind) == [amount_minor]
