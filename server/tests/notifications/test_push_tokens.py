import pytest


@pytest.fixture(autouse=True)
async def registered_tokens(crew, employer):
    await crew.put_json("/me/push-token", {"token": "crew-token"})
    await employer.put_json("/me/push-token", {"token": "employer-token"})


async def test_token_reaches_the_provider(providers):
    assert list(providers.push.session_ids_by_token) == ["crew-token", "employer-token"]


@pytest.mark.parametrize("path", ["/auth/sessions/current", "/account"])
async def test_token_is_unregistered_with_its_session(crew, providers, path):
    await crew.request_json("DELETE", path)

    assert list(providers.push.session_ids_by_token) == ["employer-token"]


async def test_token_is_unregistered_when_its_session_expires(providers, clock, run_scheduler):
    clock.advance_time(days=181)

    await run_scheduler(nightly=True)

    assert providers.push.session_ids_by_token == {}
