import pytest

from fairlead.auth.sessions import create_session
from fairlead.core.unit_of_work import begin_unit_of_work
from tests.clients import ApiClient, get_refusal

PHONE = "+33639981234"


@pytest.fixture
def receive_code(anonymous_client, providers):
    """Return an async function that requests a code and returns the body that submits it."""

    async def build_verified_body(channel, recipient, client=anonymous_client):
        body = {"channel": channel, "recipient": recipient}
        receipt = await client.post_json("/auth/codes", body)
        sender = providers.mail if channel == "email" else providers.sms
        return body | {"code": sender.find_latest_code(receipt["recipient"])}

    return build_verified_body


@pytest.fixture
async def crew_tablet(app, runtime, crew):
    async with begin_unit_of_work(runtime) as uow:
        session = await create_session(uow, user_id=crew.id, device_name="Tablet")
    return ApiClient(app, token=session.token)


async def get_tablet_id(client):
    devices = await client.get_json("/account/devices")
    return next(device["id"] for device in devices["items"] if device["deviceName"] == "Tablet")


async def test_email_notices_can_be_turned_off(crew):
    await crew.put_json("/account/settings", {"emailNotices": False})

    assert await crew.get_json("/account/settings") == {"emailNotices": False}


async def test_added_phone_signs_in_to_the_same_account(crew, anonymous_client, receive_code):
    await crew.put_json("/account/sign-in-address", await receive_code("phone", "+33 6 39 98 12 34"))

    session = await anonymous_client.post_json("/auth/sessions", await receive_code("phone", PHONE))

    assert session["userId"] == str(crew.id)


async def test_changed_email_alerts_the_previous_address(crew, providers, receive_code):
    body = await receive_code("email", "New@Example.com")
    body["currentCode"] = (await receive_code("email", crew.email, crew))["code"]

    await crew.put_json("/account/sign-in-address", body)

    alert = providers.mail.messages[-1]
    assert (alert.recipient, alert.subject) == (crew.email, "Your Fairlead sign-in has changed")
    assert (await crew.get_json("/me"))["email"] == "new@example.com"


@pytest.mark.parametrize(
    ("current_code", "expected_refusal"),
    [(None, (403, "current_code_required")), ("000000", (422, "code_expired"))],
)
async def test_changing_the_email_needs_a_code_from_the_current_one(
    crew, receive_code, current_code, expected_refusal
):
    body = await receive_code("email", "new@example.com") | {"currentCode": current_code}

    assert get_refusal(await crew.put("/account/sign-in-address", json=body)) == expected_refusal


async def test_address_of_another_account_is_refused(crew, employer, receive_code):
    await employer.put_json("/account/sign-in-address", await receive_code("phone", PHONE))

    response = await crew.put("/account/sign-in-address", json=await receive_code("phone", PHONE))

    assert get_refusal(response) == (409, "recipient_taken")


async def test_refusal_without_a_code_does_not_reveal_another_account(crew, employer):
    body = {"channel": "email", "recipient": employer.email, "code": "000000"}

    response = await crew.put("/account/sign-in-address", json=body)

    assert get_refusal(response) == (422, "code_expired")


async def test_devices_are_the_users_own_sessions(crew, crew_tablet, employer):
    devices = await crew.get_json("/account/devices")

    assert [(device["deviceName"], device["isCurrent"]) for device in devices["items"]] == [
        ("Tablet", False),
        ("Test phone", True),
    ]


async def test_signed_out_device_loses_access(crew, crew_tablet):
    await crew.request_json("DELETE", f"/account/devices/{await get_tablet_id(crew)}")

    assert get_refusal(await crew_tablet.get("/me")) == (401, "invalid_token")
    assert (await crew.get("/me")).status_code == 200


async def test_another_user_cannot_sign_a_device_out(crew, crew_tablet, unrelated_user):
    await unrelated_user.delete(f"/account/devices/{await get_tablet_id(crew)}")

    assert (await crew_tablet.get("/me")).status_code == 200
