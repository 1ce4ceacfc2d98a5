from uuid import uuid4

import pytest

from fairlead.core.unit_of_work import begin_unit_of_work
from fairlead.sites.erasure import remove_user_from_sites
from fairlead.sites.routes import router
from tests.clients import get_refusal
from tests.sites.clients import build_site_body, create_site


async def test_update_site_keeps_rule_order(site, operator, employer):
    await operator.put_json(site.path, build_site_body(rules=["Wear a harness.", "Ask before photos."]))

    [listed_site] = (await employer.get_json("/sites"))["items"]
    assert listed_site["rules"] == ["Wear a harness.", "Ask before photos."]


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"name": " "}, "name"),
        ({"timeZone": "Europe/Antibes"}, "timeZone"),
        ({"roles": []}, "roles"),
        ({"rules": ["x" * 501]}, "rules.0"),
    ],
)
async def test_create_site_names_invalid_field(employer, overrides, expected_field):
    response = await employer.post("/sites", json=build_site_body(**overrides))

    assert list(response.json()["fields"]) == [expected_field]


async def test_create_site_rejects_unmanaged_organization(vessel, unrelated_user):
    response = await unrelated_user.post("/sites", json=build_site_body(organizationId=vessel["id"]))

    assert get_refusal(response) == (403, "organization_not_managed")


async def test_every_site_route_refuses_unrelated_user(site, visitor, unrelated_user):
    check_in = await site.check_in_visitor(visitor)
    ids = {
        "site_id": site.id,
        "visitor_id": visitor["id"],
        "check_in_id": check_in["id"],
        "user_id": unrelated_user.id,
        "contract_id": uuid4(),
    }
    requests = [
        (method, route.path.format(**ids))
        for route in router.routes
        for method in route.methods
        if "{site_id}" in route.path
    ]

    refusals = {get_refusal(await unrelated_user.request(method, path)) for method, path in requests}

    assert refusals == {(404, "not_found")}


async def test_visitor_is_not_reachable_through_another_site(visitor, unrelated_user):
    other_site = await create_site(unrelated_user)

    assert get_refusal(await other_site.request_check_in(visitor)) == (404, "not_found")


async def test_check_in_is_not_reachable_through_another_site(site, visitor, unrelated_user):
    check_in = await site.check_in_visitor(visitor)
    other_site = await create_site(unrelated_user)

    response = await unrelated_user.post(f"{other_site.path}/check-ins/{check_in['id']}/check-out")

    assert get_refusal(response) == (404, "not_found")


async def test_add_operator_notifies_once(site, employer, operator, providers):
    await employer.put_json(f"{site.path}/operators/{operator.id}")

    notifications = providers.realtime.list_payloads(operator.id, "notification:new")
    assert [entry["title"] for entry in notifications] == ["You’re now an operator at M/Y Halcyon Reach"]


async def test_operator_cannot_add_operator(site, operator, crew):
    assert get_refusal(await operator.put(f"{site.path}/operators/{crew.id}")) == (403, "site_owner_required")


async def test_operator_cannot_change_organization(site, operator, vessel):
    response = await operator.put(site.path, json=build_site_body(organizationId=vessel["id"]))

    assert get_refusal(response) == (403, "site_owner_required")


async def test_removed_operator_loses_access(site, employer, operator):
    await employer.delete(f"{site.path}/operators/{operator.id}")

    assert get_refusal(await operator.get(f"{site.path}/visitors")) == (404, "not_found")


async def test_operator_can_leave(site, operator):
    await operator.delete(f"{site.path}/operators/{operator.id}")

    assert [user["name"] for user in await site.list_items("operators")] == ["Tom Averill"]


async def test_owner_cannot_leave(site, employer):
    response = await employer.delete(f"{site.path}/operators/{employer.id}")

    assert get_refusal(response) == (409, "site_owner_removal")


@pytest.mark.usefixtures("operator")
async def test_operator_candidates_exclude_operators_and_hidden_profiles(site, create_user):
    await create_user("Sipho Dlamini")
    await create_user("Sipho Nkosi", profile_values={"hidden": True})

    candidates = await site.list_items("operator-candidates", query="sipho")

    assert [user["name"] for user in candidates] == ["Sipho Dlamini"]


async def test_site_passes_to_operator_when_owner_is_deleted(runtime, employer, operator):
    async with begin_unit_of_work(runtime) as uow:
        await remove_user_from_sites(uow, user_id=employer.id)

    [listed_site] = (await operator.get_json("/sites"))["items"]
    assert listed_site["ownerId"] == str(operator.id)
