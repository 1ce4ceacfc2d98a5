import pytest

from tests.clients import get_refusal
from tests.credentials.factories import list_credentials, upload_credential


@pytest.fixture
async def level_5_user(create_user):
    return await create_user(profile_values={"xp": 1600, "level": 5})


async def pin_credential(client, credential):
    return await client.put(f"/credentials/{credential['id']}/pin")


async def test_pinned_license_is_first_on_public_profile(level_5_user, employer, verifier):
    await verifier.create_approved_credential(level_5_user, "stcw")
    await pin_credential(level_5_user, await verifier.create_approved_credential(level_5_user, "vhf"))

    licenses = (await employer.get_json(f"/profiles/{level_5_user.id}"))["verifiedLicenses"]

    assert [(entry["code"], entry["pinned"]) for entry in licenses] == [("vhf", True), ("stcw", False)]


async def test_pinning_is_locked_at_level_4(create_user, verifier):
    holder = await create_user(profile_values={"xp": 1599, "level": 4})
    credential = await verifier.create_approved_credential(holder)

    assert get_refusal(await pin_credential(holder, credential)) == (403, "pinning_locked")


async def test_sixth_pin_is_refused_until_one_is_removed(level_5_user, verifier):
    credentials = [await verifier.create_approved_credential(level_5_user) for _ in range(6)]
    for credential in credentials[:5]:
        await pin_credential(level_5_user, credential)

    assert get_refusal(await pin_credential(level_5_user, credentials[5])) == (409, "too_many_pins")

    await level_5_user.delete(f"/credentials/{credentials[0]['id']}/pin")
    assert (await pin_credential(level_5_user, credentials[5])).status_code == 204


async def test_pending_credential_cannot_be_pinned(level_5_user):
    response = await pin_credential(level_5_user, await upload_credential(level_5_user))

    assert get_refusal(response) == (409, "credential_not_pinnable")


async def test_id_cannot_be_pinned(level_5_user, verifier):
    passport = await verifier.create_approved_credential(level_5_user, "passport")

    assert get_refusal(await pin_credential(level_5_user, passport)) == (409, "credential_not_pinnable")


async def test_approved_renewal_inherits_pin(level_5_user, verifier):
    original = await verifier.create_approved_credential(level_5_user)
    await pin_credential(level_5_user, original)

    await verifier.create_approved_credential(level_5_user, replacesId=original["id"])

    assert [credential["pinned"] for credential in await list_credentials(level_5_user)] == [True]
