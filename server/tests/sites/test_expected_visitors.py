import asyncio

import pytest

from tests.clients import get_refusal
from tests.contracts.factories import (
    create_accepted_contract,
    create_funded_contract,
    create_started_contract,
    perform_action,
)
from tests.credentials.factories import upload_credential
from tests.sites.clients import create_site


@pytest.fixture
async def site(employer, vessel):
    return await create_site(employer, organizationId=vessel["id"])


@pytest.fixture
async def contract(employer, crew, vessel):
    return await create_started_contract(employer, crew, organizationId=vessel["id"])


async def register_visitor(site, contract):
    return await site.client.post(f"{site.path}/expected-visitors/{contract['id']}/register")


@pytest.mark.parametrize(
    ("elapsed_days", "expected_flags"), [(8, [False]), (9, [True]), (13, [True]), (14, [])]
)
async def test_funded_crew_is_expected_for_contract_dates(
    site, employer, crew, vessel, clock, elapsed_days, expected_flags
):
    await create_funded_contract(employer, crew, organizationId=vessel["id"])

    clock.advance_time(days=elapsed_days)

    assert [entry["expectedToday"] for entry in await site.list_items("expected-visitors")] == expected_flags


async def test_unfunded_contract_is_not_listed(site, employer, crew, vessel):
    await create_accepted_contract(employer, crew, organizationId=vessel["id"])

    assert await site.list_items("expected-visitors") == []


async def test_refunded_contract_is_not_listed(site, employer, crew, vessel):
    contract = await create_funded_contract(employer, crew, organizationId=vessel["id"])

    await perform_action(crew, contract, "cancel")

    assert await site.list_items("expected-visitors") == []


async def test_site_without_organization_expects_nobody(employer, crew):
    await create_started_contract(employer, crew)
    site = await create_site(employer)

    assert await site.list_items("expected-visitors") == []


async def test_register_rejects_contract_of_another_organization(contract, unrelated_user):
    other_site = await create_site(unrelated_user)

    assert get_refusal(await register_visitor(other_site, contract)) == (409, "visitor_not_expected")


async def test_register_copies_only_public_verified_credentials(site, crew, contract, verifier):
    for credential_type in ("passport", "stcw", "schengen"):
        await verifier.create_approved_credential(crew, credential_type, expiry="2029-03-14")
    await upload_credential(crew, "powerboat_2")

    visitor = (await register_visitor(site, contract)).json()

    assert [(document["type"], document["expiry"]) for document in visitor["documents"]] == [
        ("ID", None),
        ("STCW", "2029-03-14"),
    ]


async def test_update_visitor_keeps_verified_documents(site, employer, crew, contract, verifier):
    await verifier.create_approved_credential(crew, "stcw")
    visitor = (await register_visitor(site, contract)).json()

    await employer.put_json(f"{site.path}/visitors/{visitor['id']}", {"name": "Maya L.", "documents": []})

    assert await site.search_visitor_names(document="STCW") == ["Maya L."]


async def test_concurrent_registrations_create_one_linked_visitor(site, crew, contract):
    responses = await asyncio.gather(register_visitor(site, contract), register_visitor(site, contract))

    assert [response.status_code for response in responses] == [200, 200]
    assert [visitor["userId"] for visitor in await site.list_items("visitors")] == [str(crew.id)]


async def test_expected_visitor_is_on_site_after_check_in(site, contract):
    await site.check_in_visitor((await register_visitor(site, contract)).json())

    [expected_visitor] = await site.list_items("expected-visitors")
    assert expected_visitor["onSite"] is True
