from tests.clients import get_refusal
from tests.contracts.factories import create_completed_contract, create_funded_contract
from tests.credentials.factories import upload_credential
from tests.jobs.factories import create_application, create_job
from tests.profiles.factories import update_profile


async def test_verified_licenses_are_listed_apart_from_self_declared(crew, employer, verifier):
    await update_profile(crew, licenseTags=["stcw", "vhf"])
    await verifier.create_approved_credential(crew, "stcw", expiry="2029-03-14")
    await upload_credential(crew, "vhf")

    profile = await employer.get_json(f"/profiles/{crew.id}")

    assert profile["verifiedLicenses"] == [{"code": "stcw", "expiry": "2029-03-14", "pinned": False}]
    assert profile["selfDeclaredLicenses"] == ["vhf"]


async def test_id_shows_only_as_verified_mark(crew, employer, verifier):
    await verifier.create_approved_credential(crew, "passport", expiry="2032-09-02")
    await create_application(crew, await create_job(employer))

    profile = await employer.get_json(f"/profiles/{crew.id}")

    assert (profile["verified"], profile["verifiedLicenses"]) == (True, [])


async def test_visas_show_only_to_employer_who_received_application(crew, employer, unrelated_user, verifier):
    await update_profile(crew, licenseTags=["schengen"])
    await verifier.create_approved_credential(crew, "us_b1_b2")
    await create_application(crew, await create_job(employer))

    employer_view = await employer.get_json(f"/profiles/{crew.id}")
    unrelated_view = await unrelated_user.get_json(f"/profiles/{crew.id}")

    assert employer_view["verifiedLicenses"][0]["code"] == "us_b1_b2"
    assert employer_view["selfDeclaredLicenses"] == ["schengen"]
    assert (unrelated_view["verifiedLicenses"], unrelated_view["selfDeclaredLicenses"]) == ([], [])


async def test_job_and_hire_counts_include_only_completed_contracts(crew, employer):
    await create_completed_contract(employer, crew)
    await create_funded_contract(employer, crew)

    assert (await employer.get_json(f"/profiles/{crew.id}"))["completedJobCount"] == 1
    assert (await crew.get_json(f"/profiles/{employer.id}"))["completedHireCount"] == 1


async def test_profile_hidden_from_search_still_opens(crew, employer):
    await update_profile(crew, hidden=True)

    assert (await employer.get_json(f"/profiles/{crew.id}"))["name"] == "Maya Lindqvist"


async def test_account_without_profile_is_not_found(crew, staff):
    assert get_refusal(await crew.get(f"/profiles/{staff.id}")) == (404, "not_found")
