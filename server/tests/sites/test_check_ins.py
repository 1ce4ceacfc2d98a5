import asyncio

import pytest

from tests.clients import get_refusal
from tests.sites.clients import RULES, build_site_body, create_site


@pytest.mark.parametrize(
    ("overrides", "expected_refusal"),
    [
        ({"rulesAcknowledged": False}, (422, "rules_not_acknowledged")),
        ({"displayedRules": ["An earlier rule."]}, (409, "site_rules_changed")),
        ({"role": "Surveyor"}, (422, "unknown_site_role")),
    ],
)
async def test_check_in_rejects_invalid_request(site, visitor, overrides, expected_refusal):
    assert get_refusal(await site.request_check_in(visitor, **overrides)) == expected_refusal


async def test_check_in_rejects_archived_visitor(site, employer, visitor):
    await employer.post_json(f"{site.path}/visitors/{visitor['id']}/archive")

    assert get_refusal(await site.request_check_in(visitor)) == (409, "visitor_archived")


async def test_second_visit_needs_new_acknowledgement(site, visitor):
    await site.check_out_visitor(await site.check_in_visitor(visitor))

    response = await site.request_check_in(visitor, rulesAcknowledged=False)

    assert get_refusal(response) == (422, "rules_not_acknowledged")


async def test_site_without_rules_needs_no_acknowledgement(employer):
    site = await create_site(employer, rules=[])

    response = await site.request_check_in(await site.create_visitor(), rulesAcknowledged=False)

    assert response.status_code == 201


async def test_expired_document_does_not_block_check_in(site):
    visitor = await site.create_visitor(documents=[{"type": "Insurance", "expiry": "2026-04-30"}])

    assert (await site.request_check_in(visitor)).status_code == 201


async def test_check_in_keeps_acknowledged_rule_text(site, employer, visitor):
    check_in = await site.check_in_visitor(visitor)

    await employer.put_json(site.path, build_site_body(rules=["A later rule."]))

    assert (await employer.get_json(f"{site.path}/check-ins/{check_in['id']}"))["rules"] == RULES


async def test_concurrent_check_ins_create_one_row(site, visitor):
    responses = await asyncio.gather(site.request_check_in(visitor), site.request_check_in(visitor))

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert len(await site.list_items("open-check-ins")) == 1


async def test_check_in_rejects_visitor_who_never_checked_out(site, visitor, clock):
    check_in = await site.check_in_visitor(visitor)
    clock.advance_time(days=1)

    response = await site.request_check_in(visitor)

    assert get_refusal(response) == (409, "already_checked_in")
    [listed_visitor] = await site.list_items("visitors")
    assert listed_visitor["openCheckIn"]["id"] == check_in["id"]


async def test_check_out_sets_time_once(site, visitor, clock):
    check_in = await site.check_in_visitor(visitor)
    clock.advance_time(hours=1)
    await site.check_out_visitor(check_in)
    clock.advance_time(hours=1)

    assert (await site.check_out_visitor(check_in))["outAt"] == "2027-03-01T14:00:00+01:00"


async def test_visitor_keeps_last_role(site, visitor):
    await site.check_out_visitor(await site.check_in_visitor(visitor, role="Guest"))

    [listed_visitor] = await site.list_items("visitors")
    assert listed_visitor["lastRole"] == "Guest"


@pytest.mark.parametrize(("elapsed_minutes", "expected_overnight"), [(659, False), (660, True)])
async def test_stay_is_overnight_from_site_midnight(
    site, visitor, clock, elapsed_minutes, expected_overnight
):
    await site.check_in_visitor(visitor)

    clock.advance_time(minutes=elapsed_minutes)

    [check_in] = await site.list_items("open-check-ins")
    assert check_in["overnight"] is expected_overnight


async def test_check_in_emits_update_to_every_operator(site, visitor, employer, operator, providers):
    providers.realtime.events.clear()

    await site.check_in_visitor(visitor)

    recipient_ids = {user_id for user_id, event, _ in providers.realtime.events if event == "site:update"}
    assert recipient_ids == {employer.id, operator.id}
