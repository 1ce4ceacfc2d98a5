from sqlalchemy import select

from fairlead.audit.models import AuditEntry
from fairlead.contracts.disputes import dispute_contracts_of_suspended_user
from fairlead.core.unit_of_work import begin_unit_of_work
from tests.chat.factories import send_message
from tests.clients import get_refusal
from tests.contracts.factories import (
    create_accepted_contract,
    create_disputed_contract,
    create_funded_contract,
    create_started_contract,
    create_submitted_contract,
    fetch_contract,
    list_transactions,
    perform_action,
    send_action,
)
from tests.jobs.factories import create_application, create_job


async def list_audit_entries(runtime):
    async with begin_unit_of_work(runtime) as uow:
        return [
            tuple(row) for row in await uow.session.execute(select(AuditEntry.staff_id, AuditEntry.action))
        ]


async def test_dispute_at_hour_71_blocks_release_and_is_refunded_once(
    employer, payable_crew, staff, clock, run_scheduler
):
    contract = await create_submitted_contract(employer, payable_crew)
    clock.advance_time(hours=71)
    await perform_action(employer, contract, "dispute")
    clock.advance_time(hours=2)
    await run_scheduler()

    statuses = [(await send_action(staff, contract, "refund")).status_code for _ in range(2)]
    await run_scheduler()

    assert statuses == [204, 409]
    assert list_transactions(await fetch_contract(employer, contract)) == [
        ("hold", "succeeded", 100000),
        ("refund", "succeeded", 100000),
    ]
    assert (await payable_crew.get_json("/me"))["profile"]["xp"] == 0


async def test_dispute_needs_statement(employer, crew):
    contract = await create_started_contract(employer, crew)

    assert get_refusal(await send_action(crew, contract, "dispute", statement=" ")) == (
        422,
        "validation_failed",
    )


async def test_staff_see_statements_of_both_parties(employer, crew, staff, clock):
    contract = await create_disputed_contract(employer, crew)
    clock.advance_time(hours=1)
    await perform_action(crew, contract, "dispute/reply", statement="I was sent home.")

    dispute = await staff.get_json(f"/admin/disputes/{contract['id']}")

    assert [(statement["authorId"], statement["text"]) for statement in dispute["statements"]] == [
        (str(employer.id), "The work was not finished."),
        (str(crew.id), "I was sent home."),
    ]


async def test_second_statement_of_party_is_refused(employer, crew):
    contract = await create_disputed_contract(employer, crew)

    response = await send_action(employer, contract, "dispute/reply", statement="One more thing.")

    assert get_refusal(response) == (409, "dispute_statement_exists")


async def test_reply_after_resolution_is_refused(employer, crew, staff):
    contract = await create_disputed_contract(employer, crew)
    await perform_action(staff, contract, "refund")

    response = await send_action(crew, contract, "dispute/reply", statement="I was sent home.")

    assert get_refusal(response) == (409, "contract_action_not_allowed")


async def test_both_parties_see_resolution_note(employer, crew, staff):
    contract = await create_disputed_contract(employer, crew)

    await perform_action(staff, contract, "release", note="All five days were worked.")

    for party in (employer, crew):
        assert (await fetch_contract(party, contract))["dispute"][
            "resolutionNote"
        ] == "All five days were worked."


async def test_resolution_needs_note(employer, crew, staff):
    contract = await create_disputed_contract(employer, crew)

    assert get_refusal(await send_action(staff, contract, "release", note="")) == (422, "validation_failed")


async def test_resolution_is_audited(employer, crew, staff, runtime):
    await perform_action(staff, await create_disputed_contract(employer, crew), "release")

    assert await list_audit_entries(runtime) == [(staff.id, "dispute.release")]


async def test_staff_cannot_resolve_own_dispute(employer, create_user):
    staff_crew = await create_user(is_staff=True)
    contract = await create_disputed_contract(employer, staff_crew)

    assert get_refusal(await send_action(staff_crew, contract, "release")) == (403, "own_dispute")


async def test_resolution_moves_dispute_out_of_open_queue(employer, crew, staff):
    resolved_contract = await create_disputed_contract(employer, crew, title="Resolved")
    await create_disputed_contract(employer, crew, title="Open")

    await perform_action(staff, resolved_contract, "refund")

    for resolved, expected_title in [(False, "Open"), (True, "Resolved")]:
        page = await staff.get_json("/admin/disputes", resolved=resolved)
        assert [item["title"] for item in page["items"]] == [expected_title]


async def test_staff_read_chat_up_to_resolution(employer, crew, staff, clock, runtime):
    contract = await create_disputed_contract(employer, crew)
    await send_message(runtime, crew, employer, "Before")
    await perform_action(staff, contract, "refund")
    clock.advance_time(minutes=1)
    await send_message(runtime, crew, employer, "After")

    page = await staff.get_json(f"/admin/disputes/{contract['id']}/messages")

    assert [message["body"] for message in page["items"] if message["kind"] == "text"] == ["Before"]


async def test_reading_chat_is_audited(employer, crew, staff, runtime):
    contract = await create_disputed_contract(employer, crew)

    await staff.get_json(f"/admin/disputes/{contract['id']}/messages")

    assert await list_audit_entries(runtime) == [(staff.id, "dispute.view_chat")]


async def test_staff_cannot_read_chat_of_undisputed_contract(employer, crew, staff):
    contract = await create_funded_contract(employer, crew)

    assert get_refusal(await staff.get(f"/admin/disputes/{contract['id']}/messages")) == (404, "not_found")


async def test_abandoned_contract_is_escalated(employer, crew, clock, run_scheduler):
    contract = await create_started_contract(employer, crew)
    clock.advance_time(days=19)

    await run_scheduler()

    assert (await fetch_contract(crew, contract))["dispute"]["cause"] == "abandoned"


async def test_suspension_disputes_only_funded_contracts_of_user(employer, crew, unrelated_user, runtime):
    contracts = [
        await create_funded_contract(employer, crew),
        await create_submitted_contract(employer, crew),
        await create_accepted_contract(employer, crew),
        await create_funded_contract(employer, unrelated_user),
    ]

    async with begin_unit_of_work(runtime) as uow:
        await dispute_contracts_of_suspended_user(uow, user_id=crew.id)

    states = [(await fetch_contract(employer, contract))["state"] for contract in contracts]
    assert states == ["disputed", "disputed", "accepted", "funded"]


async def test_refund_declines_application_of_crew_member(employer, crew, staff):
    job = await create_job(employer)
    await create_application(crew, job)
    contract = await create_disputed_contract(employer, crew, jobId=job["id"])

    await send_action(staff, contract, "refund")

    assert (await crew.get_json(f"/jobs/{job['id']}"))["application"]["state"] == "declined"


async def test_refund_notice_addresses_each_party(employer, crew, staff):
    await send_action(staff, await create_disputed_contract(employer, crew), "refund")

    assert "You get your" in (await employer.get("/notifications")).text
    assert "goes back to Tom Averill" in (await crew.get("/notifications")).text
