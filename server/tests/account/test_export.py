import json
from io import BytesIO
from zipfile import ZipFile

from tests.clients import get_refusal
from tests.contracts.factories import create_funded_contract
from tests.credentials.factories import upload_credential


async def download_archive(client):
    response = await client.get("/account/export")
    return ZipFile(BytesIO(response.raise_for_status().content))


async def download_data(client):
    return json.loads((await download_archive(client)).read("data.json"))


async def test_export_has_the_account_and_the_profile(crew):
    data = await download_data(crew)

    assert [row["email"] for row in data["user_account"]] == [crew.email]
    assert [row["name"] for row in data["profile"]] == ["Maya Lindqvist"]
    assert [row["name"] for row in data["location"]] == ["Antibes"]


async def test_export_has_only_the_users_own_uploads(crew, employer):
    await upload_credential(crew, "passport")
    await upload_credential(employer, "passport")

    archive = await download_archive(crew)

    [credential] = json.loads(archive.read("data.json"))["credential"]
    assert archive.namelist() == ["data.json", f"files/{credential['file_id']}.jpg"]


async def test_export_has_the_payments_of_the_users_own_contracts(crew, employer, unrelated_user):
    await create_funded_contract(employer, crew)
    await create_funded_contract(employer, unrelated_user, rateMinor=30000)

    data = await download_data(crew)

    assert [(row["kind"], row["amount_minor"]) for row in data["escrow_transaction"]] == [("hold", 100000)]


async def test_export_omits_the_accounts_that_the_user_referred(crew, create_user):
    referred_user = await create_user(referralCode=(await crew.get_json("/me"))["referralCode"])

    assert referred_user.email not in json.dumps(await download_data(crew))


async def test_export_does_not_reveal_who_blocked_the_user(crew, employer):
    await employer.put_json(f"/blocks/{crew.id}")

    assert (await download_data(crew))["block"] == []


async def test_export_needs_a_session(anonymous_client):
    assert get_refusal(await anonymous_client.get("/account/export")) == (401, "invalid_token")
