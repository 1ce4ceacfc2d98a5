from dataclasses import dataclass
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, select, update

from fairlead.auth.models import AuthSession, SessionSocket, User
from fairlead.auth.schemas import SessionToken
from fairlead.auth.tokens import decode_session_id, encode_device_token, encode_session_token
from fairlead.core.errors import UnauthenticatedError
from fairlead.core.unit_of_work import UnitOfWork

SESSION_IDLE_TIMEOUT = timedelta(days=180)
LAST_USED_RESOLUTION = timedelta(hours=1)

SELECT_SESSION_USER = (
    select(User.id, User.is_staff, User.terms_accepted_at, AuthSession.last_used_at)
    .join_from(AuthSession, User)
    .where(AuthSession.id == bindparam("session_id"), User.suspended_at.is_(None), User.deleted_at.is_(None))
)


@dataclass(frozen=True)
class Viewer:
    """The authenticated user of a request or a socket event."""

    id: UUID
    session_id: UUID
    is_staff: bool
    has_profile: bool


async def create_session(uow: UnitOfWork, *, user_id: UUID, device_name: str) -> SessionToken:
    session = AuthSession(user_id=user_id, device_name=device_name, created_at=uow.now, last_used_at=uow.now)
    uow.session.add(session)
    await uow.session.flush()
    secret = uow.runtime.settings.token_secret
    return SessionToken(
        token=encode_session_token(secret, user_id=user_id, session_id=session.id),
        device_token=encode_device_token(secret, user_id=user_id),
        user_id=user_id,
    )


async def authenticate_token(uow: UnitOfWork, token: str) -> Viewer:
    return await authenticate_session(uow, decode_session_id(uow.runtime.settings.token_secret, token))


async def authenticate_session(uow: UnitOfWork, session_id: UUID) -> Viewer:
    """Return the user of `session_id`, and extend the session so that an active user stays signed in."""
    row = (await uow.session.execute(SELECT_SESSION_USER, {"session_id": session_id})).one_or_none()
    if row is None or uow.now - row.last_used_at > SESSION_IDLE_TIMEOUT:
        raise UnauthenticatedError(f"session_id={session_id} is revoked or expired")
    if uow.now - row.last_used_at > LAST_USED_RESOLUTION:
        await uow.session.execute(
            update(AuthSession).where(AuthSession.id == session_id).values(last_used_at=uow.now)
        )
    return Viewer(
        id=row.id, session_id=session_id, is_staff=row.is_staff, has_profile=row.terms_accepted_at is not None
    )


async def delete_sessions(uow: UnitOfWork, *conditions: ColumnElement[bool]) -> None:
    """Delete the matching sessions, and their push tokens after the commit."""
    session_ids = await uow.session.scalars(delete(AuthSession).where(*conditions).returning(AuthSession.id))
    uow.run_after_commit(partial(uow.runtime.providers.push.unregister_tokens, session_ids.all()))


async def revoke_sessions(uow: UnitOfWork, *, user_id: UUID, session_id: UUID | None = None) -> None:
    """Revoke one session of `user_id`, or all when `session_id` is None, and disconnect their sockets."""
    conditions = [AuthSession.user_id == user_id]
    if session_id is not None:
        conditions.append(AuthSession.id == session_id)
    # The lock waits for a socket that is being registered, so the next query includes it.
    await uow.session.execute(select(AuthSession.id).where(*conditions).with_for_update())
    socket_ids = await uow.session.scalars(
        select(SessionSocket.socket_id).join(AuthSession).where(*conditions)
    )
    uow.run_after_commit(partial(uow.runtime.providers.realtime.disconnect_sockets, socket_ids.all()))
    await delete_sessions(uow, *conditions)
