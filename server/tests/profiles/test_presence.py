import pytest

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
