from tests.clients import get_refusal
from tests.credentials.factories import build_upload, list_credentials, upload_credential


async def list_states(client):
    return {credential["id"]: credential["state"] for credential in await list_credentials(client)}


async def test_approved_credential_stays_while_renewal_is_pending(crew, verifier):
    original = await verifier.create_approved_credential(crew)

    renewal = await upload_credential(crew, replacesId=original["id"])

    assert await list_states(crew) == {original["id"]: "approved", renewal["id"]: "pending"}


async def test_approved_renewal_replaces_original(crew, verifier):
    original = await verifier.create_approved_credential(crew)

    renewal = await verifier.create_approved_credential(crew, replacesId=original["id"])

    assert await list_states(crew) == {renewal["id"]: "approved"}


async def test_renewal_approved_as_other_type_keeps_original(crew, verifier):
    original = await verifier.create_approved_credential(crew)
    renewal = await upload_credential(crew, replacesId=original["id"])

    await verifier.approve_credential(renewal, type="eng1")

    assert await list_states(crew) == {original["id"]: "approved", renewal["id"]: "approved"}


async def test_second_renewal_replaces_pending_renewal(crew, verifier):
    original = await verifier.create_approved_credential(crew)
    await upload_credential(crew, replacesId=original["id"])

    second_renewal = await upload_credential(crew, replacesId=original["id"])

    assert await list_states(crew) == {original["id"]: "approved", second_renewal["id"]: "pending"}


async def test_new_upload_replaces_rejected_credential_at_once(crew, verifier):
    rejected = await upload_credential(crew)
    await verifier.reject_credential(rejected)

    correction = await upload_credential(crew, replacesId=rejected["id"])

    assert await list_states(crew) == {correction["id"]: "pending"}


async def test_correction_of_rejected_renewal_renews_original(crew, verifier):
    original = await verifier.create_approved_credential(crew)
    rejected = await upload_credential(crew, replacesId=original["id"])
    await verifier.reject_credential(rejected)

    correction = await upload_credential(crew, replacesId=rejected["id"])

    assert correction["replacesId"] == original["id"]


async def test_upload_cannot_replace_credential_of_other_user(crew, employer):
    credential = await upload_credential(crew)

    response = await employer.post("/credentials", **build_upload(replacesId=credential["id"]))

    assert get_refusal(response) == (404, "not_found")
