from dev.seed.context import SeedContext
from fairlead.network.follows import follow_organization
from fairlead.network.service import accept_request, request_connection

# Each maps a user key to the keys of the users, or organizations, that they asked.
CONNECTIONS = {
    "maya": ["sipho", "tom", "ines", "jonas", "noor", "luca"],
    "tom": ["sipho", "hugo", "margaux", "callum"],
    "sipho": ["ben", "kiri", "freya"],
    "luca": ["marta"],
}
PENDING_REQUESTS = {"teo": ["maya"], "amara": ["maya", "tom"], "maya": ["callum"]}
FOLLOWS = {
    "maya": ["halcyon", "vesper", "yard"],
    "tom": ["yard", "agency"],
    "sipho": ["halcyon", "tern"],
    "jonas": ["halcyon", "vesper"],
    "noor": ["halcyon", "corvina"],
}


def list_pairs(target_keys_by_key: dict[str, list[str]]) -> list[tuple[str, str]]:
    return [
        (key, target_key) for key, target_keys in target_keys_by_key.items() for target_key in target_keys
    ]


async def seed_network(context: SeedContext) -> None:
    users = context.users
    for index, (requester_key, recipient_key) in enumerate(list_pairs(CONNECTIONS)):
        context.set_time_ago(days=200 - 11 * index)
        async with context.begin_unit_of_work() as uow:
            await request_connection(uow, viewer_id=users[requester_key], user_id=users[recipient_key])
            await accept_request(uow, viewer_id=users[recipient_key], user_id=users[requester_key])

    async with context.begin_unit_of_work() as uow:
        for user_key, key in list_pairs(FOLLOWS):
            await follow_organization(
                uow, viewer_id=users[user_key], organization_id=context.organizations[key]
            )

    for index, (requester_key, recipient_key) in enumerate(list_pairs(PENDING_REQUESTS)):
        context.set_time_ago(hours=5 + 14 * index)
        async with context.begin_unit_of_work() as uow:
            await request_connection(uow, viewer_id=users[requester_key], user_id=users[recipient_key])
