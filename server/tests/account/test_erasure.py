from sqlalchemy import select

from fairlead.chat.schemas import MessageInput
from fairlead.chat.service import send_message
from fairlead.core.unit_of_work import begin_unit_of_work
from fairlead.organizations.models import Organization, OrganizationManager
from fairlead.schema import load_metadata
from tests.clients import get_refusal
from tests.contracts.factories import create_completed_contract
from tests.credentials.factories import upload_credential
from tests.jobs.factories import create_application, create_job, create_vessel

MARKER = "zephyrine"


async def find_tables_containing(runtime, value):
    async with begin_unit_of_work(runtime) as uow:
        return [
            table.name
            for table in load_metadata().sorted_tables
            if value in str([tuple(row) for row in await uow.session.execute(select(table))]).lower()
        ]


async def create_reviewed_contract(employer, crew, **review):
    contract = await create_completed_contract(employer, crew)
    await employer.post_json(f"/contracts/{contract['id']}/reviews", review)


async def test_deletion_leaves_no_name_or_text_of_the_user_in_any_table(create_user, crew, employer, runtime):
    user = await create_user(f"{MARKER} Okafor", mode="employer")
    await user.request_json("PATCH", "/me/profile", json={"headline": MARKER, "bio": MARKER})
    await create_job(user, title=MARKER, description=MARKER)
    await create_application(user, await create_job(employer), note=MARKER)
    await create_reviewed_contract(user, crew, stars=4, text=MARKER)
    async with begin_unit_of_work(runtime) as uow:
        message = MessageInput(recipient_id=crew.id, client_id="c1", body=MARKER)
        await send_message(uow, sender_id=user.id, details=message)
    assert {"application", "job", "message", "notification", "profile", "review"} <= set(
        await find_tables_containing(runtime, MARKER)
    )

    await user.request_json("DELETE", "/account")

    assert await find_tables_containing(runtime, MARKER) == []


async def test_deletion_leaves_the_email_address_in_no_table(crew, anonymous_client, runtime):
    await anonymous_client.post_json("/auth/codes", {"channel": "email", "recipient": crew.email})

    await crew.request_json("DELETE", "/account")

    assert await find_tables_containing(runtime, crew.email) == []


async def test_deletion_removes_only_the_users_files_from_disk(crew, employer, settings):
    await upload_credential(employer, "passport")
    expected_paths = set(settings.upload_directory.iterdir())
    await upload_credential(crew, "passport")

    await crew.request_json("DELETE", "/account")

    assert set(settings.upload_directory.iterdir()) == expected_paths


async def test_deletion_revokes_the_session(crew):
    await crew.request_json("DELETE", "/account")

    assert get_refusal(await crew.get("/me")) == (401, "invalid_token")


async def test_deletion_keeps_the_rating_that_the_user_gave(crew, employer):
    await create_reviewed_contract(employer, crew, stars=4, text="Reliable.")

    await employer.request_json("DELETE", "/account")

    assert (await crew.get_json("/me"))["profile"]["ratingAvg"] == 4.0


async def test_organization_passes_to_its_other_manager(employer, unrelated_user, runtime):
    vessel = await create_vessel(employer)
    async with begin_unit_of_work(runtime) as uow:
        uow.session.add(OrganizationManager(organization_id=vessel["id"], user_id=unrelated_user.id))

    await employer.request_json("DELETE", "/account")

    async with begin_unit_of_work(runtime) as uow:
        assert await uow.session.scalar(select(Organization.owner_id)) == unrelated_user.id


async def test_account_without_a_profile_can_be_deleted(create_user):
    user = await create_user(has_profile=False)

    assert (await user.delete("/account")).status_code == 204
