"""Random actions, clock jumps and provider faults, checked against the fake provider's own records."""

import asyncio
from uuid import UUID

from hypothesis import seed, settings
from hypothesis.stateful import RuleBasedStateMachine, initialize, invariant, rule, run_state_machine_as_test
from hypothesis.strategies import integers, lists, sampled_from

from dev.database import delete_all_rows
from fairlead.contracts import tasks as contract_tasks
from fairlead.escrow import tasks as escrow_tasks
from fairlead.escrow.polling import claim_pending_transaction_ids
from fairlead.escrow.provider_calls import call_provider
from tests.clients import create_user_client
from tests.contracts import factories
from tests.escrow.factories import create_payout_account
from tests.fakes.clock import INITIAL_TIME
from tests.fakes.escrow import EscrowMode

CONTRACT_FACTORIES = [
    factories.create_accepted_contract,
    factories.create_funded_contract,
    factories.create_submitted_contract,
    factories.create_disputed_contract,
]
# A retried row needs one run to be inserted and two to succeed; a late hold then needs its refund.
CONVERGENCE_RUN_COUNT = 4


class EscrowMachine(RuleBasedStateMachine):
    """Hypothesis is synchronous, so it runs in a thread and submits coroutines to the app's loop."""

    def __init__(self, app, loop):
        super().__init__()
        self.app = app
        self.loop = loop
        self.runtime = app.state.runtime
        self.provider = self.runtime.providers.escrow
        self.contract = None

    def run_coroutines(self, *coroutines):
        futures = [asyncio.run_coroutine_threadsafe(coroutine, self.loop) for coroutine in coroutines]
        return [future.result() for future in futures]

    async def reset_state(self, create_contract, amount_minor):
        await delete_all_rows(self.runtime.engine)
        self.runtime.clock.current_time = INITIAL_TIME
        self.provider.reset_state()
        self.employer = await create_user_client(self.app, mode="employer")
        self.crew = await create_user_client(self.app)
        self.staff = await create_user_client(self.app, is_staff=True, has_profile=False)
        await create_payout_account(self.crew)
        self.contract = await create_contract(
            self.employer, self.crew, rateMinor=amount_minor, rateUnit="fixed"
        )

    def fetch_contract(self):
        return self.run_coroutines(factories.fetch_contract(self.employer, self.contract))[0]

    @initialize(create_contract=sampled_from(CONTRACT_FACTORIES), amount_minor=integers(1, 100_000_000))
    def start_contract(self, create_contract, amount_minor):
        self.run_coroutines(self.reset_state(create_contract, amount_minor))

    @rule(
        actions=lists(
            sampled_from(["fund", "cancel", "submit", "confirm", "dispute", "release", "refund"]),
            min_size=2,
            max_size=4,
        ),
        mode=sampled_from(EscrowMode),
    )
    def send_actions(self, actions, mode):
        self.provider.mode = mode
        clients = {"submit": self.crew, "cancel": self.crew, "release": self.staff, "refund": self.staff}
        for action in actions:
            [response] = self.run_coroutines(
                factories.send_action(clients.get(action, self.employer), self.contract, action)
            )
            assert response.status_code < 500

    @rule(hour_count=sampled_from([1, 24, 73, 121, 240]))
    def advance_clock(self, hour_count):
        self.runtime.clock.advance_time(hours=hour_count)

    @rule(mode=sampled_from(EscrowMode))
    def run_scheduler(self, mode):
        self.provider.mode = mode
        for task in [*contract_tasks.FREQUENT_TASKS, *escrow_tasks.FREQUENT_TASKS]:
            self.run_coroutines(task(self.runtime))

    @rule(mode=sampled_from(EscrowMode))
    def crash_after_provider_calls(self, mode):
        self.provider.mode = mode
        [transaction_ids] = self.run_coroutines(claim_pending_transaction_ids(self.runtime))
        self.run_coroutines(
            *(call_provider(self.runtime, transaction_id) for transaction_id in transaction_ids)
        )

    def get_provider_totals(self):
        """Return what the provider has held, released with its fee, and refunded."""
        succeeded = [
            transfer for transfer in self.provider.transfers.values() if transfer.state == "succeeded"
        ]
        return tuple(
            sum(transfer.amount_minor + transfer.fee_minor for transfer in succeeded if transfer.kind == kind)
            for kind in ("hold", "release", "refund")
        )

    @invariant()
    def check_balance_is_zero_or_the_whole_amount(self):
        amount = self.contract["amountMinor"]
        assert self.get_provider_totals() in [
            (0, 0, 0),
            (amount, 0, 0),
            (amount, amount, 0),
            (amount, 0, amount),
        ]

    @invariant()
    def check_no_second_settlement_was_requested(self):
        assert all(
            transfer.failure_reason != "insufficient_balance" for transfer in self.provider.transfers.values()
        )

    @invariant()
    def check_resolved_rows_match_the_provider(self):
        for row in self.fetch_contract()["transactions"]:
            if row["state"] != "pending" and row["kind"] != "fee":
                transfer = self.provider.transfers[f"fake_{UUID(row['id']).hex}"]
                assert (row["state"], row["amountMinor"]) == (transfer.state, transfer.amount_minor)

    def teardown(self):
        """Once the provider is healthy, the ledger, the provider and the contract's state agree."""
        if self.contract is None:
            return
        self.advance_clock(24)
        for _ in range(CONVERGENCE_RUN_COUNT):
            self.run_scheduler(EscrowMode.SUCCEED)

        contract = self.fetch_contract()
        rows = factories.list_transactions(contract)
        ledger_totals = tuple(
            sum(amount_minor for kind, state, amount_minor in rows if state == "succeeded" and kind in kinds)
            for kinds in (["hold"], ["release", "fee"], ["refund"])
        )
        amount = contract["amountMinor"]
        expected_totals_by_state = {
            "accepted": [(0, 0, 0)],
            "cancelled": [(0, 0, 0), (amount, 0, amount)],
            "completed": [(amount, amount, 0)],
            "refunded": [(amount, 0, amount)],
        }
        assert ledger_totals == self.get_provider_totals()
        assert ledger_totals in expected_totals_by_state.get(contract["state"], [(amount, 0, 0)])


async def test_money_invariant_holds_under_random_actions_and_faults(app):
    loop = asyncio.get_running_loop()

    @seed(2027)
    def create_machine():
        return EscrowMachine(app, loop)

    machine_settings = settings(max_examples=20, stateful_step_count=10)
    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=machine_settings)
