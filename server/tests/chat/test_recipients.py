from tests.chat.factories import create_block, send_message
from tests.jobs.factories import create_application, create_job


async def list_recipient_names(viewer, **parameters):
    page = await viewer.get_json("/conversations/recipients", **parameters)
    return [user["name"] for user in page["items"]]


async def test_default_list_has_applicants_and_no_strangers(crew, employer, unrelated_user):
    await create_application(crew, await create_job(employer))

    assert await list_recipient_names(employer) == ["Maya Lindqvist"]


async def test_search_pages_through_contacts_before_strangers(crew, employer, create_user, runtime):
    await create_user("Anna Tomic")
    await send_message(runtime, crew, employer)

    first_page = await crew.get_json("/conversations/recipients", query="tom", limit=1)

    assert first_page["items"][0]["name"] == "Tom Averill"
    assert await list_recipient_names(crew, query="tom", cursor=first_page["nextCursor"]) == ["Anna Tomic"]


async def test_search_omits_hidden_and_blocked_users(crew, employer, create_user, runtime):
    await create_user("Tom Hidden", profile_values={"hidden": True})
    await create_block(runtime, employer, crew)

    assert await list_recipient_names(crew, query="tom") == []
