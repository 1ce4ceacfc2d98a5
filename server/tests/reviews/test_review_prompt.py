import pytest

from tests.contracts.factories import create_submitted_contract
from tests.reviews.factories import create_review


async def fetch_prompted_id(client):
    return (await client.get_json("/me/review-prompt"))["contractId"]


async def test_auto_completion_prompts_for_a_review(employer, crew, clock, run_scheduler):
    contract = await create_submitted_contract(employer, crew)

    clock.advance_time(hours=72)
    await run_scheduler()

    assert await fetch_prompted_id(crew) == contract["id"]


async def test_shown_prompt_remains_for_the_other_party(contract, employer, crew):
    await crew.delete(f"/contracts/{contract['id']}/review-prompt")

    assert (await fetch_prompted_id(crew), await fetch_prompted_id(employer)) == (None, contract["id"])


async def test_reviewed_contract_has_no_prompt(contract, crew):
    await create_review(crew, contract)

    assert await fetch_prompted_id(crew) is None


async def test_prompt_ends_with_the_review_window(contract, crew, clock):
    clock.advance_time(days=15)

    assert await fetch_prompted_id(crew) is None


@pytest.mark.parametrize(("day_count", "expected_state"), [(13, "open"), (15, "closed")])
async def test_dismissed_review_is_open_until_its_deadline(contract, crew, clock, day_count, expected_state):
    await crew.delete(f"/contracts/{contract['id']}/review-prompt")
    clock.advance_time(days=day_count)

    reviews = await crew.get_json(f"/contracts/{contract['id']}/reviews")

    assert (reviews["state"], reviews["closesAt"]) == (expected_state, "2027-03-15T12:00:00Z")


async def test_deleted_account_causes_no_prompt(contract, employer, crew):
    await employer.request_json("DELETE", "/account")

    assert await crew.get_json("/me/review-prompt") == {"contractId": None}
