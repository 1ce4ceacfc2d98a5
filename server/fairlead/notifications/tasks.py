from sqlalchemy import select

from fairlead.core.runtime import Runtime
from fairlead.core.scheduling import Task, process_due_rows
from fairlead.notifications.delivery import deliver_notification
from fairlead.notifications.models import Notification

# Bounds one run, so that a backlog of mail does not postpone the contract timers.
DELIVERY_BATCH_SIZE = 200


async def deliver_due_notifications(runtime: Runtime) -> None:
    due_notifications = (
        select(Notification)
        .where(Notification.delivery_due_at <= runtime.clock.now())
        .order_by(Notification.delivery_due_at, Notification.id)
        .limit(DELIVERY_BATCH_SIZE)
    )
    await process_due_rows(runtime, due_notifications, deliver_notification)


FREQUENT_TASKS: list[Task] = [deliver_due_notifications]
