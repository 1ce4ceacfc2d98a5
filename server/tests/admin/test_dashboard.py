import pytest
from sqlalchemy import delete

from fairlead.admin.dashboard.tasks import update_dashboard_snapshot
from fairlead.core.unit_of_work import begin_unit_of_work
from fairlead.escrow.models import EscrowTransaction
from fairlead.escrow.tasks import check_money_invariant
from tests.contracts.factories import create_completed_contract, create_funded_contract
from tests.escrow.factories import create_payout_account
from tests.jobs.factories import create_job


async def test_dashboard_counts_members_jobs_and_contracts(staff, employer, crew):
    await create_job(employer)
    await create_funded_contract(employer, crew)

    dashboard = await staff.get_json("/admin/dashboard")

    assert dashboard["counts"] == {
        "userCount": 2,
        "verifiedUserCount": 0,
        "openJobCount": 1,
        "publishedJobCount": 1,
        "activeContractCount": 1,
        "completedContractCount": 0,
    }
    assert dashboard["signUps"][-1] == {"month": "2027-03-01", "userCount": 2}


async def test_dashboard_sums_balance_and_fees_per_currency(staff, employer, crew):
    await create_payout_account(crew)
    await create_completed_contract(employer, crew)
    await create_funded_contract(employer, crew, currency="USD")

    ledgers = (await staff.get_json("/admin/dashboard"))["ledgers"]

    assert [(row["currency"], row["balanceMinor"], row["feeMinor"]) for row in ledgers] == [
        ("EUR", 0, 10000),
        ("USD", 100000, 0),
    ]


@pytest.mark.parametrize(("age_minutes", "expected_job_count"), [(4, 0), (5, 1)])
async def test_scheduler_replaces_a_snapshot_after_five_minutes(
    staff, employer, runtime, clock, age_minutes, expected_job_count
):
    await update_dashboard_snapshot(runtime)
    await create_job(employer)
    clock.advance_time(minutes=age_minutes)

    await update_dashboard_snapshot(runtime)

    assert (await staff.get_json("/admin/dashboard"))["counts"]["openJobCount"] == expected_job_count


async def test_refresh_replaces_a_recent_snapshot(staff, employer, runtime):
    await update_dashboard_snapshot(runtime)
    await create_job(employer)

    await staff.post_json("/admin/dashboard/refresh")

    assert (await staff.get_json("/admin/dashboard"))["counts"]["openJobCount"] == 1


async def test_nightly_check_accepts_held_and_released_contracts(staff, employer, crew, runtime):
    await create_payout_account(crew)
    await create_completed_contract(employer, crew)
    await create_funded_contract(employer, crew)

    await check_money_invariant(runtime)

    check = (await staff.get_json("/admin/dashboard"))["invariantCheck"]
    assert (check["contractCount"], check["violatingContractIds"]) == (2, [])


@pytest.mark.parametrize(
    ("create_contract", "kind"), [(create_completed_contract, "fee"), (create_funded_contract, "hold")]
)
async def test_nightly_check_reports_a_missing_row(staff, employer, crew, runtime, create_contract, kind):
    await create_payout_account(crew)
    contract = await create_contract(employer, crew)
    async with begin_unit_of_work(runtime) as uow:
        await uow.session.execute(delete(EscrowTransaction).filter_by(kind=kind))

    await check_money_invariant(runtime)

    check = (await staff.get_json("/admin/dashboard"))["invariantCheck"]
    assert check["violatingContractIds"] == [contract["id"]]
