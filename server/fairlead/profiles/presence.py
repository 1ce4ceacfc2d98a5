from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from fairlead.core.unit_of_work import UnitOfWork
from fairlead.profiles.models import Presence
from fairlead.profiles.summaries import ONLINE_WINDOW


async def record_heartbeat(uow: UnitOfWork, user_id: UUID) -> None:
    await uow.session.execute(
        insert(Presence)
        .values(user_id=user_id, last_seen_at=uow.now)
        .on_conflict_do_update(index_elements=[Presence.user_id], set_={"last_seen_at": uow.now})
    )


async def delete_expired_heartbeats(uow: UnitOfWork) -> None:
    """Keep the table small, since the online filter scans it."""
    await uow.session.execute(delete(Presence).where(Presence.last_seen_at < uow.now - ONLINE_WINDOW))
