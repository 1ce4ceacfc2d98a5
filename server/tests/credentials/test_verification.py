import asyncio

import pytest

from fairlead.credentials.errors import (
    CredentialChangedError,
    CredentialNotPendingError,
    ExpiryInPastError,
    OwnCredentialError,
)
from tests.credentials.factories import Verifier, list_credentials, upload_credential


async def is_verified(client):
    return (await client.get_json("/me"))["profile"]["verified"]


@pytest.mark.parametrize(
    ("credential_type", "expected_verified"), [("passport", True), ("seamans_book", True), ("stcw", False)]
)
async def test_only_approved_id_verifies_profile(crew, verifier, credential_type, expected_verified):
    await verifier.create_approved_credential(crew, credential_type)

    assert await is_verified(crew) is expected_verified


async def test_pending_id_does_not_verify_profile(crew):
    await upload_credential(crew, "passport")

    assert await is_verified(crew) is False


async def test_approval_corrects_type_and_expiry(crew, verifier):
    await verifier.approve_credential(await upload_credential(crew, "ml5"), type="eng1", expiry="2028-01-31")

    [credential] = await list_credentials(crew)
    assert (credential["type"], credential["expiry"], credential["state"]) == (
        "eng1",
        "2028-01-31",
        "approved",
    )


async def test_approval_rejects_past_expiry(crew, verifier):
    with pytest.raises(ExpiryInPastError):
        await verifier.approve_credential(await upload_credential(crew), expiry="2027-02-28")


async def test_rejection_notifies_holder_with_note(crew, verifier, providers):
    await verifier.reject_credential(await upload_credential(crew, "vhf"), "The number is cut off.")

    [credential] = await list_credentials(crew)
    [notice] = providers.realtime.list_payloads(crew.id, "notification:new")
    assert (credential["state"], credential["reviewerNote"]) == ("rejected", "The number is cut off.")
    assert (notice["title"], notice["body"]) == ("VHF wasn’t approved", "The number is cut off.")


async def test_staff_cannot_decide_own_credential(create_user, runtime):
    staff_member = await create_user(is_staff=True)
    credential = await upload_credential(staff_member, "passport")

    with pytest.raises(OwnCredentialError):
        await Verifier(runtime, staff_member).approve_credential(credential)


async def test_one_of_two_concurrent_decisions_succeeds(crew, verifier):
    credential = await upload_credential(crew)

    results = await asyncio.gather(
        verifier.approve_credential(credential),
        verifier.reject_credential(credential),
        return_exceptions=True,
    )

    assert {type(result) for result in results} == {type(None), CredentialNotPendingError}


async def test_verified_mark_lasts_until_last_id_is_deleted(crew, verifier):
    passport = await verifier.create_approved_credential(crew, "passport")
    national_id = await verifier.create_approved_credential(crew, "national_id")

    await crew.delete(f"/credentials/{passport['id']}")
    assert await is_verified(crew) is True

    await crew.delete(f"/credentials/{national_id['id']}")
    assert await is_verified(crew) is False


async def test_name_change_returns_only_ids_to_pending(crew, verifier):
    await verifier.create_approved_credential(crew, "passport")
    await verifier.create_approved_credential(crew, "stcw")

    await crew.patch("/me/profile", json={"name": "Maya Berg"})

    states = {credential["type"]: credential["state"] for credential in await list_credentials(crew)}
    assert states == {"passport": "pending", "stcw": "approved"}
    assert await is_verified(crew) is False


async def test_saving_same_name_keeps_verified_mark(crew, verifier):
    await verifier.create_approved_credential(crew, "passport")

    await crew.request_json("PATCH", "/me/profile", json={"name": " Maya Lindqvist "})

    assert await is_verified(crew) is True


async def test_approval_is_refused_after_name_changes_during_review(crew, verifier):
    credential = await upload_credential(crew, "passport")
    await crew.patch("/me/profile", json={"name": "Maya Berg"})

    with pytest.raises(CredentialChangedError):
        await verifier.approve_credential(credential, version=1)
