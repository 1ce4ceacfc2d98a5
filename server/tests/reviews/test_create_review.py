import asyncio

import pytest

from fairlead.reviews.service import calculate_rating_tenths
from tests.clients import get_refusal
from tests.contracts.factories import create_completed_contract, create_submitted_contract
from tests.reviews.factories import create_review, send_review


async def fetch_profile(client):
    return (await client.get_json("/me"))["profile"]


@pytest.mark.parametrize(
    ("star_sum", "review_count", "expected_tenths"), [(17, 4, 43), (13, 3, 43), (0, 0, 0)]
)
def test_rating_rounds_half_up(star_sum, review_count, expected_tenths):
    assert calculate_rating_tenths(star_sum, review_count) == expected_tenths


async def test_concurrent_reviews_of_one_user_both_count(contract, employer, crew, unrelated_user):
    other_contract = await create_completed_contract(employer, unrelated_user)

    await asyncio.gather(
        create_review(crew, contract), create_review(unrelated_user, other_contract, stars=4)
    )

    profile = await fetch_profile(employer)
    assert (profile["ratingAvg"], profile["ratingCount"]) == (4.5, 2)


async def test_second_review_is_refused(contract, crew):
    await create_review(crew, contract)

    assert get_refusal(await send_review(crew, contract, stars=1)) == (409, "already_reviewed")


async def test_each_party_sees_both_reviews(contract, employer, crew):
    await create_review(crew, contract, stars=4)
    await create_review(employer, contract, stars=3)

    reviews = await crew.get_json(f"/contracts/{contract['id']}/reviews")

    assert (reviews["ownReview"]["stars"], reviews["receivedReview"]["stars"]) == (4, 3)


@pytest.mark.parametrize(("stars", "expected_xp"), [(5, 50), (4, 0)])
async def test_only_five_stars_award_xp_to_the_subject(contract, employer, crew, stars, expected_xp):
    await create_review(crew, contract, stars=stars)

    assert (await fetch_profile(employer))["xp"] == expected_xp


async def test_review_before_completion_is_refused(employer, crew):
    contract = await create_submitted_contract(employer, crew)

    assert get_refusal(await send_review(crew, contract)) == (409, "contract_not_completed")


async def test_review_after_14_days_is_refused(contract, crew, clock):
    clock.advance_time(days=14, seconds=1)

    assert get_refusal(await send_review(crew, contract)) == (409, "review_window_closed")


async def test_unrelated_user_cannot_review_or_read_the_contract(contract, unrelated_user):
    assert (await send_review(unrelated_user, contract)).status_code == 404
    assert (await unrelated_user.get(f"/contracts/{contract['id']}/reviews")).status_code == 404


async def test_text_limit_counts_code_points(contract, crew):
    refusal = await send_review(crew, contract, text="🌊" * 501)

    assert refusal.json()["fields"] == {"text": {"code": "string_too_long", "limit": 500}}
    assert (await send_review(crew, contract, text="🌊" * 500)).status_code == 201


@pytest.mark.parametrize("stars", [0, 6, 4.5])
async def test_stars_must_be_an_integer_from_1_to_5(contract, crew, stars):
    assert list((await send_review(crew, contract, stars=stars)).json()["fields"]) == ["stars"]


async def test_deleted_account_cannot_be_reviewed(contract, employer, crew):
    await employer.request_json("DELETE", "/account")

    assert get_refusal(await send_review(crew, contract)) == (409, "review_window_closed")
