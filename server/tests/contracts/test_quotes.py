import pytest

from tests.clients import get_refusal
from tests.contracts.factories import build_offer_body, create_accepted_contract, create_offer, perform_action
from tests.jobs.factories import create_application, create_job, create_vessel


async def fetch_quote(client, recipient, **overrides):
    return await client.post_json("/offers/quote", build_offer_body(recipient, **overrides))


@pytest.mark.parametrize(
    ("terms", "expected_amounts"),
    [
        ({}, (100000, 10000, 90000)),
        ({"endDate": "2027-03-10"}, (20000, 2000, 18000)),
        ({"quantity": 3}, (60000, 6000, 54000)),
        ({"rateUnit": "hour", "rateMinor": 2550, "quantity": 7}, (17850, 1785, 16065)),
        ({"rateUnit": "fixed", "rateMinor": 1005, "quantity": 4}, (1005, 100, 905)),
        ({"rateUnit": "month", "rateMinor": 300000, "endDate": "2027-04-09"}, (300000, 30000, 270000)),
        ({"rateUnit": "fixed", "rateMinor": 18000, "employerCoversFee": True}, (20000, 2000, 18000)),
    ],
)
async def test_quote_calculates_amount_fee_and_payout(employer, crew, terms, expected_amounts):
    quote = await fetch_quote(employer, crew, **terms)

    assert (quote["amountMinor"], quote["feeMinor"], quote["payoutMinor"]) == expected_amounts


@pytest.mark.parametrize(
    ("terms", "expected_field", "expected_code"),
    [
        ({"rateMinor": 0}, "rateMinor", "greater_than"),
        ({"rateMinor": 19.99}, "rateMinor", "int_type"),
        ({"rateMinor": 20_000_001}, "rateMinor", "offer_amount_too_large"),
        ({"rateMinor": 20_000_000, "employerCoversFee": True}, "rateMinor", "offer_amount_too_large"),
        ({"currency": "XBT"}, "currency", "enum"),
        ({"startDate": "2027-02-28"}, "startDate", "offer_start_date_passed"),
        ({"endDate": "2027-03-09"}, "endDate", "offer_end_before_start"),
        ({"rateUnit": "month", "endDate": "2027-04-10"}, "endDate", "offer_month_too_long"),
        ({"rateUnit": "hour"}, "quantity", "offer_quantity_required"),
        ({"partTime": True}, "quantity", "offer_quantity_required"),
        ({"terms": "x" * 4001}, "terms", "string_too_long"),
    ],
)
async def test_offer_with_invalid_terms_names_field(employer, crew, terms, expected_field, expected_code):
    response = await employer.post("/offers", json=build_offer_body(crew, **terms))

    assert response.status_code == 422
    assert response.json()["fields"][expected_field]["code"] == expected_code


async def test_counter_offer_cannot_charge_fee_to_crew_of_commercial_vessel(employer, crew):
    vessel = await create_vessel(employer, commercial=True)
    contract = await create_offer(employer, crew, organizationId=vessel["id"])

    contract = await perform_action(crew, contract, "counter", employerCoversFee=False)

    assert [offer["payoutMinor"] for offer in contract["offers"]] == [100000, 100000]


async def test_quote_tells_crew_which_booking_overlaps(employer, crew, unrelated_user):
    await create_accepted_contract(
        unrelated_user, crew, title="Refit", startDate="2027-03-14", endDate="2027-03-20"
    )
    contract = await create_offer(employer, crew)

    quote = await fetch_quote(crew, employer, contractId=contract["id"])

    assert quote["overlap"] == {"startDate": "2027-03-14", "endDate": "2027-03-14", "title": "Refit"}


async def test_quote_hides_title_of_booking_with_another_employer(employer, crew, unrelated_user):
    await create_accepted_contract(unrelated_user, crew)

    quote = await fetch_quote(employer, crew)

    assert quote["overlap"] == {"startDate": "2027-03-10", "endDate": "2027-03-14", "title": None}


async def test_part_time_booking_is_not_an_overlap(employer, crew, unrelated_user):
    await create_accepted_contract(unrelated_user, crew, partTime=True, quantity=2)

    assert (await fetch_quote(employer, crew))["overlap"] is None


async def test_quote_for_contract_of_others_is_refused(employer, crew, unrelated_user):
    contract = await create_offer(employer, crew)

    response = await unrelated_user.post(
        "/offers/quote", json=build_offer_body(crew, contractId=contract["id"])
    )

    assert get_refusal(response) == (404, "not_found")


async def test_offer_options_list_open_jobs_with_applied_job_first(employer, crew, clock):
    await create_application(crew, await create_job(employer, title="Applied"))
    clock.advance_time(minutes=1)
    await create_job(employer, title="Newer")
    await create_job(employer, title="Draft", publish=False)

    options = await crew.get_json("/offers/options", recipientId=str(employer.id))

    assert [job["title"] for job in options["jobs"]] == ["Applied", "Newer"]
