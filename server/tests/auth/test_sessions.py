from fairlead.auth.service import set_suspended
from fairlead.core.unit_of_work import begin_unit_of_work
from tests.clients import ApiClient, get_refusal


async def test_sign_out_revokes_token(crew):
    await crew.delete("/auth/sessions/current")

    assert get_refusal(await crew.get("/me")) == (401, "invalid_token")


async def test_suspension_revokes_token(crew, runtime):
    async with begin_unit_of_work(runtime) as uow:
        await set_suspended(uow, user_id=crew.id, suspended=True)

    assert get_refusal(await crew.get("/me")) == (401, "invalid_token")


async def test_token_with_another_tokens_signature_is_refused(app, crew, employer):
    token = f"{crew.token.rpartition('.')[0]}.{employer.token.rpartition('.')[2]}"

    assert get_refusal(await ApiClient(app, token=token).get("/me")) == (401, "invalid_token")


async def test_unused_session_expires(crew, clock):
    clock.advance_time(days=181)

    assert get_refusal(await crew.get("/me")) == (401, "invalid_token")


async def test_active_session_is_extended(crew, clock):
    clock.advance_time(days=170)
    await crew.get_json("/me")
    clock.advance_time(days=170)

    assert (await crew.get("/me")).status_code == 200


async def test_feature_route_requires_onboarding(create_user):
    client = await create_user(has_profile=False)

    assert get_refusal(await client.get("/me/organizations")) == (403, "onboarding_required")
