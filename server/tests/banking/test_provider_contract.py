"""The behavior that the ledger relies on, checked against every EscrowProvider."""

import asyncio
from uuid import uuid4

import pytest

from fairlead.core.errors import InvalidInputError
from fairlead.core.money import Currency
from fairlead.providers.bank_details import BankDetails
from fairlead.providers.escrow import TransferRequest
from tests.banking.factories import record_credit, resolve_queue
from tests.escrow.factories import ACCOUNT_NUMBER_DETAILS, IBAN_DETAILS
from tests.fakes.escrow import EscrowMode, FakeEscrowProvider


class FakeDriver:
    """Resolves the fake's transfers by its mode."""

    def __init__(self):
        self.provider = FakeEscrowProvider()
        self.provider.mode = EscrowMode.PENDING

    async def fund_hold(self, request):
        await self.resolve_transfer(lambda: self.provider.hold(request), "paid")

    async def resolve_transfer(self, send_request, result):
        self.provider.mode = EscrowMode.SUCCEED if result == "paid" else EscrowMode.FAIL
        await send_request()
        self.provider.mode = EscrowMode.PENDING


class BankDriver:
    """Resolves bank transfers as staff do."""

    def __init__(self, provider, staff):
        self.provider = provider
        self.staff = staff

    async def fund_hold(self, request):
        await record_credit(self.staff, str(request.idempotency_key))

    async def resolve_transfer(self, send_request, result):
        await resolve_queue(self.staff, result)


@pytest.fixture(params=["fake", "bank"])
def driver(request, bank_provider, staff):
    return FakeDriver() if request.param == "fake" else BankDriver(bank_provider, staff)


def build_request(amount_minor=100000):
    return TransferRequest(uuid4(), amount_minor, Currency.EUR)


async def create_funded_hold(driver, request):
    result = await driver.provider.hold(request)
    await driver.fund_hold(request)
    return result.provider_ref


async def start_settlement(provider, kind, hold_ref):
    """Request a release or a refund, and return the function that repeats the request."""
    account = await provider.create_payout_account(BankDetails(**IBAN_DETAILS))
    request = build_request(90000 if kind == "release" else 100000)

    async def send_request():
        if kind == "refund":
            return await provider.refund(request, hold_ref=hold_ref)
        return await provider.release(
            request, hold_ref=hold_ref, fee_minor=10000, payout_account_ref=account.provider_ref
        )

    await send_request()
    return send_request


async def test_concurrent_holds_with_one_key_are_one_pending_hold(driver):
    request = build_request()

    first, second = await asyncio.gather(driver.provider.hold(request), driver.provider.hold(request))

    assert first == second
    assert first.state == "pending"


async def test_holds_with_different_keys_have_different_references(driver):
    first = await driver.provider.hold(build_request())
    second = await driver.provider.hold(build_request())

    assert first.instructions.reference != second.instructions.reference


async def test_hold_that_is_cancelled_before_its_first_call_stays_failed(driver):
    request = build_request()
    await driver.provider.cancel_hold(request)

    result = await driver.provider.hold(request)

    assert (result.state, result.failure_reason) == ("failed", "expired")


async def test_cancelling_a_funded_hold_reports_success(driver):
    request = build_request()
    await create_funded_hold(driver, request)

    assert (await driver.provider.cancel_hold(request)).state == "succeeded"


@pytest.mark.parametrize("kind", ["release", "refund"])
@pytest.mark.parametrize(("result", "expected_state"), [("paid", "succeeded"), ("failed", "failed")])
async def test_repeated_settlement_reports_its_result(driver, kind, result, expected_state):
    hold_ref = await create_funded_hold(driver, build_request())
    send_request = await start_settlement(driver.provider, kind, hold_ref)

    await driver.resolve_transfer(send_request, result)

    assert (await send_request()).state == expected_state


async def test_hold_with_a_pending_release_cannot_be_refunded(driver):
    hold_ref = await create_funded_hold(driver, build_request())
    await start_settlement(driver.provider, "release", hold_ref)

    result = await driver.provider.refund(build_request(), hold_ref=hold_ref)

    assert result.failure_reason == "insufficient_balance"


async def test_failed_settlement_can_be_retried_with_a_new_key(driver):
    hold_ref = await create_funded_hold(driver, build_request())
    await driver.resolve_transfer(await start_settlement(driver.provider, "refund", hold_ref), "failed")

    assert (await driver.provider.refund(build_request(), hold_ref=hold_ref)).state == "pending"


async def test_pending_hold_cannot_be_refunded(driver):
    hold = await driver.provider.hold(build_request())

    result = await driver.provider.refund(build_request(), hold_ref=hold.provider_ref)

    assert result.failure_reason == "insufficient_balance"


async def test_settlement_cannot_exceed_its_hold(driver):
    hold_ref = await create_funded_hold(driver, build_request())

    result = await driver.provider.refund(build_request(100001), hold_ref=hold_ref)

    assert result.failure_reason == "insufficient_balance"


@pytest.mark.parametrize(
    ("details", "expected_last4"), [(IBAN_DETAILS, "2606"), (ACCOUNT_NUMBER_DETAILS, "5678")]
)
async def test_payout_account_reports_its_last_four_characters(driver, details, expected_last4):
    assert (await driver.provider.create_payout_account(BankDetails(**details))).last4 == expected_last4


@pytest.mark.parametrize(
    ("field", "value"), [("iban", "FR1420041010050500013M02607"), ("accountNumber", "123"), ("bankCode", "")]
)
async def test_invalid_payout_account_names_the_field(driver, field, value):
    with pytest.raises(InvalidInputError) as refusal:
        await driver.provider.create_payout_account(BankDetails(**ACCOUNT_NUMBER_DETAILS | {field: value}))

    assert list(refusal.value.fields) == [field]
