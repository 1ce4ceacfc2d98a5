import pytest

from fairlead.escrow.tasks import send_payout_account_reminders
from tests.clients import get_refusal
from tests.contracts.factories import create_completed_contract
from tests.escrow.factories import (
    ACCOUNT_NUMBER_DETAILS,
    IBAN_DETAILS,
    create_payout_account,
    replace_payout_account,
    request_code,
    settle_pending_transactions,
)


def count_reminders(providers):
    return sum(notice.title == "Add your bank details to get paid" for notice in providers.push.notices)


async def test_saved_account_shows_only_its_last_four_characters(crew):
    await create_payout_account(crew)

    account = await crew.get_json("/me/payout-account")

    assert account == {"last4": "2606", "isIban": True, "updatedAt": "2027-03-01T12:00:00Z"}


async def test_invalid_iban_is_refused_without_being_echoed(crew):
    response = await crew.put(
        "/me/payout-account", json=IBAN_DETAILS | {"iban": "FR1420041010050500013M02607"}
    )

    assert response.json()["fields"]["iban"]["code"] == "invalid_iban"
    assert "2607" not in response.text


async def test_replacing_an_account_requires_a_code(crew):
    await create_payout_account(crew)

    response = await crew.put("/me/payout-account", json=ACCOUNT_NUMBER_DETAILS)

    assert get_refusal(response) == (403, "code_required")


async def test_fresh_code_replaces_the_account(crew):
    await create_payout_account(crew)

    account = await replace_payout_account(crew)

    assert (account["last4"], account["isIban"]) == ("5678", False)


async def test_code_of_another_user_does_not_replace_the_account(crew, unrelated_user):
    await create_payout_account(crew)
    body = ACCOUNT_NUMBER_DETAILS | {"code": await request_code(unrelated_user)}

    response = await crew.put("/me/payout-account", json=body)

    assert response.json()["code"] == "code_expired"
    assert (await crew.get_json("/me/payout-account"))["last4"] == "2606"


async def test_release_waits_for_bank_details(employer, crew):
    contract = await create_completed_contract(employer, crew)

    assert contract["transactions"][-1]["status"] == "awaiting_bank_details"


async def test_waiting_release_is_paid_after_the_account_is_saved(employer, crew, runtime, providers):
    await create_completed_contract(employer, crew)

    await create_payout_account(crew)
    await settle_pending_transactions(runtime)

    assert providers.escrow.list_moved_amounts("release") == [90000]


@pytest.mark.parametrize(("day_count", "expected_count"), [(6, 0), (13, 1), (14, 2)])
async def test_crew_without_an_account_are_reminded_weekly(
    employer, crew, runtime, providers, clock, day_count, expected_count
):
    await create_completed_contract(employer, crew)

    for _ in range(day_count):
        clock.advance_time(days=1)
        await send_payout_account_reminders(runtime)

    assert count_reminders(providers) == expected_count


async def test_reminders_stop_once_an_account_is_saved(employer, crew, runtime, providers, clock):
    await create_completed_contract(employer, crew)
    await create_payout_account(crew)

    clock.advance_time(days=7)
    await send_payout_account_reminders(runtime)

    assert count_reminders(providers) == 0


async def test_saved_account_is_announced_by_email_when_email_notices_are_off(crew, providers, run_scheduler):
    await crew.put_json("/account/settings", {"emailNotices": False})

    await create_payout_account(crew)
    await run_scheduler()

    assert [message.subject for message in providers.mail.messages] == ["Payout account saved"]
