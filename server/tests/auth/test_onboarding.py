import asyncio
import re

import pytest

from tests.clients import build_onboarding_body, get_refusal


@pytest.fixture
async def new_user(create_user):
    return await create_user(has_profile=False)


async def test_new_account_has_no_profile(new_user):
    assert (await new_user.get_json("/me"))["profile"] is None


async def test_onboarding_creates_profile_with_no_xp(new_user):
    profile = (await new_user.post_json("/me/profile", build_onboarding_body()))["profile"]

    assert (profile["name"], profile["roles"], profile["xp"]) == ("Maya Lindqvist", ["deckhand"], 0)


async def test_double_tap_on_onboarding_creates_one_profile(new_user):
    first_user, second_user = await asyncio.gather(
        *(new_user.post_json("/me/profile", build_onboarding_body()) for _ in range(2))
    )

    assert first_user["referralCode"] == second_user["referralCode"]


async def test_onboarding_requires_accepted_terms(new_user):
    response = await new_user.post("/me/profile", json=build_onboarding_body(acceptedTerms=False))

    assert list(response.json()["fields"]) == ["acceptedTerms"]


async def test_onboarding_refuses_unknown_referral_code(new_user):
    response = await new_user.post("/me/profile", json=build_onboarding_body(referralCode="SIPHO-4R8N"))

    assert get_refusal(response) == (422, "referral_code_unknown")


@pytest.mark.parametrize(("name", "expected_prefix"), [("Éloïse Marin", "ELOISE"), ("7", "CREW")])
async def test_referral_code_is_ascii(new_user, name, expected_prefix):
    user = await new_user.post_json("/me/profile", build_onboarding_body(name=name))

    assert re.fullmatch(f"{expected_prefix}-[A-Z2-9]{{4}}", user["referralCode"])


async def test_referral_code_lookup_ignores_case_and_separator(crew, new_user):
    code = (await crew.get_json("/me"))["referralCode"]

    assert await new_user.get_json(f"/referral-codes/{code.lower().replace('-', ' ')}") == {"code": code}
