import pytest

from tests.clients import get_refusal
from tests.contracts.factories import (
    build_offer_body,
    create_accepted_contract,
    create_funded_contract,
    create_offer,
)
from tests.jobs.factories import create_vessel


async def test_renewal_by_crew_keeps_roles_and_title(employer, crew):
    contract = await create_funded_contract(employer, crew, title="Season bosun")

    renewal = await crew.post_json("/offers", build_offer_body(employer, previousContractId=contract["id"]))

    assert (renewal["viewerRole"], renewal["title"]) == ("crew", "Season bosun")
    assert renewal["previousContractId"] == contract["id"]


@pytest.mark.parametrize(("start_date", "expected_status"), [("2027-02-15", 201), ("2027-02-14", 422)])
async def test_renewal_can_start_14_days_in_past(employer, crew, start_date, expected_status):
    contract = await create_funded_contract(employer, crew)
    body = build_offer_body(crew, previousContractId=contract["id"], startDate=start_date)

    assert (await employer.post("/offers", json=body)).status_code == expected_status


async def test_backdated_renewal_has_72_hours_to_be_submitted(employer, crew):
    contract = await create_funded_contract(employer, crew)

    renewal = await create_funded_contract(
        employer, crew, previousContractId=contract["id"], startDate="2027-02-15", endDate="2027-02-15"
    )

    assert (renewal["state"], renewal["deadlineAt"]) == ("in_progress", "2027-03-04T12:00:00Z")


async def test_unfunded_contract_cannot_be_renewed(employer, crew):
    contract = await create_accepted_contract(employer, crew)

    response = await employer.post("/offers", json=build_offer_body(crew, previousContractId=contract["id"]))

    assert get_refusal(response) == (409, "contract_not_renewable")


async def test_contract_of_others_cannot_be_renewed(employer, crew, unrelated_user):
    contract = await create_funded_contract(employer, crew)

    response = await unrelated_user.post(
        "/offers", json=build_offer_body(crew, previousContractId=contract["id"])
    )

    assert get_refusal(response) == (404, "not_found")


async def test_renewal_omits_an_organization_that_the_employer_no_longer_manages(
    employer, crew, unrelated_user
):
    vessel = await create_vessel(unrelated_user)
    manager_path = f"/organizations/{vessel['id']}/managers/{employer.id}"
    await unrelated_user.put_json(manager_path)
    previous = await create_funded_contract(employer, crew, organizationId=vessel["id"])
    await unrelated_user.request_json("DELETE", manager_path)

    renewal = await create_offer(employer, crew, previousContractId=previous["id"])

    assert renewal["organization"] is None


async def test_renewal_keeps_a_managed_organization(employer, crew):
    vessel = await create_vessel(employer)
    previous = await create_funded_contract(employer, crew, organizationId=vessel["id"])

    renewal = await create_offer(crew, employer, previousContractId=previous["id"])

    assert renewal["organization"]["id"] == vessel["id"]
