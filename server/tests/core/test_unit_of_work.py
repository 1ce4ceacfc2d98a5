import pytest
from sqlalchemy.ext.asyncio import AsyncSession

from fairlead.core.errors import ConflictError
from fairlead.core.schemas import ApiModel
from fairlead.core.unit_of_work import begin_unit_of_work
from tests.clients import get_refusal


async def raise_connection_error(*arguments):
    raise ConnectionResetError


async def test_failed_commit_does_not_answer_success(employer, monkeypatch):
    monkeypatch.setattr(AsyncSession, "commit", raise_connection_error)

    response = await employer.post("/organizations", json={"kind": "company", "name": "Azur Teak Works"})

    assert get_refusal(response) == (503, "service_unavailable")


async def test_event_is_emitted_only_after_commit(crew, runtime, providers):
    async with begin_unit_of_work(runtime) as uow:
        uow.emit_event([crew.id], "example", ApiModel())
        payloads_before_commit = providers.realtime.list_payloads(crew.id, "example")

    assert (payloads_before_commit, providers.realtime.list_payloads(crew.id, "example")) == ([], [{}])


async def test_event_is_not_emitted_after_rollback(crew, runtime, providers):
    async def emit_and_fail():
        async with begin_unit_of_work(runtime) as uow:
            uow.emit_event([crew.id], "example", ApiModel())
            raise ConflictError("example")

    with pytest.raises(ConflictError):
        await emit_and_fail()

    assert providers.realtime.list_payloads(crew.id, "example") == []


async def test_failed_callback_does_not_stop_later_callbacks(crew, runtime, providers):
    async with begin_unit_of_work(runtime) as uow:
        uow.run_after_commit(raise_connection_error)
        uow.emit_event([crew.id], "example", ApiModel())

    assert providers.realtime.list_payloads(crew.id, "example") == [{}]
