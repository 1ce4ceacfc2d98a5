from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from fairlead.core.rate_limits import RateLimit
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.moderation.visibility import require_visible_user
from fairlead.network.errors import RequestWithdrawnError, SelfConnectionError
from fairlead.network.models import Connection, ConnectionState
from fairlead.network.queries import is_between, is_received_by
from fairlead.network.schemas import ConnectionStatus, Relationship
from fairlead.notifications.models import NotificationSubject
from fairlead.notifications.service import notify_user
from fairlead.profiles.models import Profile

REQUEST_RATE_LIMIT = RateLimit("connection requests per user", max_count=200, window_minutes=60)


def get_connection_status(connection: Connection | None, viewer_id: UUID) -> ConnectionStatus:
    if connection is None:
        return ConnectionStatus.NONE
    if connection.state is ConnectionState.ACCEPTED:
        return ConnectionStatus.CONNECTED
    return ConnectionStatus.SENT if connection.requester_id == viewer_id else ConnectionStatus.RECEIVED


async def get_relationship(uow: UnitOfWork, *, viewer_id: UUID, user_id: UUID) -> Relationship:
    await require_visible_user(uow, viewer_id=viewer_id, user_id=user_id)
    connection = await uow.session.scalar(select(Connection).where(is_between(viewer_id, user_id)))
    return Relationship(status=get_connection_status(connection, viewer_id))


async def notify_request(uow: UnitOfWork, *, requester_id: UUID, recipient_id: UUID) -> None:
    requester = await uow.session.get_one(Profile, requester_id)
    await notify_user(
        uow,
        user_id=recipient_id,
        actor_id=requester_id,
        subject=NotificationSubject.NETWORK,
        title=f"{requester.name} wants to connect",
        body="Accept to see each other’s posts.",
        # Cancelling and repeating a request notifies at most once a day.
        idempotency_key=f"connection_request:{requester_id}:{uow.now.date()}",
    )


async def notify_acceptance(uow: UnitOfWork, *, requester_id: UUID, recipient_id: UUID) -> None:
    recipient = await uow.session.get_one(Profile, recipient_id)
    await notify_user(
        uow,
        user_id=requester_id,
        actor_id=recipient_id,
        subject=NotificationSubject.PROFILE,
        subject_id=recipient_id,
        title=f"{recipient.name} accepted your request",
        body="You’re connected. Their posts will show in your feed.",
    )


async def request_connection(uow: UnitOfWork, *, viewer_id: UUID, user_id: UUID) -> Relationship:
    """Send a request to `user_id`, or accept the one that they sent. A repeated call does nothing."""
    if user_id == viewer_id:
        raise SelfConnectionError(f"user_id={user_id} equals viewer_id")
    await uow.enforce_rate_limit(REQUEST_RATE_LIMIT, viewer_id)
    await require_visible_user(uow, viewer_id=viewer_id, user_id=user_id)
    new_state = await uow.session.scalar(
        insert(Connection)
        .values(
            first_user_id=min(viewer_id, user_id),
            second_user_id=max(viewer_id, user_id),
            requester_id=viewer_id,
            state=ConnectionState.PENDING,
            state_changed_at=uow.now,
        )
        .on_conflict_do_update(
            index_elements=[Connection.first_user_id, Connection.second_user_id],
            set_={"state": ConnectionState.ACCEPTED, "state_changed_at": uow.now},
            where=is_received_by(viewer_id),
        )
        .returning(Connection.state)
    )
    if new_state is ConnectionState.PENDING:
        await notify_request(uow, requester_id=viewer_id, recipient_id=user_id)
    elif new_state is ConnectionState.ACCEPTED:
        await notify_acceptance(uow, requester_id=user_id, recipient_id=viewer_id)
    return await get_relationship(uow, viewer_id=viewer_id, user_id=user_id)


async def accept_request(uow: UnitOfWork, *, viewer_id: UUID, user_id: UUID) -> Relationship:
    new_state = await uow.session.scalar(
        update(Connection)
        .where(is_between(viewer_id, user_id), is_received_by(viewer_id))
        .values(state=ConnectionState.ACCEPTED, state_changed_at=uow.now)
        .returning(Connection.state)
    )
    relationship = await get_relationship(uow, viewer_id=viewer_id, user_id=user_id)
    if relationship.status is not ConnectionStatus.CONNECTED:
        raise RequestWithdrawnError(f"user_id={user_id} has no pending request to viewer_id={viewer_id}")
    if new_state:
        await notify_acceptance(uow, requester_id=user_id, recipient_id=viewer_id)
    return relationship


async def delete_connection(uow: UnitOfWork, *, viewer_id: UUID, user_id: UUID) -> Relationship:
    """Decline or cancel a request, or remove a connection. The other user is not notified."""
    await uow.session.execute(delete(Connection).where(is_between(viewer_id, user_id)))
    return Relationship(status=ConnectionStatus.NONE)
