import asyncio

import pytest

from fairlead.scheduler import create_scheduler, stop_scheduler
from tests.contracts.factories import create_submitted_contract, read_stored_state
from tests.polling import wait_until_equal


class BlockedMailServer:
    def __init__(self):
        self.received_message = asyncio.Event()
        self.may_respond = asyncio.Event()
        self.accepted_count = 0

    async def send_message(self, **message):
        self.received_message.set()
        await self.may_respond.wait()
        self.accepted_count += 1


@pytest.fixture
def mail_server(providers, monkeypatch):
    mail_server = BlockedMailServer()
    monkeypatch.setattr(providers.mail, "send", mail_server.send_message)
    return mail_server


@pytest.fixture
def scheduler(runtime, monkeypatch):
    monkeypatch.setattr("fairlead.scheduler.NIGHTLY_TASKS", [])
    return create_scheduler(runtime, interval_seconds=0.05)


async def test_blocked_mail_does_not_delay_contract_timers(
    runtime, scheduler, mail_server, employer, crew, clock
):
    contract = await create_submitted_contract(employer, crew)
    scheduler.start()
    await mail_server.received_message.wait()

    clock.advance_time(hours=72)

    try:
        await wait_until_equal(lambda: read_stored_state(runtime, contract), "completed")
    finally:
        mail_server.may_respond.set()
        await stop_scheduler(runtime, scheduler)


async def test_shutdown_waits_for_running_task(runtime, scheduler, mail_server, employer, crew):
    await create_submitted_contract(employer, crew)
    scheduler.start()
    await mail_server.received_message.wait()
    asyncio.get_running_loop().call_later(0.1, mail_server.may_respond.set)

    await stop_scheduler(runtime, scheduler)

    assert mail_server.accepted_count > 0
