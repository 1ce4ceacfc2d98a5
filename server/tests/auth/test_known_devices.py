import pytest

from tests.clients import ApiClient, get_refusal

ADDRESS = {"channel": "email", "recipient": "deck@example.com"}
INCORRECT_CODE = "999999"

pytestmark = pytest.mark.usefixtures("sequential_codes")


@pytest.fixture
def request_code(providers):
    """Return an async function that requests a code for ADDRESS as `client`, and returns the code."""

    async def read_new_code(client):
        await client.post_json("/auth/codes", ADDRESS)
        return providers.mail.find_latest_code(ADDRESS["recipient"])

    return read_new_code


@pytest.fixture
async def known_device(app, anonymous_client, request_code):
    """A signed-out client that holds the device token of an earlier sign-in to ADDRESS."""
    response = await submit_code(anonymous_client, await request_code(anonymous_client))
    return ApiClient(app, token=response.json()["deviceToken"])


async def submit_code(client, code):
    return await client.post("/auth/sessions", json=ADDRESS | {"code": code})


async def submit_incorrect_codes(client, attempt_count):
    """Request a new code for every five attempts, and return the error code of each attempt."""
    error_codes = []
    for index in range(attempt_count):
        if index % 5 == 0:
            await client.post_json("/auth/codes", ADDRESS)
        error_codes.append((await submit_code(client, INCORRECT_CODE)).json()["code"])
    return error_codes


async def test_unknown_devices_have_30_attempts_a_day_across_codes(anonymous_client):
    assert await submit_incorrect_codes(anonymous_client, 31) == ["code_incorrect"] * 30 + ["rate_limited"]


async def test_known_devices_have_30_attempts_a_day_across_codes(known_device):
    assert await submit_incorrect_codes(known_device, 31) == ["code_incorrect"] * 30 + ["rate_limited"]


async def test_known_device_signs_in_after_others_exhaust_the_attempts(
    known_device, anonymous_client, request_code
):
    await submit_incorrect_codes(anonymous_client, 31)

    response = await submit_code(known_device, await request_code(known_device))

    assert response.status_code == 200


async def test_known_device_gets_a_code_after_others_exhaust_the_requests(known_device, anonymous_client):
    for _ in range(11):
        await anonymous_client.post("/auth/codes", json=ADDRESS)

    assert (await known_device.post("/auth/codes", json=ADDRESS)).status_code == 200


async def test_other_clients_cannot_use_the_attempts_of_a_known_device(
    known_device, anonymous_client, request_code
):
    code = await request_code(known_device)

    for _ in range(5):
        await submit_code(anonymous_client, INCORRECT_CODE)

    assert (await submit_code(known_device, code)).status_code == 200


async def test_code_of_a_known_device_replaces_that_of_another_client(
    known_device, anonymous_client, request_code
):
    earlier_code = await request_code(anonymous_client)

    await request_code(known_device)

    assert (await submit_code(anonymous_client, earlier_code)).json().get("code") == "code_expired"


async def test_code_of_another_client_replaces_that_of_a_known_device(
    known_device, anonymous_client, request_code
):
    earlier_code = await request_code(known_device)

    await request_code(anonymous_client)

    assert (await submit_code(known_device, earlier_code)).json().get("code") == "code_incorrect"


async def test_known_device_can_use_the_code_that_replaced_its_own(
    known_device, anonymous_client, request_code
):
    await request_code(known_device)

    latest_code = await request_code(anonymous_client)

    assert (await submit_code(known_device, latest_code)).status_code == 200


async def test_token_of_another_account_adds_no_attempts(anonymous_client, crew):
    await submit_incorrect_codes(anonymous_client, 30)

    assert await submit_incorrect_codes(crew, 1) == ["rate_limited"]


async def test_invalid_device_token_does_not_prevent_sign_in(app, request_code):
    client = ApiClient(app, token="signed.with.another-secret")

    assert (await submit_code(client, await request_code(client))).status_code == 200


async def test_device_token_is_not_a_session_token(known_device):
    assert get_refusal(await known_device.get("/me")) == (401, "invalid_token")
