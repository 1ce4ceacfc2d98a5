import pytest

from tests.contracts.factories import (
    create_accepted_contract,
    create_funded_contract,
    create_offer,
    create_started_contract,
    create_submitted_contract,
)


@pytest.fixture
def collect_notices(employer, crew, providers, clock, run_scheduler):
    """Return a function that advances the clock, runs the scheduler twice and lists (role, title) pairs."""
    roles = {employer.id: "employer", crew.id: "crew"}

    async def advance_and_collect(**duration):
        await run_scheduler()
        providers.push.notices.clear()
        clock.advance_time(**duration)
        await run_scheduler()
        await run_scheduler()
        return [(roles[notice.user_id], notice.title) for notice in providers.push.notices]

    return advance_and_collect


@pytest.mark.parametrize(
    ("create_contract", "elapsed_hours", "expected_roles", "expected_title"),
    [
        (create_offer, 48, ["crew"], "An offer from Tom Averill expires soon"),
        (create_accepted_contract, 180, ["employer"], "Fund escrow to keep Maya Lindqvist"),
        (create_funded_contract, 192, ["employer", "crew"], "Charter deckhand starts tomorrow"),
        (create_started_contract, 120, ["crew"], "Is Charter deckhand finished?"),
        (create_submitted_contract, 48, ["employer"], "Charter deckhand completes soon"),
    ],
)
async def test_reminder_is_sent_once_before_deadline(
    employer, payable_crew, collect_notices, create_contract, elapsed_hours, expected_roles, expected_title
):
    await create_contract(employer, payable_crew)

    assert await collect_notices(hours=elapsed_hours) == [(role, expected_title) for role in expected_roles]


async def test_missed_reminder_is_not_sent_after_deadline(employer, crew, collect_notices):
    await create_offer(employer, crew)

    assert await collect_notices(hours=80) == [("employer", "An offer expired"), ("crew", "An offer expired")]


async def test_both_parties_are_reminded_to_renew_monthly_contract(employer, payable_crew, collect_notices):
    await create_started_contract(
        employer, payable_crew, title="Bosun", rateUnit="month", endDate="2027-03-31"
    )

    assert await collect_notices(days=22) == []
    assert await collect_notices(days=1) == [("employer", "Bosun ends soon"), ("crew", "Bosun ends soon")]


async def test_renewed_contract_has_no_renewal_reminder(employer, payable_crew, collect_notices):
    contract = await create_started_contract(employer, payable_crew, rateUnit="month", endDate="2027-03-31")
    await create_funded_contract(
        employer,
        payable_crew,
        previousContractId=contract["id"],
        startDate="2027-04-01",
        endDate="2027-04-30",
    )

    assert await collect_notices(days=23) == []


async def test_offer_notice_is_emailed_to_recipient(employer, crew, providers, run_scheduler):
    await create_offer(employer, crew)

    await run_scheduler()

    (message,) = providers.mail.messages
    assert message.recipient == crew.email
    assert "€1,000.00 for Charter deckhand. Answer by Thu 4 Mar, 13:00 CET." in message.body
