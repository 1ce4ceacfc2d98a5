"""Sends the email or SMS copy of a notification, at least once."""

from datetime import timedelta

import structlog

from fairlead.auth.models import User
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.notifications.models import Notification
from fairlead.providers.protocols import DeliveryFailedError, Providers

logger = structlog.get_logger()

# The delay doubles after each failure, so the last attempt is about 34 hours after the first.
FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_DELIVERY_ATTEMPTS = 12
MAIL_FOOTER = "Open Fairlead for the details. You can turn these emails off in Settings."


async def send_copy(providers: Providers, user: User, notification: Notification) -> None:
    if user.email:
        body = (
            notification.body if notification.is_security_alert else f"{notification.body}\n\n{MAIL_FOOTER}"
        )
        await providers.mail.send(address=user.email, subject=notification.title, body=body)
    elif user.phone and providers.sms:
        await providers.sms.send(
            phone=user.phone, body=f"Fairlead: {notification.title}\n{notification.body}"
        )


async def deliver_notification(uow: UnitOfWork, notification: Notification) -> None:
    user = await uow.session.get_one(User, notification.user_id)
    notification.delivery_due_at = None
    if not (user.email_notices or notification.is_security_alert):
        return

    notification.delivery_attempt_count += 1
    attempt_count = notification.delivery_attempt_count
    try:
        await send_copy(uow.runtime.providers, user, notification)
    except DeliveryFailedError:
        logger.warning("delivery failed", notification_id=str(notification.id), attempt_count=attempt_count)
        if attempt_count < MAX_DELIVERY_ATTEMPTS:
            notification.delivery_due_at = uow.now + FIRST_RETRY_DELAY * 2 ** (attempt_count - 1)
