import asyncio
from dataclasses import replace

import pytest
from sqlalchemy import select

from fairlead.auth.models import SignInCode
from fairlead.auth.service import set_suspended
from fairlead.core.unit_of_work import begin_unit_of_work
from tests.clients import get_refusal

EMAIL = "deck@example.com"
PHONE = "+33639981234"

pytestmark = pytest.mark.usefixtures("sequential_codes")


async def request_code(client, recipient=EMAIL, channel="email"):
    return await client.post("/auth/codes", json={"channel": channel, "recipient": recipient})


async def submit_code(client, code, recipient=EMAIL, channel="email"):
    return await client.post(
        "/auth/sessions", json={"channel": channel, "recipient": recipient, "code": code}
    )


async def test_code_is_sent_by_email(anonymous_client, providers):
    await request_code(anonymous_client)

    assert providers.mail.find_latest_code(EMAIL) == "004217"


async def test_code_is_sent_by_sms(anonymous_client, providers):
    await request_code(anonymous_client, "+33 6 39 98 12 34", "phone")

    assert providers.sms.find_latest_code(PHONE) == "004217"


async def test_code_is_stored_hashed(anonymous_client, runtime):
    await request_code(anonymous_client)

    async with begin_unit_of_work(runtime) as uow:
        assert (await uow.session.scalar(select(SignInCode.code_hash))).startswith("$pbkdf2-sha256$")


@pytest.mark.parametrize(
    ("channel", "first_form", "second_form"),
    [
        ("email", "Deck@Example.com ", "deck@example.com"),
        ("phone", "+33 6 39 98 12 34", "0033639981234"),
        ("phone", "+33 (0)6 39 98 12 34", "+33.6.39.98.12.34"),
    ],
)
async def test_forms_of_one_recipient_are_one_account(anonymous_client, channel, first_form, second_form):
    await request_code(anonymous_client, first_form, channel)
    first_response = await submit_code(anonymous_client, "004217", second_form, channel)
    await request_code(anonymous_client, second_form, channel)
    second_response = await submit_code(anonymous_client, "004218", first_form, channel)

    assert first_response.json()["userId"] == second_response.json()["userId"]


@pytest.mark.parametrize(
    ("channel", "recipient", "expected_code"),
    [
        ("email", "deck.example.com", "invalid_email"),
        ("email", "deck@example.com\nBcc: other@example.com", "invalid_email"),
        ("phone", "06 39 98 12 34", "missing_country_code"),
        ("phone", "+33 6 39", "invalid_phone"),
        ("phone", "call me", "invalid_phone"),
    ],
)
async def test_invalid_recipient_is_refused_with_cause(anonymous_client, channel, recipient, expected_code):
    assert get_refusal(await request_code(anonymous_client, recipient, channel)) == (422, expected_code)


async def test_code_works_once(anonymous_client):
    await request_code(anonymous_client)

    responses = await asyncio.gather(*(submit_code(anonymous_client, "004217") for _ in range(2)))

    assert sorted(map(get_refusal, responses)) == [(200, None), (422, "code_expired")]


async def test_code_expires_after_ten_minutes(anonymous_client, clock):
    await request_code(anonymous_client)
    clock.advance_time(minutes=10)

    assert get_refusal(await submit_code(anonymous_client, "004217")) == (422, "code_expired")


async def test_new_code_replaces_earlier_code(anonymous_client):
    await request_code(anonymous_client)
    await request_code(anonymous_client)

    assert get_refusal(await submit_code(anonymous_client, "004217")) == (422, "code_incorrect")


async def test_correct_code_is_refused_after_five_failed_attempts(anonymous_client):
    await request_code(anonymous_client)
    for _ in range(5):
        await submit_code(anonymous_client, "999999")

    assert get_refusal(await submit_code(anonymous_client, "004217")) == (422, "code_attempts_exceeded")


async def test_concurrent_attempts_are_counted_atomically(anonymous_client):
    await request_code(anonymous_client)

    responses = await asyncio.gather(*(submit_code(anonymous_client, "999999") for _ in range(12)))

    assert [response.json()["code"] for response in responses].count("code_incorrect") == 5


async def test_eleventh_code_for_one_recipient_is_rate_limited(anonymous_client):
    status_codes = [(await request_code(anonymous_client)).status_code for _ in range(11)]

    assert status_codes == [200] * 10 + [429]


async def test_code_response_does_not_reveal_existing_account(anonymous_client, crew):
    existing_body = (await request_code(anonymous_client, crew.email)).json()
    new_body = (await request_code(anonymous_client)).json()

    assert {**existing_body, "recipient": EMAIL} == new_body


async def test_suspended_user_cannot_sign_in(anonymous_client, crew, runtime):
    async with begin_unit_of_work(runtime) as uow:
        await set_suspended(uow, user_id=crew.id, suspended=True)
    await request_code(anonymous_client, crew.email)

    assert get_refusal(await submit_code(anonymous_client, "004217", crew.email)) == (
        403,
        "account_suspended",
    )


async def test_config_offers_only_email_without_sms_provider(anonymous_client, runtime, monkeypatch):
    monkeypatch.setattr(runtime, "providers", replace(runtime.providers, sms=None))

    assert (await anonymous_client.get_json("/config"))["signInChannels"] == ["email"]


async def test_phone_code_is_refused_without_sms_provider(anonymous_client, runtime, monkeypatch):
    monkeypatch.setattr(runtime, "providers", replace(runtime.providers, sms=None))

    assert get_refusal(await request_code(anonymous_client, PHONE, "phone")) == (422, "channel_unavailable")
