from dev.seed.context import SeedContext
from fairlead.notifications.inbox import mark_all_notifications_read


async def seed_notifications(context: SeedContext) -> None:
    """Mark the notifications that earlier steps created as read, except the most recent ones."""
    context.set_time_ago(hours=30)
    async with context.begin_unit_of_work() as uow:
        for user_id in context.users.values():
            await mark_all_notifications_read(uow, user_id=user_id, subject_id=None)
