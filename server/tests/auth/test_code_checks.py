import asyncio

from tests.clients import get_refusal
from tests.polling import TIMEOUT_SECONDS

EMAIL_ADDRESS = {"channel": "email", "recipient": "deck@example.com"}


async def test_128_signed_in_code_checks_do_not_exhaust_the_pool(crew):
    body = EMAIL_ADDRESS | {"code": "000000"}

    responses = await asyncio.gather(*(crew.put("/account/sign-in-address", json=body) for _ in range(128)))

    assert set(map(get_refusal, responses)) == {(422, "code_expired")}


async def test_one_code_given_as_new_and_current_does_not_deadlock(crew, providers):
    address = {"channel": "email", "recipient": crew.email}
    await crew.post_json("/auth/codes", address)
    code = providers.mail.find_latest_code(crew.email)

    async with asyncio.timeout(TIMEOUT_SECONDS):
        response = await crew.put(
            "/account/sign-in-address", json=address | {"code": code, "currentCode": code}
        )

    assert response.status_code == 204
