from fairlead.core.unit_of_work import begin_unit_of_work
from fairlead.notifications.models import NotificationSubject
from fairlead.notifications.service import notify_user


async def create_notification(runtime, user, title="New offer", **options):
    async with begin_unit_of_work(runtime) as uow:
        await notify_user(
            uow, user_id=user.id, subject=NotificationSubject.CONTRACT, title=title, body="€900", **options
        )
