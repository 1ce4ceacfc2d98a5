from uuid import UUID

from sqlalchemy import func, select, true, update

from fairlead.chat.models import Conversation, Message
from fairlead.chat.participants import build_peer_id, has_participant, is_unread_by
from fairlead.core.errors import NotFoundError
from fairlead.core.pagination import Page, PageRequest, fetch_page
from fairlead.core.parameters import VIEWER_ID
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.moderation.visibility import is_visible_to
from fairlead.notifications.models import Notification
from fairlead.notifications.schemas import NotificationSummary, UnreadCounts

SELECT_UNREAD_COUNTS = select(
    select(func.count())
    .join_from(Conversation, Message, is_unread_by(VIEWER_ID))
    .where(has_participant(VIEWER_ID), is_visible_to(build_peer_id(VIEWER_ID), VIEWER_ID))
    .label("messages"),
    select(func.count())
    .where(Notification.user_id == VIEWER_ID, Notification.read_at.is_(None))
    .label("notifications"),
)


async def get_unread_counts(uow: UnitOfWork, user_id: UUID) -> UnreadCounts:
    result = await uow.session.execute(SELECT_UNREAD_COUNTS, {"viewer_id": user_id})
    return UnreadCounts.model_validate(result.one())


async def list_notifications(
    uow: UnitOfWork, *, user_id: UUID, page: PageRequest
) -> Page[NotificationSummary]:
    rows, next_cursor = await fetch_page(
        uow.session,
        select(Notification).where(Notification.user_id == user_id),
        page,
        sort_keys=[Notification.created_at, Notification.id],
    )
    items = [NotificationSummary.model_validate(row.Notification) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def publish_unread_counts(uow: UnitOfWork, user_id: UUID) -> UnreadCounts:
    """Return the counts, and send them to the other devices of `user_id`."""
    counts = await get_unread_counts(uow, user_id)
    uow.emit_event([user_id], "notification:read", counts)
    return counts


async def mark_notification_read(uow: UnitOfWork, *, user_id: UUID, notification_id: UUID) -> UnreadCounts:
    notification = await uow.session.get(Notification, notification_id)
    if notification is None or notification.user_id != user_id:
        raise NotFoundError(f"notification_id={notification_id} does not exist")
    notification.read_at = notification.read_at or uow.now
    return await publish_unread_counts(uow, user_id)


async def mark_all_notifications_read(
    uow: UnitOfWork, *, user_id: UUID, subject_id: UUID | None
) -> UnreadCounts:
    """Mark only the notifications about `subject_id`, if it is set."""
    await uow.session.execute(
        update(Notification)
        .where(
            Notification.user_id == user_id,
            Notification.read_at.is_(None),
            Notification.created_at <= uow.now,
            Notification.subject_id == subject_id if subject_id else true(),
        )
        .values(read_at=uow.now)
    )
    return await publish_unread_counts(uow, user_id)
