import asyncio
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import update

from fairlead.auth.models import User
from fairlead.core.unit_of_work import begin_unit_of_work
from fairlead.notifications.tasks import deliver_due_notifications
from fairlead.providers.protocols import DeliveryFailedError
from tests.notifications.factories import create_notification


@pytest.fixture
def failing_send(providers, monkeypatch):
    send = AsyncMock(side_effect=DeliveryFailedError("SMTP delivery failed"))
    monkeypatch.setattr(providers.mail, "send", send)
    return send


async def update_user(runtime, user, **values):
    async with begin_unit_of_work(runtime) as uow:
        await uow.session.execute(update(User).where(User.id == user.id).values(values))


async def test_concurrent_schedulers_send_one_email(crew, runtime, providers):
    await create_notification(runtime, crew, by_email_or_sms=True)

    await asyncio.gather(deliver_due_notifications(runtime), deliver_due_notifications(runtime))

    assert [(mail.recipient, mail.subject) for mail in providers.mail.messages] == [(crew.email, "New offer")]


async def test_ordinary_notification_is_not_emailed(crew, runtime, providers):
    await create_notification(runtime, crew)

    await deliver_due_notifications(runtime)

    assert providers.mail.messages == []


async def test_account_without_email_receives_sms(crew, runtime, providers):
    await update_user(runtime, crew, email=None, phone="+33639981234")
    await create_notification(runtime, crew, by_email_or_sms=True)

    await deliver_due_notifications(runtime)

    [sms] = providers.sms.messages
    assert (sms.recipient, sms.body) == ("+33639981234", "Fairlead: New offer\n€900")


async def test_user_who_turned_email_notices_off_receives_none(crew, runtime, providers):
    await update_user(runtime, crew, email_notices=False)
    await create_notification(runtime, crew, by_email_or_sms=True)

    await deliver_due_notifications(runtime)

    assert providers.mail.messages == []


async def test_failed_delivery_is_retried_with_backoff(crew, runtime, clock, failing_send):
    await create_notification(runtime, crew, by_email_or_sms=True)

    attempt_counts_by_minute = []
    for _ in range(4):
        await deliver_due_notifications(runtime)
        attempt_counts_by_minute.append(failing_send.await_count)
        clock.advance_time(minutes=1)

    assert attempt_counts_by_minute == [1, 2, 2, 3]


async def test_delivery_stops_after_twelve_failures(crew, runtime, clock, failing_send):
    await create_notification(runtime, crew, by_email_or_sms=True)

    for _ in range(13):
        await deliver_due_notifications(runtime)
        clock.advance_time(days=2)

    assert failing_send.await_count == 12
