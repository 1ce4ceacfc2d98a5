from tests.contracts.factories import create_completed_contract
from tests.network.factories import block_user, connect_users, list_names, request_connection

PALMA = {"portCode": "palma"}


async def test_suggestions_are_ordered_by_reason(create_user, crew, employer, unrelated_user):
    connection = await create_user("Marta Ribas", homePort=PALMA)
    await connect_users(crew, connection)
    await connect_users(connection, await create_user("Kiri Tamatea", homePort=PALMA))
    await create_user("Wes Calloway", homePort=PALMA)
    await create_completed_contract(employer, crew)

    page = await crew.get_json("/network/suggestions")

    assert [(item["name"], item["reason"]) for item in page["items"]] == [
        ("Tom Averill", "worked_together"),
        ("Kiri Tamatea", "mutual_connections"),
        ("Luca Ferrante", "same_port"),
    ]


async def test_suggestions_omit_requested_blocked_and_hidden_users(
    create_user, crew, employer, unrelated_user
):
    await request_connection(crew, employer)
    await block_user(unrelated_user, crew)
    await create_user(profile_values={"hidden": True})

    assert await list_names(crew, "/network/suggestions") == []
