import pytest
from sqlalchemy import select

from fairlead.core.unit_of_work import begin_unit_of_work
from fairlead.profiles.models import Presence
from fairlead.profiles.presence import record_heartbeat
from fairlead.profiles.tasks import prune_presence
from tests.profiles.factories import update_profile


@pytest.mark.parametrize(
    ("seconds_ago", "toggle", "expected_online"), [(299, True, True), (301, True, False), (0, False, False)]
)
async def test_online_needs_toggle_and_heartbeat_within_5_minutes(
    crew, employer, connect_socket, clock, seconds_ago, toggle, expected_online
):
    await update_profile(crew, online=toggle)
    socket_client = await connect_socket(crew.token)
    await socket_client.call("presence:heartbeat")

    clock.advance_time(seconds=seconds_ago)

    assert (await employer.get_json(f"/profiles/{crew.id}"))["online"] is expected_online


async def test_later_heartbeat_extends_presence(crew, employer, connect_socket, clock):
    socket_client = await connect_socket(crew.token)

    for _ in range(2):
        await socket_client.call("presence:heartbeat")
        clock.advance_time(minutes=4)

    assert (await employer.get_json(f"/profiles/{crew.id}"))["online"] is True


async def test_pruning_deletes_only_expired_heartbeats(crew, employer, runtime, clock):
    for user in (crew, employer):
        async with begin_unit_of_work(runtime) as uow:
            await record_heartbeat(uow, user.id)
        clock.advance_time(minutes=4)

    await prune_presence(runtime)

    async with begin_unit_of_work(runtime) as uow:
        assert list(await uow.session.scalars(select(Presence.user_id))) == [employer.id]
