import pytest

from tests.contracts.factories import create_funded_contract
from tests.reviews.factories import create_review


async def test_profile_lists_received_reviews(contract, employer, crew, unrelated_user):
    await create_review(employer, contract, text="Calm on the lines.")
    await create_review(crew, contract)

    page = await unrelated_user.get_json(f"/users/{crew.id}/reviews")

    assert [(row["author"]["name"], row["text"]) for row in page["items"]] == [
        ("Tom Averill", "Calm on the lines.")
    ]


async def test_rating_breakdown_counts_reviews_from_five_stars_down(contract, employer, crew):
    await create_review(employer, contract, stars=4)

    breakdown = await employer.get_json(f"/users/{crew.id}/rating")

    assert [row["reviewCount"] for row in breakdown["starCounts"]] == [0, 1, 0, 0, 0]


async def test_job_history_has_completed_contracts_without_amounts(contract, employer, crew, unrelated_user):
    await create_funded_contract(employer, crew)

    page = await unrelated_user.get_json(f"/users/{crew.id}/job-history")

    assert page["items"] == [
        {
            "id": contract["id"],
            "title": "Charter deckhand",
            "startDate": "2027-03-01",
            "endDate": "2027-03-05",
            "organization": None,
        }
    ]


@pytest.mark.parametrize("resource", ["reviews", "rating", "job-history"])
async def test_blocked_viewer_sees_no_reputation(crew, unrelated_user, resource):
    await crew.put_json(f"/blocks/{unrelated_user.id}")

    assert (await unrelated_user.get(f"/users/{crew.id}/{resource}")).status_code == 404
