from collections.abc import Sequence
from functools import partial
from uuid import UUID

from sqlalchemy import delete, or_, select
from sqlalchemy.dialects.postgresql import insert

from fairlead.auth.models import User
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.notifications.models import Notification, NotificationSubject
from fairlead.notifications.schemas import NotificationSummary


async def notify_user(
    uow: UnitOfWork,
    *,
    user_id: UUID,
    actor_id: UUID | None = None,
    subject: NotificationSubject,
    subject_id: UUID | None = None,
    title: str,
    body: str,
    by_email_or_sms: bool = False,
    is_security_alert: bool = False,
    idempotency_key: str | None = None,
) -> None:
    """Add a notification to the inbox of `user_id` and push it.

    Do nothing for a repeated `idempotency_key`, or for a deleted account, which payments and reports outlive.
    """
    if await uow.session.scalar(select(User.deleted_at).filter_by(id=user_id)):
        return
    await notify_users(
        uow,
        [user_id],
        actor_id=actor_id,
        subject=subject,
        subject_id=subject_id,
        title=title,
        body=body,
        idempotency_key=idempotency_key,
        delivery_due_at=uow.now if by_email_or_sms else None,
        is_security_alert=is_security_alert,
    )


async def notify_users(uow: UnitOfWork, user_ids: Sequence[UUID], **columns: object) -> None:
    """Insert one Notification with `columns` per user in bulk, and push them in the order of `user_ids`."""
    if not user_ids:
        return
    notifications = await uow.session.scalars(
        insert(Notification).on_conflict_do_nothing().returning(Notification),
        [{"user_id": user_id, "created_at": uow.now, **columns} for user_id in user_ids],
    )
    for notification in notifications:
        push_notification(uow, notification)


def push_notification(uow: UnitOfWork, notification: Notification) -> None:
    user_id, subject_id = notification.user_id, notification.subject_id
    uow.emit_event([user_id], "notification:new", NotificationSummary.model_validate(notification))
    data = {"subject": notification.subject.value, "subjectId": str(subject_id) if subject_id else None}
    send_push = uow.runtime.providers.push.send
    uow.run_after_commit(partial(send_push, user_id, notification.title, notification.body, data))


async def register_push_token(uow: UnitOfWork, *, user_id: UUID, session_id: UUID, token: str) -> None:
    uow.run_after_commit(
        partial(uow.runtime.providers.push.register_token, user_id, token, session_id=session_id)
    )


async def delete_user_notifications(uow: UnitOfWork, user_id: UUID) -> None:
    await uow.session.execute(
        delete(Notification).where(or_(Notification.user_id == user_id, Notification.actor_id == user_id))
    )
